import { compareNumbers, isMultipleOf } from '../../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { ALL_TYPES, getTypeMask } from '../typeMasks';
import { CHANGES, createEffect, INFORMS, NO_EFFECT, type Effect } from './effects';
import { mapSides, mergeNames } from './sides';
import type { PairBuilder } from './types';

/** Each comparison declares the type of its values, which are well formed. */
type ValueComparison = (before: never, after: never) => Effect;

export function compareLowerBounds(before: JsonNumber, after: JsonNumber): Effect {
  const order = compareNumbers(after, before);
  return createEffect(order > 0, order < 0);
}

export function compareUpperBounds(before: JsonNumber, after: JsonNumber): Effect {
  return compareLowerBounds(after, before);
}

function compareDivisors(before: JsonNumber, after: JsonNumber): Effect {
  return createEffect(!isMultipleOf(before, after), !isMultipleOf(after, before));
}

function compareTypes(before: JsonValue, after: JsonValue): Effect {
  const beforeMask = getTypeMask(before);
  const afterMask = getTypeMask(after);
  return createEffect((beforeMask & ~afterMask) !== 0, (afterMask & ~beforeMask) !== 0);
}

export function compareAllowedValues(before: JsonValue[], after: JsonValue[]): Effect {
  const beforeKeys = new Set(before.map(getCanonicalKey));
  const afterKeys = new Set(after.map(getCanonicalKey));
  const sharedCount = Array.from(beforeKeys).filter(key => afterKeys.has(key)).length;
  return createEffect(sharedCount < beforeKeys.size, sharedCount < afterKeys.size);
}

function compareForEquality(before: JsonValue, after: JsonValue): Effect {
  return areValuesEqual(before, after) ? NO_EFFECT : CHANGES;
}

const VALUE_COMPARISONS: Record<string, ValueComparison | undefined> = {
  type: compareTypes,
  enum: compareAllowedValues,
  const: compareForEquality,
  minimum: compareLowerBounds,
  exclusiveMinimum: compareLowerBounds,
  maximum: compareUpperBounds,
  exclusiveMaximum: compareUpperBounds,
  multipleOf: compareDivisors,
  minLength: compareLowerBounds,
  maxLength: compareUpperBounds,
  pattern: compareForEquality,
  format: compareForEquality,
  minItems: compareLowerBounds,
  maxItems: compareUpperBounds,
  uniqueItems: compareForEquality,
  minProperties: compareLowerBounds,
  maxProperties: compareUpperBounds,
};

/** True when the keyword is absent, or has the value that its absence implies. */
export function isDefaultValue(keyword: string, value: JsonValue | undefined): boolean {
  switch (keyword) {
    case 'minLength':
    case 'minItems':
    case 'minProperties':
      return value === undefined || value === 0;
    case 'uniqueItems':
      return value !== true;
    case 'type':
      return getTypeMask(value) === ALL_TYPES;
    default:
      return value === undefined;
  }
}

export function compareValues(
  keyword: string,
  before: JsonValue | undefined,
  after: JsonValue | undefined,
  compare: ValueComparison,
): Effect {
  const assertsBefore = !isDefaultValue(keyword, before);
  const assertsAfter = !isDefaultValue(keyword, after);
  return assertsBefore && assertsAfter
    ? compare(before as never, after as never)
    : createEffect(assertsAfter, assertsBefore);
}

/** Compares the keywords that hold no subschemas and depend on no other keyword. */
export function compareAssertions(builder: PairBuilder): void {
  mergeNames(mapSides(builder.views, view => Object.keys(view.owners))).forEach(keyword => {
    const compare = VALUE_COMPARISONS[keyword];
    if (compare === undefined) {
      return;
    }
    const slots = builder.getSlots(keyword);
    if (slots.baseline.value !== slots.candidate.value) {
      const effect = compareValues(keyword, slots.baseline.value, slots.candidate.value, compare);
      builder.addChange(slots, keyword === 'format' && effect !== NO_EFFECT ? INFORMS : effect);
    }
  });
}

export function compareRequired(builder: PairBuilder): void {
  if (!builder.hasKeyword('required')) {
    return;
  }
  const slots = builder.getSlots('required');
  const names = mapSides(slots, slot => (slot.value ?? []) as string[]);
  const indexes = mapSides(names, list => new Map(list.map((name, index) => [name, index])));
  mergeNames(names).forEach(name => {
    const isAdded = !indexes.baseline.has(name);
    const isRemoved = !indexes.candidate.has(name);
    if (isAdded || isRemoved) {
      const nameSlots = mapSides(slots, (slot, side) => {
        const index = indexes[side].get(name);
        return { ...slot, key: String(index), value: index === undefined ? undefined : name };
      });
      builder.addChange(nameSlots, createEffect(isAdded, isRemoved), name);
    }
  });
}
