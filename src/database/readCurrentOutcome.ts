import { createOutcomeRecord, type OutcomeRecord } from '../models/outcomeRecord';
import type { Database } from './createDatabase';
import { readProject } from './projectRepository';
import { readLatestReplayRun } from './replayRunRepository';

/** Null before the first run, and while the latest one is stale. */
export async function readCurrentOutcome(
  database: Database,
  projectId: string,
): Promise<OutcomeRecord | null> {
  const { replayStale } = await readProject(database, projectId);
  const run = replayStale ? null : await readLatestReplayRun(database, projectId);
  return run && createOutcomeRecord(run);
}
