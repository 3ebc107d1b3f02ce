import type { Transaction } from '@codemirror/state';

const MAX_PAUSE_MS = 500;

/** Decides which keystrokes one Undo reverts together: those without a pause or a cursor move. */
export class StepGrouper {
  private lastKeystrokeTime = -Infinity;

  /** Call it for every transaction, in order. Returns true when it continues the previous step. */
  addTransaction(transaction: Transaction): boolean {
    if (!transaction.docChanged && transaction.selection === undefined) {
      return false;
    }
    const isKeystroke =
      transaction.docChanged &&
      (transaction.isUserEvent('input.type') || transaction.isUserEvent('delete'));
    const pauseMs = Date.now() - this.lastKeystrokeTime;
    this.lastKeystrokeTime = isKeystroke ? Date.now() : -Infinity;
    return isKeystroke && pauseMs < MAX_PAUSE_MS;
  }
}
