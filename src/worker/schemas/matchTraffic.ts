import type { Router } from '../../engine/api/createRouter';
import type { HttpExchange } from '../../engine/api/types';
import { getOrInsert } from '../../engine/collections';
import { createMissError } from '../../engine/replay/createMissError';
import { getPathTemplate } from '../../formats/capture/getPathTemplate';

/** Bodies that match nothing for the same `reason`, which is text for users. `path` is a template. */
export type UnmatchedGroup = Pick<
  HttpExchange,
  'method' | 'host' | 'path' | 'messageKind' | 'status'
> & { reason: string; count: number };

export type TrafficMatch = {
  matchedCount: number;
  /** How many operations the matched bodies belong to. */
  operationCount: number;
  unmatchedCount: number;
  /** By reason, and then the largest first. */
  unmatchedGroups: UnmatchedGroup[];
};

function compareGroups(left: UnmatchedGroup, right: UnmatchedGroup): number {
  if (left.reason === right.reason) {
    return right.count - left.count;
  }
  return left.reason < right.reason ? -1 : 1;
}

/** A body matches when one of `routers` finds it, as in a replay. `routers` is not empty. */
export function matchTraffic(routers: Router[], exchanges: HttpExchange[]): TrafficMatch {
  const operationKeys = new Set<string | undefined>();
  const groupsByKey = new Map<string, UnmatchedGroup>();
  let unmatchedCount = 0;
  for (const exchange of exchanges) {
    const results = routers.map(findRoute => findRoute({ exchange }));
    const result =
      results.find(({ ok }) => ok) ??
      results.find(miss => !miss.ok && miss.operation !== null) ??
      results[0];
    if (result.ok) {
      operationKeys.add(result.route.operation?.name.key);
      continue;
    }
    const { method, host, messageKind } = exchange;
    const group = {
      method,
      host,
      path: getPathTemplate(exchange.path),
      messageKind,
      status: messageKind === 'response' ? exchange.status : null,
      reason: createMissError(result, { exchange }).message,
    };
    getOrInsert(groupsByKey, JSON.stringify(group), () => ({ ...group, count: 0 })).count++;
    unmatchedCount++;
  }
  return {
    matchedCount: exchanges.length - unmatchedCount,
    operationCount: operationKeys.size,
    unmatchedCount,
    unmatchedGroups: Array.from(groupsByKey.values()).sort(compareGroups),
  };
}
