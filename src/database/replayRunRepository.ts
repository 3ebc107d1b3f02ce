import type {
  ChangeSummary,
  IndexedChange,
  ReplayRun,
  RunOperation,
  RunSummary,
} from '../models/replay';
import type { RecordedChange } from '../models/runHistory';
import { encodeSchemaOptions } from '../models/schemaOptions';
import type { SqlStatement } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';

export type RunAddress = { projectId: string; runId: string };

type ReplayRunRow = Record<keyof ReplayRun, string>;

export async function readLatestReplayRun(
  database: Database,
  projectId: string,
): Promise<ReplayRun | null> {
  const [row] = await database.runQuery<ReplayRunRow | undefined>(
    `SELECT id, startedAt, finishedAt, baselineSha, candidateSha, schemaOptions, unsupported, counts,
      findings FROM ReplayRun WHERE projectId = ? AND isVisible`,
    [projectId],
  );
  if (row === undefined) {
    return null;
  }
  return {
    ...row,
    schemaOptions: JSON.parse(row.schemaOptions),
    unsupported: JSON.parse(row.unsupported),
    counts: JSON.parse(row.counts),
    findings: JSON.parse(row.findings),
  };
}

/** These lists can have megabytes, so they are not part of `ReplayRun`. */
async function readRunList<Column extends 'changes' | 'operations'>(
  database: Database,
  { projectId, runId }: RunAddress,
  column: Column,
): Promise<RunSummary[Column]> {
  const rows = await database.runQuery<{ items: string }>(
    `SELECT ${column} AS items FROM ReplayRun WHERE projectId = ? AND id = ?`,
    [projectId, runId],
  );
  return JSON.parse(getRequiredRow(rows).items);
}

/** In the order of the diff's rows. */
export function listRunChanges(database: Database, run: RunAddress): Promise<ChangeSummary[]> {
  return readRunList(database, run, 'changes');
}

/** Reads only the changes at `entryIndexes`, in the order of the diff's rows. */
export async function listSelectedChanges(
  database: Database,
  { projectId, runId }: RunAddress,
  entryIndexes: number[],
): Promise<IndexedChange[]> {
  const rows = await database.runQuery<{ entryIndex: number; change: string }>(
    `SELECT item.key AS entryIndex, json_remove(item.value, '$.operationIndexes') AS change
      FROM ReplayRun, json_each(changes) AS item
      WHERE projectId = ? AND ReplayRun.id = ? AND item.key IN (SELECT value FROM json_each(?))
      ORDER BY item.key`,
    [projectId, runId, JSON.stringify(entryIndexes)],
  );
  return rows.map(({ entryIndex, change }) => ({ ...JSON.parse(change), entryIndex }));
}

/** In the order of the diff's rows. The run's changes must have identities. */
export async function listBreakingChanges(
  database: Database,
  { projectId, runId }: RunAddress,
): Promise<RecordedChange[]> {
  const rows = await database.runQuery<{ items: string }>(
    `SELECT (SELECT json_group_array(json_object('identity', value -> 'identity',
        'fingerprint', value -> 'fingerprint', 'field', value -> 'field',
        'message', value -> 'message') ORDER BY key)
      FROM json_each(changes) WHERE value ->> 'severity' = 'breaking') AS items
      FROM ReplayRun WHERE projectId = ? AND id = ?`,
    [projectId, runId],
  );
  return JSON.parse(getRequiredRow(rows).items);
}

/** In the order of the diff's operations. Empty for a plain schema. */
export function listRunOperations(database: Database, run: RunAddress): Promise<RunOperation[]> {
  return readRunList(database, run, 'operations');
}

export function buildStageReplayRun(
  projectId: string,
  run: Omit<ReplayRun, 'finishedAt' | 'counts' | 'findings'>,
): SqlStatement {
  return {
    sql: `INSERT INTO ReplayRun
      (projectId, id, startedAt, baselineSha, candidateSha, schemaOptions, unsupported)
      VALUES (?, ?, ?, ?, ?, ?, ?)`,
    params: [
      projectId,
      run.id,
      run.startedAt,
      run.baselineSha,
      run.candidateSha,
      encodeSchemaOptions(run.schemaOptions),
      JSON.stringify(run.unsupported),
    ],
  };
}

/**
 * Makes a staged run the project's only visible one. The previous run is hidden, not deleted, so
 * that a report being written from it can finish. `inputRevision` is the one the run started with.
 */
export function buildPublishReplayRun(
  projectId: string,
  run: Pick<ReplayRun, 'id' | 'finishedAt'> & RunSummary,
  inputRevision: number,
): SqlStatement[] {
  return [
    { sql: 'UPDATE ReplayRun SET isVisible = 0 WHERE projectId = ?', params: [projectId] },
    {
      sql: `UPDATE ReplayRun SET isVisible = 1, finishedAt = ?, counts = ?, findings = ?, changes = ?,
        operations = ? WHERE projectId = ? AND id = ?`,
      params: [
        run.finishedAt,
        JSON.stringify(run.counts),
        JSON.stringify(run.findings),
        JSON.stringify(run.changes),
        JSON.stringify(run.operations),
        projectId,
        run.id,
      ],
    },
    {
      sql: 'UPDATE Project SET replayStale = (inputRevision != ?), updatedAt = ? WHERE id = ?',
      params: [inputRevision, run.finishedAt, projectId],
    },
  ];
}
