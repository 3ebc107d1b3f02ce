import { historyField } from '@codemirror/commands';
import { EditorState, type Extension } from '@codemirror/state';
import type { ViewState } from '../messages';
import { marksField } from './marks';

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
  // `toJSON` always joins the lines of the document, so it is called on a state without any.
  const { history } = EditorState.create({
    extensions: historyField.init(() => state.field(historyField)),
  }).toJSON({ history: historyField });
  return {
    selection: state.selection.toJSON(),
    marks: state.field(marksField),
    history: { done: trimBranch(history.done), undone: trimBranch(history.undone) },
  };
}

export function restoreViewState(
  text: string,
  viewState: ViewState,
  extensions: Extension,
): EditorState {
  const fields = { history: historyField, marks: marksField };
  return EditorState.fromJSON({ ...viewState, doc: text }, { extensions }, fields);
}
