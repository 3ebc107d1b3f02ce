import type { JsonObject, JsonType, JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { listTypeNames, type TypeValue } from '../typeMasks';

/** A description may leave out any constraint, so this bound only affects speed and evidence. */
const MAX_CONJUNCT_COUNT = 32;

/** Conditions that an instance must meet to pass a schema. They are necessary, not sufficient. */
export type BranchDescription = {
  /** Null when the schema does not restrict the type. */
  typeNames: string[] | null;
  /** Null when the schema has neither `const` nor `enum`. */
  allowedValues: JsonValue[] | null;
  /** The schema and those that it includes through `$ref` and `allOf`. */
  conjuncts: SchemaNode[];
  /** The conjuncts that have `properties`. */
  propertyOwners: SchemaNode[];
};

/** Lists `nodes` and the schemas that they include through `$ref` and `allOf`. */
export function listConjuncts(document: SchemaDocument, nodes: SchemaNode[]): SchemaNode[] {
  const conjuncts = nodes.slice();
  for (let index = 0; index < conjuncts.length && index < MAX_CONJUNCT_COUNT; index++) {
    const node = conjuncts[index];
    const reference = getKeywordValue(node, '$ref') as string | undefined;
    const target = reference === undefined ? null : document.resolveReference(node, reference);
    if (target !== null) {
      conjuncts.push(target);
    }
    (getKeywordValue(node, 'allOf') as JsonValue[] | undefined)
      ?.slice(0, MAX_CONJUNCT_COUNT)
      .forEach((_, itemIndex) => conjuncts.push(document.getSubschema(node, 'allOf', itemIndex)));
  }
  return conjuncts.slice(0, MAX_CONJUNCT_COUNT);
}

export function describeConjuncts(conjuncts: SchemaNode[]): BranchDescription {
  const description: BranchDescription = {
    typeNames: null,
    allowedValues: null,
    conjuncts,
    propertyOwners: [],
  };
  for (let index = 0; index < conjuncts.length; index++) {
    const node = conjuncts[index];
    const typeValue = getKeywordValue(node, 'type') as TypeValue | undefined;
    description.typeNames ??= typeValue === undefined ? null : listTypeNames(typeValue);

    const constValue = getKeywordValue(node, 'const');
    const enumValues = getKeywordValue(node, 'enum') as JsonValue[] | undefined;
    const values = constValue === undefined ? enumValues : [constValue];
    // A subtype narrows the list that it inherits, so the shortest one says the most.
    if (values !== undefined && values.length < (description.allowedValues?.length ?? Infinity)) {
      description.allowedValues = values;
    }

    if (getKeywordValue(node, 'properties') !== undefined) {
      description.propertyOwners.push(node);
    }
  }
  return description;
}

export function describeBranch(document: SchemaDocument, branch: SchemaNode): BranchDescription {
  return describeConjuncts(listConjuncts(document, [branch]));
}

export function acceptsType({ typeNames }: BranchDescription, type: JsonType): boolean {
  // A fraction was still meant for an `integer` branch rather than for one of another type.
  return (
    typeNames === null ||
    typeNames.includes(type) ||
    (type === 'number' && typeNames.includes('integer'))
  );
}

export function getDeclaredProperties(owner: SchemaNode): JsonObject {
  return (owner.schema as JsonObject).properties as JsonObject;
}
