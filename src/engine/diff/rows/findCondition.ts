import { isDefinition, type SchemaNode } from '../../schema/document/SchemaNode';

/** Returns the nearest of `keywords` that holds `node`, up to the enclosing definition. */
export function findEnclosingKeyword(node: SchemaNode, keywords: string[]): string | null {
  if (node.parent === null || isDefinition(node)) {
    return null;
  }
  return keywords.includes(node.path[0])
    ? node.path[0]
    : findEnclosingKeyword(node.parent, keywords);
}

/** Below these keywords a schema tests a value, and does not describe it. */
export function findCondition(node: SchemaNode): string | null {
  return findEnclosingKeyword(node, ['if', 'not', 'contains']);
}
