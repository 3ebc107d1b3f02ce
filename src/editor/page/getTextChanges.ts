import type { ChangeSet } from '@codemirror/state';
import type { TextChange } from '../../engine/text/applyTextChanges';

export function getTextChanges(changeSet: ChangeSet): TextChange[] {
  const changes: TextChange[] = [];
  changeSet.iterChanges((startOffset, endOffset, _newStartOffset, _newEndOffset, insertedText) => {
    changes.push({ startOffset, endOffset, text: insertedText.toString() });
  });
  return changes;
}
