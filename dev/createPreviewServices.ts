import { createSHA256 } from 'hash-wasm';
import { createWorkerServices } from '../src/services/createWorkerServices';
import type { Hasher, Services } from '../src/services/Services';
import { createPreviewFileService } from './createPreviewFileService';
import { createPreviewSqlDriver } from './createPreviewSqlDriver';
import { IframeEditorHost } from './IframeEditorHost';
import { startWebWorker } from './startWebWorker';

export async function createPreviewServices(): Promise<Services> {
  const workerServices = createWorkerServices({
    coreCount: navigator.hardwareConcurrency,
    startThread: startWebWorker,
  });
  const [sqlDriver, hasher] = await Promise.all([
    createPreviewSqlDriver(),
    createHasher(),
    workerServices.engineWorker.runTask('confirmStarted', undefined),
  ]);
  const fileService = createPreviewFileService();
  return {
    sqlDriver,
    ...workerServices,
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
