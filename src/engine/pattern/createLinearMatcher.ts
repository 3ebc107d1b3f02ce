import type { Automaton } from './buildAutomaton';
import { createStateCache, END_OF_TEXT, INPUT_COUNT } from './createStateCache';

/** Returns null when the text needs more states than the work limit allows. */
export type LinearMatcher = (text: string) => boolean | null;

/** Sets `bit` in the mask of each position at which an assertion holds. */
type PositionMarker = (text: string, masks: Int32Array, bit: number) => void;

type Scanner = (text: string, onMatch: (position: number) => 'continue' | 'stop') => void;

type WorkBudget = { remainingVisitCount: number };

const MAX_VISITS_PER_TEXT = 300_000;
const MAX_CACHED_VISITS = 100_000;
const MAX_CODE_UNIT = 0xffff;

function markWordBoundaries(text: string, masks: Int32Array, bit: number): void {
  const word = /\w+/g;
  for (let match = word.exec(text); match !== null; match = word.exec(text)) {
    masks[match.index] |= bit;
    masks[word.lastIndex] |= bit;
  }
}

const BOUNDARY_MARKERS: Record<'start' | 'end' | 'word', PositionMarker> = {
  start: (_text, masks, bit) => (masks[0] |= bit),
  end: (text, masks, bit) => (masks[text.length] |= bit),
  word: markWordBoundaries,
};

function createLookaroundMarker(automaton: Automaton, budget: WorkBudget): PositionMarker {
  const scanText = createScanner(automaton, budget);
  return (text, masks, bit) =>
    scanText(text, position => {
      masks[position] |= bit;
      return 'continue';
    });
}

/** The scanner reads the text once and reports each position at which a match ends. */
function createScanner(automaton: Automaton, budget: WorkBudget): Scanner {
  const { isBackward, isUnicode } = automaton;
  const markers = automaton.assertions.map(assertion =>
    assertion.kind === 'lookaround'
      ? createLookaroundMarker(assertion.automaton, budget)
      : BOUNDARY_MARKERS[assertion.kind],
  );
  let cache = createStateCache(automaton);

  return (text, onMatch) => {
    const masks = new Int32Array(text.length + 1);
    markers.forEach((markPositions, index) => markPositions(text, masks, 1 << index));

    const direction = isBackward ? -1 : 1;
    const endPosition = isBackward ? 0 : text.length;
    let position = text.length - endPosition;
    let state = cache.initialState;
    while (budget.remainingVisitCount >= 0) {
      let input = END_OF_TEXT;
      if (position !== endPosition) {
        input = text.charCodeAt(isBackward ? position - 1 : position);
        if (isUnicode && input >= 0xd800) {
          const codePoint = text.codePointAt(isBackward ? position - 2 : position) ?? 0;
          input = codePoint > MAX_CODE_UNIT ? codePoint : input;
        }
      }
      const key = masks[position] * INPUT_COUNT + input;
      let nextState = state.transitions.get(key);
      if (nextState === undefined) {
        const previousVisitCount = cache.visitCount;
        nextState = cache.computeNextState(state, masks[position], input);
        state.transitions.set(key, nextState);
        budget.remainingVisitCount -= cache.visitCount - previousVisitCount;
      }
      state = nextState;
      if ((state.followsMatch && onMatch(position) === 'stop') || input === END_OF_TEXT) {
        break;
      }
      position += input > MAX_CODE_UNIT ? 2 * direction : direction;
    }

    if (cache.visitCount > MAX_CACHED_VISITS) {
      cache = createStateCache(automaton);
    }
  };
}

/** Searches without backtracking: one pass over the text, and one more for each lookaround. */
export function createLinearMatcher(automaton: Automaton): LinearMatcher {
  const budget: WorkBudget = { remainingVisitCount: 0 };
  const scanText = createScanner(automaton, budget);
  return text => {
    let isMatch = false;
    budget.remainingVisitCount = MAX_VISITS_PER_TEXT;
    scanText(text, () => {
      isMatch = true;
      return 'stop';
    });
    return budget.remainingVisitCount < 0 ? null : isMatch;
  };
}
