import { appendFile, copyFile, mkdtemp, open, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { FailureError } from '../../src/models/failure';
import type { ByteRange, FileService, LocalFile } from '../../src/services/FileService';

export type NodeFileService = FileService & {
  /** Makes the temporary copy that a picker would make. The store deletes it. */
  copyInputFile(inputPath: string): Promise<LocalFile>;
};

async function readFile(path: string, range?: ByteRange): Promise<Uint8Array> {
  const file = await open(path);
  try {
    const { offset, length } = range ?? { offset: 0, length: (await file.stat()).size };
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

/** Keeps temporary files below `temporaryDirectory`. `onSave` receives each exported file. */
export function createNodeFileService(
  temporaryDirectory: string,
  onSave: (path: string) => Promise<void>,
): NodeFileService {
  async function createTemporaryFile(fileName: string): Promise<string> {
    const path = join(await mkdtemp(join(temporaryDirectory, 'file-')), fileName);
    await writeFile(path, '');
    return path;
  }

  return {
    async copyInputFile(inputPath) {
      const name = basename(inputPath);
      try {
        const path = await createTemporaryFile(name);
        await copyFile(inputPath, path);
        return { name, path, sizeBytes: (await stat(path)).size };
      } catch {
        throw new FailureError({ code: 'fileUnreadable', fileName: name });
      }
    },
    pickFiles: () => Promise.reject(new FailureError({ code: 'pickerUnavailable' })),
    readFile,
    createTemporaryFile,
    appendFile: (path, bytes) => appendFile(path, bytes),
    async saveFile(path) {
      await onSave(path);
      return 'saved';
    },
    deleteTemporaryFile: path => rm(path, { force: true }),
    // The caller owns `temporaryDirectory`, and deletes it when the review ends.
    deleteAllTemporaryFiles: async () => {},
    subscribeToOpenedFiles: () => () => {},
  };
}
