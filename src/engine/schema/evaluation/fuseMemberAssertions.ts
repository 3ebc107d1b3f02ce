import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordAssertion, KeywordContext } from './types';

/** Up to this many declared names, looking each one up is cheaper than listing the instance's. */
const SMALL_NAME_COUNT = 16;
const MAX_NAMES_PER_KEY = 3;

function findAssertion(assertions: KeywordAssertion[], name: string): Assertion | undefined {
  return assertions.find(({ keyword }) => keyword === name)?.assertion;
}

/**
 * A fast path for the boolean pass. It replaces `required`, `properties` and `additionalProperties`
 * with one loop over the declared names, and falls back on them where that loop cannot decide.
 */
export function fuseMemberAssertions(
  assertions: KeywordAssertion[],
  context: KeywordContext,
): Assertion[] {
  const separateAssertions = assertions.map(({ assertion }) => assertion);
  const properties = findAssertion(assertions, 'properties');
  if (properties === undefined) {
    return separateAssertions;
  }
  const required = findAssertion(assertions, 'required');
  const additional = findAssertion(assertions, 'additionalProperties');
  const requiredNames = new Set(
    required && (getKeywordValue(context.node, 'required') as string[]),
  );
  const names = Object.keys(getKeywordValue(context.node, 'properties') as JsonObject).filter(
    name =>
      additional ||
      requiredNames.has(name) ||
      context.getSubschema('properties', name).node.schema !== true,
  );
  // The loop reads members without Object.hasOwn, so it would see an inherited one.
  if (names.some(name => name in Object.prototype)) {
    return separateAssertions;
  }
  const subschemas = names.map(name => context.getSubschema('properties', name));
  const isRequired = names.map(name => requiredNames.has(name));
  const hasUndeclaredRequired = isRequired.filter(Boolean).length < requiredNames.size;
  const nameCount = names.length;
  const needsKeyCount = additional !== undefined || nameCount > SMALL_NAME_COUNT;

  const isValidSeparately = (instance: JsonObject): boolean =>
    (required === undefined || required.isValid(instance)) &&
    properties.isValid(instance) &&
    (additional === undefined || additional.isValid(instance));

  const fused: Assertion<JsonObject> = {
    instanceType: 'object',
    isValid: instance => {
      const keyCount = needsKeyCount ? Object.keys(instance).length : nameCount;
      if (nameCount > SMALL_NAME_COUNT && nameCount > keyCount * MAX_NAMES_PER_KEY) {
        return isValidSeparately(instance);
      }
      if (hasUndeclaredRequired && !required?.isValid(instance)) {
        return false;
      }
      let declaredCount = nameCount;
      for (let index = 0; index < nameCount; index++) {
        const member = instance[names[index]];
        if (member === undefined) {
          if (isRequired[index]) {
            return false;
          }
          declaredCount--;
          continue;
        }
        const subschema = subschemas[index];
        if (typeof member !== subschema.acceptedTypeof && !subschema.isValid(member)) {
          return false;
        }
      }
      return additional === undefined || declaredCount === keyCount || additional.isValid(instance);
    },
  };

  return separateAssertions
    .filter(assertion => assertion !== required && assertion !== additional)
    .map(assertion => (assertion === properties ? fused : assertion));
}
