import { listPayloads } from '../../database/payloadRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { splitIntoChunks } from '../../models/chunks';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import { getAssignedDuplicateKey, type Payload } from '../../models/payload';
import type { LocalFile } from '../../services/FileService';
import { isApiQuery } from '../content/isApiQuery';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { fetchQuery } from '../core/queries';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';
import { readLocalFile } from '../files/localFiles';
import { prepareImportedFiles, publishPayloads } from '../imports/storePayloads';
import { type Job, runJob } from '../jobs/runJob';
import { type PreparedPayload, stagePayloads } from '../payloads/preparePayloads';
import {
  type AddedExamples,
  markExamplesAdded,
  type ScanExample,
  type ScanExamples,
  selectScanExamples,
} from '../state/scanSlice';
import { ensureCurrentRun } from './ensureCurrentRun';

async function prepareExamples(
  context: ThunkContext,
  file: LocalFile,
  chunk: ScanExample[],
): Promise<PreparedPayload[]> {
  const payloads = await Promise.all(
    chunk.map(async ({ range, ...example }) => ({
      ...example,
      bytes: await readLocalFile(context, file, range),
    })),
  );
  return (await prepareImportedFiles(context, payloads)).map(prepared => {
    if (prepared === null) {
      throw new FailureError({ code: 'fileUnreadable', fileName: file.name });
    }
    return prepared;
  });
}

async function storeExamples(
  { dispatch, extra }: ThunkApi,
  job: Job,
  projectId: string,
  { file, items }: ScanExamples,
): Promise<AddedExamples> {
  const { baselineSha, candidateSha } = await readCurrentSchemaPairReference(
    extra.database,
    projectId,
  );
  const isApi = await fetchQuery(dispatch, isApiQuery, { baselineSha, candidateSha });
  const storedPayloads = await listPayloads(extra.database, projectId);
  const idsByKey = new Map(
    storedPayloads.map(payload => [getAssignedDuplicateKey(payload, isApi), payload.id]),
  );
  const exampleKeys = new Set<string>();
  const addedPayloads: Payload[] = [];
  let completedCount = 0;

  for (const chunk of splitIntoChunks(items, ({ range }) => range.length)) {
    job.reportProgress(completedCount, items.length);
    const accepted: PreparedPayload[] = [];
    for (const prepared of await prepareExamples(extra, file, chunk)) {
      const key = getAssignedDuplicateKey(prepared.payload, isApi);
      exampleKeys.add(key);
      if (
        !idsByKey.has(key) &&
        storedPayloads.length + addedPayloads.length < LIMITS.payloadCount
      ) {
        idsByKey.set(key, prepared.payload.id);
        addedPayloads.push(prepared.payload);
        accepted.push(prepared);
      }
    }
    await stagePayloads(extra, accepted);
    completedCount += chunk.length;
  }
  await publishPayloads(extra, job, projectId, addedPayloads);
  const payloadIds = Array.from(exampleKeys).flatMap(key => idsByKey.get(key) ?? []);
  return {
    payloadIds,
    addedCount: addedPayloads.length,
    omittedCount: exampleKeys.size - payloadIds.length,
  };
}

/** Adds the latest scan's examples that the corpus lacks, as far as it has room, and replays it. */
export const addScanExamples = createActionThunk(
  'scans/addScanExamples',
  async ({ projectId }: { projectId: string }, api) => {
    const examples = selectScanExamples(api.getState(), projectId);
    if (examples === null) {
      const reason = 'The examples are no longer on this device. Scan the file again.';
      throw new FailureError({ code: 'invalidInput', reason });
    }
    const added = await runJob(api, { kind: 'importPayloads', projectId }, job =>
      runWrite(api, () => storeExamples(api, job, projectId, examples)),
    );
    api.dispatch(markExamplesAdded({ projectId, added }));
    await ensureCurrentRun(api, projectId);
    return added;
  },
);
