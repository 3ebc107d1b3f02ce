import { getOrInsert } from '../../collections';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getNodePointer, type SchemaNode } from '../document/SchemaNode';
import { listSubschemas } from '../query/subschemas';
import { CHANGES } from './effects';
import { mapSides } from './sides';
import type { KeywordSlot, PairBuilder, SchemaView } from './types';
import { createBooleanNode } from './views';

const scopeKeys = new WeakMap<SchemaDocument, string>();

/** Lists the schemas that a reference can lead to. An absent reference equals `true`. */
function listTargets(view: SchemaView, { owner, keyword, value }: KeywordSlot): SchemaNode[] {
  const targets = value === undefined ? [] : listSubschemas(view.schema.document, owner, keyword);
  return targets.length > 0 ? targets : [createBooleanNode(view, true)];
}

/** Two documents with the same key have the same dynamic scopes at each location. */
function createScopeKey({ references, nodes }: SchemaDocument): string {
  const resourceRoots = nodes.filter(node => node.resource !== node.parent?.resource);
  return JSON.stringify([
    references.map(({ node, target }) => [node, target ?? node].map(getNodePointer)),
    resourceRoots.map(node => [
      getNodePointer(node),
      Array.from(node.resource.dynamicAnchors, ([name, anchor]) => name + getNodePointer(anchor)),
    ]),
  ]);
}

function getScopeKey({ schema: { document } }: SchemaView): string {
  return getOrInsert(scopeKeys, document, () => createScopeKey(document));
}

export function compareReferences(builder: PairBuilder, keyword: string): void {
  const { views } = builder;
  const slots = builder.getSlots(keyword);
  const { baseline, candidate } = mapSides(slots, (slot, side) => listTargets(views[side], slot));
  const dependsOnScope = baseline.length > 1 || candidate.length > 1;
  const haveSameScopes = (): boolean =>
    slots.baseline.value === slots.candidate.value &&
    baseline.length === candidate.length &&
    getScopeKey(views.baseline) === getScopeKey(views.candidate);
  if (dependsOnScope && !haveSameScopes()) {
    return builder.addChange(slots, CHANGES);
  }
  baseline.forEach((node, index) => {
    const nodes = { baseline: node, candidate: candidate[index] };
    builder.addEdge({ slots, nodes, selector: { kind: 'self' }, isInPlace: true });
  });
}
