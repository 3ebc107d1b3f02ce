import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { Assertion, KeywordAssertion, KeywordContext, Subschema } from './types';

/** Up to this many optional names, looking each one up is cheaper than listing the instance's. */
const MAX_LOOKED_UP_OPTIONAL_COUNT = 8;

/** The members form a linked list, because Hermes follows a field faster than it indexes an array. */
type DeclaredMember = {
  name: string;
  subschema: Subschema;
  isRequired: boolean;
  next: DeclaredMember | null;
};

type ObjectPredicate = (instance: JsonObject) => boolean;

/** Looks up each declared name in the instance. It would take an inherited member for an own one. */
function createDeclaredNameLoop(
  members: DeclaredMember[],
  additional: Assertion | undefined,
): ObjectPredicate {
  const firstMember = members[0] ?? null;
  return instance => {
    let declaredCount = 0;
    for (let member: DeclaredMember | null = firstMember; member !== null; member = member.next) {
      const value = instance[member.name];
      if (value !== undefined) {
        const { subschema } = member;
        if (typeof value !== subschema.acceptedTypeof && !subschema.isValid(value)) {
          return false;
        }
        declaredCount++;
      } else if (member.isRequired) {
        return false;
      }
    }
    return (
      additional === undefined ||
      declaredCount === Object.keys(instance).length ||
      additional.isValid(instance)
    );
  };
}

/** Looks up each of the instance's names among the declared ones. */
function createInstanceNameLoop(
  members: DeclaredMember[],
  additional: Assertion | undefined,
): ObjectPredicate {
  const requiredCount = members.filter(member => member.isRequired).length;
  const membersByName: Record<string, DeclaredMember | undefined> = Object.create(null);
  members.forEach(member => (membersByName[member.name] = member));
  return instance => {
    let missingCount = requiredCount;
    let hasUndeclaredName = false;
    for (const name in instance) {
      const member = membersByName[name];
      if (member === undefined) {
        hasUndeclaredName = true;
        continue;
      }
      const value = instance[name];
      const { subschema } = member;
      if (typeof value !== subschema.acceptedTypeof && !subschema.isValid(value)) {
        return false;
      }
      if (member.isRequired) {
        missingCount--;
      }
    }
    return missingCount === 0 && (!hasUndeclaredName || (additional?.isValid(instance) ?? true));
  };
}

function listDeclaredMembers(
  context: KeywordContext,
  requiredNames: Set<string>,
  hasAdditional: boolean,
): DeclaredMember[] {
  const members = Object.keys(getKeywordValue(context.node, 'properties') as JsonObject)
    .map<DeclaredMember>(name => ({
      name,
      subschema: context.getSubschema('properties', name),
      isRequired: requiredNames.has(name),
      next: null,
    }))
    // A member that accepts anything matters only to `required` and `additionalProperties`.
    .filter(member => member.subschema.node.schema !== true || member.isRequired || hasAdditional);
  members.forEach((member, index) => (member.next = members[index + 1] ?? null));
  return members;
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
  if (properties === undefined) {
    return separateAssertions;
  }
  const required = findAssertion(assertions, 'required');
  const requiredNames = new Set(
    required && (getKeywordValue(context.node, 'required') as string[]),
  );
  const additional = findAssertion(assertions, 'additionalProperties');
  const limitsAdditional = getKeywordValue(context.node, 'additionalProperties') !== true;
  const effectiveAdditional = limitsAdditional ? additional : undefined;

  const members = listDeclaredMembers(context, requiredNames, effectiveAdditional !== undefined);
  const optionalCount = members.filter(member => !member.isRequired).length;
  const requiredCount = members.length - optionalCount;
  const looksUpDeclaredNames =
    optionalCount <= Math.max(MAX_LOOKED_UP_OPTIONAL_COUNT, requiredCount) &&
    !members.some(({ name }) => name in Object.prototype);
  const createLoop = looksUpDeclaredNames ? createDeclaredNameLoop : createInstanceNameLoop;
  const fused: Assertion<JsonObject> = {
    instanceType: 'object',
    isValid: createLoop(members, effectiveAdditional),
  };

  const coversRequired = requiredCount === requiredNames.size;
  return separateAssertions
    .filter(assertion => assertion !== additional && !(assertion === required && coversRequired))
    .map(assertion => (assertion === properties ? fused : assertion));
}
