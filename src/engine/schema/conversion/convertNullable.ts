import type { JsonValue } from '../../json/types';
import type { ConvertedNode } from '../document/keywordSyntax';
import type { SchemaNode } from '../document/SchemaNode';
import { replaceKeywords } from './replaceKeywords';

/** A value of the wrong form stays as it is, so that the check reports it. */
function appendItem(items: JsonValue | undefined, item: JsonValue): JsonValue | undefined {
  return Array.isArray(items) && !items.includes(item) ? [...items, item] : items;
}

function allowNullInKeywords(node: ConvertedNode, keyword: string): void {
  const { type, enum: values, anyOf } = node.schema;
  replaceKeywords(node, {
    type: appendItem(typeof type === 'string' ? [type] : type, 'null'),
    enum: appendItem(values, null),
    anyOf: appendItem(anyOf, { type: 'null' }),
  });
  if (Array.isArray(anyOf)) {
    node.sourcePaths = new Map([[`anyOf/${anyOf.length}`, [keyword]]]);
  }
}

/** Annotations and identifiers stay beside the union, where OpenAPI 3.1 would have them. */
function wrapInUnion(node: ConvertedNode, keyword: string): void {
  const isRule = ([name]: [string, JsonValue]): boolean => {
    const role = node.resource.dialect[name]?.role;
    return (
      role === 'assertion' || role === 'inPlace' || name === 'format' || name === 'discriminator'
    );
  };
  const entries = Object.entries(node.schema);
  node.schema = Object.fromEntries(entries.filter(entry => !isRule(entry)));
  node.schema.anyOf = [Object.fromEntries(entries.filter(isRule)), { type: 'null' }];
  node.sourcePaths = new Map([
    ['anyOf', [keyword]],
    ['anyOf/0', []],
    ['anyOf/1', [keyword]],
  ]);
}

/** True when no change to the value of `keyword` lets null pass it. */
function needsUnion({ resource }: ConvertedNode, keyword: string): boolean {
  return (
    keyword === 'const' || (keyword !== 'anyOf' && resource.dialect[keyword]?.role === 'inPlace')
  );
}

/** `nullable: true` allows null whichever keywords stand beside it, `$ref` included. */
export function convertNullable(node: ConvertedNode, keyword: string): void {
  const isRedundant = keyword === 'x-nullable' && node.schema.nullable === true;
  if (node.schema[keyword] !== true || isRedundant) {
    return;
  }
  if (Object.keys(node.schema).some(name => needsUnion(node, name))) {
    wrapInUnion(node, keyword);
  } else {
    allowNullInKeywords(node, keyword);
  }
}

/** True when the first branch of the node's `anyOf` holds the rules that `nullable` stands beside. */
export function isNullableUnion({ sourcePaths }: SchemaNode): boolean {
  return sourcePaths?.has('anyOf') ?? false;
}
