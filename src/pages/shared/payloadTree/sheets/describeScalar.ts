import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { readString } from '../../../../engine/recipe/valueTexts';
import { formatQuantity } from '../../../../models/formatCount';

/** Seconds or milliseconds since 1970, from 2001 to 2065. */
const UNIX_TIME = /^([12]\d{9})(\d{3})?$/;

/** A shorter string's length can be seen. */
const MIN_COUNTED_LENGTH = 24;

/** Says what is hard to read from the source text of a value: a date or a length. */
export function describeScalar(valueText: string): string | null {
  const seconds = UNIX_TIME.exec(valueText)?.[1];
  if (seconds !== undefined) {
    const date = new UTCDateMini(Number(seconds) * 1000);
    return `As a Unix time: ${format(date, 'd MMM yyyy, HH:mm:ss')} UTC`;
  }
  const characterCount = Array.from(readString(valueText) ?? '').length;
  return characterCount >= MIN_COUNTED_LENGTH ? formatQuantity(characterCount, 'character') : null;
}
