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
  /**
   * The effective schema: an object or a boolean, unless the document is malformed. Where a dialect
   * has its own form of a rule, this is a copy in the form of 2020-12. See `schema/conversion`.
   */
  schema: JsonValue;
  parent: SchemaNode | null;
  /** The reference tokens that lead from the parent to this node, such as `properties`, `sku`. */
  path: string[];
  resource: SchemaResource;
  /**
   * For each `keyword` or `keyword/key` that a conversion generated or moved, the reference tokens
   * that lead from this node to its source in the text.
   */
  sourcePaths?: Map<string, string[]>;
  /** Shared by a node and its copies without a discriminator, whose errors are among its own. */
  original?: SchemaNode;
  /** Replaces the target that the value of `$ref` identifies. */
  referenceTarget?: SchemaNode;
  /** The keys of `mapping` that are the component name of a schema with an explicit key. */
  aliasValues?: string[];
  /** The names of the properties that are `readOnly` in a request, or `writeOnly` in a response. */
  excludedNames?: Set<string>;
};

export function isSchema(value: JsonValue): value is JsonObject | boolean {
  return typeof value === 'boolean' || isJsonObject(value);
}

function findSourcePath(node: SchemaNode | null, path: string[]): string[] | undefined {
  return node?.sourcePaths?.get(path.join('/'));
}

/** True for a subschema that a conversion made from a value that is no schema, such as `true`. */
export function isGenerated({ parent, path }: SchemaNode): boolean {
  return (findSourcePath(parent, path)?.length ?? 0) > 0;
}

/** Returns the location in the text. It is built on demand, because a compilation needs few. */
export function getNodePointer({ parent, path }: SchemaNode): string {
  let pointer = parent === null ? '' : getNodePointer(parent);
  for (const token of findSourcePath(parent, path) ?? path) {
    pointer = appendToken(pointer, token);
  }
  return pointer;
}

/** Returns the location in the text of `keyword`, or of its member or item at `key`. */
export function getKeywordPointer(node: SchemaNode, keyword: string, key?: string): string {
  const path = key === undefined ? [keyword] : [keyword, key];
  const sourcePath = isGenerated(node) ? [] : (findSourcePath(node, path) ?? path);
  return sourcePath.reduce<string>(appendToken, getNodePointer(node));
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

/** True for a subschema that stands under a keyword such as `$defs`, or in `components.schemas`. */
export function isDefinition({ parent, path }: SchemaNode): boolean {
  return path.length === 3
    ? path[0] === 'components' && path[1] === 'schemas'
    : path.length === 2 && parent?.resource.dialect[path[0]]?.role === 'definitions';
}

export function findDefinitionName(node: SchemaNode): string | null {
  return isDefinition(node) ? node.path[node.path.length - 1] : null;
}
