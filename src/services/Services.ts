import type { EditorHost } from './EditorHost';
import type { EngineWorker } from './EngineWorker';
import type { FileService } from './FileService';
import type { ShareService } from './ShareService';
import type { SqlDriver } from './SqlDriver';

export type Hasher = {
  /** Returns 64 lowercase hexadecimal digits. */
  computeSha256(bytes: Uint8Array): string;
};

type Clipboard = {
  /** Resolves to an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
  /** Rejects when the clipboard has not taken `text`. */
  writeText(text: string): Promise<void>;
};

type Clock = { getIsoTimestamp(): string };

type IdGenerator = { generateId(): string };

/** Everything that the app needs from its platform. The entry point hands it to `createApp`. */
export type Services = {
  sqlDriver: SqlDriver;
  hasher: Hasher;
  fileService: FileService;
  shareService: ShareService;
  engineWorker: EngineWorker;
  EditorHost: EditorHost;
  clipboard: Clipboard;
  clock: Clock;
  idGenerator: IdGenerator;
};
