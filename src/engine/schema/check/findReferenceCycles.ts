import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getDynamicAnchorName, isDynamicReference } from '../document/getDynamicAnchorName';
import { getKeywordValue } from '../document/getKeywordValue';
import { getKeywordSyntax, type SchemaNode } from '../document/SchemaNode';
import { listDynamicAnchors, listSubschemas } from '../query/subschemas';

/** `keyword` of `source` applies `target` to the same instance. */
type InPlaceEdge = { source: SchemaNode; keyword: string; target: SchemaNode };

type SearchFrame = { node: SchemaNode; edges: InPlaceEdge[]; lastReference: InPlaceEdge | null };

/** A `$dynamicRef` counts as reaching every anchor of its name, even one that the root overrides. */
function listTargets(document: SchemaDocument, source: SchemaNode, keyword: string): SchemaNode[] {
  const targets = listSubschemas(document, source, keyword);
  const name =
    isDynamicReference(keyword) && targets.length > 0
      ? getDynamicAnchorName(getKeywordValue(source, keyword) as string, targets[0])
      : null;
  return name === null ? targets : listDynamicAnchors(document, name);
}

function listInPlaceEdges(document: SchemaDocument, source: SchemaNode): InPlaceEdge[] {
  return Object.keys(source.schema as JsonObject)
    .filter(keyword => getKeywordSyntax(source, keyword)?.role === 'inPlace')
    .flatMap(keyword =>
      listTargets(document, source, keyword).map(target => ({ source, keyword, target })),
    );
}

/**
 * Returns a reference of each cycle that never descends into the instance. The depth-first search
 * keeps its own stack, because a chain of references can be as long as the document.
 */
export function findReferenceCycles(document: SchemaDocument): InPlaceEdge[] {
  const cycleReferences = new Set<InPlaceEdge>();
  const states = new Map<SchemaNode, 'open' | 'closed'>();
  const stack: SearchFrame[] = [];

  function openNode(node: SchemaNode, lastReference: InPlaceEdge | null): void {
    states.set(node, 'open');
    stack.push({ node, edges: listInPlaceEdges(document, node), lastReference });
  }

  function followEdge(edge: InPlaceEdge, frame: SearchFrame): void {
    const isReference = getKeywordSyntax(edge.source, edge.keyword)?.valueForm.isReference;
    const lastReference = isReference ? edge : frame.lastReference;
    const state = states.get(edge.target);
    if (state === undefined) {
      openNode(edge.target, lastReference);
    } else if (state === 'open' && lastReference !== null) {
      cycleReferences.add(lastReference);
    }
  }

  // Every cycle passes through the target of a reference.
  for (const { node, keyword, target } of document.references) {
    const start = keyword === '$ref' ? target : node;
    if (start !== null && !states.has(start)) {
      openNode(start, null);
    }
    while (stack.length > 0) {
      const frame = stack[stack.length - 1];
      const edge = frame.edges.pop();
      if (edge === undefined) {
        states.set(frame.node, 'closed');
        stack.pop();
      } else {
        followEdge(edge, frame);
      }
    }
  }
  return Array.from(cycleReferences);
}
