import type {
  ChangedPatchTarget,
  FailedPatchTarget,
  PatchRun,
  PatchStatus,
  PatchTarget,
} from '../models/patchRun';
import type { SqlStatement, SqlValue } from '../services/SqlDriver';
import type { Database } from './createDatabase';
import { readJsonList } from './readJsonList';
import type { RunAddress } from './replayRunRepository';

type PatchRunRow = Pick<PatchRun, 'id' | 'patchSha' | 'appliedAt'> &
  Record<PatchStatus | 'expandsWildcards', number>;

/** The columns that do not belong to the row's status are NULL. */
type PatchTargetRow = Omit<ChangedPatchTarget, 'status'> &
  Omit<FailedPatchTarget, 'status'> & { status: PatchStatus };

export const PATCH_TARGET_COLUMNS = `payloadId, fileName, status, beforeSha,
  afterSha, patchSha, inverseSha, operationsSha, failedIndex, message`;

/** The newest run comes first. */
export async function listPatchRuns(database: Database, projectId: string): Promise<PatchRun[]> {
  const rows = await database.runQuery<PatchRunRow>(
    `SELECT id, PatchRun.patchSha, expandsWildcards, appliedAt,
        count(*) FILTER (WHERE status = 'applied') AS applied,
        count(*) FILTER (WHERE status = 'failed') AS failed,
        count(*) FILTER (WHERE status = 'reverted') AS reverted
      FROM PatchRun LEFT JOIN PatchTarget ON PatchTarget.projectId = ?1 AND runId = id
      WHERE PatchRun.projectId = ?1 AND isVisible
      GROUP BY id ORDER BY appliedAt DESC, PatchRun.rowid DESC`,
    [projectId],
  );
  return rows.map(({ applied, failed, reverted, expandsWildcards, ...run }) => ({
    ...run,
    expandsWildcards: expandsWildcards === 1,
    targetCounts: { applied, failed, reverted },
  }));
}

function decodePatchTarget(row: PatchTargetRow): PatchTarget {
  const { payloadId, fileName, beforeSha, status } = row;
  const identity = { payloadId, fileName, beforeSha };
  if (status === 'failed') {
    return { ...identity, status, failedIndex: row.failedIndex, message: JSON.parse(row.message) };
  }
  const { afterSha, patchSha, inverseSha, operationsSha } = row;
  return { ...identity, status, afterSha, patchSha, inverseSha, operationsSha };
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
    ];
  }
  const { afterSha, patchSha, inverseSha, operationsSha } = target;
  return [...identity, afterSha, patchSha, inverseSha, operationsSha, null, null];
}

export async function listPatchTargets(
  database: Database,
  { projectId, runId }: RunAddress,
): Promise<PatchTarget[]> {
  const rows = await readJsonList<PatchTargetRow>(database, {
    columns: PATCH_TARGET_COLUMNS,
    source: 'PatchTarget WHERE projectId = ? AND runId = ?',
    params: [projectId, runId],
  });
  return rows.map(decodePatchTarget);
}

/** The run stays invisible until `buildPublishPatchRun`. */
export function buildStagePatchRun(
  projectId: string,
  run: Omit<PatchRun, 'targetCounts'>,
): SqlStatement {
  return {
    sql: `INSERT INTO PatchRun (projectId, id, patchSha, expandsWildcards, appliedAt)
      VALUES (?, ?, ?, ?, ?)`,
    params: [projectId, run.id, run.patchSha, Number(run.expandsWildcards), run.appliedAt],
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
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [projectId, runId, ...encodePatchTarget(target)],
  };
}

export function buildMarkTargetsReverted(
  { projectId, runId }: RunAddress,
  payloadIds: string[],
): SqlStatement {
  return {
    sql: `UPDATE PatchTarget SET status = 'reverted'
      WHERE projectId = ? AND runId = ? AND payloadId IN (SELECT value FROM json_each(?))`,
    params: [projectId, runId, JSON.stringify(payloadIds)],
  };
}

export function buildDeletePatchRun({ projectId, runId }: RunAddress): SqlStatement {
  return { sql: 'DELETE FROM PatchRun WHERE projectId = ? AND id = ?', params: [projectId, runId] };
}
