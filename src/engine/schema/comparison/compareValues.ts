import type { JsonNumber } from '../../json/numbers/ExactNumber';
import { compareNumbers } from '../../json/numbers/numbers';
import type { JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { isComposite } from '../../json/values/isComposite';
import { getKeywordSyntax } from '../document/SchemaNode';
import { CHANGES, createEffect, NO_EFFECT, type Effect } from './effects';
import type { Sides } from './sides';
import type { KeywordComparison, KeywordSlot } from './types';

/** Compares two values of a keyword, neither of which equals the keyword's absence. */
type ValueComparison<Value> = (before: Value, after: Value) => Effect;

export function compareLowerBounds(before: JsonNumber, after: JsonNumber): Effect {
  const order = compareNumbers(after, before);
  return createEffect(order > 0, order < 0);
}

export function compareUpperBounds(before: JsonNumber, after: JsonNumber): Effect {
  return compareLowerBounds(after, before);
}

/** Lists the items of `values` that equal none of `otherValues`. */
export function listMissingValues(values: JsonValue[], otherValues: JsonValue[]): JsonValue[] {
  const otherItems = new Set(otherValues);
  const otherKeys = new Set(otherValues.filter(isComposite).map(getCanonicalKey));
  return values.filter(value =>
    isComposite(value) ? !otherKeys.has(getCanonicalKey(value)) : !otherItems.has(value),
  );
}

export function compareAllowedValues(before: JsonValue[], after: JsonValue[]): Effect {
  const removedValues = listMissingValues(before, after);
  const addedValues = listMissingValues(after, before);
  return createEffect(removedValues.length > 0, addedValues.length > 0);
}

export function compareForEquality(before: JsonValue, after: JsonValue): Effect {
  return areValuesEqual(before, after) ? NO_EFFECT : CHANGES;
}

/** True when the keyword is absent, or has the value that its absence implies. */
export function hasDefaultValue({ owner, keyword, value }: KeywordSlot): boolean {
  return value === undefined || (getKeywordSyntax(owner, keyword)?.isDefault?.(value) ?? false);
}

export function compareSlots<Value>(
  { baseline, candidate }: Sides<KeywordSlot>,
  compare: ValueComparison<Value>,
): Effect {
  if (baseline.value === candidate.value) {
    return NO_EFFECT;
  }
  const assertsBefore = !hasDefaultValue(baseline);
  const assertsAfter = !hasDefaultValue(candidate);
  return assertsBefore && assertsAfter
    ? compare(baseline.value as Value, candidate.value as Value)
    : createEffect(assertsAfter, assertsBefore);
}

/** Builds the comparison of a keyword that holds no subschemas and depends on no other keyword. */
export function compareByValue<Value>(compare: ValueComparison<Value>): KeywordComparison {
  return (builder, keyword) => {
    const slots = builder.getSlots(keyword);
    builder.addChange(slots, compareSlots(slots, compare));
  };
}
