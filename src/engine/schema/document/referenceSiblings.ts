import { getOrInsert } from '../../collections';
import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from './createSchemaDocument';
import { getKeywordValue } from './getKeywordValue';
import { isAppliedKeyword, type SchemaNode } from './SchemaNode';

/** Returns the keywords that would assert something without the `$ref` beside them. */
export function getIgnoredKeywords(node: SchemaNode): JsonObject {
  const entries = Object.entries(node.schema as JsonObject).filter(
    ([keyword]) => isAppliedKeyword(node, keyword) && getKeywordValue(node, keyword) === undefined,
  );
  return Object.fromEntries(entries);
}

export function hasIgnoredKeywords(node: SchemaNode): boolean {
  return (
    (node.schema as JsonObject).$ref !== undefined &&
    Object.keys(getIgnoredKeywords(node)).length > 0
  );
}

/**
 * Returns a view of `document` in which the keywords beside `$ref` apply, and the function that finds
 * a node of `document` in it. Such a node keeps its dialect, and takes a draft that applies them.
 */
export function applyReferenceSiblings(document: SchemaDocument): {
  document: SchemaDocument;
  mapNode(node: SchemaNode): SchemaNode;
} {
  const applyingNodes = new Map<SchemaNode, SchemaNode>();
  const mapNode = (node: SchemaNode): SchemaNode =>
    hasIgnoredKeywords(node)
      ? getOrInsert(applyingNodes, node, () => ({
          ...node,
          resource: { ...node.resource, draft: '2019-09' },
        }))
      : node;
  const mapFoundNode = (node: SchemaNode | null): SchemaNode | null => node && mapNode(node);
  return {
    mapNode,
    document: {
      ...document,
      root: mapNode(document.root),
      findNode: pointer => mapFoundNode(document.findNode(pointer)),
      getSubschema: (node, keyword, key) => mapNode(document.getSubschema(node, keyword, key)),
      resolveReference: (node, reference) =>
        mapFoundNode(document.resolveReference(node, reference)),
    },
  };
}
