import { createSHA256 } from 'hash-wasm';
import type { Hasher, Services } from '../src/services/Services';
import { createPreviewEngineWorker } from './createPreviewEngineWorker';
import { createPreviewFileService } from './createPreviewFileService';
import { createPreviewSqlDriver } from './createPreviewSqlDriver';
import { IframeEditorHost } from './IframeEditorHost';

export async function createPreviewServices(): Promise<Services> {
  const [sqlDriver, engineWorker, hasher] = await Promise.all([
    createPreviewSqlDriver(),
    createPreviewEngineWorker(),
    createHasher(),
  ]);
  const fileService = createPreviewFileService();
  return {
    sqlDriver,
    engineWorker,
    hasher,
    fileService,
    shareService: {
      async shareFile(path) {
        await fileService.saveFile(path);
        return 'shared';
      },
    },
    EditorHost: IframeEditorHost,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    clock: { getIsoTimestamp: () => new Date().toISOString() },
    idGenerator: { generateId: () => crypto.randomUUID() },
  };
}

async function createHasher(): Promise<Hasher> {
  const sha256 = await createSHA256();
  return { computeSha256: bytes => sha256.init().update(bytes).digest('hex') };
}
