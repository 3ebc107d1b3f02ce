import type { JsonObject, JsonType, JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { Subschema } from '../evaluation/types';
import { acceptsType, describeSchemas } from '../query/describeSchemas';
import { findDiscriminator } from './findDiscriminator';

/** A fast path: leaves out the branches that the instance's type or discriminator rules out. */
export function createBranchDispatcher(
  document: SchemaDocument,
  branches: Subschema[],
): (instance: JsonValue) => Subschema[] {
  const descriptions = branches.map(({ node }) => describeSchemas(document, [node]));
  const discriminator = findDiscriminator(document, branches, descriptions);
  const branchesByType: Partial<Record<JsonType, Subschema[]>> = {};

  return instance => {
    const type = getJsonType(instance);
    const object = instance as JsonObject;
    if (type !== 'object' || discriminator === null || !Object.hasOwn(object, discriminator.name)) {
      return (branchesByType[type] ??= branches.filter((_, index) =>
        acceptsType(descriptions[index], type),
      ));
    }
    const { name, branchesByValue, unrestrictedBranches } = discriminator;
    const listedBranches = branchesByValue.get(object[name]) ?? [];
    return unrestrictedBranches.length === 0
      ? listedBranches
      : listedBranches.concat(unrestrictedBranches);
  };
}
