import type { JsonObject } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import type { Assertion, KeywordContext, Subschema } from '../evaluation/types';
import { applyToMembers } from './applyToMembers';

type Property = { subschema: Subschema; relativePointer: string };

/** Applies each subschema to the member of the same name (Core 2020-12, 10.3.2.1). */
export function compileProperties(
  schemas: JsonObject,
  context: KeywordContext,
): Assertion<JsonObject> {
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
}
