import type { Automaton } from './buildAutomaton';

/** A state of the deterministic automaton: the set of nodes that are active at one position. */
type State = {
  nodeIndices: number[];
  /** True when a match ended just before the character that led to this state. */
  followsMatch: boolean;
  /** Keyed by `assertionMask * INPUT_COUNT + input`. */
  transitions: Map<number, State>;
};

type StateCache = {
  initialState: State;
  /** The work done so far, in node visits. Memory use is proportional to it. */
  visitCount: number;
  computeNextState: (state: State, assertionMask: number, input: number) => State;
};

/** An input is a character code or END_OF_TEXT. */
export const END_OF_TEXT = 0x110000;
export const INPUT_COUNT = END_OF_TEXT + 1;

/** The subset construction, done on demand. A match can start at every position. */
export function createStateCache({ nodes, startIndex }: Automaton): StateCache {
  const statesByKey = new Map<string, State>();

  function getState(nodeIndices: number[], followsMatch: boolean): State {
    const key = `${followsMatch}:${nodeIndices.join()}`;
    let state = statesByKey.get(key);
    if (state === undefined) {
      state = { nodeIndices, followsMatch, transitions: new Map() };
      statesByKey.set(key, state);
    }
    return state;
  }

  function computeNextState(state: State, assertionMask: number, input: number): State {
    const character = input === END_OF_TEXT ? '' : String.fromCodePoint(input);
    const visitedIndices = new Set<number>();
    const pendingIndices = state.nodeIndices.concat(startIndex);
    const nextIndices: number[] = [];
    let isMatch = false;
    for (let index = pendingIndices.pop(); index !== undefined; index = pendingIndices.pop()) {
      cache.visitCount++;
      if (visitedIndices.has(index)) {
        continue;
      }
      visitedIndices.add(index);
      const node = nodes[index];
      if (node.kind === 'accept') {
        isMatch = true;
      } else if (node.kind === 'split') {
        node.targets.forEach(target => pendingIndices.push(target));
      } else if (node.kind === 'assertion') {
        const isSet = (assertionMask & node.bit) !== 0;
        if (isSet !== node.isNegated) {
          pendingIndices.push(node.next);
        }
      } else if (node.regExp.test(character)) {
        nextIndices.push(node.next);
      }
    }
    nextIndices.sort((left, right) => left - right);
    return getState(nextIndices, isMatch);
  }

  const cache: StateCache = { initialState: getState([], false), visitCount: 0, computeNextState };
  return cache;
}
