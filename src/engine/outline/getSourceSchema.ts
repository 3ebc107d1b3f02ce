import type { JsonValue } from '../json/types';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import { getNodePointer, type SchemaNode } from '../schema/document/SchemaNode';

/**
 * Returns a schema as the text spells it, before the conversion of its dialect. It is undefined for
 * a node of a standard metaschema, which the text only refers to.
 */
export function getSourceSchema(document: SchemaDocument, node: SchemaNode): JsonValue | undefined {
  return getValueAtPointer(document.root.resource.rootSchema, getNodePointer(node));
}
