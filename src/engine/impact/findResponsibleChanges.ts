import { listReachable } from '../collections';
import { getEdgeEffect, listExpandedTargets, listRejectingEdges } from '../diff/graph/edges';
import { isInPlaceSelector } from '../diff/selectors';
import { CHANGES, getRejectionEffect } from '../schema/comparison/effects';
import { evaluatesThroughSubschemas } from '../schema/comparison/evaluationTracking';
import { getOtherSide, SIDES } from '../schema/comparison/sides';
import type { Change, SchemaPairNode } from '../schema/comparison/types';
import type { SchemaNode } from '../schema/document/SchemaNode';
import type { SchemaSide } from '../schema/types';
import {
  collectChanges,
  explainEdge,
  failsCombiningKeyword,
  getRejectingParts,
  listFailedChanges,
  listFailedEdges,
  listSelectedValues,
  type Disagreement,
  type Explanation,
} from './disagreements';

/** A pair whose changes are listed, by each of its two nodes. */
export type ListedPairs = Map<SchemaNode, SchemaPairNode>;

/** Adding or removing a whole keyword such as `anyOf` changes which members or items are evaluated. */
function changesEvaluation({ slots, key }: Change): boolean {
  return (
    key === null &&
    Object.values(slots).some(({ owner, keyword }) => evaluatesThroughSubschemas(owner, keyword))
  );
}

/** A failing `unevaluated*` also depends on in-place subschemas that pass on both sides. */
function explainEvaluation(disagreement: Disagreement, explanation: Explanation): void {
  const { evaluators, instance, rejectingSide } = disagreement;
  const acceptingSide = getOtherSide(rejectingSide);
  // Iterating a Set also visits the entries that are added meanwhile.
  const pairs = new Set([disagreement.pair]);
  pairs.forEach(pair => {
    explanation.changes.push(...pair.changes.filter(changesEvaluation));
    for (const edge of listRejectingEdges(pair, rejectingSide)) {
      const isInPlace = isInPlaceSelector(edge.selector);
      if (isInPlace || edge.combiningKeyword === 'contains') {
        explainEdge(disagreement, edge, explanation);
      }
      const evaluatesMore = isInPlace
        ? evaluators[acceptingSide].isValid(edge.nodes[acceptingSide], instance)
        : (edge.evaluationEffect & getRejectionEffect(rejectingSide)) !== 0;
      if (!evaluatesMore || listSelectedValues(disagreement, edge).length === 0) {
        continue;
      }
      if (edge.change === null) {
        pairs.add(edge.target);
      } else {
        explanation.changes.push(edge.change);
      }
    }
  });
}

function explainDisagreement(disagreement: Disagreement, explanation: Explanation): void {
  listFailedChanges(disagreement).forEach(change => explanation.changes.push(change));
  listFailedEdges(disagreement).forEach(edge => explainEdge(disagreement, edge, explanation));
  const { unevaluatedEdges } = getRejectingParts(disagreement);
  if (unevaluatedEdges.some(edge => failsCombiningKeyword(disagreement, edge))) {
    explainEvaluation(disagreement, explanation);
  }
}

function listChangesBelow(start: SchemaPairNode): Change[] {
  return listReachable([start], listExpandedTargets).flatMap(({ changes, edges }) =>
    edges
      .flatMap(edge => (getEdgeEffect(edge) & CHANGES ? (edge.change ?? []) : []))
      .concat(changes.filter(change => change.effect & CHANGES)),
  );
}

/**
 * A subschema that was added or replaced as a whole can use a definition that was edited too. The
 * edits are listed with the definition's own pair, so that pair is examined as well.
 */
function listDefinitionDisagreements(
  disagreement: Disagreement,
  listedPairs: ListedPairs,
): Disagreement[] {
  const { evaluators, instance, rejectingSide } = disagreement;
  const isValid = (pair: SchemaPairNode, side: SchemaSide): boolean =>
    evaluators[side].isValid(pair.nodes[side], instance);
  return SIDES.flatMap(side => listedPairs.get(disagreement.pair.nodes[side]) ?? [])
    .filter(pair => pair !== disagreement.pair)
    .filter(pair => !isValid(pair, rejectingSide) && isValid(pair, getOtherSide(rejectingSide)))
    .map(pair => ({ ...disagreement, pair }));
}

/**
 * Finds the changes behind a disagreement. It evaluates both sides and descends only where their
 * results differ, so unions, `not` and `if` cannot hide a change, and a change in a branch that
 * fails anyway is not included.
 */
export function findResponsibleChanges(roots: Disagreement[], listedPairs: ListedPairs): Change[] {
  return collectChanges(roots, (disagreement, explanation) => {
    const { changes, inner } = explanation;
    const reasonCount = changes.length + inner.length;
    explainDisagreement(disagreement, explanation);
    // An evaluation limit or a dynamic scope can conceal the cause. Then no change is ruled out.
    if (changes.length + inner.length === reasonCount) {
      listChangesBelow(disagreement.pair).forEach(change => changes.push(change));
    }
    if (disagreement.pair.polarity === 0) {
      inner.push(...listDefinitionDisagreements(disagreement, listedPairs));
    }
  });
}
