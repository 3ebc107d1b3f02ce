import { getItemKeywords } from '../query/childSchemas';
import { getEvaluationEffect, getRestSlot } from './evaluationTracking';
import { mapSides, type Sides } from './sides';
import type { KeywordSlot, PairBuilder } from './types';
import { getPresence, getSlot, getSlotNode, listViewKeys } from './views';

/** Compares the subschemas that apply at each index, whichever keyword holds them. */
export function compareItems(builder: PairBuilder): void {
  const { views, tracking } = builder;
  const keywords = mapSides(views, ({ owners, node }) => getItemKeywords(owners.items ?? node));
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

  const tuples = mapSides(views, (view, side) => listViewKeys(view, keywords[side].tupleKeyword));
  const tupleLength = Math.max(tuples.baseline.length, tuples.candidate.length);
  for (let index = 0; index < tupleLength; index++) {
    const slots = mapSides(views, (view, side) =>
      getSlot(view, keywords[side].tupleKeyword, String(index)),
    );
    addItemEdge(slots, index, index + 1);
  }
  addItemEdge(restSlots, tupleLength, Infinity);
}
