import type { JsonValue } from '../../json/types';
import type { Assertion, Subschema } from '../evaluation/types';

/** Builds the assertion of a keyword that applies at most one subschema to the instance itself. */
export function applyInPlace<Instance extends JsonValue>(
  selectSubschema: (instance: Instance) => Subschema | undefined,
): Assertion<Instance> {
  return {
    isValid: instance => selectSubschema(instance)?.isValid(instance) ?? true,
    reportErrors: (instance, reporter) => {
      const subschema = selectSubschema(instance);
      if (subschema !== undefined) {
        reporter.checkInPlace(subschema, instance);
      }
    },
    listAppliedSubschemas: instance => {
      const subschema = selectSubschema(instance);
      return subschema === undefined ? [] : [subschema];
    },
  };
}
