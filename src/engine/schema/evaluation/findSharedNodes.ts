import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import type { AliasResolver } from './createAliasResolver';

function isDefinition({ parent, path }: SchemaNode): boolean {
  return parent === null || path[0] === '$defs' || path[0] === 'definitions';
}

/**
 * Returns the nodes that several paths lead to and that contain references themselves. Only these
 * can make the number of evaluations exponential, so only their results are memoized.
 */
export function findSharedNodes(
  { references, resources }: SchemaDocument,
  resolveAlias: AliasResolver,
): Set<SchemaNode> {
  const referringNodes = new Set<SchemaNode>();
  for (const reference of references) {
    let node: SchemaNode | null = reference.node;
    for (; node !== null && !referringNodes.has(node); node = node.parent) {
      referringNodes.add(node);
    }
  }

  const targets = new Set<SchemaNode>();
  const sharedNodes = new Set<SchemaNode>();
  for (const reference of references) {
    const target = reference.target && resolveAlias(reference.target);
    if (target !== null && referringNodes.has(target)) {
      (targets.has(target) || !isDefinition(target) ? sharedNodes : targets).add(target);
    }
  }
  resources.forEach(resource => resource.dynamicAnchors.forEach(node => sharedNodes.add(node)));
  return sharedNodes;
}
