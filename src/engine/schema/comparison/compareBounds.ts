import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { compareNumbers } from '../../json/numbers/numbers';
import { getTypeMask, TYPE_MASKS } from '../typeMasks';
import { createEffect } from './effects';
import { mapSides, SIDES } from './sides';
import type { KeywordComparison, KeywordSlot, SchemaView } from './types';
import { getSlot } from './views';

type BoundKeywords = [inclusive: string, exclusive: string];

/** The strictest bound of one side. `limit` is undefined when it has none. */
type Bound = { slot: KeywordSlot; limit: JsonNumber | undefined; isExclusive: boolean };

/** 1 for a lower bound, which is stricter when it is higher, and -1 for an upper bound. */
type Sign = 1 | -1;

export const LOWER_BOUND_KEYWORDS: BoundKeywords = ['minimum', 'exclusiveMinimum'];
export const UPPER_BOUND_KEYWORDS: BoundKeywords = ['maximum', 'exclusiveMaximum'];

/** Positive when `left` accepts fewer numbers than `right`, and negative when it accepts more. */
function compareStrictness(left: Bound, right: Bound, sign: Sign): number {
  if (left.limit === undefined || right.limit === undefined) {
    return Number(left.limit !== undefined) - Number(right.limit !== undefined);
  }
  const order = sign * compareNumbers(left.limit, right.limit);
  return order || Number(left.isExclusive) - Number(right.isExclusive);
}

function findStrictestBound(view: SchemaView, keywords: BoundKeywords, sign: Sign): Bound {
  const [inclusive, exclusive] = keywords.map((keyword, index): Bound => {
    const slot = getSlot(view, keyword);
    return { slot, limit: slot.value as JsonNumber | undefined, isExclusive: index === 1 };
  });
  return compareStrictness(exclusive, inclusive, sign) > 0 ? exclusive : inclusive;
}

function allowsFractions(view: SchemaView): boolean {
  return (getTypeMask(getSlot(view, 'type').value) & TYPE_MASKS.fraction) !== 0;
}

/** Returns the inclusive bound that accepts the same integers, where doubles can compute it. */
function roundBound(bound: Bound, sign: Sign): Bound {
  const { slot, limit, isExclusive } = bound;
  if (typeof limit !== 'number' || Math.abs(limit) >= Number.MAX_SAFE_INTEGER) {
    return bound;
  }
  const rounded = isExclusive ? Math.floor(sign * limit) + 1 : Math.ceil(sign * limit);
  return { slot, limit: sign * rounded, isExclusive: false };
}

/** The two keywords of a bound replace each other, so they have one change between them. */
function createBoundComparison(keywords: BoundKeywords, sign: Sign): KeywordComparison {
  return builder => {
    const hasFractions = SIDES.some(side => allowsFractions(builder.views[side]));
    const bounds = mapSides(builder.views, view => {
      const bound = findStrictestBound(view, keywords, sign);
      return hasFractions ? bound : roundBound(bound, sign);
    });
    const order = compareStrictness(bounds.candidate, bounds.baseline, sign);
    const slots = mapSides(bounds, bound => bound.slot);
    builder.addChange(slots, createEffect(order > 0, order < 0));
  };
}

export const compareLowerNumberBounds = createBoundComparison(LOWER_BOUND_KEYWORDS, 1);
export const compareUpperNumberBounds = createBoundComparison(UPPER_BOUND_KEYWORDS, -1);
