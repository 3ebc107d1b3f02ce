import { getOrInsert } from '../collections';
import type { ComparisonGraph } from '../diff/compareRoots';
import type { Sides } from '../schema/comparison/sides';
import type { SchemaPairNode } from '../schema/comparison/types';
import type { SchemaSide } from '../schema/types';
import { findTargets, type ViolationTarget } from './findTargets';

export type RouteStarts = SchemaPairNode | SchemaPairNode[];

type TargetsByEntry = Map<number | undefined, ViolationTarget[]>;

/** The routes of the targets begin at `starts`. */
type TargetLister = (
  entryIndex: number,
  rejectingSide: SchemaSide,
  starts: RouteStarts,
) => ViolationTarget[];

/** One search of the graph finds the targets of all entries, so the lister keeps its result. */
export function createTargetLister({ entryIndexes }: ComparisonGraph): TargetLister {
  const caches: Sides<Map<RouteStarts, TargetsByEntry>> = {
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

  return (entryIndex, rejectingSide, starts) =>
    getOrInsert(caches[rejectingSide], starts, () =>
      indexTargets([starts].flat(), rejectingSide),
    ).get(entryIndex) ?? [];
}
