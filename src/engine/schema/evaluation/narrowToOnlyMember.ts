import type { JsonObject } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import type { Assertion, KeywordContext, Subschema } from './types';

/**
 * A fast path for the error pass of `properties` when only one member can fail, as is usual in a
 * residual. It goes to that member without a loop, and does not evaluate a known failure again.
 */
export function narrowToOnlyMember(
  assertion: Assertion<JsonObject>,
  schemas: JsonObject,
  { getSubschema }: KeywordContext,
): Assertion<JsonObject> {
  let member: { name: string; subschema: Subschema } | undefined;
  for (const name in schemas) {
    const subschema = getSubschema('properties', name);
    if (subschema.node.schema !== true) {
      if (member !== undefined) {
        return assertion;
      }
      member = { name, subschema };
    }
  }
  if (member === undefined) {
    return assertion;
  }
  const { name, subschema } = member;
  const pointerSuffix = appendToken('', name);
  return {
    ...assertion,
    reportErrors: (instance, reporter, isKnownToFail) => {
      if (isKnownToFail || (Object.hasOwn(instance, name) && !subschema.isValid(instance[name]))) {
        reporter.reportChild(subschema, instance[name], name, pointerSuffix);
      }
    },
  };
}
