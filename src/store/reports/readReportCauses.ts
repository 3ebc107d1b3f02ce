import type { Database } from '../../database/createDatabase';
import { readCauseChunks } from '../../database/replayCauseRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import { encodeCause } from '../../engine/causes/findCauses';
import { getOrInsert } from '../../engine/collections';
import { maskCause } from '../../formats/report/maskPayloadText';
import type { CauseSummary, ReplayResult } from '../../models/replay';

/** The causes of `results`, the most frequent first. Those that are equal once masked become one. */
export async function readReportCauses(
  database: Database,
  runAddress: RunAddress,
  results: ReplayResult[],
  declaredNames: ReadonlySet<string>,
): Promise<CauseSummary[]> {
  const scopeIds = new Set(results.map(result => result.payloadId));
  const payloadIdsByCause = new Map<string, Set<string>>();
  for await (const chunk of readCauseChunks(database, runAddress)) {
    for (const { cause, payloadId } of chunk.filter(row => scopeIds.has(row.payloadId))) {
      const key = encodeCause(maskCause(cause, declaredNames));
      getOrInsert(payloadIdsByCause, key, () => new Set()).add(payloadId);
    }
  }
  return Array.from(payloadIdsByCause, ([key, payloadIds]): CauseSummary => ({
    ...JSON.parse(key),
    payloadCount: payloadIds.size,
  })).sort((left, right) => right.payloadCount - left.payloadCount);
}
