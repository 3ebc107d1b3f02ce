import { historyField } from '@codemirror/commands';
import { EditorState, type Extension } from '@codemirror/state';
import type { ViewState } from '../messages';
import { marksField } from './marks';

const FIELDS = { history: historyField, marks: marksField };

/** The state crosses the bridge at each pause in typing, and one event can hold 5 MB of text. */
const MAX_BRANCH_LENGTH = 250_000;

/** Drops the oldest events of a history branch until its JSON has at most MAX_BRANCH_LENGTH. */
function trimBranch(events: unknown[]): unknown[] {
  let length = 0;
  for (let index = events.length - 1; index >= 0; index -= 1) {
    length += JSON.stringify(events[index]).length;
    if (length > MAX_BRANCH_LENGTH) {
      return events.slice(index + 1);
    }
  }
  return events;
}

/** It leaves out the text, which the app already has. */
export function serializeViewState(state: EditorState): ViewState {
  const { selection, marks, history } = state.toJSON(FIELDS);
  return {
    selection,
    marks,
    history: { done: trimBranch(history.done), undone: trimBranch(history.undone) },
  };
}

export function restoreViewState(
  text: string,
  viewState: ViewState,
  extensions: Extension,
): EditorState {
  return EditorState.fromJSON({ ...viewState, doc: text }, { extensions }, FIELDS);
}
