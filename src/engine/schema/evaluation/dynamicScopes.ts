import { getNodePointer, type SchemaNode, type SchemaResource } from '../document/SchemaNode';
import { EvaluationLimitError } from './EvaluationLimitError';
import type { Subschema } from './types';

/** The orders in which resources can be entered grow exponentially with their number. */
const MAX_SCOPE_COUNT = 1000;

/**
 * The outermost `$dynamicAnchor` of each name on the path to a node (Core 2020-12, 7.1). A node is
 * compiled once per scope, so a `$dynamicRef` has a fixed target when instances are evaluated.
 */
export type DynamicScope = {
  anchors: Map<string, SchemaNode>;
  subschemas: Map<SchemaNode, Subschema>;
  innerScopes: Map<SchemaResource, DynamicScope>;
  /** Shared by all scopes of a validator. */
  counter: { scopeCount: number };
};

export function createDynamicScope(
  anchors = new Map<string, SchemaNode>(),
  counter = { scopeCount: 0 },
): DynamicScope {
  return { anchors, subschemas: new Map(), innerScopes: new Map(), counter };
}

/** Returns the scope in which `node` is evaluated when it is reached from `scope`. */
export function enterScope(scope: DynamicScope, node: SchemaNode): DynamicScope {
  const { resource } = node;
  if (resource.dynamicAnchors.size === 0) {
    return scope;
  }
  let innerScope = scope.innerScopes.get(resource);
  if (innerScope === undefined) {
    const anchors = new Map([...resource.dynamicAnchors, ...scope.anchors]);
    const addsAnchor = anchors.size > scope.anchors.size;
    if (addsAnchor && ++scope.counter.scopeCount > MAX_SCOPE_COUNT) {
      const message = `could not be checked: the schema has over ${MAX_SCOPE_COUNT} dynamic scopes`;
      throw new EvaluationLimitError(getNodePointer(node), '$dynamicAnchor', message);
    }
    innerScope = addsAnchor ? createDynamicScope(anchors, scope.counter) : scope;
    scope.innerScopes.set(resource, innerScope);
  }
  return innerScope;
}
