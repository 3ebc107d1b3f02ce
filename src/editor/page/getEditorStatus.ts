import type { EditorView } from '@codemirror/view';
import { getSourcePosition } from '../../engine/json/parsing/getSourcePosition';
import type { EditorStatus } from '../messages';

export function getEditorStatus({ state, hasFocus }: EditorView): EditorStatus {
  const cursorOffset = state.selection.main.head;
  const line = state.doc.lineAt(cursorOffset);
  return {
    line: line.number,
    column: getSourcePosition(line.text, cursorOffset - line.from).column,
    isFocused: hasFocus,
  };
}
