import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInDay, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { readString } from '../valueTexts';
import { formatOffset, splitOffset } from './offsets';
import type { DateCodec, DateValue } from './types';

const QUOTED_TEXT = /'[^']*'/g;
const TOKEN = /([a-zA-Z'])\1*/g;
const CHARACTER_RUN = /(.)\1*/g;
const FINAL_OFFSET_TOKEN = /(?:XXX?|xxx?)$/;

/** The tokens that leave one reading. A two-digit year, for example, does not. */
const SUPPORTED_TOKEN = /^(?:yyyy|M{1,4}|dd?|EEEE?|HH?|hh?|a|mm|ss|SSS)$/;

const VARIABLE_WIDTH_TOKEN = /^[MdHh]$/;
const NUMERIC_TOKEN = /^(?:MM?$|[ydHhmsS])/;

/** The sorted letters of a whole date, and of a time that runs from the hour down without a gap. */
const PRECISIONS = new Map([
  ['Mdy', millisecondsInDay],
  ['HMdmy', millisecondsInMinute],
  ['Madhmy', millisecondsInMinute],
  ['HMdmsy', millisecondsInSecond],
  ['Madhmsy', millisecondsInSecond],
  ['HMSdmsy', 1],
  ['MSadhmsy', 1],
]);

/**
 * Makes date-fns compute in UTC instead of the device's time zone. It cannot be an arrow function,
 * which date-fns mistakes for a constructor on Hermes.
 */
function createUtcDate(value: Date | number | string): Date {
  return new UTCDateMini(value);
}

/** True for a pattern such as `yyyyMd`, which writes 11 January like 1 November. */
function hasUndelimitedNumber(pattern: string): boolean {
  const runs: string[] = pattern.replace(QUOTED_TEXT, ' ').match(CHARACTER_RUN) ?? [];
  return runs.some(
    (run, index) => VARIABLE_WIDTH_TOKEN.test(run) && NUMERIC_TOKEN.test(runs[index + 1] ?? ''),
  );
}

function findPrecision(localPattern: string): number | undefined {
  const tokens: string[] = localPattern.replace(QUOTED_TEXT, ' ').match(TOKEN) ?? [];
  const letters = tokens.map(token => token[0]).filter(letter => letter !== 'E');
  const isSupported = tokens.every(token => SUPPORTED_TOKEN.test(token));
  const hasOneWeekdayAtMost = tokens.length - letters.length <= 1;
  return isSupported && hasOneWeekdayAtMost ? PRECISIONS.get(letters.sort().join('')) : undefined;
}

/** Returns null unless the date-fns `pattern` names a whole date, with supported tokens only. */
export function createPatternCodec(pattern: string): DateCodec | null {
  const offsetToken = FINAL_OFFSET_TOKEN.exec(pattern)?.[0] ?? '';
  const localPattern = pattern.slice(0, pattern.length - offsetToken.length);
  const hasOffset = offsetToken !== '';
  const precision = findPrecision(localPattern);
  if (precision === undefined || hasUndelimitedNumber(localPattern)) {
    return null;
  }

  function formatDate({ localTime, offset }: DateValue): string {
    const localText = format(localTime, localPattern, { in: createUtcDate });
    return hasOffset ? localText + formatOffset(offset, offsetToken) : localText;
  }

  function readDate(valueText: string): DateValue | null {
    const text = readString(valueText) ?? '';
    const parts = hasOffset ? splitOffset(text) : { localText: text, offset: 0 };
    if (parts === null) {
      return null;
    }
    const localTime = parse(parts.localText, localPattern, 0, { in: createUtcDate }).getTime();
    const date = { localTime, offset: parts.offset, hasSubmilliseconds: false };
    // `parse` also accepts 1/2/24 for dd/MM/yyyy, and the wrong day of the week.
    return !Number.isNaN(localTime) && formatDate(date) === text ? date : null;
  }

  return { precision, hasOffset, readDate, writeDate: date => JSON.stringify(formatDate(date)) };
}
