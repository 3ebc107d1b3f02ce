import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { appendToken } from '../../pointer/formatPointer';
import type { SchemaDraft } from './drafts';
import { ANNOTATION, type Dialect, type KeywordSyntax } from './keywordSyntax';

/** The document root, or a subschema with its own `$id` (Core 2020-12, 9.1.2). */
export type SchemaResource = {
  /** The base URI of the resource's nodes. It has no fragment, and can be relative or empty. */
  uri: string;
  draft: SchemaDraft;
  dialect: Dialect;
  rootSchema: JsonValue;
  /** The targets of plain-name fragments, including dynamic ones. Null for an ambiguous name. */
  anchors: Map<string, SchemaNode | null>;
  dynamicAnchors: Map<string, SchemaNode>;
};

/** A subschema and its location in the document. */
export type SchemaNode = {
  /** An object or a boolean, unless the document is malformed. */
  schema: JsonValue;
  parent: SchemaNode | null;
  /** The reference tokens that lead from the parent to this node, such as `properties`, `sku`. */
  path: string[];
  resource: SchemaResource;
};

export function isSchema(value: JsonValue): value is JsonObject | boolean {
  return typeof value === 'boolean' || isJsonObject(value);
}

/** Pointers are built on demand, because a compilation needs few of them. */
export function getNodePointer(node: SchemaNode): string {
  let pointer = node.parent === null ? '' : getNodePointer(node.parent);
  for (const token of node.path) {
    pointer = appendToken(pointer, token);
  }
  return pointer;
}

export function getKeywordPointer(node: SchemaNode, keyword: string): string {
  return appendToken(getNodePointer(node), keyword);
}

/** Returns null for a keyword that the node's dialect does not define. */
export function getKeywordSyntax(
  { resource: { dialect } }: SchemaNode,
  keyword: string,
): KeywordSyntax | null {
  return dialect[keyword] ?? (keyword.startsWith('x-') ? ANNOTATION : null);
}

/** True for a keyword that can affect a result by itself or through its subschemas. */
export function isAppliedKeyword(node: SchemaNode, keyword: string): boolean {
  const role = node.resource.dialect[keyword]?.role;
  return role === 'assertion' || role === 'inPlace';
}

/** True for a subschema that stands under a keyword such as `$defs`. */
export function isDefinition({ parent, path }: SchemaNode): boolean {
  return parent?.resource.dialect[path[0]]?.role === 'definitions';
}
