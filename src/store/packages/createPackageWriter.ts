import { readContentChunks, readContentSizes } from '../../database/contentRepository';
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
    const missingShas = Array.from(new Set(shas)).filter(sha256 => !writtenShas.has(sha256));
    markContentsWritten(missingShas);
    const sizes = await readContentSizes(context.database, missingShas);
    const contents = missingShas.map((sha256, index) => ({ sha256, sizeBytes: sizes[index] }));
    for await (const chunk of readContentChunks(context.database, contents)) {
      await addFiles(
        chunk.map(({ sha256, bytes }) => ({ name: `${directory}${sha256}.json`, bytes })),
      );
    }
  }

  return { ...zipWriter, addFiles, addMissingContents, markContentsWritten };
}
