import type { JsonObject, JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { listTypeNames, type TypeValue } from '../keywords/compileType';

/** A description may leave out any constraint, so this bound only affects speed and evidence. */
const MAX_CONJUNCT_COUNT = 32;

/** Conditions that an instance must meet to pass a schema. They are necessary, not sufficient. */
export type BranchDescription = {
  /** Null when the schema does not restrict the type. */
  typeNames: string[] | null;
  /** Null when the schema has neither `const` nor `enum`. */
  allowedValues: JsonValue[] | null;
  /** The schema and those that it includes through `$ref` and `allOf`, if they have `properties`. */
  propertyOwners: SchemaNode[];
};

export function describeBranch(document: SchemaDocument, branch: SchemaNode): BranchDescription {
  const description: BranchDescription = {
    typeNames: null,
    allowedValues: null,
    propertyOwners: [],
  };
  const conjuncts = [branch];
  for (let index = 0; index < conjuncts.length && index < MAX_CONJUNCT_COUNT; index++) {
    const node = conjuncts[index];
    const typeValue = getKeywordValue(node, 'type') as TypeValue | undefined;
    const constValue = getKeywordValue(node, 'const');
    const enumValues = getKeywordValue(node, 'enum') as JsonValue[] | undefined;
    description.typeNames ??= typeValue === undefined ? null : listTypeNames(typeValue);
    description.allowedValues ??= constValue === undefined ? (enumValues ?? null) : [constValue];
    if (getKeywordValue(node, 'properties') !== undefined) {
      description.propertyOwners.push(node);
    }

    const reference = getKeywordValue(node, '$ref') as string | undefined;
    const target = reference === undefined ? null : document.resolveReference(node, reference);
    if (target !== null) {
      conjuncts.push(target);
    }
    (getKeywordValue(node, 'allOf') as JsonValue[] | undefined)
      ?.slice(0, MAX_CONJUNCT_COUNT)
      .forEach((_, itemIndex) => conjuncts.push(document.getSubschema(node, 'allOf', itemIndex)));
  }
  return description;
}

export function getDeclaredProperties(owner: SchemaNode): JsonObject {
  return (owner.schema as JsonObject).properties as JsonObject;
}
