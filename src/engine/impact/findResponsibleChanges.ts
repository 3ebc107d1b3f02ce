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
  listFailedChanges,
  listFailedEdges,
  listSelectedValues,
  mergeExplanations,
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
function explainEvaluation(disagreement: Disagreement): Explanation[] {
  const { evaluators, instance, rejectingSide } = disagreement;
  const acceptingSide = getOtherSide(rejectingSide);
  const explanations: Explanation[] = [];
  // Iterating a Set also visits the entries that are added meanwhile.
  const pairs = new Set([disagreement.pair]);
  pairs.forEach(pair => {
    const changes: Change[] = pair.changes.filter(changesEvaluation);
    for (const edge of listRejectingEdges(pair, rejectingSide)) {
      const isInPlace = isInPlaceSelector(edge.selector);
      if (isInPlace || edge.combiningKeyword === 'contains') {
        explanations.push(explainEdge(disagreement, edge));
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
        changes.push(edge.change);
      }
    }
    explanations.push({ changes, inner: [] });
  });
  return explanations;
}

function explainDisagreement(disagreement: Disagreement): Explanation {
  const { pair, rejectingSide } = disagreement;
  const failsUnevaluated = pair.edges.some(
    edge =>
      edge.combiningKeyword?.startsWith('unevaluated') &&
      edge.slots[rejectingSide].value !== undefined &&
      failsCombiningKeyword(disagreement, edge),
  );
  return mergeExplanations([
    { changes: listFailedChanges(disagreement), inner: [] },
    ...listFailedEdges(disagreement).map(edge => explainEdge(disagreement, edge)),
    ...(failsUnevaluated ? explainEvaluation(disagreement) : []),
  ]);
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
  return collectChanges(roots, disagreement => {
    const { pair } = disagreement;
    const { changes, inner } = explainDisagreement(disagreement);
    return {
      // An evaluation limit or a dynamic scope can conceal the cause. Then no change is ruled out.
      changes: changes.length + inner.length > 0 ? changes : listChangesBelow(pair),
      inner: inner.concat(
        pair.polarity === 0 ? listDefinitionDisagreements(disagreement, listedPairs) : [],
      ),
    };
  });
}
