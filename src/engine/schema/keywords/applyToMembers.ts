import type { JsonObject } from '../../json/types';
import type { Assertion, Subschema } from '../evaluation/types';

/** Builds the assertion of a keyword that applies at most one subschema to each member. */
export function applyToMembers(
  selectSubschema: (name: string) => Subschema | undefined,
): Assertion<JsonObject> {
  return {
    instanceType: 'object',
    isValid: instance => {
      for (const name in instance) {
        const subschema = selectSubschema(name);
        if (subschema !== undefined && !subschema.isValid(instance[name])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (const name in instance) {
        const subschema = selectSubschema(name);
        if (subschema !== undefined) {
          reporter.checkChild(subschema, instance[name], name);
        }
      }
    },
    evaluatesChild: name => selectSubschema(name as string) !== undefined,
  };
}
