import { encodeEndRecord } from '../../formats/zip/encodeEntries';
import { END_RECORD_BYTES } from '../../formats/zip/records';
import type { NamedBytes } from '../../formats/zip/types';
import { assertWithinLimit } from '../../models/assertWithinLimit';
import { splitIntoChunks } from '../../models/chunks';
import type { ThunkContext } from '../core/createThunkContext';
import type { AppendBytes } from './exportFile';

/** Await each call before the next. */
export type ZipWriter = {
  /** Names must be unique in the archive; see `createEntryName`. */
  addFiles(files: NamedBytes[]): Promise<void>;
  /** Writes the central directory, which is the only part that is kept in memory. */
  finishArchive(): Promise<void>;
};

export function createZipWriter(context: ThunkContext, appendBytes: AppendBytes): ZipWriter {
  const modifiedAt = context.clock.getIsoTimestamp();
  const directoryChunks: Uint8Array[] = [];
  const directory = { offset: 0, length: 0, entryCount: 0 };

  return {
    async addFiles(files) {
      directory.entryCount += files.length;
      assertWithinLimit('packageEntryCount', directory.entryCount, null);
      for (const chunk of splitIntoChunks(files, file => file.bytes.length)) {
        const { entryBytes, directoryBytes } = await context.engineWorker.runTask(
          'encodeZipEntries',
          { files: chunk, startOffset: directory.offset, modifiedAt },
        );
        directoryChunks.push(directoryBytes);
        directory.offset += entryBytes.length;
        directory.length += directoryBytes.length;
        const archiveSizeBytes = directory.offset + directory.length + END_RECORD_BYTES;
        assertWithinLimit('packageBytes', archiveSizeBytes, null);
        await appendBytes(entryBytes);
      }
    },
    async finishArchive() {
      for (const chunk of [...directoryChunks, encodeEndRecord(directory)]) {
        await appendBytes(chunk);
      }
    },
  };
}
