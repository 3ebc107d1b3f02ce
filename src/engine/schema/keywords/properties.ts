import type { JsonObject } from '../../json/types';
import { compareMembers } from '../comparison/compareMembers';
import { getKeywordValue } from '../document/getKeywordValue';
import { createPatternTest } from '../evaluation/createPatternTest';
import type { Assertion, Subschema } from '../evaluation/types';
import { conjoinAssertions } from './assertionBuilders';
import type { Keyword } from './Keyword';
import { SCHEMA, SCHEMA_MAP } from './valueForms';

export const MEMBER_KEYWORDS = ['properties', 'patternProperties', 'additionalProperties'];

/** In UTF-16 code units. An object that is used as a map can have any number of names. */
const MAX_CACHED_NAME_LENGTH = 20_000;

/**
 * Builds the assertion of a keyword that applies at most one subschema to each member. Payloads
 * repeat their names, so it selects the subschema of a name once. False stands for none.
 */
function applyToMembers(
  selectSubschema: (name: string) => Subschema | false,
): Assertion<JsonObject> {
  const selections: Record<string, Subschema | false | undefined> = Object.create(null);
  let cachedNameLength = 0;

  function selectAndCache(name: string): Subschema | false {
    const subschema = selectSubschema(name);
    if (cachedNameLength + name.length <= MAX_CACHED_NAME_LENGTH) {
      cachedNameLength += name.length;
      selections[name] = subschema;
    }
    return subschema;
  }

  return {
    isValid: instance => {
      for (const name in instance) {
        const subschema = selections[name] ?? selectAndCache(name);
        if (subschema && !subschema.isValid(instance[name])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (const name in instance) {
        const subschema = selections[name] ?? selectAndCache(name);
        if (subschema) {
          reporter.checkChild(subschema, instance[name], name);
        }
      }
    },
    evaluatesChild: name => selectSubschema(name as string) !== false,
  };
}

/** Applies each subschema to the member of the same name (Core 2020-12, 10.3.2.1). */
export const PROPERTIES: Keyword<JsonObject> = {
  role: 'assertion',
  valueForm: SCHEMA_MAP,
  isInSubset: true,
  siblings: MEMBER_KEYWORDS,
  isConjunction: true,
  instanceType: 'object',
  holdsPropertyNames: true,
  compile: (schemas, context): Assertion<JsonObject> =>
    applyToMembers(
      name => Object.hasOwn(schemas, name) && context.getSubschema('properties', name),
    ),
  compare: compareMembers,
};

/** Applies each subschema to the members whose names match its pattern (Core 2020-12, 10.3.2.2). */
export const PATTERN_PROPERTIES: Keyword<JsonObject> = {
  role: 'assertion',
  valueForm: { ...SCHEMA_MAP, listPatterns: Object.keys },
  isInSubset: false,
  siblings: MEMBER_KEYWORDS,
  isConjunction: true,
  instanceType: 'object',
  compile: (schemas, context): Assertion<JsonObject> => {
    const parts = Object.keys(schemas).map(source => {
      const matchesName = createPatternTest(source, 'patternProperties', context);
      const subschema = context.getSubschema('patternProperties', source);
      return applyToMembers(name => matchesName(name) && subschema);
    });
    return conjoinAssertions(parts);
  },
  compare: compareMembers,
};

/** Applies to the members that no sibling keyword declares (Core 2020-12, 10.3.2.3). */
export const ADDITIONAL_PROPERTIES: Keyword = {
  role: 'assertion',
  valueForm: SCHEMA,
  isInSubset: true,
  siblings: MEMBER_KEYWORDS,
  isConjunction: true,
  instanceType: 'object',
  compile: (schema, context): Assertion<JsonObject> => {
    const subschema = context.getSubschema('additionalProperties');
    const properties = (getKeywordValue(context.node, 'properties') ?? {}) as JsonObject;
    const patternTests = Object.keys(getKeywordValue(context.node, 'patternProperties') ?? {}).map(
      source => createPatternTest(source, 'patternProperties', context),
    );
    const assertion = applyToMembers(
      name =>
        !Object.hasOwn(properties, name) && !patternTests.some(test => test(name)) && subschema,
    );
    if (schema === true) {
      return { ...assertion, isValid: () => true, reportErrors: () => {} };
    }
    return assertion;
  },
  compare: compareMembers,
};
