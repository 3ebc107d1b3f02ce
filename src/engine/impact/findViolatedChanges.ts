import { POSITIVE } from '../schema/comparison/effects';
import type { Change, PairEdge, ValueChange } from '../schema/comparison/types';
import {
  collectChanges,
  explainEdge,
  failsChange,
  listFailedChanges,
  listFailedEdges,
  listSelectedValues,
  mergeExplanations,
  type Disagreement,
} from './disagreements';
import { findResponsibleChanges, type ListedPairs } from './findResponsibleChanges';

/** A value that fails both versions of an edited keyword has no new error. */
function failsOnBaseline(failure: Disagreement, change: ValueChange): boolean {
  return failsChange({ ...failure, rejectingSide: 'baseline' }, change);
}

/** True when the edge leads to the union branch whose errors the candidate's evidence shows. */
function isReportedBranch({ evaluators, instance }: Disagreement, edge: PairEdge): boolean {
  const { errors } = evaluators.candidate.validator.findErrors(
    instance,
    edge.slots.candidate.owner,
  );
  return errors.some(error => {
    for (let union = error.union; union !== null; union = union.enclosingUnion) {
      if (union.branches[union.selectedIndex]?.node === edge.nodes.candidate) {
        return true;
      }
    }
    return false;
  });
}

/** Lists the values that the edge's subschemas reject on both sides, which fails the parent too. */
function listSharedFailures(outer: Disagreement, edge: PairEdge): Disagreement[] {
  const { baseline, candidate } = outer.evaluators;
  const isDecisive =
    edge.combiningKeyword === null
      ? edge.getPolarity() === POSITIVE
      : isReportedBranch(outer, edge);
  return (isDecisive ? listSelectedValues(outer, edge) : [])
    .filter(instance => !candidate.isValid(edge.nodes.candidate, instance))
    .filter(instance => !baseline.isValid(edge.nodes.baseline, instance))
    .map(instance => ({ ...outer, pair: edge.target, instance }));
}

/**
 * Finds the changes that an instance violates although the baseline rejects it too. It descends
 * where both sides fail, until it reaches values that only the candidate rejects.
 */
export function findViolatedChanges(root: Disagreement, listedPairs: ListedPairs): Change[] {
  const disagreements: Disagreement[] = [];
  const sharedChanges = collectChanges([root], failure => {
    const edges = listFailedEdges(failure);
    const { changes, inner } = mergeExplanations(edges.map(edge => explainEdge(failure, edge)));
    inner.forEach(disagreement => disagreements.push(disagreement));
    const ownChanges = listFailedChanges(failure).filter(
      change => !failsOnBaseline(failure, change),
    );
    return {
      changes: changes.concat(ownChanges),
      inner: edges.flatMap(edge => listSharedFailures(failure, edge)),
    };
  });
  return sharedChanges.concat(findResponsibleChanges(disagreements, listedPairs));
}
