import type { SchemaPairNode, Selector } from '../../schema/comparison/types';
import type { IncomingEdge } from '../graph/edges';
import { formatMember } from '../rows/words/formatField';
import { isInPlaceSelector } from '../selectors';
import type { RowAnchor } from './rowAnchors';

/** `text` is like `.data[].email`, and `depth` counts its steps. */
export type FieldPath = { text: string; depth: number };

function formatStep(selector: Selector): string {
  switch (selector.kind) {
    case 'member':
      return formatMember(selector.name);
    case 'members':
    case 'names':
      return '.*';
    case 'items':
      return selector.endIndex === selector.startIndex + 1 ? `[${selector.startIndex}]` : '[]';
    default:
      return '';
  }
}

function prependStep(selector: Selector, path: FieldPath): FieldPath {
  return isInPlaceSelector(selector)
    ? path
    : { text: formatStep(selector) + path.text, depth: path.depth + 1 };
}

/** Returns, for each pair that leads to one of `anchors`, the shortest path to that field. */
export function findFieldPaths(
  incomingEdges: Map<SchemaPairNode, IncomingEdge[]>,
  anchors: RowAnchor[],
): Map<SchemaPairNode, FieldPath> {
  const paths = new Map<SchemaPairNode, FieldPath>();
  const queuesByDepth: { pair: SchemaPairNode; path: FieldPath }[][] = [[]];
  function enqueuePair(pair: SchemaPairNode, path: FieldPath): void {
    (queuesByDepth[path.depth] ??= []).push({ pair, path });
  }

  anchors.forEach(({ pair, selector }) =>
    enqueuePair(pair, prependStep(selector, { text: '', depth: 0 })),
  );
  // Both arrays grow while they are iterated.
  for (const queue of queuesByDepth) {
    for (const { pair, path } of queue) {
      if (!paths.has(pair)) {
        paths.set(pair, path);
        incomingEdges
          .get(pair)
          ?.forEach(({ source, edge }) => enqueuePair(source, prependStep(edge.selector, path)));
      }
    }
  }
  return paths;
}
