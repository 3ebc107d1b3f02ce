import type { JsonValue } from '../../json/types';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { isComposite } from '../../json/values/isComposite';
import type { Assertion } from '../evaluation/types';
import { formatAllowedValues } from '../formatSchemaValue';

/** Requires the instance to equal one of `values` (Validation 2020-12, 6.1.2). */
export function compileEnum(values: JsonValue[]): Assertion {
  const primitives = new Set(values);
  const canonicalKeys = new Set(values.filter(isComposite).map(getCanonicalKey));
  return {
    isValid: instance =>
      primitives.has(instance) ||
      (canonicalKeys.size > 0 &&
        isComposite(instance) &&
        canonicalKeys.has(getCanonicalKey(instance))),
    formatMessage: () =>
      values.length === 0 ? 'is not allowed' : `must be ${formatAllowedValues(values)}`,
  };
}
