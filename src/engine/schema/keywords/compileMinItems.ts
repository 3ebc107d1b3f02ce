import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import { formatCount } from '../formatSchemaValue';

/** Requires at least `limit` items (Validation 2020-12, 6.4.2). */
export function compileMinItems(limit: JsonNumber): Assertion<JsonValue[]> {
  const count = convertToDouble(limit);
  return {
    instanceType: 'array',
    isValid: instance => instance.length >= count,
    safeAbove: count - 1,
    formatMessage: () => `must have at least ${formatCount(limit, 'item')}`,
  };
}
