import type { RouteSummary } from '../../../engine/api/types';
import { getOrInsert } from '../../../engine/collections';
import { getOpenFindings } from '../../../models/acceptedFindings';
import { listAffectingIndexes } from '../../../models/diffImpact';
import { formatRouteLabel } from '../../../models/labels';
import { countVerdicts, type ReplayResult } from '../../../models/replay';
import type { LatestReplay } from '../../../models/workspace';
import { type BodyCounts, compareBodies } from '../../shared/replay/compareBodies';

export type BodyResults = Required<BodyCounts> & { label: string; payloadIds: string[] };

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
