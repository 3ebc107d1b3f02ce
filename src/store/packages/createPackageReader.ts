import { isRecordEntry } from '../../formats/package/layout';
import { getRequiredEntry, indexPackageEntries } from '../../formats/package/packageEntries';
import type { NamedBytes, ZipEntry } from '../../formats/zip/types';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import { listZipEntries, readZipEntries } from '../files/readZipFile';
import type { Job } from '../jobs/runJob';

/** Reads each entry at most once, and reports the entries read as the job's progress. */
export type PackageReader = {
  hasEntry(name: string): boolean;
  readEntry(name: string): Promise<NamedBytes>;
  /** Yields every entry that is not a record, including those that the format does not define. */
  readContentEntries(): AsyncGenerator<NamedBytes[]>;
};

export async function createPackageReader(
  context: ThunkContext,
  job: Job,
  file: LocalFile,
): Promise<PackageReader> {
  // An entry leaves this map when it is read, so records cannot multiply one entry by sharing it.
  const unreadEntries = indexPackageEntries(await listZipEntries(context, file));
  const entryCount = unreadEntries.size;

  async function* readEntries(entries: ZipEntry[]): AsyncGenerator<NamedBytes[]> {
    for await (const files of readZipEntries(context, job, file, entries)) {
      files.forEach(({ name }) => unreadEntries.delete(name));
      job.reportProgress(entryCount - unreadEntries.size, entryCount);
      yield files;
    }
  }

  return {
    hasEntry: name => unreadEntries.has(name),
    async readEntry(name) {
      const { value: files } = await readEntries([getRequiredEntry(unreadEntries, name)]).next();
      return files[0];
    },
    readContentEntries: () =>
      readEntries(Array.from(unreadEntries.values()).filter(({ name }) => !isRecordEntry(name))),
  };
}
