import { isResultAccepted } from '../models/acceptedFindings';
import type { ReplayResult } from '../models/replay';
import type { LatestReplay } from '../models/workspace';
import type { Database } from './createDatabase';
import { countPastRuns } from './pastRunRepository';
import { listCauses } from './replayCauseRepository';
import { listReplayResults } from './replayResultRepository';
import { readLatestReplayRun } from './replayRunRepository';

function moveOpenRegressionsFirst(results: ReplayResult[]): ReplayResult[] {
  const isOpen = ({ verdict, isAccepted }: ReplayResult): boolean =>
    verdict === 'regression' && !isAccepted;
  return results.filter(isOpen).concat(results.filter(result => !isOpen(result)));
}

export async function readLatestReplay(
  database: Database,
  projectId: string,
): Promise<LatestReplay | null> {
  const run = await readLatestReplayRun(database, projectId);
  if (run === null) {
    return null;
  }
  const runAddress = { projectId, runId: run.id };
  const acceptedIndexes = new Set(run.findings.accepted?.entryIndexes);
  const results = await listReplayResults(database, runAddress);
  const acceptedResults = results.filter(result => isResultAccepted(result, acceptedIndexes));
  acceptedResults.forEach(result => (result.isAccepted = true));
  const acceptedPayloadIds = acceptedResults.map(({ payloadId }) => payloadId);
  const causes = await listCauses(database, runAddress, acceptedPayloadIds);
  return {
    run,
    results: moveOpenRegressionsFirst(results),
    ...causes,
    pastRunCount: await countPastRuns(database, projectId),
  };
}
