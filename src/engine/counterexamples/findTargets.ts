import { getOrInsert, listReachable } from '../collections';
import { canCauseRejection, listRejectingChanges, listRejectingEdges } from '../diff/graph/edges';
import { getRejectionEffect } from '../schema/comparison/effects';
import { getOtherSide } from '../schema/comparison/sides';
import type { Change, PairEdge, SchemaPairNode, ValueChange } from '../schema/comparison/types';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import type { SchemaSide } from '../schema/types';

const MAX_ROUTES_PER_PAIR = 6;
const MAX_INNER_ROUTE_COUNT = 40;
const MAX_INNER_TARGET_COUNT = 6;

/** A path through the pair graph, as a linked list from its end back to the root. */
export type Route = {
  pair: SchemaPairNode;
  /** The side on which the value at the end of the path is to fail. */
  rejectingSide: SchemaSide;
  previous: { route: Route; edge: PairEdge } | null;
};

/** Where to violate which keyword. Without `change`, any value at the end of the route is tried. */
export type ViolationTarget = { route: Route; change: ValueChange | null };

/** A value can match two branches of a `oneOf` with a discriminator only if it names no type. */
function listInnerSides(edge: PairEdge, rejectingSide: SchemaSide): SchemaSide[] {
  const isDiscriminated =
    edge.combiningKeyword === 'oneOf' &&
    getKeywordValue(edge.slots[rejectingSide].owner, 'mapping') !== undefined;
  return isDiscriminated ? [rejectingSide] : [rejectingSide, getOtherSide(rejectingSide)];
}

function listNextRoutes(route: Route): Route[] {
  const { pair, rejectingSide } = route;
  return listRejectingEdges(pair, rejectingSide).flatMap(edge =>
    listInnerSides(edge, rejectingSide)
      .filter(side => canCauseRejection(edge, side, rejectingSide))
      .filter(side => (edge.target.effect | edge.evaluationEffect) & getRejectionEffect(side))
      .map(side => ({ pair: edge.target, rejectingSide: side, previous: { route, edge } })),
  );
}

function listOwnTargets(route: Route): { route: Route; change: ValueChange }[] {
  return listRejectingChanges(route.pair, route.rejectingSide).map(change => ({ route, change }));
}

/** Lists the nearest keywords to violate in a subschema that was added, removed or replaced. */
export function listInnerTargets(start: Route): ViolationTarget[] {
  return listReachable([start], listNextRoutes, MAX_INNER_ROUTE_COUNT)
    .flatMap<ViolationTarget>(listOwnTargets)
    .slice(0, MAX_INNER_TARGET_COUNT)
    .concat({ route: start, change: null });
}

/**
 * Finds the shortest routes to each listed change that can make `rejectingSide` of a root reject.
 * A shared definition has one for each use.
 */
export function findTargets(
  rootPairs: SchemaPairNode[],
  rejectingSide: SchemaSide,
): Map<Change, ViolationTarget[]> {
  const targetsByChange = new Map<Change, ViolationTarget[]>();

  function addTarget(change: Change, target: ViolationTarget): void {
    getOrInsert(targetsByChange, change, () => []).push(target);
  }

  const queue = Array.from(new Set(rootPairs), (pair): Route => ({
    pair,
    rejectingSide,
    previous: null,
  }));
  const routeCounts = new Map<SchemaPairNode, number>();
  for (const route of queue) {
    listOwnTargets(route).forEach(target => addTarget(target.change, target));
    for (const nextRoute of listNextRoutes(route)) {
      const change = nextRoute.previous?.edge.change;
      const routeCount = routeCounts.get(nextRoute.pair) ?? 0;
      if (change) {
        addTarget(change, { route: nextRoute, change: null });
      } else if (routeCount < MAX_ROUTES_PER_PAIR) {
        routeCounts.set(nextRoute.pair, routeCount + 1);
        queue.push(nextRoute);
      }
    }
  }
  return targetsByChange;
}
