import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordAssertion, KeywordContext } from './types';

/** Up to this many declared names, looking each one up is cheaper than listing the instance's. */
const SMALL_NAME_COUNT = 16;
const MAX_NAMES_PER_KEY = 3;

const FUSED_KEYWORDS = ['required', 'properties', 'additionalProperties'];

/**
 * A fast path for the boolean pass. It replaces `required`, `properties` and `additionalProperties`
 * with one loop over the declared names, and falls back on them where that loop cannot decide.
 */
export function fuseMemberAssertions(
  assertions: KeywordAssertion[],
  context: KeywordContext,
): KeywordAssertion[] {
  const [required, properties, additional] = FUSED_KEYWORDS.map(
    name => assertions.find(({ keyword }) => keyword === name)?.assertion,
  );
  if (properties === undefined) {
    return assertions;
  }
  const names = Object.keys(getKeywordValue(context.node, 'properties') as JsonObject);
  // The loop reads members without Object.hasOwn, so it would see an inherited one.
  if (names.some(name => name in Object.prototype)) {
    return assertions;
  }
  const requiredNames = new Set(getKeywordValue(context.node, 'required') as string[] | undefined);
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

  return assertions
    .filter(({ keyword }) => keyword === 'properties' || !FUSED_KEYWORDS.includes(keyword))
    .map(entry => (entry.assertion === properties ? { ...entry, assertion: fused } : entry));
}
