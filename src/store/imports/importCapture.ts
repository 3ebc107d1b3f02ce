import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { runJob } from '../jobs/runJob';
import { stagePayloads } from '../payloads/preparePayloads';
import { selectCapturePayloads } from './selectCapturePayloads';
import { publishPayloads } from './storePayloads';
import type { CaptureSelection } from './types';

/** Adds the payloads that fit. The copies stay until their page closes, so a retry can read them. */
export const importCapture = createActionThunk(
  'imports/importCapture',
  (selection: CaptureSelection, api) =>
    runJob(api, { kind: 'importPayloads', projectId: selection.projectId }, job =>
      runWrite(api, async () => {
        const { extra } = api;
        const { payloads, outcome } = await selectCapturePayloads(extra, job, selection, chunk =>
          stagePayloads(extra, chunk),
        );
        await publishPayloads(extra, job, selection.projectId, payloads);
        return outcome;
      }),
    ),
);
