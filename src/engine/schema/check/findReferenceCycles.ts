import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getDynamicAnchorName } from '../document/getDynamicAnchorName';
import { getKeywordValue } from '../document/getKeywordValue';
import { getKeywordSyntax, type SchemaNode } from '../document/SchemaNode';

/** `keyword` of `source` applies `target` to the same instance. */
type InPlaceEdge = { source: SchemaNode; keyword: string; target: SchemaNode };

type SearchFrame = { node: SchemaNode; edges: InPlaceEdge[]; lastReference: InPlaceEdge | null };

/** A `$dynamicRef` can reach every anchor of its name. */
function listTargets(
  document: SchemaDocument,
  source: SchemaNode,
  keyword: string,
  reference: string,
): SchemaNode[] {
  const target = document.resolveReference(source, reference);
  const name = target && keyword === '$dynamicRef' ? getDynamicAnchorName(reference, target) : null;
  if (name === null) {
    return target === null ? [] : [target];
  }
  return Array.from(document.resources.values()).flatMap(
    resource => resource.dynamicAnchors.get(name) ?? [],
  );
}

function listInPlaceEdges(document: SchemaDocument, source: SchemaNode): InPlaceEdge[] {
  const edges: InPlaceEdge[] = [];
  for (const keyword in source.schema as JsonObject) {
    const syntax = getKeywordSyntax(source, keyword);
    const value = syntax?.role === 'inPlace' ? getKeywordValue(source, keyword) : undefined;
    if (syntax === null || value === undefined) {
      continue;
    }
    const addEdge = (target: SchemaNode): number => edges.push({ source, keyword, target });
    if (syntax.valueForm.isReference && typeof value === 'string') {
      listTargets(document, source, keyword, value).forEach(addEdge);
    }
    syntax.valueForm.forEachSubschema?.(value, (_, key) => {
      addEdge(document.getSubschema(source, keyword, key ?? undefined));
    });
  }
  return edges;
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
