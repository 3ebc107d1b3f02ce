import { FailureError } from '../../models/failure';
import type { ThunkContext } from '../core/createThunkContext';
import type { ThunkApi } from '../core/types';
import { MAX_SHARED_DOCUMENT_BYTES } from '../jobs/planWorkers';
import { runInPool } from '../jobs/runInPool';
import { runJob } from '../jobs/runJob';
import { type PayloadSource, type PreparedPayload, preparePayloads } from './preparePayloads';

async function preparePayload(
  context: ThunkContext,
  source: PayloadSource,
): Promise<PreparedPayload> {
  const [prepared] = await preparePayloads(context, [source]);
  if (prepared === null) {
    throw new FailureError({ code: 'notUtf8', fileName: source.fileName });
  }
  return prepared;
}

/** Only a large text gets a job with Cancel, because a job blocks the editor. */
export function prepareEditedPayload(
  api: ThunkApi,
  projectId: string,
  source: PayloadSource,
): Promise<PreparedPayload> {
  const documentBytes = source.bytes.length;
  if (documentBytes <= MAX_SHARED_DOCUMENT_BYTES) {
    return preparePayload(api.extra, source);
  }
  return runJob(
    api,
    { kind: 'savePayload', projectId, fileNames: [source.fileName] },
    ({ signal }) =>
      runInPool(api.extra, workerContext => preparePayload(workerContext, source), {
        signal,
        documentBytes,
      }),
  );
}
