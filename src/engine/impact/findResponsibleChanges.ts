import { getEdgeEffect } from '../diff/graph/propagate';
import { isInPlaceSelector } from '../diff/selectors';
import { CHANGES, getRejectionEffect } from '../schema/comparison/effects';
import { getOtherSide, SIDES } from '../schema/comparison/sides';
import type { Change, PairEdge, SchemaPairNode, ValueChange } from '../schema/comparison/types';
import type { SchemaNode } from '../schema/document/SchemaNode';
import type { SchemaSide } from '../schema/types';
import {
  failsChange,
  failsCombiningKeyword,
  listInnerDisagreements,
  listSelectedValues,
  createDisagreementQueue,
  type Disagreement,
} from './disagreements';

/** A pair whose changes are listed, by each of its two nodes. */
export type ListedPairs = Map<SchemaNode, SchemaPairNode>;

/** Why a pair disagrees: changes of its own, and disagreements of its subschemas. */
type Explanation = { changes: Change[]; inner: Disagreement[] };

/** Adding or removing one of these as a whole changes which members or items are evaluated. */
const EVALUATING_KEYWORDS = ['anyOf', 'oneOf', 'if', 'contains', '$dynamicRef'];

export function listRelevantEdges(
  { rejectingSide }: Disagreement,
  pair: SchemaPairNode,
): PairEdge[] {
  return pair.edges.filter(edge => getEdgeEffect(edge) & getRejectionEffect(rejectingSide));
}

/** The pair's own changes that can reject an instance, and that this one fails. */
export function listFailedChanges(disagreement: Disagreement): ValueChange[] {
  const effect = getRejectionEffect(disagreement.rejectingSide);
  return disagreement.pair.changes.filter(
    change => change.effect & effect && failsChange(disagreement, change),
  );
}

function explainEdge(disagreement: Disagreement, edge: PairEdge): Explanation {
  const inner = listInnerDisagreements(disagreement, edge);
  return { changes: edge.change !== null && inner.length > 0 ? [edge.change] : [], inner };
}

/** A failing `unevaluated*` also depends on in-place subschemas that pass on both sides. */
function explainEvaluation(disagreement: Disagreement): Explanation[] {
  const { evaluators, instance, rejectingSide } = disagreement;
  const acceptingSide = getOtherSide(rejectingSide);
  const explanations: Explanation[] = [];
  // Iterating a Set also visits the entries that are added meanwhile.
  const pairs = new Set([disagreement.pair]);
  pairs.forEach(pair => {
    const changes: Change[] = pair.changes.filter(({ slots }) =>
      EVALUATING_KEYWORDS.includes(slots.candidate.keyword),
    );
    for (const edge of listRelevantEdges(disagreement, pair)) {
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

function explainDisagreement(disagreement: Disagreement): Explanation[] {
  const { pair, rejectingSide } = disagreement;
  const changes: Change[] = listFailedChanges(disagreement);
  const failedKeywords = new Map<string | null, boolean>();
  const isFailed = (edge: PairEdge): boolean => {
    const keyword = edge.combiningKeyword;
    const result = failedKeywords.get(keyword) ?? failsCombiningKeyword(disagreement, edge);
    failedKeywords.set(keyword, result);
    return result;
  };
  const failsUnevaluated = pair.edges.some(
    edge =>
      edge.combiningKeyword?.startsWith('unevaluated') &&
      edge.slots[rejectingSide].value !== undefined &&
      isFailed(edge),
  );
  return listRelevantEdges(disagreement, pair)
    .filter(isFailed)
    .map(edge => explainEdge(disagreement, edge))
    .concat({ changes, inner: [] }, failsUnevaluated ? explainEvaluation(disagreement) : []);
}

function listChangesBelow(start: SchemaPairNode): Change[] {
  const pairs = new Set([start]);
  pairs.forEach(pair =>
    pair.edges.filter(edge => edge.change === null).forEach(edge => pairs.add(edge.target)),
  );
  return Array.from(pairs).flatMap(({ changes, edges }) =>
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
export function findResponsibleChanges(
  roots: Disagreement[],
  listedPairs: ListedPairs,
): Set<Change> {
  const responsibleChanges = new Set<Change>();
  const { queue, enqueue } = createDisagreementQueue(roots);
  for (let index = 0; index < queue.length; index++) {
    const explanations = explainDisagreement(queue[index]);
    const changes = explanations.flatMap(explanation => explanation.changes);
    const inner = explanations.flatMap(explanation => explanation.inner);
    // An evaluation limit or a dynamic scope can conceal the cause. Then no change is ruled out.
    const isExplained = changes.length + inner.length > 0;
    (isExplained ? changes : listChangesBelow(queue[index].pair)).forEach(change =>
      responsibleChanges.add(change),
    );
    inner.forEach(enqueue);
    if (queue[index].pair.polarity === 0) {
      listDefinitionDisagreements(queue[index], listedPairs).forEach(enqueue);
    }
  }
  return responsibleChanges;
}
