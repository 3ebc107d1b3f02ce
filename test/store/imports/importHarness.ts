import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import type { CaptureOptions } from '../../../src/formats/capture/types';
import { capturePreviewQuery } from '../../../src/store/imports/capturePreviewQuery';
import { importCapture } from '../../../src/store/imports/importCapture';
import { importFiles } from '../../../src/store/imports/importFiles';
import type { FakeFile } from '../../fakes/createFakeFileService';
import { type ProjectSeed, readQuery, startStoreWithProject } from '../../support/startStore';

export function createNumberLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_value, index) => index).join('\n');
}

export async function startImportHarness(seed?: ProjectSeed) {
  const app = await startStoreWithProject(seed);
  const { store, services, projectId } = app;
  const selectFiles = (files: FakeFile[], options: Partial<CaptureOptions> = {}) => ({
    projectId,
    files: files.map(services.fileService.copyFile),
    options: { ...DEFAULT_CAPTURE_OPTIONS, ...options },
  });
  return {
    ...app,
    selectFiles,
    runFileImport: (files: FakeFile[]) => store.dispatch(importFiles(selectFiles(files))).unwrap(),
    runCapturePreview: (file: FakeFile) =>
      readQuery(store, capturePreviewQuery, selectFiles([file])),
    runCaptureImport: (file: FakeFile, options?: Partial<CaptureOptions>) =>
      store.dispatch(importCapture(selectFiles([file], options))).unwrap(),
  };
}
