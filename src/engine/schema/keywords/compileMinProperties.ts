import { convertToDouble } from '../../json/numbers/numbers';
import type { JsonNumber, JsonObject } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import { formatCount } from '../formatSchemaValue';

/** Requires at least `limit` members (Validation 2020-12, 6.5.2). */
export function compileMinProperties(limit: JsonNumber): Assertion<JsonObject> {
  const count = convertToDouble(limit);
  return {
    instanceType: 'object',
    isValid: instance => Object.keys(instance).length >= count,
    formatMessage: () => `must have at least ${formatCount(limit, 'property', 'properties')}`,
  };
}
