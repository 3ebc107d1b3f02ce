import { listReachable } from '../../collections';
import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import { findReferenceTarget, listSubschemas } from '../query/subschemas';
import { isNullableUnion } from './convertNullable';
import { replaceKeywords } from './replaceKeywords';

// The parts of a schema are itself and what it includes for any instance but null: through `$ref`,
// `allOf` and the union that `nullable` generates.

function listInlineChildren(document: SchemaDocument, node: SchemaNode): SchemaNode[] {
  return isNullableUnion(node)
    ? [document.getSubschema(node, 'anyOf', 0)]
    : listSubschemas(document, node, 'allOf');
}

/** Returns the schema that `node` is written in as a part, or null. */
export function findInlineOwner({ parent, path }: SchemaNode): SchemaNode | null {
  const isPart =
    path[0] === 'allOf' || (parent !== null && isNullableUnion(parent) && path[0] === 'anyOf');
  return isPart ? parent : null;
}

/** Lists the parts that are written inside `node`, without following `$ref`. */
export function listInlineParts(document: SchemaDocument, node: SchemaNode): SchemaNode[] {
  return listReachable([node], part => listInlineChildren(document, part));
}

export function hasOtherParts(node: SchemaNode): boolean {
  const { $ref, allOf } = node.schema as JsonObject;
  return $ref !== undefined || allOf !== undefined || isNullableUnion(node);
}

export function listParts(document: SchemaDocument, nodes: SchemaNode[]): SchemaNode[] {
  const listNext = (part: SchemaNode): SchemaNode[] =>
    listInlineChildren(document, part).concat(findReferenceTarget(document, part) ?? []);
  return nodes.some(hasOtherParts) ? listReachable(nodes, listNext) : nodes;
}

/**
 * Gives the `$ref` of `node` its own copy of the target's parts, in which `edit` is applied to those
 * that `isAffected` selects. Returns the copy of each part, or none when it selects none.
 */
export function editReferencedParts(
  document: SchemaDocument,
  node: SchemaNode,
  isAffected: (part: SchemaNode) => boolean,
  edit: (copy: SchemaNode) => void,
): Map<SchemaNode, SchemaNode> {
  const target = findReferenceTarget(document, node);
  const parts = listParts(document, target ? [target] : []).filter(({ schema }) =>
    isJsonObject(schema),
  );
  if (target === null || !parts.some(isAffected)) {
    return new Map();
  }
  const copies = new Map(parts.map(part => [part, document.copyNode(part)]));
  // A parent holds a node by its first schema object, which the edits below replace.
  const schemas = new Map(Array.from(copies, ([part, copy]) => [part, copy.schema]));
  copies.forEach((copy, part) => {
    const partTarget = findReferenceTarget(document, part);
    copy.referenceTarget = partTarget ? copies.get(partTarget) : undefined;
    const children = listInlineChildren(document, part).map(
      child => schemas.get(child) ?? child.schema,
    );
    if (children.length > 0) {
      const keyword = isNullableUnion(part) ? 'anyOf' : 'allOf';
      const items = (part.schema as JsonObject)[keyword] as JsonValue[];
      replaceKeywords(copy, { [keyword]: children.concat(items.slice(children.length)) });
    }
    if (isAffected(part)) {
      edit(copy);
    }
  });
  node.referenceTarget = copies.get(target);
  return copies;
}
