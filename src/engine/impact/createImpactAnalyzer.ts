import type { SchemaComparison } from '../diff/compareSchemas';
import { dependsOnDraft } from '../diff/dependsOnDraft';
import type { JsonValue } from '../json/types';
import { createEvaluator } from '../schema/comparison/createEvaluator';
import { mapSides, SIDES } from '../schema/comparison/sides';
import type { Change } from '../schema/comparison/types';
import { findResponsibleChanges, type ListedPairs } from './findResponsibleChanges';
import { findViolatedChanges } from './findViolatedChanges';

/** Returns the indexes of the diff entries that break or recover the instance, in order. */
export type ImpactAnalyzer = (instance: JsonValue) => number[];

/**
 * A changed verdict has at least one entry. An instance that fails both sides has the entries that
 * it violates in the candidate. Nothing is attributed while a side fails closed.
 */
export function createImpactAnalyzer({ diff, graph }: SchemaComparison): ImpactAnalyzer {
  if (graph === null || diff.failClosedSides.length > 0) {
    return () => [];
  }
  const evaluators = mapSides(graph.schemas, createEvaluator);
  const draftIndex = diff.entries.findIndex(entry => entry.keyword === '$schema');

  const listedPairs: ListedPairs = new Map();
  graph.pairs
    .filter(pair => pair.polarity !== 0)
    .forEach(pair => SIDES.forEach(side => listedPairs.set(pair.nodes[side], pair)));

  const findChanges = (instance: JsonValue): Change[] => {
    const rejectingSides = SIDES.filter(
      side => !evaluators[side].isValid(graph.schemas[side].document.root, instance),
    );
    const root = { evaluators, pair: graph.pairs[0], instance };
    if (rejectingSides.length === SIDES.length) {
      return findViolatedChanges({ ...root, rejectingSide: 'candidate' }, listedPairs);
    }
    const disagreements = rejectingSides.map(rejectingSide => ({ ...root, rejectingSide }));
    return findResponsibleChanges(disagreements, listedPairs);
  };

  return instance => {
    const indexes = new Set<number>();
    findChanges(instance).forEach(change => {
      const index = graph.entryIndexes.get(change);
      if (index === undefined) {
        return;
      }
      indexes.add(index);
      if (draftIndex !== -1 && dependsOnDraft(graph.schemas, change)) {
        indexes.add(draftIndex);
      }
    });
    return Array.from(indexes).sort((left, right) => left - right);
  };
}
