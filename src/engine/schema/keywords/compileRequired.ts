import type { JsonObject } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import { formatSchemaValue } from '../formatSchemaValue';

export function requireMembers(names: string[], messageSuffix: string): Assertion<JsonObject> {
  return {
    instanceType: 'object',
    isValid: instance => {
      for (let index = 0; index < names.length; index++) {
        if (!Object.hasOwn(instance, names[index])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      const missingNames = names.filter(name => !Object.hasOwn(instance, name));
      if (missingNames.length > 0) {
        new Set(missingNames).forEach(name => {
          reporter.addError(`must have property ${formatSchemaValue(name)}${messageSuffix}`);
        });
      }
    },
  };
}

/** Requires a member for each of `names` (Validation 2020-12, 6.5.3). */
export function compileRequired(names: string[]): Assertion<JsonObject> {
  return requireMembers(names, '');
}
