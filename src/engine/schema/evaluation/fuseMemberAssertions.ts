import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordAssertion, KeywordContext, Subschema } from './types';

/** Up to this many declared names, looking each one up is cheaper than listing the instance's. */
const SMALL_NAME_COUNT = 8;
const MAX_NAMES_PER_KEY = 2;

/** The members form a linked list, because Hermes follows a field faster than it indexes an array. */
type DeclaredMember = {
  name: string;
  subschema: Subschema;
  isRequired: boolean;
  next: DeclaredMember | null;
};

/** Both loops return the number of declared members in the instance, or this. */
const INVALID = -1;

function checkDeclaredNames(instance: JsonObject, firstMember: DeclaredMember | null): number {
  let declaredCount = 0;
  for (let member = firstMember; member !== null; member = member.next) {
    const value = instance[member.name];
    if (value !== undefined) {
      const { subschema } = member;
      if (typeof value !== subschema.acceptedTypeof && !subschema.isValid(value)) {
        return INVALID;
      }
      declaredCount++;
    } else if (member.isRequired) {
      return INVALID;
    }
  }
  return declaredCount;
}

/** For an instance that has few of the declared members. It does not check `required`. */
function checkInstanceKeys(
  instance: JsonObject,
  keys: string[],
  members: Map<string, DeclaredMember>,
): number {
  let declaredCount = 0;
  for (let index = 0; index < keys.length; index++) {
    const member = members.get(keys[index]);
    if (member !== undefined) {
      const { name, subschema } = member;
      const value = instance[name];
      if (typeof value !== subschema.acceptedTypeof && !subschema.isValid(value)) {
        return INVALID;
      }
      declaredCount++;
    }
  }
  return declaredCount;
}

function fuseAssertions(
  names: string[],
  required: Assertion | undefined,
  additional: Assertion | undefined,
  context: KeywordContext,
): Assertion<JsonObject> {
  const requiredNames = new Set(
    required && (getKeywordValue(context.node, 'required') as string[]),
  );
  const members = new Map<string, DeclaredMember>();
  let firstMember: DeclaredMember | null = null;
  for (let index = names.length - 1; index >= 0; index--) {
    const name = names[index];
    const subschema = context.getSubschema('properties', name);
    const isRequired = requiredNames.delete(name);
    // A member that accepts anything matters only to `required` and `additionalProperties`.
    if (subschema.node.schema !== true || isRequired || additional !== undefined) {
      firstMember = { name, subschema, isRequired, next: firstMember };
      members.set(name, firstMember);
    }
  }
  const hasUndeclaredRequired = requiredNames.size > 0;
  const sparseKeyCount = members.size > SMALL_NAME_COUNT ? members.size / MAX_NAMES_PER_KEY : 0;
  const needsKeys = additional !== undefined || sparseKeyCount > 0;

  return {
    instanceType: 'object',
    isValid: instance => {
      const keys = needsKeys ? Object.keys(instance) : null;
      const isSparse = keys !== null && keys.length < sparseKeyCount;
      if (
        required !== undefined &&
        (isSparse || hasUndeclaredRequired) &&
        !required.isValid(instance)
      ) {
        return false;
      }
      const declaredCount = isSparse
        ? checkInstanceKeys(instance, keys, members)
        : checkDeclaredNames(instance, firstMember);
      return (
        declaredCount !== INVALID &&
        (additional === undefined || declaredCount === keys?.length || additional.isValid(instance))
      );
    },
  };
}

function findAssertion(assertions: KeywordAssertion[], name: string): Assertion | undefined {
  return assertions.find(({ keyword }) => keyword === name)?.assertion;
}

/**
 * A fast path for the boolean pass. It replaces `required`, `properties` and `additionalProperties`
 * with one loop over the members, and falls back on them where that loop cannot decide.
 */
export function fuseMemberAssertions(
  assertions: KeywordAssertion[],
  context: KeywordContext,
): Assertion[] {
  const separateAssertions = assertions.map(({ assertion }) => assertion);
  const properties = findAssertion(assertions, 'properties');
  const names =
    properties && Object.keys(getKeywordValue(context.node, 'properties') as JsonObject);
  // The loop reads members without Object.hasOwn, so it would see an inherited one.
  if (names === undefined || names.some(name => name in Object.prototype)) {
    return separateAssertions;
  }
  const required = findAssertion(assertions, 'required');
  const additional = findAssertion(assertions, 'additionalProperties');
  const fused = fuseAssertions(names, required, additional, context);
  return separateAssertions
    .filter(assertion => assertion !== required && assertion !== additional)
    .map(assertion => (assertion === properties ? fused : assertion));
}
