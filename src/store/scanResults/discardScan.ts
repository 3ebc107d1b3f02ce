import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { setScanExamples } from '../state/scanSlice';
import { buildReplaceScan } from './buildReplaceScan';

/** Deletes the stored scan, so that the outcome rests on the corpus alone. The caller asks first. */
export const discardScan = createActionThunk(
  'scans/discardScan',
  ({ projectId }: { projectId: string }, api) =>
    runWrite(api, async () => {
      await api.extra.database.runBatch(await buildReplaceScan(api.extra, projectId, null));
      api.dispatch(setScanExamples({ projectId, examples: undefined }));
    }),
);
