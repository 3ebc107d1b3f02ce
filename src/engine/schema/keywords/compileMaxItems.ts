import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonNumber, JsonValue } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import { formatCount } from '../formatSchemaValue';

/** Requires at most `limit` items (Validation 2020-12, 6.4.1). */
export function compileMaxItems(limit: JsonNumber): Assertion<JsonValue[]> {
  const count = convertToDouble(limit);
  return {
    instanceType: 'array',
    isValid: instance => instance.length <= count,
    safeBelow: count + 1,
    formatMessage: () => `must have at most ${formatCount(limit, 'item')}`,
  };
}
