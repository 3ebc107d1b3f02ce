import { applyTextChanges, type TextChange } from '../engine/text/applyTextChanges';
import { findTextChange } from '../engine/text/findTextChange';

/** The undo history of one text. Typing and structured edits are steps of the same history. */
export type EditHistory = {
  text: string;
  /** The text before the latest step, until that step becomes one of `undoChanges`. */
  stepStartText: string | null;
  /** In both stacks, the last change applies first. */
  undoChanges: TextChange[];
  redoChanges: TextChange[];
};

const MAX_STEP_COUNT = 200;
/** The code units that a stack may hold. One change can hold a whole 5 MB document. */
const MAX_STACK_LENGTH = 16_000_000;

export function createEditHistory(text: string): EditHistory {
  return { text, stepStartText: null, undoChanges: [], redoChanges: [] };
}

/** Drops the oldest changes beyond the limits. */
function pushChange(stack: TextChange[], change: TextChange): TextChange[] {
  const changes = [...stack, change].slice(-MAX_STEP_COUNT);
  while (changes.reduce((length, { text }) => length + text.length, 0) > MAX_STACK_LENGTH) {
    changes.shift();
  }
  return changes;
}

/** The texts are compared once per step, and not at each of its keystrokes. */
function endStep(history: EditHistory): EditHistory {
  const { text, stepStartText } = history;
  const undoChanges =
    stepStartText === null || stepStartText === text
      ? history.undoChanges
      : pushChange(history.undoChanges, findTextChange(text, stepStartText));
  return { ...history, stepStartText: null, undoChanges };
}

/** With `continuesStep`, one Undo reverts this change together with the previous one. */
export function recordText(history: EditHistory, text: string, continuesStep = false): EditHistory {
  if (text === history.text) {
    return history;
  }
  const { stepStartText, undoChanges } = continuesStep ? history : endStep(history);
  return { text, stepStartText: stepStartText ?? history.text, undoChanges, redoChanges: [] };
}

export function canUndo({ text, stepStartText, undoChanges }: EditHistory): boolean {
  return undoChanges.length > 0 || (stepStartText !== null && stepStartText !== text);
}

export function canRedo({ redoChanges }: EditHistory): boolean {
  return redoChanges.length > 0;
}

/** Applies the last change of `source`, and pushes its inverse onto `target`. */
function transferStep(
  history: EditHistory,
  source: 'undoChanges' | 'redoChanges',
  target: 'undoChanges' | 'redoChanges',
): EditHistory {
  const change = history[source].at(-1);
  if (change === undefined) {
    return history;
  }
  const inverse = {
    startOffset: change.startOffset,
    endOffset: change.startOffset + change.text.length,
    text: history.text.slice(change.startOffset, change.endOffset),
  };
  return {
    ...history,
    text: applyTextChanges(history.text, [change]),
    [source]: history[source].slice(0, -1),
    [target]: pushChange(history[target], inverse),
  };
}

export function undoStep(history: EditHistory): EditHistory {
  return transferStep(endStep(history), 'undoChanges', 'redoChanges');
}

export function redoStep(history: EditHistory): EditHistory {
  return transferStep(history, 'redoChanges', 'undoChanges');
}
