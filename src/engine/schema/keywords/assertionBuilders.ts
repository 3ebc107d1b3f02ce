import type { JsonObject, JsonValue } from '../../json/types';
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

/** Builds one assertion from the parts of a keyword that applies to objects. */
export function conjoinAssertions(parts: Assertion<JsonObject>[]): Assertion<JsonObject> {
  return {
    isValid: instance => {
      for (let index = 0; index < parts.length; index++) {
        if (!parts[index].isValid(instance)) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (const part of parts) {
        part.reportErrors?.(instance, reporter);
      }
    },
    listAppliedSubschemas: instance =>
      parts.flatMap(part => part.listAppliedSubschemas?.(instance) ?? []),
    evaluatesChild: (name, instance) => parts.some(part => part.evaluatesChild?.(name, instance)),
  };
}
