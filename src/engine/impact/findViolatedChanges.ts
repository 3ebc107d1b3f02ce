import { listReachable } from '../collections';
import { POSITIVE } from '../schema/comparison/effects';
import type { Change, PairEdge, ValueChange } from '../schema/comparison/types';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import { UNION_KEYWORDS } from '../schema/query/keywordValues';
import {
  collectChanges,
  explainEdge,
  failsChange,
  listFailedChanges,
  listFailedEdges,
  listSelectedValues,
  type Disagreement,
  type Explanation,
} from './disagreements';
import { findResponsibleChanges, type ListedPairs } from './findResponsibleChanges';

/** Tells whether the errors of the edge's subschemas are errors of the failing parent too. */
type EdgeTest = (failure: Disagreement, edge: PairEdge) => boolean;

/** In a union, only the branch whose errors the candidate's evidence shows counts. */
function createEdgeTest({ evaluators, pair, instance: root }: Disagreement): EdgeTest {
  const { errors, omittedCount } = evaluators.candidate.validator.findErrors(
    root,
    pair.nodes.candidate,
  );
  const unions = listReachable(
    errors.flatMap(error => error.union ?? []),
    union => (union.enclosingUnion === null ? [] : [union.enclosingUnion]),
  );
  return ({ instance }, { combiningKeyword, getPolarity, slots }) => {
    const { owner, key } = slots.candidate;
    if (combiningKeyword === null || !UNION_KEYWORDS.includes(combiningKeyword)) {
      return combiningKeyword !== 'contains' && getPolarity() === POSITIVE;
    }
    const union = unions.find(
      other =>
        other.instance === instance &&
        other.source.node === owner &&
        other.source.keyword === combiningKeyword,
    );
    // Without evidence for the union, no branch is ruled out.
    return union === undefined
      ? omittedCount > 0 || getKeywordValue(owner, combiningKeyword) === undefined
      : String(union.selectedIndex) === key;
  };
}

/** Adds the values that the edge's subschemas reject on both sides. */
function explainSharedFailures(
  outer: Disagreement,
  edge: PairEdge,
  explanation: Explanation,
): void {
  const { baseline, candidate } = outer.evaluators;
  const failures = listSelectedValues(outer, edge)
    .filter(instance => !candidate.isValid(edge.nodes.candidate, instance))
    .filter(instance => !baseline.isValid(edge.nodes.baseline, instance))
    .map(instance => ({ ...outer, pair: edge.target, instance }));
  failures.forEach(failure => explanation.inner.push(failure));
  if (edge.change !== null && failures.length > 0) {
    explanation.changes.push(edge.change);
  }
}

/** A value that fails both versions of an edited keyword has no new error, but a further name is one. */
function isNewFailure(failure: Disagreement, change: ValueChange): boolean {
  return change.key !== null || !failsChange({ ...failure, rejectingSide: 'baseline' }, change);
}

/**
 * Finds the changes that an instance violates although the baseline rejects it too. It descends
 * where both sides fail, until it reaches values that only the candidate rejects.
 */
export function findViolatedChanges(root: Disagreement, listedPairs: ListedPairs): Change[] {
  const isReportedEdge = createEdgeTest(root);
  const disagreements: Disagreement[] = [];
  const sharedChanges = collectChanges([root], (failure, explanation) => {
    const { changes } = explanation;
    for (const edge of listFailedEdges(failure)) {
      explainEdge(failure, edge, { changes, inner: disagreements });
      if (isReportedEdge(failure, edge)) {
        explainSharedFailures(failure, edge, explanation);
      }
    }
    listFailedChanges(failure)
      .filter(change => isNewFailure(failure, change))
      .forEach(change => changes.push(change));
  });
  return sharedChanges.concat(findResponsibleChanges(disagreements, listedPairs));
}
