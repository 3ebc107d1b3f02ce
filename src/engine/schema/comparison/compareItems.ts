import type { JsonNumber, JsonValue } from '../../json/types';
import { compareLowerBounds, compareUpperBounds, compareValues } from './compareAssertions';
import { ALL_ITEMS, getEvaluationEffect, getPresence, getRestSlot } from './compareUnevaluated';
import { CHANGES, createEffect, MIXED, POSITIVE } from './effects';
import { mapSides, type Sides } from './sides';
import type { KeywordSlot, PairBuilder, SchemaView } from './types';
import { getSlot, getSlotNode, getViewValue } from './views';

const ITEM_KEYWORDS = ['prefixItems', 'items', 'unevaluatedItems'];

export type ItemKeywords = { tupleKeyword: string; tupleLength: number; restKeyword: string };

/** Before 2020-12, a tuple is an array in `items`, and `additionalItems` applies after it. */
export function getItemKeywords(view: SchemaView): ItemKeywords {
  const isLegacyTuple = Array.isArray(getViewValue(view, 'items'));
  const tupleKeyword = isLegacyTuple ? 'items' : 'prefixItems';
  const tuple = (getViewValue(view, tupleKeyword) ?? []) as JsonValue[];
  const restKeyword = isLegacyTuple ? 'additionalItems' : 'items';
  return { tupleKeyword, tupleLength: tuple.length, restKeyword };
}

/** Compares the subschemas that apply at each index, whichever keyword holds them. */
export function compareItems(builder: PairBuilder): void {
  if (!ITEM_KEYWORDS.some(builder.hasKeyword)) {
    return;
  }
  const { views, tracking } = builder;
  const keywords = mapSides(views, getItemKeywords);
  const restSlots = mapSides(views, (view, side) =>
    getRestSlot(views, view, keywords[side].restKeyword, 'unevaluatedItems'),
  );

  function addItemEdge(slots: Sides<KeywordSlot>, startIndex: number, endIndex: number): void {
    const appliedSlots = mapSides(slots, (slot, side) =>
      slot.value === undefined ? restSlots[side] : slot,
    );
    builder.addEdge({
      slots,
      selector: { kind: 'items', startIndex, endIndex },
      nodes: mapSides(appliedSlots, (slot, side) => getSlotNode(views[side], slot)),
      evaluationEffect: getEvaluationEffect(tracking.items, getPresence(appliedSlots)),
    });
  }

  const tupleLength = Math.max(keywords.baseline.tupleLength, keywords.candidate.tupleLength);
  for (let index = 0; index < tupleLength; index++) {
    const slots = mapSides(views, (view, side) =>
      getSlot(view, keywords[side].tupleKeyword, String(index)),
    );
    addItemEdge(slots, index, index + 1);
  }
  addItemEdge(restSlots, tupleLength, Infinity);
}

export function compareContains(builder: PairBuilder): void {
  if (!builder.hasKeyword('contains')) {
    return;
  }
  const slots = builder.getSlots('contains');
  const isPresent = getPresence(slots);
  const isTracked = builder.tracking.items;
  if (isPresent.baseline !== isPresent.candidate) {
    const effect = createEffect(isPresent.candidate, isPresent.baseline);
    return builder.addChange(slots, isTracked ? CHANGES : effect);
  }
  // Only in 2020-12 does `contains` evaluate the items that it matches.
  if (isTracked && slots.baseline.owner.resource.draft !== slots.candidate.owner.resource.draft) {
    builder.addChange(slots, CHANGES);
  }
  const minSlots = builder.getSlots('minContains');
  const minCounts = mapSides(minSlots, slot => (slot.value ?? 1) as JsonNumber);
  builder.addChange(minSlots, compareLowerBounds(minCounts.baseline, minCounts.candidate));
  const maxSlots = builder.getSlots('maxContains');
  const { baseline, candidate } = mapSides(maxSlots, slot => slot.value);
  builder.addChange(
    maxSlots,
    compareValues('maxContains', baseline, candidate, compareUpperBounds),
  );
  const polarity = builder.hasKeyword('maxContains') ? MIXED : POSITIVE;
  builder.addEdge({
    slots,
    selector: ALL_ITEMS,
    getPolarity: () => polarity,
    combiningKeyword: 'contains',
  });
}
