import { formatShortValue } from '../../diff/rows/words/phrases';
import type { JsonValue } from '../../json/types';

const MAX_LISTED_COUNT = 6;

/** A string that starts with a letter cannot be taken for another value, unless it is a literal. */
const PLAIN_STRING = /^(?!(?:true|false|null)$)[A-Za-z_][^,]*$/;

/** Leaves out the quotes of a string where that is unambiguous. */
export function formatPlainValue(value: JsonValue): string {
  const text = formatShortValue(value);
  return typeof value === 'string' && PLAIN_STRING.test(value) ? text.slice(1, -1) : text;
}

/** Returns text such as "new, paid, refunded", or "a, b, c, d, e, f and 3 more". */
export function formatValues(values: JsonValue[]): string {
  const text = values.slice(0, MAX_LISTED_COUNT).map(formatPlainValue).join(', ');
  return values.length > MAX_LISTED_COUNT
    ? `${text} and ${values.length - MAX_LISTED_COUNT} more`
    : text;
}
