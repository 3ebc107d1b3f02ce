import { readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import type { Repair } from '../../engine/json/repair/repairs';
import { findPayloadRepair, type Payload } from '../../models/payload';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runWrite } from '../core/runWrite';
import { mapChunksInPool } from '../jobs/mapChunksInPool';
import { type Job, runJob } from '../jobs/runJob';
import { buildPayloadChanges } from './buildPayloadChanges';
import { preparePayloads, stagePayloads } from './preparePayloads';

type PayloadSelection = { projectId: string; payloadIds: string[] };

type RepairedPayload = { id: string; fileName: string; bytes: Uint8Array; repairs: Repair[] };

/** The payloads that would parse afterwards, and the repairs that any of them needs. */
export type RepairPreview = { payloadIds: string[]; repairs: Repair[] };

/** Yields, in bounded chunks, the new text of each selected payload that a repair makes valid. */
async function* readRepairedPayloads(
  context: ThunkContext,
  job: Job,
  { projectId, payloadIds }: PayloadSelection,
): AsyncGenerator<RepairedPayload[]> {
  const selectedIds = new Set(payloadIds);
  const payloads = (await listPayloads(context.database, projectId)).filter(
    payload => selectedIds.has(payload.id) && findPayloadRepair(payload) !== null,
  );
  let completedCount = 0;
  const chunks = mapChunksInPool(
    context,
    readContentChunks(context.database, payloads),
    ({ engineWorker }, chunk) =>
      engineWorker.runTask(
        'repairDocuments',
        chunk.map(({ bytes }) => bytes),
      ),
    { signal: job.signal },
  );
  for await (const chunk of chunks) {
    job.reportProgress(completedCount, payloads.length);
    yield chunk.flatMap(({ item: { id, fileName }, output }) =>
      output === null ? [] : [{ id, fileName, ...output }],
    );
    completedCount += chunk.length;
  }
}

/** Stores nothing. */
export const previewRepairs = createActionThunk(
  'payloads/previewRepairs',
  (selection: PayloadSelection, api): Promise<RepairPreview> =>
    runJob(api, { kind: 'previewRepairs', projectId: selection.projectId }, async job => {
      const payloadIds: string[] = [];
      const repairs = new Set<Repair>();
      for await (const chunk of readRepairedPayloads(api.extra, job, selection)) {
        for (const payload of chunk) {
          payloadIds.push(payload.id);
          payload.repairs.forEach(repair => repairs.add(repair));
        }
      }
      return { payloadIds, repairs: Array.from(repairs) };
    }),
);

/** Overwrites only the payloads that parse afterwards, in one batch. Resolves to their count. */
export const repairPayloads = createActionThunk(
  'payloads/repairPayloads',
  (selection: PayloadSelection, api) =>
    runJob(api, { kind: 'repairPayloads', projectId: selection.projectId }, job =>
      runWrite(api, async () => {
        const changedPayloads: Payload[] = [];
        for await (const chunk of readRepairedPayloads(api.extra, job, selection)) {
          const results = await preparePayloads(api.extra, chunk);
          const preparedPayloads = results.filter(prepared => prepared !== null);
          await stagePayloads(api.extra, preparedPayloads);
          changedPayloads.push(...preparedPayloads.map(({ payload }) => payload));
        }
        await job.commit(buildPayloadChanges(selection.projectId, changedPayloads));
        return changedPayloads.length;
      }),
    ),
);
