import { getOrInsert } from '../../collections';
import type { Sides } from '../../schema/comparison/sides';
import type { SchemaSide } from '../../schema/types';

/** An item whose key is null is not paired by that function. */
export type KeyFunction<Item> = (item: Item, side: SchemaSide) => string | null;

/**
 * Pairs items with equal keys. Each function is applied to the items that the earlier ones left.
 * The result has the candidate's items in order, then those that only the baseline has.
 */
export function pairItems<Item>(
  { baseline, candidate }: Sides<Item[]>,
  ...keyFunctions: KeyFunction<Item>[]
): Sides<Item | null>[] {
  const unpairedItems = new Set(baseline);
  const pairs = candidate.map(item => ({ baseline: null as Item | null, candidate: item }));
  for (const getKey of keyFunctions) {
    const itemsByKey = new Map<string | null, Item[]>();
    unpairedItems.forEach(item => {
      getOrInsert(itemsByKey, getKey(item, 'baseline'), () => []).push(item);
    });
    itemsByKey.delete(null);
    for (const pair of pairs) {
      if (pair.baseline === null && itemsByKey.size > 0) {
        pair.baseline = itemsByKey.get(getKey(pair.candidate, 'candidate'))?.shift() ?? null;
        unpairedItems.delete(pair.baseline as Item);
      }
    }
  }
  return [...pairs, ...Array.from(unpairedItems, item => ({ baseline: item, candidate: null }))];
}

export function isOnBothSides<Item>(pair: Sides<Item | null>): pair is Sides<Item> {
  return pair.baseline !== null && pair.candidate !== null;
}

/** The candidate's item of a result of `pairItems`, or else the baseline's. */
export function getLatest<Item>({ baseline, candidate }: Sides<Item | null>): Item {
  return (candidate ?? baseline) as Item;
}
