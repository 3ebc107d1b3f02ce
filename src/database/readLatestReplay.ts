import type { LatestReplay } from '../models/workspace';
import type { Database } from './createDatabase';
import { listCauses } from './replayCauseRepository';
import { listReplayResults } from './replayResultRepository';
import { readLatestReplayRun } from './replayRunRepository';

export async function readLatestReplay(
  database: Database,
  projectId: string,
): Promise<LatestReplay | null> {
  const run = await readLatestReplayRun(database, projectId);
  if (run === null) {
    return null;
  }
  const runAddress = { projectId, runId: run.id };
  const [results, causes] = await Promise.all([
    listReplayResults(database, runAddress),
    listCauses(database, runAddress),
  ]);
  return { run, results, ...causes };
}
