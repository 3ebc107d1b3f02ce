import { getKeywordSyntax, type SchemaNode } from '../document/SchemaNode';
import { createEffect, NO_EFFECT, type Effect } from './effects';
import { SIDES, type Sides } from './sides';
import type { EvaluationTracking, KeywordSlot, PairBuilder, SchemaView, Selector } from './types';
import { getPresence, getSlot, getViewValue } from './views';

type UnevaluatedKeyword = 'unevaluatedProperties' | 'unevaluatedItems';

const ALL_MEMBERS: Selector = { kind: 'members', pattern: null, matchesName: () => true };
export const ALL_ITEMS: Selector = { kind: 'items', startIndex: 0, endIndex: Infinity };

/** True when it depends on the results of its subschemas which children `keyword` evaluates. */
export function evaluatesThroughSubschemas(owner: SchemaNode, keyword: string): boolean {
  return keyword === 'contains' || getKeywordSyntax(owner, keyword)?.role === 'inPlace';
}

function hasOtherEvaluators({ node, owners }: SchemaView): boolean {
  return Object.keys(owners).some(name => evaluatesThroughSubschemas(owners[name] ?? node, name));
}

/** False when `keyword` is absent, or acts like `additionalProperties` or `items` on both sides. */
function dependsOnSubschemas(views: Sides<SchemaView>, keyword: UnevaluatedKeyword): boolean {
  const isPresent = keyword in views.baseline.owners || keyword in views.candidate.owners;
  return isPresent && SIDES.some(side => hasOtherEvaluators(views[side]));
}

export function getTracking(
  views: Sides<SchemaView>,
  enclosing: EvaluationTracking,
): EvaluationTracking {
  const restrictsChildren = (keyword: UnevaluatedKeyword): boolean =>
    dependsOnSubschemas(views, keyword) &&
    SIDES.some(side => (getViewValue(views[side], keyword) ?? true) !== true);
  return {
    members: enclosing.members || restrictsChildren('unevaluatedProperties'),
    items: enclosing.items || restrictsChildren('unevaluatedItems'),
  };
}

/** Returns the slot for the undeclared members or items: `keyword`, else its equivalent. */
export function getRestSlot(
  views: Sides<SchemaView>,
  view: SchemaView,
  keyword: string,
  unevaluatedKeyword: UnevaluatedKeyword,
): KeywordSlot {
  const usesUnevaluated =
    !(keyword in view.owners) &&
    unevaluatedKeyword in view.owners &&
    !dependsOnSubschemas(views, unevaluatedKeyword);
  return getSlot(view, usesUnevaluated ? unevaluatedKeyword : keyword);
}

/** A side that evaluates more members or items leaves fewer for `unevaluated*` to reject. */
export function getEvaluationEffect(isTracked: boolean, evaluates: Sides<boolean>): Effect {
  return isTracked && evaluates.baseline !== evaluates.candidate
    ? createEffect(evaluates.baseline, evaluates.candidate)
    : NO_EFFECT;
}

/** Adds the edge of `keyword`, unless `getRestSlot` has taken it for its equivalent. */
export function compareUnevaluated(builder: PairBuilder, keyword: UnevaluatedKeyword): void {
  if (dependsOnSubschemas(builder.views, keyword)) {
    const { items, members } = builder.enclosingTracking;
    const isForItems = keyword === 'unevaluatedItems';
    const slots = builder.getSlots(keyword);
    builder.addEdge({
      slots,
      selector: isForItems ? ALL_ITEMS : ALL_MEMBERS,
      combiningKeyword: keyword,
      evaluationEffect: getEvaluationEffect(isForItems ? items : members, getPresence(slots)),
    });
  }
}
