import type { JsonValue } from '../../json/types';
import type { Assertion, KeywordContext } from '../evaluation/types';

/** Requires the instance to pass every subschema (Core 2020-12, 10.2.1.1). */
export function compileAllOf(schemas: JsonValue[], context: KeywordContext): Assertion {
  const subschemas = schemas.map((_, index) => context.getSubschema('allOf', index));
  return {
    isValid: instance => {
      for (let index = 0; index < subschemas.length; index++) {
        if (!subschemas[index].isValid(instance)) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (let index = 0; index < subschemas.length; index++) {
        reporter.checkInPlace(subschemas[index], instance);
      }
    },
    listAppliedSubschemas: () => subschemas,
  };
}
