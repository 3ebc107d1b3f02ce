import type { JsonObject } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import { compareMembers } from '../comparison/compareMembers';
import { getKeywordValue } from '../document/getKeywordValue';
import { createPatternTest } from '../evaluation/createPatternTest';
import type { Assertion, Subschema } from '../evaluation/types';
import { conjoinAssertions } from './assertionBuilders';
import type { Keyword } from './Keyword';
import { SCHEMA, SCHEMA_MAP } from './valueForms';

export const MEMBER_KEYWORDS = ['properties', 'patternProperties', 'additionalProperties'];

type Property = { subschema: Subschema; relativePointer: string };

/** Builds the assertion of a keyword that applies at most one subschema to each member. */
function applyToMembers(
  selectSubschema: (name: string) => Subschema | undefined,
): Assertion<JsonObject> {
  return {
    isValid: instance => {
      for (const name in instance) {
        const subschema = selectSubschema(name);
        if (subschema !== undefined && !subschema.isValid(instance[name])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (const name in instance) {
        const subschema = selectSubschema(name);
        if (subschema !== undefined) {
          reporter.checkChild(subschema, instance[name], name);
        }
      }
    },
    evaluatesChild: name => selectSubschema(name as string) !== undefined,
  };
}

/** Applies each subschema to the member of the same name (Core 2020-12, 10.3.2.1). */
export const PROPERTIES: Keyword<JsonObject> = {
  role: 'assertion',
  valueForm: SCHEMA_MAP,
  isInSubset: true,
  siblings: MEMBER_KEYWORDS,
  instanceType: 'object',
  holdsPropertyNames: true,
  compile: (schemas, context): Assertion<JsonObject> => {
    const properties: Record<string, Property | undefined> = Object.create(null);

    function compileProperty(name: string): Property | undefined {
      if (!Object.hasOwn(schemas, name)) {
        return undefined;
      }
      const subschema = context.getSubschema('properties', name);
      return (properties[name] = { subschema, relativePointer: appendToken('', name) });
    }

    return {
      ...applyToMembers(name => (properties[name] ?? compileProperty(name))?.subschema),
      // Most errors lie below `properties`, so their pointers are escaped once per schema location.
      reportErrors: (instance, reporter) => {
        for (const name in instance) {
          const property = properties[name] ?? compileProperty(name);
          if (property !== undefined) {
            const { subschema } = property;
            const value = instance[name];
            if (typeof value !== subschema.acceptedTypeof && !subschema.isValid(value)) {
              reporter.reportChild(subschema, value, name, property.relativePointer);
            }
          }
        }
      },
    };
  },
  compare: compareMembers,
};

/** Applies each subschema to the members whose names match its pattern (Core 2020-12, 10.3.2.2). */
export const PATTERN_PROPERTIES: Keyword<JsonObject> = {
  role: 'assertion',
  valueForm: { ...SCHEMA_MAP, listPatterns: Object.keys },
  isInSubset: false,
  siblings: MEMBER_KEYWORDS,
  instanceType: 'object',
  compile: (schemas, context): Assertion<JsonObject> => {
    const parts = Object.keys(schemas).map(source => {
      const matchesName = createPatternTest(source, 'patternProperties', context);
      const subschema = context.getSubschema('patternProperties', source);
      return applyToMembers(name => (matchesName(name) ? subschema : undefined));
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
  instanceType: 'object',
  compile: (schema, context): Assertion<JsonObject> => {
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
  },
  compare: compareMembers,
};
