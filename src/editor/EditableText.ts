import { applyTextChanges, type TextChange } from '../engine/text/applyTextChanges';

/** The number of characters on each side of an edit in which further edits are cheap. */
const WINDOW_MARGIN = 4096;

/**
 * A text that is split around its latest edit. Slicing a concatenated string copies all of it, so
 * applying each keystroke to one 5 MB string would be the largest cost of typing.
 */
export class EditableText {
  private prefix = '';
  private window = '';
  private suffix = '';
  private text: string;

  constructor(text: string) {
    this.suffix = text;
    this.text = text;
  }

  getText(): string {
    return this.text;
  }

  /** `changes` is not empty. */
  applyChanges(changes: TextChange[]): void {
    const { startOffset } = changes[0];
    const { endOffset } = changes[changes.length - 1];
    if (startOffset < this.prefix.length || endOffset > this.prefix.length + this.window.length) {
      this.moveWindow(Math.max(startOffset - WINDOW_MARGIN, 0), endOffset + WINDOW_MARGIN);
    }
    const windowChanges = changes.map(change => ({
      startOffset: change.startOffset - this.prefix.length,
      endOffset: change.endOffset - this.prefix.length,
      text: change.text,
    }));
    this.window = applyTextChanges(this.window, windowChanges);
    this.text = this.prefix + this.window + this.suffix;
  }

  private moveWindow(startOffset: number, endOffset: number): void {
    this.prefix = this.text.slice(0, startOffset);
    this.window = this.text.slice(startOffset, endOffset);
    this.suffix = this.text.slice(endOffset);
  }
}
