import { encodeCause } from '../../engine/causes/findCauses';
import { getOrInsert } from '../../engine/collections';
import type { ScanCause, ScanSummary } from '../../models/scan';
import { maskCause } from './maskPayloadText';
import type { ReportedScanCause } from './types';

/**
 * The most frequent first. Those that are equal once masked become one. A scan does not record
 * which payloads have several of them, so their count is then an upper bound.
 */
export function maskScanCauses(
  { causes, counts }: ScanSummary,
  declaredNames: ReadonlySet<string>,
): ReportedScanCause[] {
  const groups = new Map<string, ScanCause[]>();
  for (const cause of causes) {
    getOrInsert(groups, encodeCause(maskCause(cause, declaredNames)), () => []).push(cause);
  }
  return Array.from(groups, ([key, group]): ReportedScanCause => {
    const summedCount = group.reduce((sum, { payloadCount }) => sum + payloadCount, 0);
    return {
      ...JSON.parse(key),
      payloadCount: Math.min(summedCount, counts.regression + counts.stillFailing),
      isExact: group.length === 1,
      // The name of a position can have the path of a call, so only its number is reported.
      firstPosition: Math.min(...group.map(({ positions }) => positions[0].number)),
    };
  }).sort((left, right) => right.payloadCount - left.payloadCount);
}
