import { listSortedIndexes } from '../collections';
import type { SchemaComparison } from '../diff/compareRoots';
import { dependsOnDraft } from '../diff/dependsOnDraft';
import type { JsonValue } from '../json/types';
import { mapSides, SIDES } from '../schema/comparison/sides';
import type { Change, SchemaPairNode } from '../schema/comparison/types';
import type { Disagreement } from './disagreements';
import { findResponsibleChanges, type ListedPairs } from './findResponsibleChanges';
import { findViolatedChanges } from './findViolatedChanges';

/**
 * Returns the indexes of the diff entries that break or recover the instance, in order. `rootPair`
 * describes the instance, and is the first root by default.
 */
export type ImpactAnalyzer = (instance: JsonValue, rootPair?: SchemaPairNode) => number[];

/**
 * A changed verdict has at least one entry. An instance that fails both sides has the entries that
 * it violates in the candidate. Nothing is attributed while a side fails closed.
 */
export function createImpactAnalyzer({ diff, graph }: SchemaComparison): ImpactAnalyzer {
  if (graph === null || diff.entries.length === 0 || diff.failClosedSides.length > 0) {
    return () => [];
  }
  const evaluators = mapSides(graph.schemas, schema => schema.evaluator);
  const draftIndex = diff.entries.findIndex(entry => entry.keyword === '$schema');

  const listedPairs: ListedPairs = new Map();
  graph.pairs
    .filter(pair => pair.polarity !== 0)
    .forEach(pair => SIDES.forEach(side => listedPairs.set(pair.nodes[side], pair)));

  const findChanges = (instance: JsonValue, pair: SchemaPairNode): Change[] => {
    const isBaselineValid = evaluators.baseline.isValid(pair.nodes.baseline, instance);
    const isCandidateValid = evaluators.candidate.isValid(pair.nodes.candidate, instance);
    if (isBaselineValid && isCandidateValid) {
      return [];
    }
    const rejectingSide = isCandidateValid ? 'baseline' : 'candidate';
    const root: Disagreement = { evaluators, pair, instance, rejectingSide };
    return isBaselineValid || isCandidateValid
      ? findResponsibleChanges([root], listedPairs)
      : findViolatedChanges(root, listedPairs);
  };

  return (instance, rootPair = graph.rootPairs[0]) => {
    const indexes: number[] = [];
    findChanges(instance, rootPair).forEach(change => {
      const index = graph.entryIndexes.get(change);
      if (index === undefined) {
        return;
      }
      indexes.push(index);
      if (draftIndex !== -1 && dependsOnDraft(graph.schemas, change)) {
        indexes.push(draftIndex);
      }
    });
    return listSortedIndexes(indexes);
  };
}
