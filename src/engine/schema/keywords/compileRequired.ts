import type { JsonObject } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import { formatSchemaValue } from '../formatSchemaValue';

const { hasOwn } = Object;

export function requireMembers(
  listedNames: string[],
  messageSuffix: string,
): Assertion<JsonObject> {
  const names = Array.from(new Set(listedNames));
  const nameCount = names.length;
  const messages: (string | undefined)[] = [];
  return {
    instanceType: 'object',
    isValid: instance => {
      for (let index = 0; index < nameCount; index++) {
        if (!hasOwn(instance, names[index])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (let index = 0; index < nameCount; index++) {
        if (!hasOwn(instance, names[index])) {
          reporter.addError(
            (messages[index] ??=
              `must have property ${formatSchemaValue(names[index])}${messageSuffix}`),
          );
        }
      }
    },
  };
}

/** Requires a member for each of `names` (Validation 2020-12, 6.5.3). */
export function compileRequired(names: string[]): Assertion<JsonObject> {
  return requireMembers(names, '');
}
