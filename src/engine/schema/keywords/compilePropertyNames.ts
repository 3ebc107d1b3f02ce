import type { JsonObject, JsonValue } from '../../json/types';
import type { Assertion, KeywordContext } from '../evaluation/types';

/** Applies the subschema to each member's name (Core 2020-12, 10.3.2.4). */
export function compilePropertyNames(_: JsonValue, context: KeywordContext): Assertion<JsonObject> {
  const subschema = context.getSubschema('propertyNames');
  const listInvalidNames = (instance: JsonObject): string[] =>
    Object.keys(instance).filter(name => !subschema.isValid(name));
  return {
    instanceType: 'object',
    isValid: instance => listInvalidNames(instance).length === 0,
    reportErrors: (instance, reporter) => {
      for (const name of listInvalidNames(instance)) {
        reporter.addError('has a property name that is not allowed', name);
      }
    },
  };
}
