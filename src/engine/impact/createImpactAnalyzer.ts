import type { ComparisonGraph, SchemaComparison } from '../diff/compareSchemas';
import type { Change } from '../diff/graph/types';
import { getOtherSide, mapSides, SIDES } from '../diff/sides';
import type { JsonValue } from '../json/types';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import type { SchemaSide } from '../schema/types';
import { createEvaluator } from '../diff/createEvaluator';
import { findResponsibleChanges, type ListedPairs } from './findResponsibleChanges';

/** The entries break the payload when it is valid on the baseline, and otherwise recover it. */
export type PayloadImpact = { validSide: SchemaSide; entryIndexes: number[] };

/** Returns null for an instance that has the same result on both sides. */
export type ImpactAnalyzer = (instance: JsonValue) => PayloadImpact | null;

/** True when a keyword of the change would have no effect in the other side's draft. */
function dependsOnDraft({ schemas }: ComparisonGraph, { slots }: Change): boolean {
  return SIDES.some(side => {
    const { owner, keyword, value } = slots[side];
    const { draft } = schemas[getOtherSide(side)].document.root.resource;
    const ownerInOtherDraft = { ...owner, resource: { ...owner.resource, draft } };
    return value !== undefined && getKeywordValue(ownerInOtherDraft, keyword) === undefined;
  });
}

/** Tells which diff entries change the verdict of a payload. A changed verdict has at least one. */
export function createImpactAnalyzer({ diff, graph }: SchemaComparison): ImpactAnalyzer {
  if (graph === null) {
    return () => null;
  }
  const { entries, failClosedSides } = diff;
  const evaluators = mapSides(graph.schemas, createEvaluator);
  const draftIndex = entries.findIndex(entry => entry.keyword === '$schema');
  const failClosedIndexes = entries.flatMap((entry, index) => (entry.failClosedSide ? index : []));

  const listedPairs: ListedPairs = new Map();
  graph.pairs
    .filter(pair => pair.polarity !== 0)
    .forEach(pair => SIDES.forEach(side => listedPairs.set(pair.nodes[side], pair)));

  const listEntryIndexes = (instance: JsonValue, rejectingSide: SchemaSide): number[] => {
    if (failClosedSides.includes(rejectingSide)) {
      return failClosedIndexes;
    }
    const disagreement = { evaluators, pair: graph.pairs[0], instance, rejectingSide };
    const indexes = new Set<number>();
    findResponsibleChanges(disagreement, listedPairs).forEach(change => {
      const index = graph.entryIndexes.get(change);
      if (index === undefined) {
        return;
      }
      indexes.add(index);
      if (draftIndex !== -1 && dependsOnDraft(graph, change)) {
        indexes.add(draftIndex);
      }
    });

    return Array.from(indexes).sort((left, right) => left - right);
  };

  return instance => {
    const validSides = SIDES.filter(
      side =>
        !failClosedSides.includes(side) &&
        evaluators[side].isValid(graph.schemas[side].document.root, instance),
    );
    const [validSide] = validSides;
    return validSides.length === 1
      ? { validSide, entryIndexes: listEntryIndexes(instance, getOtherSide(validSide)) }
      : null;
  };
}
