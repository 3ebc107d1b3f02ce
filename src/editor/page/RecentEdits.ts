import { ChangeSet, type EditorSelection, type Transaction } from '@codemirror/state';
import { findTextChange } from '../../engine/text/findTextChange';

const MAX_EDIT_COUNT = 100;

type RebasedEdit = { changes: ChangeSet; selection: EditorSelection };

/** The user's latest edits, kept because the app ignores those that arrive after a replacement. */
export class RecentEdits {
  private transactions: Transaction[] = [];

  addTransaction(transaction: Transaction): void {
    this.transactions = [...this.transactions, transaction].slice(-MAX_EDIT_COUNT);
  }

  /**
   * Returns the last `editCount` edits as one edit of `text`, which replaces the text before them.
   * It is null when both change the same characters, since a merge would yield neither text.
   */
  rebaseEdits(editCount: number, text: string): RebasedEdit | null {
    if (editCount <= 0 || editCount > this.transactions.length) {
      return null;
    }
    const transactions = this.transactions.slice(-editCount);
    const baseDoc = transactions[0].startState.doc;
    const userChanges = transactions
      .map(transaction => transaction.changes)
      .reduce((first, second) => first.compose(second));
    const { startOffset, endOffset, text: insert } = findTextChange(baseDoc.toString(), text);

    let hasConflict = false;
    userChanges.iterChangedRanges((from, to) => {
      hasConflict ||= from < to && from < endOffset && to > startOffset;
    });
    if (hasConflict) {
      return null;
    }
    const appChange = { from: startOffset, to: endOffset, insert };
    const appChanges = ChangeSet.of(appChange, baseDoc.length, '\n');
    const { newSelection } = transactions[transactions.length - 1];
    return {
      changes: userChanges.map(appChanges),
      selection: newSelection.map(appChanges.map(userChanges, true)),
    };
  }
}
