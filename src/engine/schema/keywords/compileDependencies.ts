import type { JsonObject } from '../../json/types';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { formatSchemaValue } from '../formatSchemaValue';
import { applyInPlace } from './applyInPlace';
import { requireMembers } from './compileRequired';
import { conjoinAssertions } from './conjoinAssertions';

function requireDependents(name: string, dependentNames: string[]): Assertion<JsonObject> {
  const required = requireMembers(dependentNames, ` because it has ${formatSchemaValue(name)}`);
  return {
    isValid: instance => !Object.hasOwn(instance, name) || required.isValid(instance),
    reportErrors: (instance, reporter) => {
      if (Object.hasOwn(instance, name)) {
        required.reportErrors?.(instance, reporter);
      }
    },
  };
}

/**
 * When a member is present, requires other members or applies a subschema. It serves draft-07's
 * `dependencies` and its two successors (Validation 2020-12, 6.5.4; Core 2020-12, 10.2.2.4).
 */
export function compileDependencies(
  dependencies: JsonObject,
  context: KeywordContext,
  keyword: string,
): Assertion<JsonObject> {
  const parts = Object.entries(dependencies).map(([name, dependency]) => {
    if (Array.isArray(dependency)) {
      return requireDependents(name, dependency as string[]);
    }
    const subschema = context.getSubschema(keyword, name);
    return applyInPlace<JsonObject>(instance =>
      Object.hasOwn(instance, name) ? subschema : undefined,
    );
  });
  return conjoinAssertions(parts);
}
