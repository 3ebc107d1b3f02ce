import { readProject } from '../../database/projectRepository';
import { readLatestReplayRun } from '../../database/replayRunRepository';
import { FailureError } from '../../models/failure';
import type { ReplayRun } from '../../models/replay';
import { rethrowFailure } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import { waitUntil } from '../core/waitUntil';
import type { Job } from '../jobs/runJob';
import { runReplay } from '../replay/runReplay';
import { selectReplayJob } from '../state/jobsSlice';

/** Replays the corpus unless its latest run is current. A replay that is running ends first. */
export async function ensureCurrentRun(
  api: ThunkApi,
  projectId: string,
  job?: Job,
): Promise<ReplayRun> {
  const { database } = api.extra;
  await waitUntil(api, state => selectReplayJob(state, projectId) === undefined);
  const { replayStale } = await readProject(database, projectId);
  const latestRun = await readLatestReplayRun(database, projectId);
  // A run without `accepted` is from an earlier version, whose rows may differ from today's.
  if (!replayStale && latestRun?.findings.accepted !== undefined) {
    return latestRun;
  }
  job?.throwIfCancelled();
  await api.dispatch(runReplay({ projectId })).unwrap().catch(rethrowFailure);
  const run = await readLatestReplayRun(database, projectId);
  if (run === null) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  return run;
}
