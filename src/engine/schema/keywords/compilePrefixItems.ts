import type { JsonValue } from '../../json/types';
import type { Assertion, KeywordContext } from '../evaluation/types';

/** Applies each subschema to the item at the same index (Core 2020-12, 10.3.1.1). */
export function compilePrefixItems(
  schemas: JsonValue[],
  context: KeywordContext,
  keyword: string,
): Assertion<JsonValue[]> {
  const subschemas = schemas.map((_, index) => context.getSubschema(keyword, index));
  return {
    instanceType: 'array',
    isValid: items => {
      for (let index = 0; index < subschemas.length && index < items.length; index++) {
        if (!subschemas[index].isValid(items[index])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (items, reporter) => {
      for (let index = 0; index < subschemas.length && index < items.length; index++) {
        reporter.checkChild(subschemas[index], items[index], index);
      }
    },
    evaluatesChild: index => (index as number) < subschemas.length,
  };
}
