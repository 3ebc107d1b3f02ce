import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { formatCount } from '../formatSchemaValue';

/** Counts the matching items, for `minContains` and `maxContains` too (Core 2020-12, 10.3.1.3). */
export function compileContains(_: JsonValue, context: KeywordContext): Assertion<JsonValue[]> {
  const { node } = context;
  const subschema = context.getSubschema('contains');
  const minLimit = getKeywordValue(node, 'minContains') as JsonNumber | undefined;
  const maxLimit = getKeywordValue(node, 'maxContains') as JsonNumber | undefined;
  const minCount = convertToDouble(minLimit ?? 1);
  const maxCount = convertToDouble(maxLimit ?? Infinity);
  const sufficientCount = maxLimit === undefined ? minCount : Infinity;

  function countMatches(items: JsonValue[]): number {
    let matchCount = 0;
    for (let index = 0; index < items.length && matchCount < sufficientCount; index++) {
      matchCount += subschema.isValid(items[index]) ? 1 : 0;
    }
    return matchCount;
  }

  return {
    instanceType: 'array',
    isValid: items => {
      const matchCount = countMatches(items);
      return matchCount >= minCount && matchCount <= maxCount;
    },
    reportErrors: (items, reporter) => {
      const matchCount = countMatches(items);
      if (matchCount < minCount) {
        const message = `must contain at least ${formatCount(minLimit ?? 1, 'matching item')}`;
        reporter.addError(message, undefined, {
          node,
          keyword: minLimit === undefined ? 'contains' : 'minContains',
        });
      } else if (maxLimit !== undefined && matchCount > maxCount) {
        const message = `must contain at most ${formatCount(maxLimit, 'matching item')}`;
        reporter.addError(message, undefined, { node, keyword: 'maxContains' });
      }
    },
    // In 2019-09, `unevaluatedItems` does not see the items that `contains` matched.
    evaluatesChild: (index, items) =>
      node.resource.draft === '2020-12' && subschema.isValid(items[index as number]),
  };
}
