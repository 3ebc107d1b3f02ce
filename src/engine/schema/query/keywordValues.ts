import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';

// These functions skip a value of the wrong form, so they also read a schema that fails closed.

export const UNION_KEYWORDS = ['oneOf', 'anyOf'];

export function listKeywordValues(nodes: SchemaNode[], keyword: string): JsonValue[] {
  return nodes.map(node => getKeywordValue(node, keyword)).filter(value => value !== undefined);
}

/** Lists the distinct member names in the values of `keyword`, such as those of `properties`. */
export function listKeys(nodes: SchemaNode[], keyword: string): string[] {
  const objects = listKeywordValues(nodes, keyword).filter(isJsonObject);
  return Array.from(new Set(objects.flatMap(object => Object.keys(object))));
}

export function listRequiredNames(nodes: SchemaNode[]): string[] {
  const names = listKeywordValues(nodes, 'required').filter(Array.isArray).flat();
  return Array.from(new Set(names.filter(name => typeof name === 'string')));
}

/** Lists the property names that the document spells out, in any of its subschemas. */
export function listDeclaredNames({ nodes }: SchemaDocument): string[] {
  return ['properties', 'dependentRequired', 'dependentSchemas', 'dependencies']
    .flatMap(keyword => listKeys(nodes, keyword))
    .concat(listRequiredNames(nodes));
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
