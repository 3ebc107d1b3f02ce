import type { JsonObject } from '../../json/types';
import { compareMembers } from '../comparison/compareMembers';
import { getKeywordValue } from '../document/getKeywordValue';
import { applyToMembers } from '../evaluation/applyToMembers';
import { createPatternTest } from '../evaluation/createPatternTest';
import type { Assertion } from '../evaluation/types';
import { conjoinAssertions } from './assertionBuilders';
import type { Keyword } from './Keyword';
import { SCHEMA, SCHEMA_MAP } from './valueForms';

export const MEMBER_KEYWORDS = ['properties', 'patternProperties', 'additionalProperties'];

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
