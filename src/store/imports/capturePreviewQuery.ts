import { NO_PROGRESS } from '../../models/progress';
import { defineQuery } from '../core/queries';
import { throwIfAborted } from '../core/throwIfAborted';
import { setCapturePreviewProgress } from '../state/capturePreviewSlice';
import { selectCapturePayloads } from './selectCapturePayloads';
import type { CaptureSelection, ProgressMonitor } from './types';

/**
 * It is not a job, so that the user can go on editing the options. It ends early once no page
 * awaits it. `revision` identifies the corpus, in which it looks for duplicates.
 */
export const capturePreviewQuery = defineQuery(
  'capturePreview',
  async (selection: CaptureSelection & { revision: string }, { dispatch, extra, signal }) => {
    const monitor: ProgressMonitor = {
      signal,
      throwIfCancelled() {
        throwIfAborted(signal);
      },
      reportProgress(completedCount, totalCount) {
        monitor.throwIfCancelled();
        dispatch(setCapturePreviewProgress({ completedCount, totalCount }));
      },
    };
    dispatch(setCapturePreviewProgress(NO_PROGRESS));
    return (await selectCapturePayloads(extra, monitor, selection)).outcome;
  },
);
