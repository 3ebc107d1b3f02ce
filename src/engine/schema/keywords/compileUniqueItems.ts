import { getCanonicalKey } from '../../json/getCanonicalKey';
import type { JsonValue } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import { isComposite } from './isComposite';

function hasUniqueItems(items: JsonValue[]): boolean {
  if (items.length < 2) {
    return true;
  }
  return (
    new Set(items.some(isComposite) ? items.map(getCanonicalKey) : items).size === items.length
  );
}

/** Requires that no two items are equal (Validation 2020-12, 6.4.3). */
export function compileUniqueItems(isRequired: boolean): Assertion<JsonValue[]> | null {
  if (!isRequired) {
    return null;
  }
  return {
    instanceType: 'array',
    isValid: hasUniqueItems,
    formatMessage: () => 'must not have duplicate items',
  };
}
