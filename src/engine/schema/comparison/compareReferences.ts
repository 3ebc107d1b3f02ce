import { getDynamicAnchorName } from '../document/getDynamicAnchorName';
import { getNodePointer, type SchemaNode } from '../document/SchemaNode';
import type { ComparedSchema } from './createComparedSchema';
import { CHANGES } from './effects';
import { mapSides } from './sides';
import type { KeywordSlot, PairBuilder, SchemaView } from './types';
import { createBooleanNode } from './views';

const scopeKeys = new WeakMap<ComparedSchema, string>();

/** Lists the schemas that a reference can lead to. An absent reference equals `true`. */
export function listReferenceTargets(view: SchemaView, slot: KeywordSlot): SchemaNode[] {
  const { document } = view.schema;
  const reference = slot.value as string | undefined;
  const target = reference === undefined ? null : document.resolveReference(slot.owner, reference);
  if (reference === undefined || target === null) {
    return [createBooleanNode(view, true)];
  }
  const name = slot.keyword === '$dynamicRef' ? getDynamicAnchorName(reference, target) : null;
  if (name === null) {
    return [target];
  }
  // The root resource is the outermost one of every dynamic scope.
  const rootAnchor = document.root.resource.dynamicAnchors.get(name);
  return rootAnchor !== undefined
    ? [rootAnchor]
    : Array.from(new Set(document.resources.values())).flatMap(
        resource => resource.dynamicAnchors.get(name) ?? [],
      );
}

/** Two documents with the same key have the same dynamic scopes at each location. */
function getScopeKey(schema: ComparedSchema): string {
  const { references, nodes } = schema.document;
  const key =
    scopeKeys.get(schema) ??
    JSON.stringify([
      references.map(({ node, target }) => [node, target ?? node].map(getNodePointer)),
      nodes
        .filter(node => node.resource !== node.parent?.resource)
        .map(node => [
          getNodePointer(node),
          Array.from(
            node.resource.dynamicAnchors,
            ([name, anchor]) => name + getNodePointer(anchor),
          ),
        ]),
    ]);
  scopeKeys.set(schema, key);
  return key;
}

export function compareReferences(builder: PairBuilder, keyword: string): void {
  const { views } = builder;
  const slots = builder.getSlots(keyword);
  const { baseline, candidate } = mapSides(slots, (slot, side) =>
    listReferenceTargets(views[side], slot),
  );
  const dependsOnScope = baseline.length > 1 || candidate.length > 1;
  const haveSameScopes = (): boolean =>
    slots.baseline.value === slots.candidate.value &&
    baseline.length === candidate.length &&
    getScopeKey(views.baseline.schema) === getScopeKey(views.candidate.schema);
  if (dependsOnScope && !haveSameScopes()) {
    return builder.addChange(slots, CHANGES);
  }
  baseline.forEach((node, index) => {
    const nodes = { baseline: node, candidate: candidate[index] };
    builder.addEdge({ slots, nodes, selector: { kind: 'self' }, isInPlace: true });
  });
}
