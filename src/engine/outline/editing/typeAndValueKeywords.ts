import type { JsonValue } from '../../json/types';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import type { SchemaWriter } from './SchemaWriter';

/** One name is written without an array. No name removes the keyword. */
export function setTypeNames(writer: SchemaWriter, node: SchemaNode, names: JsonValue[]): void {
  writer.setKeyword(node, 'type', names.length > 1 ? names : names[0]);
}

/** Lists the values of the node's `const` or `enum`, or returns null when it has neither. */
export function getListedValues(writer: SchemaWriter, node: SchemaNode): JsonValue[] | null {
  const constant = writer.getKeyword(node, 'const');
  const values = constant === undefined ? writer.getKeyword(node, 'enum') : [constant];
  return Array.isArray(values) ? values : null;
}

/** A `const` stays one while it has one value. */
export function setListedValues(
  writer: SchemaWriter,
  node: SchemaNode,
  values: JsonValue[] | null,
): void {
  const isConstant = values?.length === 1 && writer.getKeyword(node, 'const') !== undefined;
  writer.setKeyword(node, 'const', isConstant ? values[0] : undefined);
  writer.setKeyword(node, 'enum', isConstant || values === null ? undefined : values);
}
