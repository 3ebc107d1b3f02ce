import type { JsonValue } from '../json/types';
import type { ComparedSchema } from '../schema/comparison/createComparedSchema';
import { mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import type { PairEdge } from '../schema/comparison/types';
import { createBranchDispatcher } from '../schema/unions/createBranchDispatcher';

export type BranchFinder = (instance: JsonValue) => { edge: PairEdge }[];

/**
 * `edges` are the branches of one union. The finder returns the only one that suits the value's type
 * and discriminator, even if the value fails it, and otherwise those that it passes on a side.
 */
export function createBranchFinder(
  schemas: Sides<ComparedSchema>,
  edges: PairEdge[],
): BranchFinder {
  const dispatchers = mapSides(schemas, ({ document }, side) =>
    createBranchDispatcher(
      document,
      edges
        .map(edge => ({ edge, node: edge.nodes[side] }))
        .filter(({ node }) => node.schema !== false),
    ),
  );
  return instance => {
    const baselineBranches = dispatchers.baseline(instance);
    const branches =
      baselineBranches.length > 0 ? baselineBranches : dispatchers.candidate(instance);
    return branches.length === 1
      ? branches
      : branches.filter(({ edge }) =>
          SIDES.some(side => schemas[side].evaluator.isValid(edge.nodes[side], instance)),
        );
  };
}
