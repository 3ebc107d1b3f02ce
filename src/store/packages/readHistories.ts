import type { Database } from '../../database/createDatabase';
import { excludeOlderSnapshotShas, listStoredPatchRuns } from '../../database/historyRepository';
import { listPatchTargets } from '../../database/patchRunRepository';
import { listSnapshotPayloads, readSnapshotReview } from '../../database/snapshotRepository';
import { omitDefaultRole } from '../../formats/package/encodeRecords';
import {
  type HistorySection,
  PATCH_RUN_SECTION,
  SNAPSHOT_SECTION,
} from '../../formats/package/layout';
import { listTargetContentShas } from '../../formats/package/patchRunRecords';
import { omitEmptyReview } from '../../formats/package/reviewRecords';
import { encodeSchemaOrigins } from '../../formats/package/schemaOrigins';
import type { Snapshot } from '../../models/snapshot';

/** One snapshot with its payloads, or one patch run with its targets. */
type HistoryItem = {
  record: object;
  rows: object[];
  /** The distinct fingerprints of the texts that are written with this item. */
  textShas: string[];
};

/** The snapshots or the patch runs of a project, oldest first, in the form that a package has. */
export type History = {
  section: HistorySection;
  /** For the index of version 1, which has no reviews. */
  records: object[];
  /** The sum over all items. */
  rowCount: number;
  /** Holds the rows of one item at a time. */
  readItems(): AsyncGenerator<HistoryItem>;
};

/**
 * `snapshots` has the oldest first. A text belongs to the oldest snapshot that has it, and to none
 * if it is in `corpusShas`.
 */
export async function readSnapshotHistory(
  database: Database,
  projectId: string,
  snapshots: Snapshot[],
  corpusShas: string[],
): Promise<History> {
  const records = snapshots.map(
    ({
      id,
      label,
      createdAt,
      schemaOptions,
      schemaOrigins,
      baselineSha,
      candidateSha,
      corpusSha,
      outcome,
    }) => ({
      id,
      label,
      createdAt,
      schemaOptions: omitDefaultRole(schemaOptions),
      schemaOrigins: encodeSchemaOrigins(schemaOrigins),
      baselineSha,
      candidateSha,
      corpusSha,
      outcome: outcome ?? undefined,
    }),
  );

  async function* readItems(): AsyncGenerator<HistoryItem> {
    const corpusAndSchemaShas = new Set(corpusShas);
    // Most texts are in the previous snapshot, which spares the database their lookup.
    let previousShas = new Set<string>();
    for (const record of records) {
      const address = { projectId, snapshotId: record.id };
      const payloads = await listSnapshotPayloads(database, address);
      const rows = payloads.map(({ id, fileName, sha256, updatedAt, exchange, assignment }) => ({
        id,
        fileName,
        sha256,
        updatedAt,
        exchange,
        assignment,
      }));
      const shas = new Set([
        record.baselineSha,
        record.candidateSha,
        ...rows.map(row => row.sha256),
      ]);
      const changedShas = Array.from(shas).filter(
        sha256 => !corpusAndSchemaShas.has(sha256) && !previousShas.has(sha256),
      );
      yield {
        record: { ...record, review: omitEmptyReview(await readSnapshotReview(database, address)) },
        rows,
        textShas: await excludeOlderSnapshotShas(database, address, changedShas),
      };
      corpusAndSchemaShas.add(record.baselineSha).add(record.candidateSha);
      previousShas = shas;
    }
  }

  const rowCount = snapshots.reduce((sum, snapshot) => sum + snapshot.payloadCount, 0);
  return { section: SNAPSHOT_SECTION, records, rowCount, readItems };
}

/** Each run has all of its texts, also those that an older run has. */
export async function readPatchRunHistory(
  database: Database,
  projectId: string,
): Promise<History & { hasRecipeRuns: boolean }> {
  const runs = await listStoredPatchRuns(database, projectId);
  const records = runs.map(({ id, appliedAt, patchSha, expandsWildcards, recipeName }) => ({
    id,
    appliedAt,
    patchSha,
    expandsWildcards,
    recipeName: recipeName ?? undefined,
  }));

  async function* readItems(): AsyncGenerator<HistoryItem> {
    for (const record of records) {
      const rows = await listPatchTargets(database, { projectId, runId: record.id });
      const shas = new Set([record.patchSha, ...listTargetContentShas(rows)]);
      yield { record, rows, textShas: Array.from(shas) };
    }
  }

  const rowCount = runs.reduce((sum, run) => sum + run.targetCount, 0);
  const hasRecipeRuns = runs.some(run => run.recipeName !== null);
  return { section: PATCH_RUN_SECTION, records, rowCount, readItems, hasRecipeRuns };
}
