import type { JsonObject, JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import { createPatternTest } from '../evaluation/createPatternTest';
import type { Assertion, KeywordContext } from '../evaluation/types';
import { applyToMembers } from './applyToMembers';

/** Applies to the members that no sibling keyword declares (Core 2020-12, 10.3.2.3). */
export function compileAdditionalProperties(
  schema: JsonValue,
  context: KeywordContext,
): Assertion<JsonObject> {
  const subschema = context.getSubschema('additionalProperties');
  const properties = (getKeywordValue(context.node, 'properties') ?? {}) as JsonObject;
  const patternTests = Object.keys(getKeywordValue(context.node, 'patternProperties') ?? {}).map(
    source => createPatternTest(source, 'patternProperties', context),
  );
  const assertion = applyToMembers(name => {
    const isDeclared =
      Object.hasOwn(properties, name) ||
      (patternTests.length > 0 && patternTests.some(test => test(name)));
    return isDeclared ? undefined : subschema;
  });
  if (schema === true) {
    return { ...assertion, isValid: () => true, reportErrors: () => {} };
  }
  return assertion;
}
