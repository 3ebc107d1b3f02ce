import type { JsonObject } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import { applyToMembers } from './applyToMembers';
import type { Assertion, KeywordAssertion, KeywordContext, Subschema } from './types';

/** Up to this many optional names, looking each one up is cheaper than listing the instance's. */
const MAX_OPTIONAL_NAME_COUNT = 12;

type DeclaredMember = {
  name: string;
  isRequired: boolean;
  subschema: Subschema;
};

function createDeclaredLoop(
  members: DeclaredMember[],
  additional?: Assertion,
): Assertion<JsonObject> {
  const memberCount = members.length;
  return {
    instanceType: 'object',
    isValid: instance => {
      let presentCount = 0;
      for (let index = 0; index < memberCount; index++) {
        const member = members[index];
        const value = instance[member.name];
        if (value !== undefined) {
          if (!member.subschema.isValid(value)) {
            return false;
          }
          presentCount++;
        } else if (member.isRequired) {
          return false;
        }
      }
      return (
        additional === undefined ||
        presentCount === Object.keys(instance).length ||
        additional.isValid(instance)
      );
    },
  };
}

function createInstanceLoop({ node, getSubschema }: KeywordContext): Assertion<JsonObject> {
  const schemas = getKeywordValue(node, 'properties') as JsonObject;
  const additional = getSubschema('additionalProperties');
  const { isValid } = applyToMembers(name =>
    Object.hasOwn(schemas, name) ? getSubschema('properties', name) : additional,
  );
  return { instanceType: 'object', isValid };
}

/**
 * A fast path for the boolean pass. It replaces `required`, `properties` and `additionalProperties`
 * with one loop over the declared names, or the last two with one over the instance's names.
 */
export function fuseMemberAssertions(
  sources: KeywordAssertion[],
  context: KeywordContext,
): Assertion[] {
  const { node, getSubschema } = context;
  const assertions = sources.map(source => source.assertion);
  const findAssertion = (keyword: string): Assertion | undefined =>
    sources.find(source => source.keyword === keyword)?.assertion;
  const properties = findAssertion('properties');
  if (properties === undefined) {
    return assertions;
  }
  const replaceProperties = (loop: Assertion, covered: (Assertion | undefined)[]): Assertion[] =>
    assertions
      .filter(assertion => !covered.includes(assertion))
      .map(assertion => (assertion === properties ? loop : assertion));
  const required = findAssertion('required');
  const additional = findAssertion('additionalProperties');
  const limitingAdditional =
    getKeywordValue(node, 'additionalProperties') === true ? undefined : additional;
  const requiredNames = new Set(required && (getKeywordValue(node, 'required') as string[]));
  const members = Object.keys(getKeywordValue(node, 'properties') as JsonObject)
    .map(name => ({
      name,
      isRequired: requiredNames.has(name),
      subschema: getSubschema('properties', name),
    }))
    // A member that accepts anything matters only to the other two keywords.
    .filter(
      member => member.subschema.node.schema !== true || member.isRequired || limitingAdditional,
    );

  const requiredCount = members.filter(member => member.isRequired).length;
  if (
    members.length - requiredCount > Math.max(MAX_OPTIONAL_NAME_COUNT, requiredCount) ||
    // The loop would take an inherited member for the instance's own.
    members.some(({ name }) => name in Object.prototype)
  ) {
    // Unchanged patterns are absent from the `sources` of a residual, yet still declare names.
    const hasPatterns = getKeywordValue(node, 'patternProperties') !== undefined;
    return limitingAdditional === undefined || hasPatterns
      ? assertions
      : replaceProperties(createInstanceLoop(context), [limitingAdditional]);
  }
  const coversRequired = requiredCount === requiredNames.size;
  const loop = createDeclaredLoop(members, limitingAdditional);
  return replaceProperties(loop, coversRequired ? [additional, required] : [additional]);
}
