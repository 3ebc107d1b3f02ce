import { splitIntoChunks } from '../models/chunks';
import {
  type Evidence,
  type ReplayResult,
  type ReplayResultWithEvidence,
  type UnmatchedReason,
  VERDICTS,
} from '../models/replay';
import type { SqlStatement } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';
import { readJsonList } from './readJsonList';
import type { RunAddress } from './replayRunRepository';

export const REPLAY_RESULT_COLUMNS = `payloadId, fileName, payloadSha, encodedAssignment,
  baselineValid, candidateValid, verdict, role, route, entryIndexes, carriedIndexes, isAttributed`;

const RESULTS_OF_RUN = 'ReplayResult WHERE projectId = ? AND runId = ?';

function encodeValidity(isValid: boolean | null): number | null {
  return isValid === null ? null : Number(isValid);
}

function selectBoolean(column: string): string {
  return `json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
}

/** In the order of VERDICTS, then in corpus order. */
export async function listReplayResults(
  database: Database,
  { projectId, runId }: RunAddress,
): Promise<ReplayResult[]> {
  const results = await readJsonList<ReplayResult>(database, {
    columns: REPLAY_RESULT_COLUMNS,
    conversions: {
      baselineValid: selectBoolean('baselineValid'),
      candidateValid: selectBoolean('candidateValid'),
      isAttributed: selectBoolean('isAttributed'),
      route: 'json(route)',
      entryIndexes: 'json(entryIndexes)',
      carriedIndexes: 'json(carriedIndexes)',
    },
    source: RESULTS_OF_RUN,
    params: [projectId, runId],
  });
  return VERDICTS.flatMap(verdict => results.filter(result => result.verdict === verdict));
}

export async function readEvidence(
  database: Database,
  { projectId, runId }: RunAddress,
  payloadId: string,
): Promise<Evidence> {
  const rows = await database.runQuery<{ evidence: string }>(
    `SELECT evidence FROM ${RESULTS_OF_RUN} AND payloadId = ?`,
    [projectId, runId, payloadId],
  );
  return JSON.parse(getRequiredRow(rows).evidence);
}

/** In corpus order. The reason is the first error of the evidence. */
export function listUnmatchedReasons(
  database: Database,
  { projectId, runId }: RunAddress,
): Promise<UnmatchedReason[]> {
  return readJsonList(database, {
    columns: 'payloadId, reason',
    conversions: { reason: `evidence ->> '$.errors[0].message'` },
    source: `${RESULTS_OF_RUN} AND verdict = 'unmatched'`,
    params: [projectId, runId],
  });
}

/** Evaluates `expression` for each of `results`, in their order. */
async function readResultValues<Value>(
  database: Database,
  { projectId, runId }: RunAddress,
  expression: string,
  results: ReplayResult[],
): Promise<Value[]> {
  const rows = await database.runQuery<{ value: Value }>(
    `SELECT ${expression} AS value FROM json_each(?) AS requested
      CROSS JOIN ReplayResult ON projectId = ? AND runId = ? AND payloadId = requested.value
      ORDER BY requested.key`,
    [JSON.stringify(results.map(result => result.payloadId)), projectId, runId],
  );
  // A run is deleted as a whole, so one row proves that all are present.
  if (results.length > 0) {
    getRequiredRow(rows);
  }
  return rows.map(row => row.value);
}

/** A report may read the replayed text of a result that has errors, so a chunk has room for it. */
const RESULT_SIZE = `octet_length(evidence) + iif(verdict IN ('stable', 'parse_error'), 0,
  (SELECT length(bytes) FROM Content WHERE sha256 = payloadSha))`;

/** Yields `results` in order and in bounded chunks, each result with its evidence. */
export async function* readEvidenceChunks(
  database: Database,
  run: RunAddress,
  results: ReplayResult[],
): AsyncGenerator<ReplayResultWithEvidence[]> {
  const sizes = await readResultValues<number>(database, run, RESULT_SIZE, results);
  const sizedResults = results.map((result, index) => ({ result, sizeBytes: sizes[index] }));
  for (const sizedChunk of splitIntoChunks(sizedResults, item => item.sizeBytes)) {
    const chunk = sizedChunk.map(item => item.result);
    const evidenceTexts = await readResultValues<string>(database, run, 'evidence', chunk);
    yield chunk.map((result, index) => ({ ...result, ...JSON.parse(evidenceTexts[index]) }));
  }
}

export function buildInsertReplayResult(
  { projectId, runId }: RunAddress,
  result: ReplayResult,
  evidenceJson: string,
): SqlStatement {
  return {
    sql: `INSERT INTO ReplayResult (projectId, runId, ${REPLAY_RESULT_COLUMNS}, evidence)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      projectId,
      runId,
      result.payloadId,
      result.fileName,
      result.payloadSha,
      result.encodedAssignment,
      encodeValidity(result.baselineValid),
      encodeValidity(result.candidateValid),
      result.verdict,
      result.role,
      JSON.stringify(result.route),
      JSON.stringify(result.entryIndexes),
      JSON.stringify(result.carriedIndexes),
      Number(result.isAttributed),
      evidenceJson,
    ],
  };
}

/** Belongs in every batch that can change a payload's name, and in the one that publishes a run. */
export function buildUpdateResultNames(projectId: string): SqlStatement {
  return {
    sql: `UPDATE ReplayResult SET fileName = Payload.fileName FROM Payload
      WHERE ReplayResult.projectId = ?1 AND Payload.projectId = ?1 AND Payload.id = payloadId
        AND ReplayResult.fileName != Payload.fileName`,
    params: [projectId],
  };
}
