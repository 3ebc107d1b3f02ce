import { assertEntrySize } from '../../formats/package/packageEntries';
import type { ThunkContext } from '../core/createThunkContext';
import { createZipWriter, type ZipWriter } from '../files/createZipWriter';
import type { AppendBytes } from '../files/exportFile';

/** Applies the reader's size limits, so that every package that is written opens. */
export function createPackageWriter(context: ThunkContext, appendBytes: AppendBytes): ZipWriter {
  const zipWriter = createZipWriter(context, appendBytes);
  return {
    ...zipWriter,
    addFiles(files) {
      files.forEach(file => assertEntrySize(file.name, file.bytes.length));
      return zipWriter.addFiles(files);
    },
  };
}
