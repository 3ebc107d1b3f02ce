import { parseDecimal, type Decimal } from './decimal';

/** A `number` stands for the decimal that `String` gives for it. Any other decimal is exact. */
export type JsonNumber = number | ExactNumber;

/** A number that a double would round. It never equals a plain number. See `parseNumber`. */
export class ExactNumber {
  /** The source text. */
  readonly text: string;
  /** The nearest double, which can be infinite. */
  readonly double: number;
  private parsedDecimal: Decimal | null = null;

  constructor(text: string) {
    this.text = text;
    this.double = Number(text);
  }

  /** Parsed on demand, because most exact numbers are only compared, which `double` decides. */
  get decimal(): Decimal {
    return (this.parsedDecimal ??= parseDecimal(this.text));
  }
}
