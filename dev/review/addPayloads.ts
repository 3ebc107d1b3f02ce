import { readCurrentSchemaPairReference } from '../../src/database/readCurrentSchemaPairReference';
import {
  adaptCaptureOptions,
  FILE_IMPORT_OPTIONS,
} from '../../src/formats/capture/defaultCaptureOptions';
import type { CaptureOptions } from '../../src/formats/capture/types';
import { isApiQuery } from '../../src/store/content/isApiQuery';
import { fetchQuery } from '../../src/store/core/queries';
import type { AppStore } from '../../src/store/createAppStore';
import { importCapture } from '../../src/store/imports/importCapture';
import { importFiles } from '../../src/store/imports/importFiles';
import type { FileSelection, ImportSummary } from '../../src/store/imports/types';

/** The options that the preview of a capture preselects in the project. */
export async function readPreselectedOptions(
  store: AppStore,
  projectId: string,
): Promise<CaptureOptions> {
  const schemas = await store.dispatch((_dispatch, _getState, { database }) =>
    readCurrentSchemaPairReference(database, projectId),
  );
  const isApi = await fetchQuery(store.dispatch, isApiQuery, schemas);
  return adaptCaptureOptions(FILE_IMPORT_OPTIONS, isApi);
}

/** Import files, with the options that the capture preview preselects. */
export async function addPayloads(
  store: AppStore,
  selection: FileSelection,
): Promise<ImportSummary> {
  const result = await store.dispatch(importFiles(selection)).unwrap();
  if (result.status === 'imported') {
    return result;
  }
  const options = await readPreselectedOptions(store, selection.projectId);
  return store.dispatch(importCapture({ ...selection, options })).unwrap();
}
