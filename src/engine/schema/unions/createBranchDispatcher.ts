import type { JsonObject, JsonType, JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import { acceptsType, describeSchemas } from '../query/describeSchemas';
import { findDiscriminator } from './findDiscriminator';

/** A fast path: leaves out the branches that the instance's type or discriminator rules out. */
export function createBranchDispatcher<Branch extends { node: SchemaNode }>(
  document: SchemaDocument,
  branches: Branch[],
): (instance: JsonValue) => Branch[] {
  const descriptions = branches.map(({ node }) => describeSchemas(document, [node]));
  const discriminator = findDiscriminator(document, branches, descriptions);
  const branchesByType: Partial<Record<JsonType, Branch[]>> = {};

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
