import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import { getKeywordSyntax, type SchemaNode } from '../document/SchemaNode';

// These functions skip a value of the wrong form, so they also read a schema that fails closed.

export const UNION_KEYWORDS = ['oneOf', 'anyOf'];

/** These keywords report a missing member at the containing object, and name it in the message. */
export const MISSING_MEMBER_KEYWORDS = ['required', 'dependentRequired', 'dependencies'];

export function listKeywordValues(nodes: SchemaNode[], keyword: string): JsonValue[] {
  return nodes.map(node => getKeywordValue(node, keyword)).filter(value => value !== undefined);
}

/** Lists the distinct names that `keyword` has: as members, like `properties`, or as items. */
export function listNames(nodes: SchemaNode[], keyword: string): string[] {
  const names = new Set<unknown>();
  for (const value of listKeywordValues(nodes, keyword)) {
    const items = isJsonObject(value) ? Object.keys(value) : value;
    if (Array.isArray(items)) {
      items.forEach(item => names.add(item));
    }
  }
  return Array.from(names).filter(name => typeof name === 'string');
}

/** Lists the property names that the document spells out, in any of its subschemas. */
export function listDeclaredNames({ nodes }: SchemaDocument): string[] {
  return nodes.flatMap(node =>
    Object.keys(node.schema as JsonObject)
      .filter(keyword => getKeywordSyntax(node, keyword)?.holdsPropertyNames)
      .flatMap(keyword => listNames([node], keyword)),
  );
}

export function findUnionKeyword(node: SchemaNode): string | undefined {
  return UNION_KEYWORDS.find(keyword => getKeywordValue(node, keyword) !== undefined);
}

/** Returns the values of the node's `const` or `enum`, or null when it has neither. */
export function getAllowedValues(node: SchemaNode): JsonValue[] | null {
  const constValue = getKeywordValue(node, 'const');
  const values = constValue === undefined ? getKeywordValue(node, 'enum') : [constValue];
  return Array.isArray(values) ? values : null;
}

/** Lists the distinct values that any of `nodes` has in `const` or `enum`. */
export function listAllowedValues(nodes: SchemaNode[]): JsonValue[] {
  return Array.from(new Set(nodes.flatMap(node => getAllowedValues(node) ?? [])));
}

/** Lists the distinct names that any of `nodes` has in `type`. */
export function listDeclaredTypes(nodes: SchemaNode[]): string[] {
  const names = new Set(listKeywordValues(nodes, 'type').flat());
  return Array.from(names).filter(name => typeof name === 'string');
}
