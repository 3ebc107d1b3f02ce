import type { JsonValue } from '../../json/types';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { isComposite } from '../../json/values/isComposite';
import { compareByValue, compareForEquality } from '../comparison/compareValues';
import type { Assertion } from '../evaluation/types';
import type { Keyword } from './Keyword';
import { BOOLEAN } from './valueForms';

function hasUniqueItems(items: JsonValue[]): boolean {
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
  compile: (isRequired): Assertion<JsonValue[]> | null =>
    isRequired
      ? { isValid: hasUniqueItems, formatMessage: () => 'must not have duplicate items' }
      : null,
  compare: compareByValue(compareForEquality),
};
