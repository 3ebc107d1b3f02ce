import { EditorState, type Extension } from '@codemirror/state';
import type { ViewState } from '../messages';
import { marksField } from './marks';

/** It leaves out the text, which the app already has. */
export function serializeViewState(state: EditorState): ViewState {
  return { selection: state.selection.toJSON(), marks: state.field(marksField) };
}

export function restoreViewState(
  text: string,
  viewState: ViewState,
  extensions: Extension,
): EditorState {
  return EditorState.fromJSON({ ...viewState, doc: text }, { extensions }, { marks: marksField });
}
