import { buildTouchProject, readProject } from '../../database/projectRepository';
import { readLatestReplayRun } from '../../database/replayRunRepository';
import { buildSetRunFindings, listRatedChanges } from '../../database/reviewRepository';
import { buildSetScan } from '../../database/scanRepository';
import { applyScan } from '../../models/applyScan';
import type { StoredScan } from '../../models/storedScan';
import type { SqlStatement } from '../../services/SqlDriver';
import type { ThunkContext } from '../core/createThunkContext';

/** The batch that stores `scan`, or deletes the stored one, with the latest run's new outcome. */
export async function buildReplaceScan(
  { clock, database }: ThunkContext,
  projectId: string,
  scan: StoredScan | null,
): Promise<SqlStatement[]> {
  // Rejects for a deleted project.
  await readProject(database, projectId);
  const statements = [
    buildSetScan(projectId, scan),
    buildTouchProject(projectId, clock.getIsoTimestamp()),
  ];
  const run = await readLatestReplayRun(database, projectId);
  if (run === null) {
    return statements;
  }
  const address = { projectId, runId: run.id };
  const changes = await listRatedChanges(database, address);
  return [...statements, buildSetRunFindings(address, applyScan(run, changes, scan))];
}
