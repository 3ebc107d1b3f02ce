import type { JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import type { Assertion } from '../evaluation/types';
import { formatSchemaValue } from '../formatSchemaValue';

/** Requires the instance to equal `value` (Validation 2020-12, 6.1.3). */
export function compileConst(value: JsonValue): Assertion {
  return {
    isValid: instance => instance === value || areValuesEqual(value, instance),
    formatMessage: () => `must be ${formatSchemaValue(value)}`,
  };
}
