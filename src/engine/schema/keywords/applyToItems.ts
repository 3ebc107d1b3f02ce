import type { JsonValue } from '../../json/types';
import type { Assertion, Subschema } from '../evaluation/types';

/** Builds the assertion of a keyword that applies `subschema` to the items from `startIndex` on. */
export function applyToItems(subschema: Subschema, startIndex: number): Assertion<JsonValue[]> {
  return {
    instanceType: 'array',
    isValid: items => {
      const { length } = items;
      for (let index = startIndex; index < length; index++) {
        const item = items[index];
        if (typeof item !== subschema.acceptedTypeof && !subschema.isValid(item)) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (items, reporter) => {
      for (let index = startIndex; index < items.length; index++) {
        reporter.checkChild(subschema, items[index], index);
      }
    },
    evaluatesChild: index => (index as number) >= startIndex,
  };
}
