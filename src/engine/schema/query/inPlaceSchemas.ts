import { listReachable } from '../../collections';
import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import { getKeywordSyntax, type SchemaNode } from '../document/SchemaNode';
import { findReferenceTarget, findSubschema, listSubschemas } from './subschemas';

/** These test the instance, but do not describe it. */
const CONDITION_KEYWORDS = ['if', 'not'];

function describesSameInstance(node: SchemaNode, keyword: string): boolean {
  return (
    getKeywordSyntax(node, keyword)?.role === 'inPlace' && !CONDITION_KEYWORDS.includes(keyword)
  );
}

function hasIncludedSchemas({ schema }: SchemaNode): boolean {
  const { $ref, $dynamicRef, $recursiveRef, allOf } = schema as JsonObject;
  return ($ref ?? $dynamicRef ?? $recursiveRef ?? allOf) !== undefined;
}

/**
 * Lists `nodes` and the subschemas that certainly apply with them, through references and `allOf`.
 * The list is incomplete from `maxCount` subschemas on.
 */
export function listConjuncts(
  document: SchemaDocument,
  nodes: SchemaNode[],
  maxCount = Infinity,
): SchemaNode[] {
  function listIncludedSchemas(node: SchemaNode): SchemaNode[] {
    const included = ['$ref', '$dynamicRef', '$recursiveRef'].map(keyword =>
      findReferenceTarget(document, node, keyword),
    );
    const allOf = getKeywordValue(node, 'allOf');
    if (Array.isArray(allOf)) {
      allOf
        .slice(0, maxCount)
        .forEach((_, index) => included.push(findSubschema(document, node, 'allOf', index)));
    }
    return included.filter(subschema => subschema !== null);
  }
  // Most schemas include none, and a large union asks about thousands of them.
  return nodes.some(hasIncludedSchemas)
    ? listReachable(nodes, listIncludedSchemas, maxCount)
    : nodes;
}

/** Lists `nodes` and the subschemas that can apply with them, in any branch of a union or an `if`. */
export function listPossibleSchemas(document: SchemaDocument, nodes: SchemaNode[]): SchemaNode[] {
  return listReachable(nodes, node =>
    Object.keys(node.schema as JsonObject)
      .filter(keyword => describesSameInstance(node, keyword))
      .flatMap(keyword => listSubschemas(document, node, keyword)),
  );
}

/** Returns the schema that `node` is a branch of, which applies to the same instance. */
export function findEnclosingSchema({ parent, path }: SchemaNode): SchemaNode | null {
  return parent !== null && describesSameInstance(parent, path[0]) ? parent : null;
}

/** Lists `start` and the schemas that it is a branch of, at any depth. */
export function listEnclosingSchemas(start: SchemaNode): SchemaNode[] {
  return listReachable([start], node => [findEnclosingSchema(node) ?? node]);
}
