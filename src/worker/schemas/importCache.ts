import { getOrInsert } from '../../engine/collections';
import { bundleDescription } from '../../formats/description/bundleDescription';
import { unwrapFormatResult } from '../../formats/FormatError';
import { createBoundedCache } from '../createBoundedCache';
import { ImportedApi } from './ImportedApi';
import type { DescriptionReference, ImportContent } from './types';

/** By import ID: the two sides of a comparison, and the import that is being read. */
export const importCache = createBoundedCache<ImportContent>(3);

/** The files exist only here, so an import that is gone cannot be prepared again. */
export function getImportContent(importId: string): ImportContent {
  const content = importCache.findValue(importId);
  if (content === undefined) {
    throw new Error(`No schema import has importId ${importId}.`);
  }
  return content;
}

/** Combines and loads the description on the first call. Throws FormatError when it cannot be used. */
export function getImportedApi({ importId, fileName }: DescriptionReference): ImportedApi {
  const { files, apisByFileName } = getImportContent(importId);
  const description = files.find(({ name }) => name === fileName)?.description;
  if (!description) {
    throw new Error(`Import ${importId} has no description with fileName ${fileName}.`);
  }
  return getOrInsert(apisByFileName, fileName, () => {
    const bundle = bundleDescription(unwrapFormatResult(description), fileName, files);
    return new ImportedApi(bundle, fileName);
  });
}
