import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { createInferenceState } from '../../engine/infer/addPayloadsToInference';
import { FailureError } from '../../models/failure';
import { isValidJson } from '../../models/payload';
import { createActionThunk } from '../core/createAppThunk';
import { runJob } from '../jobs/runJob';
import { setDraftText } from '../state/draftsSlice';

/** Replaces the baseline's draft with a schema that accepts every parseable payload. */
export const inferBaseline = createActionThunk(
  'schemas/inferBaseline',
  ({ projectId }: { projectId: string }, api) =>
    runJob(api, { kind: 'inferSchema', projectId }, async job => {
      const { database, engineWorker } = api.extra;
      const corpus = await listPayloads(database, projectId);
      const payloads = corpus.filter(isValidJson);
      if (payloads.length === 0) {
        const reason = 'Add a payload that is valid JSON first. The schema is inferred from those.';
        throw new FailureError({ code: 'invalidInput', reason });
      }

      let state = createInferenceState();
      let completedCount = 0;
      for await (const chunk of readContentChunks(database, payloads)) {
        const chunkBytes = chunk.map(({ bytes }) => bytes);
        state = await engineWorker.runTask('extendInference', { state, payloads: chunkBytes });
        completedCount += chunk.length;
        job.reportProgress(completedCount, payloads.length);
      }
      const text = await engineWorker.runTask('finishInference', { state });
      job.throwIfCancelled();
      api.dispatch(setDraftText({ projectId, draftKey: 'schema:baseline', text }));
      return { payloadCount: payloads.length };
    }),
);
