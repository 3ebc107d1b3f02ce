import { getOrInsert, listReachable } from '../../collections';
import {
  applyPolarity,
  getRejectionEffect,
  NEGATIVE,
  NO_EFFECT,
  POSITIVE,
  type Effect,
} from '../../schema/comparison/effects';
import type { PairEdge, SchemaPairNode, ValueChange } from '../../schema/comparison/types';
import type { SchemaSide } from '../../schema/types';
import { isInPlaceSelector } from '../selectors';

export type IncomingEdge = { source: SchemaPairNode; edge: PairEdge };

function isExpanded(edge: PairEdge): boolean {
  return edge.change === null;
}

export function indexIncomingEdges(
  pairs: SchemaPairNode[],
  isIncluded: (edge: PairEdge) => boolean = () => true,
): Map<SchemaPairNode, IncomingEdge[]> {
  const edgesByTarget = new Map<SchemaPairNode, IncomingEdge[]>();
  for (const source of pairs) {
    source.edges
      .filter(isIncluded)
      .forEach(edge => getOrInsert(edgesByTarget, edge.target, () => []).push({ source, edge }));
  }
  return edgesByTarget;
}

/** Lists the pairs below `pair` whose differences are listed one by one, not as one change. */
export function listExpandedTargets(pair: SchemaPairNode): SchemaPairNode[] {
  return pair.edges.filter(isExpanded).map(edge => edge.target);
}

/** Indexes the edges through which `rootPairs` reach the pairs whose differences are listed. */
export function indexListedEdges(rootPairs: SchemaPairNode[]): Map<SchemaPairNode, IncomingEdge[]> {
  return indexIncomingEdges(listReachable(rootPairs, listExpandedTargets), isExpanded);
}

/** False when at most one edge describes each value, as for properties or the branches of a union. */
export function hasOverlappingEdges({ edges }: SchemaPairNode): boolean {
  const isBranch = ({ combiningKeyword }: PairEdge): boolean =>
    combiningKeyword !== null && combiningKeyword === edges[0].combiningKeyword;
  const selectsOwnValues = ({ selector, combiningKeyword }: PairEdge): boolean =>
    combiningKeyword === null &&
    !isInPlaceSelector(selector) &&
    (selector.kind !== 'members' || selector.pattern === null);
  return edges.length > 1 && !edges.every(isBranch) && !edges.every(selectsOwnValues);
}

/** Returns the effect of an edge on the pair that it starts from. */
export function getEdgeEffect(edge: PairEdge): Effect {
  const effect = edge.target.effect | edge.evaluationEffect;
  return effect === NO_EFFECT ? NO_EFFECT : applyPolarity(effect, edge.getPolarity());
}

/** Lists the pair's own changes that can make `side` reject what the other side accepts. */
export function listRejectingChanges(pair: SchemaPairNode, side: SchemaSide): ValueChange[] {
  return pair.changes.filter(change => change.effect & getRejectionEffect(side));
}

export function listRejectingEdges(pair: SchemaPairNode, side: SchemaSide): PairEdge[] {
  return pair.edges.filter(edge => getEdgeEffect(edge) & getRejectionEffect(side));
}

/** True when a rejection by the edge's subschema on `innerSide` can cause one on `outerSide`. */
export function canCauseRejection(
  edge: Pick<PairEdge, 'getPolarity'>,
  innerSide: SchemaSide,
  outerSide: SchemaSide,
): boolean {
  return (edge.getPolarity() & (innerSide === outerSide ? POSITIVE : NEGATIVE)) !== 0;
}
