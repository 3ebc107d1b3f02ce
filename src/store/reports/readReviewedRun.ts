import type { Database } from '../../database/createDatabase';
import { readProject } from '../../database/projectRepository';
import {
  listRunChanges,
  listRunOperations,
  readLatestReplayRun,
} from '../../database/replayRunRepository';
import { readReview } from '../../database/reviewRepository';
import { readScan } from '../../database/scanRepository';
import { readSchemaOrigins, readSchemas } from '../../database/schemaRepository';
import type { SchemaSide } from '../../engine/schema/types';
import type { ReviewedRun } from '../../formats/report/types';
import { listChangeStates } from '../../models/acceptance';
import { FailureError } from '../../models/failure';
import { getOutcome } from '../../models/outcome';
import type { SchemaOrigin } from '../../models/schema';
import { addScanToChanges, addScanToOperations, getMatchingScan } from '../../models/storedScan';

/** Call it while holding the cleanup lock, which keeps the run when a new one replaces it. */
export async function readReviewedRun(database: Database, projectId: string): Promise<ReviewedRun> {
  // These queries are queued together, so no write can come between them.
  const [project, run, review, storedScan, schemas, origins] = await Promise.all([
    readProject(database, projectId),
    readLatestReplayRun(database, projectId),
    readReview(database, projectId),
    readScan(database, projectId),
    readSchemas(database, projectId),
    readSchemaOrigins(database, projectId),
  ]);
  if (run === null) {
    throw new FailureError({ code: 'invalidInput', reason: 'Run Replay to create a report.' });
  }
  const runAddress = { projectId, runId: run.id };
  const scan = getMatchingScan(storedScan, run);
  const changes = addScanToChanges(await listRunChanges(database, runAddress), scan);
  const states = listChangeStates(run, changes, review);
  // A side that changed after the run can come from another file than the one that was replayed.
  const getOrigin = (side: SchemaSide): SchemaOrigin | null =>
    schemas[side].sha256 === run[`${side}Sha`] ? origins[side] : null;
  return {
    projectName: project.name,
    run,
    outcome: getOutcome(run),
    isStale: project.replayStale,
    origins: { baseline: getOrigin('baseline'), candidate: getOrigin('candidate') },
    changes: changes.map((change, index) => ({ ...change, state: states[index] })),
    operations: addScanToOperations(await listRunOperations(database, runAddress), scan),
    scan: scan?.summary ?? null,
    note: review.note,
  };
}
