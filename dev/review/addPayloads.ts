import { FILE_IMPORT_OPTIONS } from '../../src/formats/capture/defaultCaptureOptions';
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
  return result.status === 'imported'
    ? result
    : store.dispatch(importCapture({ ...selection, options: FILE_IMPORT_OPTIONS })).unwrap();
}
