import type { JsonValue } from '../../json/types';
import { getEvaluationEffect, getRestSlot } from './evaluationTracking';
import { mapSides, type Sides } from './sides';
import type { KeywordSlot, PairBuilder, SchemaView } from './types';
import { getPresence, getSlot, getSlotNode, getViewValue } from './views';

type ItemKeywords = { tupleKeyword: string; tupleLength: number; restKeyword: string };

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
