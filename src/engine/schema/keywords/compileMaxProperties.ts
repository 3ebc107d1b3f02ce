import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonNumber, JsonObject } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import { formatCount } from '../formatSchemaValue';

/** Requires at most `limit` members (Validation 2020-12, 6.5.1). */
export function compileMaxProperties(limit: JsonNumber): Assertion<JsonObject> {
  const count = convertToDouble(limit);
  return {
    instanceType: 'object',
    isValid: instance => Object.keys(instance).length <= count,
    formatMessage: () => `must have at most ${formatCount(limit, 'property', 'properties')}`,
  };
}
