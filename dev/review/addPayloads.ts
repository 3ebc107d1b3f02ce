import { DEFAULT_CAPTURE_OPTIONS } from '../../src/formats/capture/defaultCaptureOptions';
import { isCaptureFileName } from '../../src/formats/capture/fileNames';
import type { AppStore } from '../../src/store/createAppStore';
import { importCapture } from '../../src/store/imports/importCapture';
import { importFiles } from '../../src/store/imports/importFiles';
import type { FileSelection, ImportSummary } from '../../src/store/imports/types';

/** Import files, with the options that the capture preview preselects. */
export function addPayloads(store: AppStore, selection: FileSelection): Promise<ImportSummary> {
  return selection.files.some(file => isCaptureFileName(file.name))
    ? store.dispatch(importCapture({ ...selection, options: DEFAULT_CAPTURE_OPTIONS })).unwrap()
    : store.dispatch(importFiles(selection)).unwrap();
}
