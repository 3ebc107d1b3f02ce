import type { JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { isComposite } from '../../json/values/isComposite';
import { compareByValue, compareForEquality } from '../comparison/compareValues';
import type { Assertion } from '../evaluation/types';
import type { Keyword } from './Keyword';
import { BOOLEAN } from './valueForms';

/** Up to this many items, comparing every pair is cheaper than building a set. */
const MAX_PAIRWISE_ITEM_COUNT = 8;

function hasUniquePairs(items: JsonValue[]): boolean {
  const { length } = items;
  for (let index = 1; index < length; index++) {
    const item = items[index];
    for (let earlierIndex = 0; earlierIndex < index; earlierIndex++) {
      if (areValuesEqual(item, items[earlierIndex])) {
        return false;
      }
    }
  }
  return true;
}

function hasUniqueKeys(items: JsonValue[]): boolean {
  return (
    new Set(items.some(isComposite) ? items.map(getCanonicalKey) : items).size === items.length
  );
}

/** Requires that no two items are equal (Validation 2020-12, 6.4.3). */
export const UNIQUE_ITEMS: Keyword<boolean> = {
  role: 'assertion',
  valueForm: BOOLEAN,
  isInSubset: true,
  siblings: [],
  instanceType: 'array',
  isDefault: isRequired => !isRequired,
  compile: (isRequired, { usesFastPaths }): Assertion<JsonValue[]> | null => {
    if (!isRequired) {
      return null;
    }
    return {
      isValid: items =>
        usesFastPaths && items.length <= MAX_PAIRWISE_ITEM_COUNT
          ? hasUniquePairs(items)
          : hasUniqueKeys(items),
      formatMessage: () => 'must not have duplicate items',
    };
  },
  compare: compareByValue(compareForEquality),
};
