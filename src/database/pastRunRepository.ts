import type { Verdict } from '../engine/replay/types';
import { getUtf8Length } from '../engine/text/textLength';
import {
  MAX_RUN_COUNT,
  type RecordedChange,
  type RecordedVerdict,
  type RunContents,
  type RunRecord,
} from '../models/runHistory';
import { encodeSchemaOptions } from '../models/schemaOptions';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';
import { readJsonList } from './readJsonList';
import type { RunAddress } from './replayRunRepository';

const RECORD_COLUMNS = 'id, finishedAt, baselineSha, candidateSha, schemaOptions, outcome';

export const PAST_RUN_COLUMNS = `${RECORD_COLUMNS}, verdicts, breakingChanges`;

/** For the verdicts and the breaking changes of one run. It keeps a project's history under 10 MB. */
const MAX_CONTENTS_BYTES = 500_000;

// Member names would double the size of both lists.
type VerdictTuple = [
  payloadId: string,
  verdict: Verdict,
  isChecked: boolean,
  isRejectedByOldReaders: boolean,
  textHash: string,
  assignmentHash: string | null,
];
type ChangeTuple = [identity: string, fingerprint: string, field: string, message: string];

function encodeVerdicts(verdicts: RecordedVerdict[]): string {
  return JSON.stringify(
    verdicts.map((recorded): VerdictTuple => [
      recorded.payloadId,
      recorded.verdict,
      recorded.isChecked,
      recorded.isRejectedByOldReaders,
      recorded.textHash,
      recorded.assignmentHash,
    ]),
  );
}

function decodeVerdicts(text: string): RecordedVerdict[] {
  const tuples: VerdictTuple[] = JSON.parse(text);
  return tuples.map(tuple => ({
    payloadId: tuple[0],
    verdict: tuple[1],
    isChecked: tuple[2],
    isRejectedByOldReaders: tuple[3],
    textHash: tuple[4],
    assignmentHash: tuple[5],
  }));
}

/** Drops all of `changes` when they exceed `maxBytes`, since a part would make the rest look new. */
function encodeChanges(changes: RecordedChange[] | null, maxBytes: number): string {
  const text = JSON.stringify(
    changes &&
      changes.map(({ identity, fingerprint, field, message }): ChangeTuple => [
        identity,
        fingerprint,
        field,
        message,
      ]),
  );
  return getUtf8Length(text) > maxBytes ? 'null' : text;
}

function decodeChanges(text: string): RecordedChange[] | null {
  const tuples: ChangeTuple[] | null = JSON.parse(text);
  return (
    tuples &&
    tuples.map(([identity, fingerprint, field, message]) => ({
      identity,
      fingerprint,
      field,
      message,
    }))
  );
}

/** The newest comes first, by the order of the runs and not by the device's clock. */
export async function listPastRuns(database: Database, projectId: string): Promise<RunRecord[]> {
  const records = await readJsonList<RunRecord>(database, {
    columns: RECORD_COLUMNS,
    conversions: { schemaOptions: 'json(schemaOptions)', outcome: 'json(outcome)' },
    source: 'PastRun WHERE projectId = ?',
    params: [projectId],
  });
  return records.reverse();
}

export async function countPastRuns(database: Database, projectId: string): Promise<number> {
  const [{ runCount }] = await database.runQuery<{ runCount: number }>(
    'SELECT count(*) AS runCount FROM PastRun WHERE projectId = ?',
    [projectId],
  );
  return runCount;
}

/** Null unless the run is a past one. */
export async function readPastRunContents(
  database: Database,
  { projectId, runId }: RunAddress,
): Promise<RunContents | null> {
  const [row] = await database.runQuery<Record<keyof RunContents, string> | undefined>(
    'SELECT verdicts, breakingChanges FROM PastRun WHERE projectId = ? AND id = ?',
    [projectId, runId],
  );
  return row === undefined
    ? null
    : {
        verdicts: decodeVerdicts(row.verdicts),
        breakingChanges: decodeChanges(row.breakingChanges),
      };
}

/** Drops the oldest past runs, so that with the latest run there are at most `MAX_RUN_COUNT`. */
export function buildAddPastRun(
  projectId: string,
  record: RunRecord,
  contents: RunContents,
): SqlStatement[] {
  // The text is ASCII, so its length is its size in bytes.
  const verdictsText = encodeVerdicts(contents.verdicts);
  return [
    {
      sql: `INSERT INTO PastRun (projectId, ${PAST_RUN_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      params: [
        projectId,
        record.id,
        record.finishedAt,
        record.baselineSha,
        record.candidateSha,
        encodeSchemaOptions(record.schemaOptions),
        JSON.stringify(record.outcome),
        verdictsText,
        encodeChanges(contents.breakingChanges, MAX_CONTENTS_BYTES - verdictsText.length),
      ],
    },
    {
      sql: `DELETE FROM PastRun WHERE rowid IN (
        SELECT rowid FROM PastRun WHERE projectId = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
      params: [projectId, MAX_RUN_COUNT - 1],
    },
  ];
}
