import { readDescription } from '../../engine/api/readDescription';
import { getOrInsert } from '../../engine/collections';
import { getUtf8Length } from '../../engine/text/textLength';
import { assertSize } from '../../formats/assertSize';
import { bundleDescription } from '../../formats/description/bundleDescription';
import { unwrapFormatResult } from '../../formats/FormatError';
import { LIMITS } from '../../models/limits';
import type { ImportContent, ImportFile, LoadedImport } from './types';

function loadDescriptionFile(files: ImportFile[], fileName: string): LoadedImport {
  const result = files.find(({ name }) => name === fileName)?.description;
  if (!result) {
    throw new Error(`The import has no description with fileName ${fileName}.`);
  }
  const { text, root, version } = bundleDescription(unwrapFormatResult(result), fileName, files);
  const sizeBytes = getUtf8Length(text);
  assertSize(`${fileName} as JSON`, sizeBytes, LIMITS.descriptionBytes);
  const description = readDescription(root, version);
  const { title, operations } = description;
  return {
    text,
    description,
    summary: { title, version, operationCount: operations.length, sizeBytes },
  };
}

/** Loads the description on the first call. Throws FormatError when it cannot be stored. */
export function loadImportedDescription(content: ImportContent, fileName: string): LoadedImport {
  return getOrInsert(content.loadedImports, fileName, () =>
    loadDescriptionFile(content.files, fileName),
  );
}
