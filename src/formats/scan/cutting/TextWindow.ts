import { formatCount } from '../../../models/formatCount';
import { FormatError } from '../../FormatError';

/**
 * A cutter reads a `TextWindow` and reports each whole record to it. It yields when it needs more
 * text, and throws a FormatError, after the records before it, where it cannot go on.
 */
export type Cutter = Generator<void, void>;

/** `text` is null for a record that was too long to hold. */
export type CutRecord = { number: number; text: string | null };

export class TruncationError extends FormatError {}

/** The text of a file that has been read and not yet cut, and the records that were cut from it. */
export class TextWindow {
  text = '';
  /** Whether `text` reaches the end of the file. */
  isFinal = false;
  /** Whether the record at the start of `text` was too long, and has lost a part of its text. */
  isShortened = false;
  recordCount = 0;
  /** In UTF-16 code units. */
  readonly maxRecordLength: number;
  private records: CutRecord[] = [];

  constructor(maxRecordLength: number) {
    this.maxRecordLength = maxRecordLength;
  }

  dropText(length: number): void {
    this.text = this.text.slice(length);
  }

  addRecord(text: string, number = this.recordCount + 1): void {
    const isTooLong = this.isShortened || text.length > this.maxRecordLength;
    this.records.push({ number, text: isTooLong ? null : text });
    this.isShortened = false;
    this.recordCount++;
  }

  takeRecords(): CutRecord[] {
    return this.records.splice(0);
  }
}

export function throwTruncationError(unit: string, number: number): never {
  throw new TruncationError(`The file ends inside ${unit} ${formatCount(number)}.`);
}
