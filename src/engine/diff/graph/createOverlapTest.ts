import { getOrInsert } from '../../collections';
import type { PairEdge, SchemaPairNode, Selector } from '../../schema/comparison/types';
import { isInPlaceSelector } from '../selectors';
import { indexIncomingEdges, type IncomingEdge } from './edges';

/** A pair on a path to the root, and its edge that the path came through. Null at the start. */
type Step = { source: SchemaPairNode; edge: PairEdge | null };

/** Tells whether `pair` can apply to a value that one of `otherPairs` applies to. */
type OverlapTest = (pair: SchemaPairNode, otherPairs: SchemaPairNode[]) => boolean;

function selectsName(selector: Selector, name: string): boolean {
  return selector.kind === 'member'
    ? selector.name === name
    : selector.kind === 'members' && selector.matchesName(name);
}

function canSelectSameChild(left: Selector, right: Selector): boolean {
  if (left.kind === 'member') {
    return selectsName(right, left.name);
  }
  return right.kind === 'member' ? selectsName(left, right.name) : left.kind === right.kind;
}

/** Two branches of one union or `if` describe different values. Paths with one edge joined earlier. */
function canApplyTogether(left: PairEdge | null, right: PairEdge | null): boolean {
  if (left === null || right === null) {
    return true;
  }
  return (
    left !== right &&
    (left.combiningKeyword === null || left.combiningKeyword !== right.combiningKeyword)
  );
}

/** The test walks from both pairs toward the root, through the same members, until the paths join. */
export function createOverlapTest(pairs: SchemaPairNode[]): OverlapTest {
  const incomingEdges = indexIncomingEdges(pairs);
  const listSteps = ({ source }: Step, isInPlace: boolean): IncomingEdge[] =>
    (incomingEdges.get(source) ?? []).filter(
      ({ edge }) => isInPlaceSelector(edge.selector) === isInPlace,
    );

  return (pair, otherPairs) => {
    const start: Step = { source: pair, edge: null };
    const queue = otherPairs.map((other): [Step, Step] => [start, { source: other, edge: null }]);
    const visitedSteps = new Map<Step, Set<Step>>();
    for (const [left, right] of queue) {
      const visited = getOrInsert(visitedSteps, left, () => new Set());
      if (left.source === right.source && canApplyTogether(left.edge, right.edge)) {
        return true;
      }
      if (left.source === right.source || visited.has(right)) {
        continue;
      }
      visited.add(right);
      listSteps(left, true).forEach(step => queue.push([step, right]));
      listSteps(right, true).forEach(step => queue.push([left, step]));
      for (const leftStep of listSteps(left, false)) {
        listSteps(right, false)
          .filter(({ edge }) => canSelectSameChild(leftStep.edge.selector, edge.selector))
          .forEach(rightStep => queue.push([leftStep, rightStep]));
      }
    }
    return false;
  };
}
