import { formatShortValue, MAX_VALUE_LENGTH } from '../../diff/rows/words/phrases';
import { compareNumbers } from '../../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../../json/types';
import { formatSchemaCount } from '../../schema/formatSchemaValue';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { TYPE_MASKS } from '../../schema/typeMasks';
import { clipText } from '../../text/clipText';
import { findBounds, listMeasures, type Bounds, type Measure } from '../findBounds';
import type { ResolvedSchema } from '../resolveSchema';

const UNITS = { string: 'character', array: 'item', object: 'field' };

function describeBounds({ lower, upper }: Bounds, measure: Measure): string[] {
  const formatLimit = (limit: JsonNumber): string =>
    measure === 'number' ? formatShortValue(limit) : formatSchemaCount(limit, UNITS[measure]);
  if (lower && upper && !lower.isExclusive && !upper.isExclusive) {
    const isExact = compareNumbers(lower.limit, upper.limit) === 0;
    const start = isExact ? 'exactly' : `${formatShortValue(lower.limit)} to`;
    return [`${start} ${formatLimit(upper.limit)}`];
  }
  return [
    lower && `${lower.isExclusive ? 'above' : 'at least'} ${formatLimit(lower.limit)}`,
    upper && `${upper.isExclusive ? 'below' : 'up to'} ${formatLimit(upper.limit)}`,
  ].filter(text => text !== null);
}

/** Words what limits a value besides its type and its listed values, such as "above 0". */
export function listConstraints({ parts, typeMask }: ResolvedSchema): string[] {
  const listValues = (keyword: string, type: keyof typeof TYPE_MASKS): JsonValue[] =>
    typeMask & TYPE_MASKS[type] ? listKeywordValues(parts, keyword) : [];
  const isClosed = ['additionalProperties', 'unevaluatedProperties'].some(keyword =>
    listValues(keyword, 'object').includes(false),
  );
  const constraints = [
    ...listMeasures(typeMask).flatMap(measure =>
      describeBounds(findBounds(parts, measure), measure),
    ),
    ...listValues('multipleOf', 'number').map(value => `multiple of ${formatShortValue(value)}`),
    ...listValues('pattern', 'string').map(
      source => `matches ${clipText(String(source), MAX_VALUE_LENGTH)}`,
    ),
    ...(listValues('uniqueItems', 'array').includes(true) ? ['no duplicates'] : []),
    ...(isClosed ? ['no other fields'] : []),
  ];
  return Array.from(new Set(constraints));
}
