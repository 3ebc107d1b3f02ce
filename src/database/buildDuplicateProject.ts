import type { SqlStatement } from '../services/SqlDriver';
import { PAST_RUN_COLUMNS } from './pastRunRepository';
import { PATCH_TARGET_COLUMNS } from './patchRunRepository';
import { PAYLOAD_COLUMNS } from './payloadRepository';
import { RECIPE_COLUMNS } from './recipeRepository';
import { REPLAY_RESULT_COLUMNS } from './replayResultRepository';
import { SNAPSHOT_COLUMNS } from './snapshotRepository';

/** Parents come before their children. Lists are ordered by rowid, so the copy keeps that order. */
const PROJECT_TABLES = [
  { table: 'Schema', columns: 'side, sha256, updatedAt, origin', order: 'side' },
  { table: 'Payload', columns: PAYLOAD_COLUMNS, order: 'rowid' },
  {
    table: 'ReplayRun',
    columns: `id, startedAt, finishedAt, baselineSha, candidateSha, schemaOptions, counts,
      isVisible, unsupported, findings, changes, operations`,
    order: 'rowid',
  },
  { table: 'ReplayResult', columns: `runId, ${REPLAY_RESULT_COLUMNS}, evidence`, order: 'rowid' },
  { table: 'ReplayCause', columns: 'runId, cause, payloadId', order: 'runId' },
  { table: 'PastRun', columns: PAST_RUN_COLUMNS, order: 'rowid' },
  { table: 'Snapshot', columns: `${SNAPSHOT_COLUMNS}, review`, order: 'rowid' },
  { table: 'SnapshotPayload', columns: `snapshotId, ${PAYLOAD_COLUMNS}`, order: 'rowid' },
  {
    table: 'PatchRun',
    columns: 'id, patchSha, expandsWildcards, recipeName, appliedAt, isVisible',
    order: 'rowid',
  },
  { table: 'PatchTarget', columns: `runId, ${PATCH_TARGET_COLUMNS}`, order: 'rowid' },
  { table: 'Recipe', columns: RECIPE_COLUMNS, order: 'rowid' },
  { table: 'Review', columns: 'review', order: 'rowid' },
  { table: 'Scan', columns: 'scan', order: 'rowid' },
];

/** Copies rows, never content. Every ID below the project's stays the same. */
export function buildDuplicateProject(
  sourceId: string,
  copy: { id: string; name: string; createdAt: string },
): SqlStatement[] {
  return [
    {
      sql: `INSERT INTO Project (id, name, createdAt, updatedAt, schemaOptions, replayStale, isVisible)
        SELECT ?, ?, ?, ?, schemaOptions, replayStale, 1 FROM Project WHERE id = ?`,
      params: [copy.id, copy.name, copy.createdAt, copy.createdAt, sourceId],
    },
    ...PROJECT_TABLES.map(({ table, columns, order }) => ({
      sql: `INSERT INTO ${table} (projectId, ${columns})
        SELECT ?, ${columns} FROM ${table} WHERE projectId = ? ORDER BY ${order}`,
      params: [copy.id, sourceId],
    })),
  ];
}
