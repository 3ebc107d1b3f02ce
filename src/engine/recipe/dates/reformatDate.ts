import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getOrInsert } from '../../collections';
import type { ValueChange } from '../types';
import { getDateFormatLabel, UNIX_MILLISECONDS, UNIX_SECONDS } from './dateFormats';
import { findDateCodec, isTimeInRange } from './findDateCodec';
import type { DateCodec, DateValue } from './types';

/** As seconds this is the year 2286, and as milliseconds April 1970. */
const MAX_LIKELY_UNIX_SECONDS = 1e10;

const MAX_CACHED_DATE_COUNT = 50_000;

function getCodec(format: string): DateCodec {
  const codec = findDateCodec(format);
  if (codec === null) {
    throw new Error(`format ${format} is not a supported date format`);
  }
  return codec;
}

/** True when `valueText`, the source text of a value, is a real date in `format`. */
export function isDateInFormat(valueText: string, format: string): boolean {
  return getCodec(format).readDate(valueText) !== null;
}

/** A time without its offset becomes UTC. A date without its time stays the day as written. */
function writeInFormat(date: DateValue, codec: DateCodec): ValueChange {
  const dropsOffset = date.offset !== 0 && !codec.hasOffset;
  const becomesUtc = dropsOffset && codec.precision < millisecondsInDay;
  const localTime = date.localTime - (becomesUtc ? date.offset * millisecondsInMinute : 0);
  if (!isTimeInRange(localTime)) {
    return { kind: 'undecided', reason: 'In UTC, its year is not between 1 and 9999.' };
  }
  return {
    kind: 'changed',
    valueText: codec.writeDate({ ...date, localTime }),
    isLossy: dropsOffset || date.hasSubmilliseconds || localTime % codec.precision !== 0,
  };
}

/** Zero is the same time in both units. */
function canBeSeconds(unixTime: number): boolean {
  return unixTime !== 0 && Math.abs(unixTime) < MAX_LIKELY_UNIX_SECONDS;
}

/** A value that both formats can read, such as 02/03/2024, is read as `from`. */
export function reformatDate(valueText: string, from: string | null, to: string): ValueChange {
  if (from === UNIX_MILLISECONDS && to === UNIX_SECONDS && canBeSeconds(Number(valueText))) {
    const reason = 'It could be seconds already, or milliseconds of a date in 1969 or 1970.';
    return { kind: 'undecided', reason };
  }
  const date = from === null || from === to ? null : getCodec(from).readDate(valueText);
  if (date !== null) {
    const change = writeInFormat(date, getCodec(to));
    const isSame = change.kind === 'changed' && change.valueText === valueText;
    return isSame ? { kind: 'unchanged' } : change;
  }
  if (valueText === 'null' || isDateInFormat(valueText, to)) {
    return { kind: 'unchanged' };
  }
  const reason =
    from === null
      ? 'Its current date format has not been chosen.'
      : `It is not a date in the format “${getDateFormatLabel(from)}”.`;
  return { kind: 'undecided', reason };
}

/** `reformatDate` with a cache, because dates repeat and date-fns reads its pattern on each call. */
export function createDateReformatter(
  from: string | null,
  to: string,
): (valueText: string) => ValueChange {
  const changes = new Map<string, ValueChange>();
  return valueText => {
    if (changes.size === MAX_CACHED_DATE_COUNT) {
      changes.clear();
    }
    return getOrInsert(changes, valueText, () => reformatDate(valueText, from, to));
  };
}
