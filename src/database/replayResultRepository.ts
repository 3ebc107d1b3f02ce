import { splitIntoChunks } from '../models/chunks';
import {
  type Evidence,
  type ReplayResult,
  type ReplayResultWithEvidence,
  VERDICTS,
} from '../models/replay';
import type { SqlStatement } from '../services/SqlDriver';
import { type Database, getRequiredRow } from './createDatabase';
import type { RunAddress } from './replayRunRepository';

type ReplayResultRow = Omit<ReplayResult, 'baselineValid' | 'candidateValid'> & {
  baselineValid: number | null;
  candidateValid: number | null;
};

export const REPLAY_RESULT_COLUMNS =
  'payloadId, fileName, payloadSha, baselineValid, candidateValid, verdict';

const FROM_RUN = 'FROM ReplayResult WHERE projectId = ? AND runId = ?';

function encodeValidity(isValid: boolean | null): number | null {
  return isValid === null ? null : Number(isValid);
}

function decodeValidity(value: number | null): boolean | null {
  return value === null ? null : value === 1;
}

/** In the order of VERDICTS, then in corpus order. */
export async function listReplayResults(
  database: Database,
  { projectId, runId }: RunAddress,
): Promise<ReplayResult[]> {
  const rows = await database.runQuery<ReplayResultRow>(
    `SELECT ${REPLAY_RESULT_COLUMNS} ${FROM_RUN} ORDER BY rowid`,
    [projectId, runId],
  );
  return VERDICTS.flatMap(verdict => rows.filter(row => row.verdict === verdict)).map(row => ({
    ...row,
    baselineValid: decodeValidity(row.baselineValid),
    candidateValid: decodeValidity(row.candidateValid),
  }));
}

export async function readEvidence(
  database: Database,
  { projectId, runId }: RunAddress,
  payloadId: string,
): Promise<Evidence> {
  const rows = await database.runQuery<{ evidence: string }>(
    `SELECT evidence ${FROM_RUN} AND payloadId = ?`,
    [projectId, runId, payloadId],
  );
  return JSON.parse(getRequiredRow(rows).evidence);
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

/** Yields `results` in order and in bounded chunks, each result with its evidence. */
export async function* readEvidenceChunks(
  database: Database,
  run: RunAddress,
  results: ReplayResult[],
): AsyncGenerator<ReplayResultWithEvidence[]> {
  const sizes = await readResultValues<number>(database, run, 'octet_length(evidence)', results);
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
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      projectId,
      runId,
      result.payloadId,
      result.fileName,
      result.payloadSha,
      encodeValidity(result.baselineValid),
      encodeValidity(result.candidateValid),
      result.verdict,
      evidenceJson,
    ],
  };
}
