import { getOrInsert, listReachable } from '../../collections';
import type { SchemaPairNode } from '../../schema/comparison/types';
import { indexListedEdges } from './edges';

/** Lists the roots that have the differences of one of `pairs` among their own. */
export type RootLister = (pairs: SchemaPairNode[]) => SchemaPairNode[];

/**
 * Most pairs have one incoming edge. The lister searches only among the others, the junctions, and
 * once from each, so that the properties of a shared definition all use one search.
 */
export function createRootLister(rootPairs: SchemaPairNode[]): RootLister {
  const roots = new Set(rootPairs);
  const incomingEdges = indexListedEdges(rootPairs);
  const parentsByJunction = new Map<SchemaPairNode, SchemaPairNode[]>();
  const rootsByJunction = new Map<SchemaPairNode, SchemaPairNode[]>();

  function findJunction(start: SchemaPairNode): SchemaPairNode {
    let pair = start;
    for (;;) {
      const edges = incomingEdges.get(pair);
      if (roots.has(pair) || edges?.length !== 1) {
        return pair;
      }
      pair = edges[0].source;
    }
  }

  function listParents(junction: SchemaPairNode): SchemaPairNode[] {
    return getOrInsert(parentsByJunction, junction, () =>
      Array.from(new Set(incomingEdges.get(junction)?.map(({ source }) => findJunction(source)))),
    );
  }

  function listRoots(junction: SchemaPairNode): SchemaPairNode[] {
    return getOrInsert(rootsByJunction, junction, () =>
      listReachable([junction], listParents).filter(pair => roots.has(pair)),
    );
  }

  return pairs => Array.from(new Set(pairs.map(findJunction))).flatMap(listRoots);
}
