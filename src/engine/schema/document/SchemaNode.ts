import type { JsonValue } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import type { Draft } from './drafts';

/** The document root, or a subschema with its own `$id` (Core 2020-12, 9.1.2). */
export type SchemaResource = {
  /** The base URI of the resource's nodes. It has no fragment, and can be relative or empty. */
  uri: string;
  draft: Draft;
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
