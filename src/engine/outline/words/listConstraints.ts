import { formatShortValue, MAX_VALUE_LENGTH } from '../../diff/rows/words/phrases';
import { compareNumbers, isJsonNumber } from '../../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../../json/types';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { formatSchemaCount } from '../../schema/formatSchemaValue';
import { getItemKeywords } from '../../schema/query/childSchemas';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { ALL_TYPES, TYPE_MASKS } from '../../schema/typeMasks';
import { clipText } from '../../text/clipText';
import { findBounds, listMeasures, type Bound, type Bounds } from '../findBounds';
import type { ResolvedSchema } from '../resolveSchema';

const UNITS = { number: null, string: 'character', array: 'item', object: 'field' };

function describeBounds({ lower, upper }: Bounds, unit: string | null): string[] {
  const formatLimit = (limit: JsonNumber): string =>
    unit === null ? formatShortValue(limit) : formatSchemaCount(limit, unit);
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

function describeContains(part: SchemaNode): string[] {
  if (getKeywordValue(part, 'contains') === undefined) {
    return [];
  }
  const createBound = (limit: JsonValue | undefined): Bound | null =>
    isJsonNumber(limit) ? { limit, isExclusive: false } : null;
  const lower = createBound(getKeywordValue(part, 'minContains') ?? 1);
  const upper = createBound(getKeywordValue(part, 'maxContains'));
  return describeBounds({ lower, upper }, 'matching item');
}

function rejectsOtherItems(part: SchemaNode): boolean {
  return [getItemKeywords(part).restKeyword, 'unevaluatedItems'].some(
    keyword => getKeywordValue(part, keyword) === false,
  );
}

/** Words what limits a value besides its type and its listed values, such as "above 0". */
export function listConstraints({ parts, typeMask }: ResolvedSchema): string[] {
  const listValues = (keyword: string, type: keyof typeof TYPE_MASKS): JsonValue[] =>
    typeMask & TYPE_MASKS[type] ? listKeywordValues(parts, keyword) : [];
  const isClosed = ['additionalProperties', 'unevaluatedProperties'].some(keyword =>
    listValues(keyword, 'object').includes(false),
  );
  const arrayParts = typeMask & TYPE_MASKS.array ? parts : [];
  // The format of a declared string is worded as its type.
  const isString = typeMask !== ALL_TYPES && (typeMask & TYPE_MASKS.string) !== 0;
  const constraints = [
    ...listKeywordValues(isString ? [] : parts, 'format').map(
      format => `format ${clipText(String(format), MAX_VALUE_LENGTH)}`,
    ),
    ...listMeasures(typeMask).flatMap(measure =>
      describeBounds(findBounds(parts, measure), UNITS[measure]),
    ),
    ...listValues('multipleOf', 'number').map(value => `multiple of ${formatShortValue(value)}`),
    ...listValues('pattern', 'string').map(
      source => `matches ${clipText(String(source), MAX_VALUE_LENGTH)}`,
    ),
    ...(listValues('uniqueItems', 'array').includes(true) ? ['no duplicates'] : []),
    ...arrayParts.flatMap(describeContains),
    ...(arrayParts.some(rejectsOtherItems) ? ['no other items'] : []),
    ...(isClosed ? ['no other fields'] : []),
  ];
  return Array.from(new Set(constraints));
}
