import { getOrInsert } from '../../collections';
import type { PairEdge, SchemaPairNode, Selector } from '../../schema/comparison/types';
import { isInPlaceSelector } from '../selectors';

/** A pair on the way to the root, and the edge of it that the way came through. */
type Step = { pair: SchemaPairNode; edge: PairEdge | null };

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

/** Two branches of one union or `if` describe different values. Through one edge, the ways met before. */
function appliesBoth(left: PairEdge | null, right: PairEdge | null): boolean {
  if (left === null || right === null) {
    return true;
  }
  return (
    left !== right &&
    (left.combiningKeyword === null || left.combiningKeyword !== right.combiningKeyword)
  );
}

/** The test walks from both pairs toward the root, through the same members, until the ways meet. */
export function createOverlapTest(pairs: SchemaPairNode[]): OverlapTest {
  const parentSteps = new Map<SchemaPairNode, { pair: SchemaPairNode; edge: PairEdge }[]>();
  for (const pair of pairs) {
    pair.edges.forEach(edge =>
      getOrInsert(parentSteps, edge.target, () => []).push({ pair, edge }),
    );
  }
  const listSteps = (
    { pair }: Step,
    isInPlace: boolean,
  ): { pair: SchemaPairNode; edge: PairEdge }[] =>
    (parentSteps.get(pair) ?? []).filter(
      ({ edge }) => isInPlaceSelector(edge.selector) === isInPlace,
    );

  return (pair, otherPairs) => {
    const start: Step = { pair, edge: null };
    const queue = otherPairs.map((other): [Step, Step] => [start, { pair: other, edge: null }]);
    const visitedSteps = new Map<Step, Set<Step>>();
    for (const [left, right] of queue) {
      const visited = getOrInsert(visitedSteps, left, () => new Set());
      if (left.pair === right.pair && appliesBoth(left.edge, right.edge)) {
        return true;
      }
      if (left.pair === right.pair || visited.has(right)) {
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
