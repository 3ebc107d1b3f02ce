import { createQueryThunk } from '../core/createAppThunk';
import { selectCapturePayloads } from './selectCapturePayloads';
import type { CaptureSelection, ProgressMonitor } from './types';

/** It is not a job, so that the user can go on editing the options. `monitor` ends it early. */
export const previewCapture = createQueryThunk(
  'imports/previewCapture',
  async ({ monitor, ...selection }: CaptureSelection & { monitor: ProgressMonitor }, { extra }) =>
    (await selectCapturePayloads(extra, monitor, selection)).outcome,
);
