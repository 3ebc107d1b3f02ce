import type { RouteSummary } from '../../../engine/api/types';
import { getOrInsert } from '../../../engine/collections';
import { getOpenFindings } from '../../../models/acceptedFindings';
import { listAffectingIndexes } from '../../../models/diffImpact';
import { formatRouteLabel } from '../../../models/labels';
import { countVerdicts, type ReplayResult, type VerdictCounts } from '../../../models/replay';
import type { LatestReplay } from '../../../models/workspace';

/** The payloads of one request body or one response of an operation. */
export type BodyResults = {
  label: string;
  route: RouteSummary;
  payloadIds: string[];
  counts: VerdictCounts;
  /** The outgoing payloads that a breaking change affects, whatever their verdict. */
  affectedCount: number;
};

function countIncomingRegressions({ route, counts }: BodyResults): number {
  return route.role === 'incoming' ? counts.regression : 0;
}

/** The bodies that need attention come first. A body that fails closed has no findings. */
function compareBodies(left: BodyResults, right: BodyResults): number {
  return (
    Number(left.route.failsClosed) - Number(right.route.failsClosed) ||
    countIncomingRegressions(right) - countIncomingRegressions(left) ||
    right.affectedCount - left.affectedCount ||
    right.counts.regression - left.counts.regression ||
    right.counts.stillFailing - left.counts.stillFailing ||
    right.counts.recovered - left.counts.recovered ||
    right.payloadIds.length - left.payloadIds.length
  );
}

/** Leaves out the results that have no route. */
export function groupResultsByBody({ run, results }: LatestReplay): BodyResults[] {
  const breakingIndexes = new Set(getOpenFindings(run.findings).outgoingBreakingIndexes);
  const isAffected = (result: ReplayResult): boolean =>
    result.role === 'outgoing' &&
    listAffectingIndexes(result).some(index => breakingIndexes.has(index));
  const groups = new Map<string, { route: RouteSummary; members: ReplayResult[] }>();
  for (const result of results) {
    const { route } = result;
    if (route !== null) {
      const group = getOrInsert(groups, formatRouteLabel(route), () => ({ route, members: [] }));
      group.members.push(result);
    }
  }
  return Array.from(groups, ([label, { route, members }]) => ({
    label,
    route,
    payloadIds: members.map(result => result.payloadId),
    counts: countVerdicts(members.map(result => result.verdict)),
    affectedCount: members.filter(isAffected).length,
  })).sort(compareBodies);
}
