import type { EditorState, TransactionSpec } from '@codemirror/state';
import { findTextChange } from '../../engine/text/findTextChange';

/** After a longer insertion, its start is more useful to see than its end. */
const MAX_SKIPPED_LENGTH = 200;

/** Changes only the range that differs from `text`, and moves the cursor there. */
export function createReplacement(state: EditorState, text: string): TransactionSpec {
  const change = findTextChange(state.doc.toString(), text);
  if (change.startOffset === change.endOffset && change.text === '') {
    return {};
  }
  const skippedLength = change.text.length > MAX_SKIPPED_LENGTH ? 0 : change.text.length;
  return {
    changes: { from: change.startOffset, to: change.endOffset, insert: change.text },
    selection: { anchor: change.startOffset + skippedLength },
    scrollIntoView: true,
  };
}
