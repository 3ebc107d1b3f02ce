import type { JsonObject } from '../../json/types';
import type { Assertion } from '../evaluation/types';
import type { Keyword } from './Keyword';
import { SCHEMA } from './valueForms';

/** Applies the subschema to each member's name (Core 2020-12, 10.3.2.4). */
export const PROPERTY_NAMES: Keyword = {
  role: 'assertion',
  valueForm: SCHEMA,
  isInSubset: false,
  siblings: [],
  instanceType: 'object',
  compile: (_, context): Assertion<JsonObject> => {
    const subschema = context.getSubschema('propertyNames');
    const listInvalidNames = (instance: JsonObject): string[] =>
      Object.keys(instance).filter(name => !subschema.isValid(name));
    return {
      isValid: instance => listInvalidNames(instance).length === 0,
      reportErrors: (instance, reporter) => {
        for (const name of listInvalidNames(instance)) {
          reporter.addError('has a property name that is not allowed', name);
        }
      },
    };
  },
  compare: (builder, keyword) =>
    builder.addEdge({ slots: builder.getSlots(keyword), selector: { kind: 'names' } }),
};
