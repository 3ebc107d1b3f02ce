import { buildMarkReplayStale, buildTouchProject } from '../../database/projectRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { listReplayResults } from '../../database/replayResultRepository';
import { readLatestReplayRun } from '../../database/replayRunRepository';
import {
  buildSetReview,
  buildSetRunFindings,
  listRatedChanges,
  readReview,
} from '../../database/reviewRepository';
import { readScan } from '../../database/scanRepository';
import type { Acceptance, Review } from '../../models/acceptance';
import { applyReview } from '../../models/acceptedFindings';
import { applyScan } from '../../models/applyScan';
import { getSchemaPairKey } from '../../models/schema';
import type { SqlStatement } from '../../services/SqlDriver';
import type { ThunkContext } from '../core/createThunkContext';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';

/** A run of other schemas than the current ones keeps the outcome that it had. */
async function buildOutcomeUpdate(
  { clock, database }: ThunkContext,
  projectId: string,
  review: Review,
): Promise<SqlStatement[]> {
  // Rejects for a deleted project.
  const schemaPair = await readCurrentSchemaPairReference(database, projectId);
  const run = await readLatestReplayRun(database, projectId);
  if (run === null || getSchemaPairKey(run) !== getSchemaPairKey(schemaPair)) {
    return [];
  }
  // The changes of a run from before database version 8 have no identity to match.
  if (run.findings.accepted === undefined) {
    return [buildMarkReplayStale(projectId, clock.getIsoTimestamp())];
  }
  const address = { projectId, runId: run.id };
  const changes = await listRatedChanges(database, address);
  const results = await listReplayResults(database, address);
  const scan = await readScan(database, projectId);
  const findings = applyReview(run.findings, changes, results, review);
  return [buildSetRunFindings(address, applyScan({ ...run, findings }, changes, scan))];
}

/** Stores what `edit` leaves in its map, and the latest run's new outcome, in one batch. */
export function updateAcceptances(
  api: ThunkApi,
  projectId: string,
  edit: (acceptancesByIdentity: Map<string, Acceptance>) => void,
): Promise<void> {
  return runWrite(api, async () => {
    const { clock, database } = api.extra;
    const { acceptances, note } = await readReview(database, projectId);
    const acceptancesByIdentity = new Map(acceptances.map(item => [item.identity, item]));
    edit(acceptancesByIdentity);
    const review = { acceptances: Array.from(acceptancesByIdentity.values()), note };
    await database.runBatch([
      buildSetReview(projectId, review),
      ...(await buildOutcomeUpdate(api.extra, projectId, review)),
      buildTouchProject(projectId, clock.getIsoTimestamp()),
    ]);
  });
}
