import type { JsonType, JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { listTypeNames, type TypeValue } from '../typeMasks';
import { listDeclaredSchemas } from './childSchemas';
import { listConjuncts } from './inPlaceSchemas';
import { getAllowedValues } from './keywordValues';

/** A description may leave out any constraint, so this bound never affects a verdict. */
export const MAX_DESCRIBED_COUNT = 32;

/** Conditions that an instance must meet to pass a schema. They are necessary, not sufficient. */
export type SchemaDescription = {
  /** The schema and those that it includes through references and `allOf`. */
  conjuncts: SchemaNode[];
  /** Null when the schema does not restrict the type. */
  typeNames: string[] | null;
  /** Null when the schema has neither `const` nor `enum`. */
  allowedValues: JsonValue[] | null;
};

export function describeConjuncts(conjuncts: SchemaNode[]): SchemaDescription {
  let type: JsonValue | undefined;
  let allowedValues: JsonValue[] | null = null;
  for (const node of conjuncts) {
    type ??= getKeywordValue(node, 'type');
    const values = getAllowedValues(node);
    // A subtype narrows the list that it inherits, so the shortest one says the most.
    if (values !== null && (allowedValues === null || values.length < allowedValues.length)) {
      allowedValues = values;
    }
  }
  const typeNames = type === undefined ? null : listTypeNames(type as TypeValue);
  return { conjuncts, typeNames, allowedValues };
}

/** Describes `nodes`, which all apply to one instance. */
export function describeSchemas(document: SchemaDocument, nodes: SchemaNode[]): SchemaDescription {
  return describeConjuncts(listConjuncts(document, nodes, MAX_DESCRIBED_COUNT));
}

/** Returns null unless the schema restricts the property `name` to listed values. */
export function findPropertyValues(
  document: SchemaDocument,
  { conjuncts }: SchemaDescription,
  name: string,
): JsonValue[] | null {
  return describeSchemas(document, listDeclaredSchemas(document, conjuncts, name)).allowedValues;
}

/** `number` includes `integer`: a fraction was meant for that type rather than for any other. */
export function acceptsType({ typeNames }: SchemaDescription, type: JsonType): boolean {
  return (
    typeNames === null ||
    typeNames.includes(type) ||
    (type === 'number' && typeNames.includes('integer'))
  );
}
