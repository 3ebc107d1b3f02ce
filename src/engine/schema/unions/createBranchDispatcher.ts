import type { JsonObject, JsonType, JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import type { Subschema } from '../evaluation/types';
import { acceptsType, describeBranch } from './describeBranch';
import { findDiscriminator } from './findDiscriminator';

/** A fast path: leaves out the branches that the instance's type or discriminator rules out. */
export function createBranchDispatcher(
  document: SchemaDocument,
  branchNodes: SchemaNode[],
  branches: Subschema[],
): (instance: JsonValue) => Subschema[] {
  const descriptions = branchNodes.map(node => describeBranch(document, node));
  const discriminator = findDiscriminator(document, descriptions);
  const getBranches = (indexes: number[]): Subschema[] => indexes.map(index => branches[index]);
  const branchesByType: Partial<Record<JsonType, Subschema[]>> = {};
  const unrestrictedBranches = getBranches(discriminator?.unrestrictedIndexes ?? []);
  const branchesByValue = new Map<JsonValue, Subschema[]>();
  discriminator?.indexesByValue.forEach((indexes, value) =>
    branchesByValue.set(value, getBranches(indexes)),
  );

  return instance => {
    const type = getJsonType(instance);
    const object = instance as JsonObject;
    if (type !== 'object' || discriminator === null || !Object.hasOwn(object, discriminator.name)) {
      return (branchesByType[type] ??= branches.filter((_, index) =>
        acceptsType(descriptions[index], type),
      ));
    }
    const listedBranches = branchesByValue.get(object[discriminator.name]) ?? [];
    return unrestrictedBranches.length === 0
      ? listedBranches
      : listedBranches.concat(unrestrictedBranches);
  };
}
