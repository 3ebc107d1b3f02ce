import type { JsonObject } from '../../json/types';
import type { Assertion } from '../evaluation/types';

/** Builds one assertion from the parts of a keyword that applies to objects. */
export function conjoinAssertions(parts: Assertion<JsonObject>[]): Assertion<JsonObject> {
  return {
    instanceType: 'object',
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
