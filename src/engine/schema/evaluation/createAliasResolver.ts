import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import { isAppliedKeyword, type SchemaNode } from '../document/SchemaNode';

export type AliasResolver = (node: SchemaNode) => SchemaNode;

/** An alias is a schema in which nothing but `$ref` has an effect. */
function findAliasTarget(document: SchemaDocument, node: SchemaNode): SchemaNode | null {
  const schema = node.schema as JsonObject;
  // Passing through a resource with dynamic anchors changes the dynamic scope.
  if (schema.$ref === undefined || node.resource.dynamicAnchors.size > 0) {
    return null;
  }
  for (const keyword in schema) {
    if (
      keyword !== '$ref' &&
      isAppliedKeyword(node, keyword) &&
      getKeywordValue(node, keyword) !== undefined
    ) {
      return null;
    }
  }
  return document.resolveReference(node, schema.$ref as string);
}

/**
 * Maps an alias to the schema at the end of its chain, and any other node to itself, so that a
 * chain of any length costs no stack at evaluation. `document` has no reference cycle.
 */
export function createAliasResolver(document: SchemaDocument): AliasResolver {
  const finalTargets = new Map<SchemaNode, SchemaNode>();
  return start => {
    if ((start.schema as JsonObject).$ref === undefined) {
      return start;
    }
    const aliases: SchemaNode[] = [];
    let node = start;
    for (;;) {
      const target = finalTargets.get(node) ?? findAliasTarget(document, node);
      if (target === null) {
        aliases.forEach(alias => finalTargets.set(alias, node));
        return node;
      }
      aliases.push(node);
      node = target;
    }
  };
}
