import type { JsonObject } from '../../json/types';
import type { Assertion, KeywordContext, Subschema } from '../evaluation/types';
import { applyToMembers } from './applyToMembers';

/** Applies each subschema to the member of the same name (Core 2020-12, 10.3.2.1). */
export function compileProperties(
  schemas: JsonObject,
  context: KeywordContext,
): Assertion<JsonObject> {
  const subschemas: Record<string, Subschema | undefined> = Object.create(null);
  return applyToMembers(
    name =>
      subschemas[name] ??
      (Object.hasOwn(schemas, name)
        ? (subschemas[name] = context.getSubschema('properties', name))
        : undefined),
  );
}
