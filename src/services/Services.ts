import type { EditorHost } from './EditorHost';
import type { EngineWorker, WorkerPool } from './EngineWorker';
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
  /** The shared worker. It lasts as long as the app, so a task can rely on its state. */
  engineWorker: EngineWorker;
  workerPool: WorkerPool;
  EditorHost: EditorHost;
  clipboard: Clipboard;
  clock: Clock;
  idGenerator: IdGenerator;
};
