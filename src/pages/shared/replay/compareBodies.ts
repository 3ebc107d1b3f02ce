import type { RouteSummary } from '../../../engine/api/types';
import { sumVerdictCounts, type VerdictCounts } from '../../../models/replay';

/** The verdicts of one request body or one response of an operation. */
export type BodyCounts = {
  route: RouteSummary;
  counts: VerdictCounts;
  /** The outgoing payloads that a breaking change affects, whatever their verdict. */
  affectedCount?: number;
};

function countIncomingRegressions({ route, counts }: BodyCounts): number {
  return route.role === 'incoming' ? counts.regression : 0;
}

/** The bodies that need attention come first. A body that fails closed has no findings. */
export function compareBodies(left: BodyCounts, right: BodyCounts): number {
  return (
    Number(left.route.failsClosed) - Number(right.route.failsClosed) ||
    countIncomingRegressions(right) - countIncomingRegressions(left) ||
    (right.affectedCount ?? 0) - (left.affectedCount ?? 0) ||
    right.counts.regression - left.counts.regression ||
    right.counts.stillFailing - left.counts.stillFailing ||
    right.counts.recovered - left.counts.recovered ||
    sumVerdictCounts(right.counts) - sumVerdictCounts(left.counts)
  );
}
