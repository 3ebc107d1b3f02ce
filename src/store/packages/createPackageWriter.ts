import { readContentsBySha } from '../../database/readContentsBySha';
import { getContentEntryName } from '../../formats/package/layout';
import { assertEntrySize } from '../../formats/package/packageEntries';
import type { NamedBytes } from '../../formats/zip/types';
import type { ThunkContext } from '../createThunkContext';
import { createZipWriter, type ZipWriter } from '../files/createZipWriter';
import type { AppendBytes } from '../files/exportFile';

export type PackageWriter = ZipWriter & {
  /** Writes each content that no earlier entry holds, named after its fingerprint. */
  addMissingContents(directory: string, shas: string[]): Promise<void>;
  markContentsWritten(shas: string[]): void;
};

/** Applies the reader's size limits, so that every package that is written opens. */
export function createPackageWriter(
  context: ThunkContext,
  appendBytes: AppendBytes,
): PackageWriter {
  const zipWriter = createZipWriter(context, appendBytes);
  const writtenShas = new Set<string>();

  function addFiles(files: NamedBytes[]): Promise<void> {
    files.forEach(file => assertEntrySize(file.name, file.bytes.length));
    return zipWriter.addFiles(files);
  }

  function markContentsWritten(shas: string[]): void {
    shas.forEach(sha256 => writtenShas.add(sha256));
  }

  async function addMissingContents(directory: string, shas: string[]): Promise<void> {
    const missingShas = shas.filter(sha256 => !writtenShas.has(sha256));
    markContentsWritten(missingShas);
    for await (const chunk of readContentsBySha(context.database, missingShas)) {
      await addFiles(
        chunk.map(({ sha256, bytes }) => ({ name: getContentEntryName(directory, sha256), bytes })),
      );
    }
  }

  return { ...zipWriter, addFiles, addMissingContents, markContentsWritten };
}
