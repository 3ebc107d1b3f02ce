import { parseDecimal, type Decimal } from './decimal';

/** A number that a double would round. It never equals a plain number. See `parseNumber`. */
export class ExactNumber {
  /** The source text. */
  readonly text: string;
  readonly decimal: Decimal;

  constructor(text: string) {
    this.text = text;
    this.decimal = parseDecimal(text);
  }
}
