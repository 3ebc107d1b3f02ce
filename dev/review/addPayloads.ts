import { readCurrentSchemaPairReference } from '../../src/database/readCurrentSchemaPairReference';
import {
  adaptCaptureOptions,
  FILE_IMPORT_OPTIONS,
} from '../../src/formats/capture/defaultCaptureOptions';
import { isApiQuery } from '../../src/store/content/isApiQuery';
import { fetchQuery } from '../../src/store/core/queries';
import type { AppStore } from '../../src/store/createAppStore';
import { importCapture } from '../../src/store/imports/importCapture';
import { importFiles } from '../../src/store/imports/importFiles';
import type { FileSelection, ImportSummary } from '../../src/store/imports/types';

/** Import files, with the options that the capture preview preselects. */
export async function addPayloads(
  store: AppStore,
  selection: FileSelection,
): Promise<ImportSummary> {
  const result = await store.dispatch(importFiles(selection)).unwrap();
  if (result.status === 'imported') {
    return result;
  }
  const schemas = await store.dispatch((_dispatch, _getState, { database }) =>
    readCurrentSchemaPairReference(database, selection.projectId),
  );
  const isApi = await fetchQuery(store.dispatch, isApiQuery, schemas);
  const options = adaptCaptureOptions(FILE_IMPORT_OPTIONS, isApi);
  return store.dispatch(importCapture({ ...selection, options })).unwrap();
}
