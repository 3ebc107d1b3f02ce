import type { ExampleNode, NodeEdit } from './ExampleNode';
import type { Reduction } from './Reduction';
import type { Reducing } from './types';

/**
 * Gives each of `nodes` the first of its edits that keeps the failure. Returns the nodes that the
 * steps did not suffice for.
 */
export function* applyPlaceholders(
  reduction: Reduction,
  nodes: ExampleNode[],
  listEdits: (node: ExampleNode) => NodeEdit[],
): Reducing<Set<ExampleNode>> {
  const editsByNode = new Map<ExampleNode, NodeEdit[]>();
  // Listing spends steps too, so it gets a phase of its own.
  reduction.startPhase();
  for (let index = 0; index < nodes.length && reduction.hasSteps(); index++) {
    editsByNode.set(nodes[index], listEdits(nodes[index]));
  }
  const unlistedNodes = nodes.slice(editsByNode.size);

  reduction.startPhase();
  let pendingNodes = Array.from(editsByNode.keys());
  for (let round = 0; pendingNodes.length > 0 && reduction.hasSteps(); round++) {
    const findEdit = (node: ExampleNode): NodeEdit | undefined => editsByNode.get(node)?.[round];
    pendingNodes = yield* reduction.applyEdits(pendingNodes.filter(findEdit), node => ({
      ...node.edit,
      ...findEdit(node),
    }));
  }
  return new Set(unlistedNodes.concat(pendingNodes));
}
