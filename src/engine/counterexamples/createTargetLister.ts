import { getOrInsert } from '../collections';
import type { ComparisonGraph } from '../diff/compareSchemas';
import type { Sides } from '../schema/comparison/sides';
import type { SchemaPairNode } from '../schema/comparison/types';
import type { SchemaSide } from '../schema/types';
import { findTargets, type ViolationTarget } from './findTargets';

type TargetsByEntry = Map<number | undefined, ViolationTarget[]>;

/** A null `rootPair` stands for every root. */
type TargetLister = (
  entryIndex: number,
  rejectingSide: SchemaSide,
  rootPair: SchemaPairNode | null,
) => ViolationTarget[];

/** One search of the graph finds the targets of all entries, so the lister keeps its result. */
export function createTargetLister({ rootPairs, entryIndexes }: ComparisonGraph): TargetLister {
  const caches: Sides<Map<SchemaPairNode | null, TargetsByEntry>> = {
    baseline: new Map(),
    candidate: new Map(),
  };

  function indexTargets(starts: SchemaPairNode[], rejectingSide: SchemaSide): TargetsByEntry {
    const targetsByEntry: TargetsByEntry = new Map();
    findTargets(starts, rejectingSide).forEach((targets, change) => {
      const entryTargets = getOrInsert(targetsByEntry, entryIndexes.get(change), () => []);
      targets.forEach(target => entryTargets.push(target));
    });
    return targetsByEntry;
  }

  return (entryIndex, rejectingSide, rootPair) =>
    getOrInsert(caches[rejectingSide], rootPair, () =>
      indexTargets(rootPair === null ? rootPairs : [rootPair], rejectingSide),
    ).get(entryIndex) ?? [];
}
