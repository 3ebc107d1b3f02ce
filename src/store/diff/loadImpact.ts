import { readContentChunks } from '../../database/contentRepository';
import { FailureError } from '../../models/failure';
import { settleLoad } from '../../models/loadState';
import type { Payload } from '../../models/payload';
import { getSchemaPairKey } from '../../models/schema';
import type { LatestReplay } from '../../models/workspace';
import { mapInWorker } from '../jobs/mapInWorker';
import type { AppThunk, RootState, ThunkApi } from '../types';
import { selectWorkspace } from '../workspace/workspaceSlice';
import { selectImpactState, setImpact, startLoadingImpact } from './diffSlice';
import { prepareDiff } from './prepareDiff';
import type { DiffImpact } from './types';

/** The latest replay of the open project, unless it is stale. */
export function selectCurrentReplay(state: RootState): LatestReplay | null {
  const workspace = selectWorkspace(state);
  return workspace === null || workspace.project.replayStale ? null : workspace.replay;
}

/** Returns the payloads that are valid on exactly one side. */
function listAffectedPayloads(payloads: Payload[], { results }: LatestReplay): Payload[] {
  const affectedIds = new Set(
    results
      .filter(({ verdict }) => verdict === 'regression' || verdict === 'recovered')
      .map(result => result.payloadId),
  );
  return payloads.filter(payload => affectedIds.has(payload.id));
}

async function measureImpact(
  { getState, extra }: ThunkApi,
  replay: LatestReplay,
): Promise<DiffImpact> {
  const impact: DiffImpact = {};
  const payloads = listAffectedPayloads(selectWorkspace(getState())?.payloads ?? [], replay);
  if (payloads.length === 0) {
    return impact;
  }
  await prepareDiff(extra, replay.run);
  const analyzedChunks = mapInWorker(readContentChunks(extra.database, payloads), chunk =>
    extra.engineWorker.runTask('findPayloadImpacts', {
      diffKey: getSchemaPairKey(replay.run),
      payloads: chunk.map(({ bytes, inspection }) => ({ bytes, inspection })),
    }),
  );
  for await (const analyzedChunk of analyzedChunks) {
    if (selectCurrentReplay(getState())?.run.id !== replay.run.id) {
      throw new FailureError({ code: 'cancelled' });
    }
    analyzedChunk.forEach(({ item, output }) => {
      const listName =
        output?.validSide === 'baseline' ? 'brokenPayloadIds' : 'recoveredPayloadIds';
      output?.entryIndexes.forEach(entryIndex => {
        impact[entryIndex] ??= { brokenPayloadIds: [], recoveredPayloadIds: [] };
        impact[entryIndex][listName].push(item.id);
      });
    });
  }
  return impact;
}

/** Attributes the current run's changed verdicts to diff entries, once for each run. */
export function loadImpact(): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const replay = selectCurrentReplay(getState());
    if (replay === null) {
      return;
    }
    const runId = replay.run.id;
    const status = selectImpactState(getState(), runId)?.status;
    if (status === 'loading' || status === 'ready') {
      return;
    }
    dispatch(startLoadingImpact(runId));
    const loadState = await settleLoad(measureImpact({ dispatch, getState, extra }, replay));
    dispatch(setImpact({ runId, loadState }));
  };
}
