import {
  UNKNOWN_SHA,
  type ChangedPatchTarget,
  type ClassifiedTarget,
  type FailedPatchTarget,
  type PatchRun,
  type PatchTarget,
} from '../models/patchRun';
import type { SqlStatement, SqlValue } from '../services/SqlDriver';
import type { Database } from './createDatabase';
import { readJsonList } from './readJsonList';
import type { RunAddress } from './replayRunRepository';

type PatchRunRow = Pick<PatchRun, 'id' | 'patchSha' | 'recipeName' | 'appliedAt'> & {
  expandsWildcards: number;
  /** A JSON object with a member for each state that a target has. */
  targetCounts: string;
};

/** The columns that do not belong to the row's state are NULL. */
type PatchTargetRow = Omit<ChangedPatchTarget, 'status' | 'undecided'> &
  Omit<FailedPatchTarget, 'status'> &
  Pick<ClassifiedTarget, 'state' | 'currentSha'> & { undecided: string | null };

export const PATCH_TARGET_COLUMNS = `payloadId, fileName, status, beforeSha,
  afterSha, patchSha, inverseSha, operationsSha, failedIndex, message, undecided`;

// Both are SQL expressions on a PatchTarget row.
const CURRENT_SHA = `(SELECT sha256 FROM Payload
  WHERE Payload.projectId = PatchTarget.projectId AND Payload.id = payloadId)`;
const TARGET_STATE = `CASE
  WHEN status = 'failed' THEN 'failed'
  WHEN undecided IS NOT NULL THEN 'undecided'
  WHEN beforeSha = '${UNKNOWN_SHA}' THEN iif(status = 'reverted', 'reverted', 'conflict')
  WHEN beforeSha = afterSha THEN 'unchanged'
  ELSE CASE ${CURRENT_SHA} WHEN afterSha THEN 'applied' WHEN beforeSha THEN 'reverted' ELSE 'conflict' END
END`;

const ZERO_COUNTS = { applied: 0, reverted: 0, conflict: 0, unchanged: 0, undecided: 0, failed: 0 };

/**
 * The newest run comes first. It classifies every target of every run, which takes a second in a
 * long history. With `runId`, it lists only that run.
 */
export async function listPatchRuns(
  database: Database,
  projectId: string,
  runId: string | null = null,
): Promise<PatchRun[]> {
  const rows = await database.runQuery<PatchRunRow>(
    `SELECT id, patchSha, expandsWildcards, recipeName, appliedAt,
        (SELECT json_group_object(state, targetCount) FROM (
          SELECT ${TARGET_STATE} AS state, count(*) AS targetCount FROM PatchTarget
          WHERE projectId = ?1 AND runId = PatchRun.id GROUP BY state
        )) AS targetCounts
      FROM PatchRun WHERE projectId = ?1 AND isVisible AND id = coalesce(?2, id)
      ORDER BY appliedAt DESC, rowid DESC`,
    [projectId, runId],
  );
  return rows.map(({ expandsWildcards, targetCounts, ...run }) => ({
    ...run,
    expandsWildcards: expandsWildcards === 1,
    targetCounts: { ...ZERO_COUNTS, ...JSON.parse(targetCounts) },
  }));
}

function decodeClassifiedTarget(row: PatchTargetRow): ClassifiedTarget {
  const { payloadId, fileName, beforeSha, state, currentSha } = row;
  const identity = { payloadId, fileName, beforeSha };
  if (state === 'failed') {
    const failure = { failedIndex: row.failedIndex, message: JSON.parse(row.message) };
    return { state, currentSha, target: { ...identity, status: 'failed', ...failure } };
  }
  const { afterSha, patchSha, inverseSha, operationsSha } = row;
  const status = state === 'reverted' ? 'reverted' : 'applied';
  const shas = { afterSha, patchSha, inverseSha, operationsSha };
  const undecided = row.undecided === null ? {} : { undecided: JSON.parse(row.undecided) };
  return { state, currentSha, target: { ...identity, status, ...shas, ...undecided } };
}

function encodePatchTarget(target: PatchTarget): SqlValue[] {
  const identity = [target.payloadId, target.fileName, target.status, target.beforeSha];
  if (target.status === 'failed') {
    return [
      ...identity,
      null,
      null,
      null,
      null,
      target.failedIndex,
      JSON.stringify(target.message),
      null,
    ];
  }
  const { afterSha, patchSha, inverseSha, operationsSha } = target;
  const undecided = target.undecided ? JSON.stringify(target.undecided) : null;
  return [...identity, afterSha, patchSha, inverseSha, operationsSha, null, null, undecided];
}

export async function listClassifiedTargets(
  database: Database,
  { projectId, runId }: RunAddress,
): Promise<ClassifiedTarget[]> {
  const rows = await readJsonList<PatchTargetRow>(database, {
    columns: `${PATCH_TARGET_COLUMNS}, state, currentSha`,
    conversions: { state: TARGET_STATE, currentSha: CURRENT_SHA },
    source: 'PatchTarget WHERE projectId = ? AND runId = ?',
    params: [projectId, runId],
  });
  return rows.map(decodeClassifiedTarget);
}

export async function listPatchTargets(
  database: Database,
  address: RunAddress,
): Promise<PatchTarget[]> {
  return (await listClassifiedTargets(database, address)).map(entry => entry.target);
}

/** The run stays invisible until `buildPublishPatchRun`. */
export function buildStagePatchRun(
  projectId: string,
  run: Omit<PatchRun, 'targetCounts'>,
): SqlStatement {
  return {
    sql: `INSERT INTO PatchRun (projectId, id, patchSha, expandsWildcards, recipeName, appliedAt)
      VALUES (?, ?, ?, ?, ?, ?)`,
    params: [
      projectId,
      run.id,
      run.patchSha,
      Number(run.expandsWildcards),
      run.recipeName,
      run.appliedAt,
    ],
  };
}

export function buildPublishPatchRun({ projectId, runId }: RunAddress): SqlStatement {
  return {
    sql: 'UPDATE PatchRun SET isVisible = 1 WHERE projectId = ? AND id = ?',
    params: [projectId, runId],
  };
}

export function buildInsertPatchTarget(
  { projectId, runId }: RunAddress,
  target: PatchTarget,
): SqlStatement {
  return {
    sql: `INSERT INTO PatchTarget (projectId, runId, ${PATCH_TARGET_COLUMNS})
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [projectId, runId, ...encodePatchTarget(target)],
  };
}

export function buildDeletePatchRun({ projectId, runId }: RunAddress): SqlStatement {
  return { sql: 'DELETE FROM PatchRun WHERE projectId = ? AND id = ?', params: [projectId, runId] };
}
