import {
  buildAddPastRun,
  listPastRuns,
  readPastRunContents,
} from '../../database/pastRunRepository';
import {
  listBreakingChanges,
  readLatestReplayRun,
  type RunAddress,
} from '../../database/replayRunRepository';
import { getOrInsert } from '../../engine/collections';
import { FailureError } from '../../models/failure';
import { isChecked, isRejectedByOldReaders } from '../../models/replay';
import { createRunRecord, type RunContents, type RunRecord } from '../../models/runHistory';
import type { LatestReplay } from '../../models/workspace';
import type { SqlStatement } from '../../services/SqlDriver';
import { createTextContent } from '../content/createContent';
import type { ThunkContext } from '../core/createThunkContext';
import { defineQuery, fetchQuery } from '../core/queries';
import type { ThunkApi } from '../core/types';
import { replayQuery } from '../workspace/workspaceQuery';

/** In hexadecimal digits. Only two versions of one payload are ever compared. */
const HASH_LENGTH = 10;

/** A return to Replay should not read and compare the runs again. */
const RETENTION_SECONDS = 300;

async function readLatestRunContents(
  context: ThunkContext,
  projectId: string,
  { run, results }: LatestReplay,
): Promise<RunContents> {
  const assignmentHashes = new Map<string, string>();
  const hashAssignment = (text: string): string =>
    getOrInsert(assignmentHashes, text, () =>
      createTextContent(context, text).sha256.slice(0, HASH_LENGTH),
    );
  return {
    verdicts: results.map(result => ({
      payloadId: result.payloadId,
      verdict: result.verdict,
      isChecked: isChecked(result),
      isRejectedByOldReaders: isRejectedByOldReaders(result),
      textHash: result.payloadSha.slice(0, HASH_LENGTH),
      assignmentHash: result.encodedAssignment && hashAssignment(result.encodedAssignment),
    })),
    breakingChanges:
      run.findings.accepted === undefined
        ? null
        : await listBreakingChanges(context.database, { projectId, runId: run.id }),
  };
}

/** Belongs in the batch that replaces the latest run. Its outcome stays what it is at that time. */
export async function buildArchiveLatestRun(
  { dispatch, extra }: ThunkApi,
  projectId: string,
): Promise<SqlStatement[]> {
  const replay = await fetchQuery(dispatch, replayQuery, projectId);
  if (replay === null) {
    return [];
  }
  const contents = await readLatestRunContents(extra, projectId, replay);
  return buildAddPastRun(projectId, createRunRecord(replay.run), contents);
}

/** The latest run, then the past ones from the newest. */
export const runHistoryQuery = defineQuery(
  'runHistory',
  async (projectId: string, { extra: { database } }): Promise<RunRecord[]> => {
    // The queries are queued together, so no write can come between them.
    const [latestRun, pastRuns] = await Promise.all([
      readLatestReplayRun(database, projectId),
      listPastRuns(database, projectId),
    ]);
    return latestRun === null ? [] : [createRunRecord(latestRun), ...pastRuns];
  },
  { tags: ['ReplayRun', 'PastRun'], keepUnusedDataFor: RETENTION_SECONDS },
);

/** Of the latest run or a past one. */
export const runContentsQuery = defineQuery(
  'runContents',
  async (address: RunAddress, { dispatch, extra }): Promise<RunContents> => {
    const replay = await fetchQuery(dispatch, replayQuery, address.projectId);
    const contents =
      replay?.run.id === address.runId
        ? await readLatestRunContents(extra, address.projectId, replay)
        : await readPastRunContents(extra.database, address);
    if (contents === null) {
      throw new FailureError({ code: 'recordNotFound' });
    }
    return contents;
  },
  { keepUnusedDataFor: RETENTION_SECONDS },
);
