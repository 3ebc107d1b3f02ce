import type { JsonValue } from '../../json/types';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { formatSchemaValue } from '../formatSchemaValue';

/** Requires the instance to fail the subschema (Core 2020-12, 10.2.1.4). */
export function compileNot(schema: JsonValue, context: KeywordContext): Assertion {
  const subschema = context.getSubschema('not');
  return {
    isValid: instance => !subschema.isValid(instance),
    formatMessage: () => `must not match ${formatSchemaValue(schema)}`,
  };
}
