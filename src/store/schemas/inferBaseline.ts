import { listPayloads } from '../../database/payloadRepository';
import { createInferenceState } from '../../engine/infer/addPayloadsToInference';
import { FailureError } from '../../models/failure';
import { isValidJson } from '../../models/payload';
import { createActionThunk } from '../core/createAppThunk';
import { runJob } from '../jobs/runJob';
import { reducePayloadChunks } from '../payloads/reducePayloadChunks';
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

      const state = await reducePayloadChunks(
        api.extra,
        { payloads, signal: job.signal, reportProgress: job.reportProgress },
        createInferenceState(),
        (workerContext, earlierState, chunk) =>
          workerContext.engineWorker.runTask('extendInference', {
            state: earlierState,
            payloads: chunk.map(({ bytes }) => bytes),
          }),
      );
      const text = await engineWorker.runTask('finishInference', { state });
      job.throwIfCancelled();
      api.dispatch(setDraftText({ projectId, draftKey: 'schema:baseline', text }));
      return { payloadCount: payloads.length };
    }),
);
