import { getKeywordSyntax } from '../document/SchemaNode';
import { createEffect, NO_EFFECT, type Effect } from './effects';
import { SIDES, type Sides } from './sides';
import type { EvaluationTracking, KeywordSlot, SchemaView, Selector } from './types';
import { getSlot, getViewValue } from './views';

type UnevaluatedKeyword = 'unevaluatedProperties' | 'unevaluatedItems';

export const ALL_MEMBERS: Selector = { kind: 'members', pattern: null, matchesName: () => true };
export const ALL_ITEMS: Selector = { kind: 'items', startIndex: 0, endIndex: Infinity };

function hasOtherEvaluators({ owners }: SchemaView): boolean {
  return Object.entries(owners).some(
    ([keyword, owner]) =>
      keyword === 'contains' ||
      (owner !== undefined && getKeywordSyntax(owner, keyword)?.role === 'inPlace'),
  );
}

/** False when `keyword` is absent, or acts like `additionalProperties` or `items` on both sides. */
export function dependsOnSubschemas(
  views: Sides<SchemaView>,
  keyword: UnevaluatedKeyword,
): boolean {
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
