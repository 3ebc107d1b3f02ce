import { createHash } from 'node:crypto';
import type { EditorHost } from '../../src/services/EditorHost';
import { createFakeEngineWorker } from './createFakeEngineWorker';
import { createFakeFileService, type ExportedFile } from './createFakeFileService';
import { createFakeSqlDriver } from './createFakeSqlDriver';
import { createFakeWorkerPool } from './createFakeWorkerPool';

const START_TIME = Date.parse('2027-01-01T09:00:00.000Z');

// Shared by all services of a test file, so that a reopened database never sees an ID twice.
let idCount = 0;

export function computeSha256(content: Uint8Array | string) {
  return createHash('sha256').update(content).digest('hex');
}

function createFakeShareService(exportFile: (path: string) => ExportedFile) {
  const sharedFiles: (ExportedFile & { mimeType: string })[] = [];
  let isShareCancelled = false;
  return {
    async shareFile(path: string, mimeType: string) {
      if (isShareCancelled) {
        isShareCancelled = false;
        return 'cancelled' as const;
      }
      sharedFiles.push({ ...exportFile(path), mimeType });
      return 'shared' as const;
    },
    sharedFiles,
    cancelNextShare() {
      isShareCancelled = true;
    },
  };
}

/**
 * Page tests replace `EditorHost`, so that other tests need not load React Native. With
 * `workerCount`, a job starts that many workers of its own as soon as an item has to wait.
 */
export async function createFakeServices(
  options: { databaseBytes?: Uint8Array; workerCount?: number } = {},
) {
  const engineWorker = createFakeEngineWorker();
  const fileService = createFakeFileService();
  let clipboardText = '';
  let secondCount = 0;

  return {
    sqlDriver: await createFakeSqlDriver(options.databaseBytes),
    hasher: { computeSha256 },
    fileService,
    shareService: createFakeShareService(fileService.exportFile),
    engineWorker,
    workerPool: createFakeWorkerPool(engineWorker, options.workerCount),
    EditorHost: (() => null) as EditorHost,
    clipboard: {
      readText: async () => clipboardText,
      writeText: async (text: string) => void (clipboardText = text),
    },
    clock: { getIsoTimestamp: () => new Date(START_TIME + 1000 * secondCount++).toISOString() },
    idGenerator: { generateId: () => `id-${(idCount += 1)}` },
  };
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
