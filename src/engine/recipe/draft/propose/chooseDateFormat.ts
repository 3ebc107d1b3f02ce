import { ISO_DATE, UNIX_MILLISECONDS, UNIX_SECONDS } from '../../dates/dateFormats';
import { findDateCodec } from '../../dates/findDateCodec';
import type { DateGroup, ValueFinding } from '../types';

/** Null for a format that no other one can be mistaken for, such as one with a month's name. */
export function getDateOrder(format: string): 'dayFirst' | 'monthFirst' | null {
  if (/^dd?\WMM?\W/.test(format)) {
    return 'dayFirst';
  }
  return /^MM?\Wdd?\W/.test(format) ? 'monthFirst' : null;
}

/** Lists the formats that read any of the values, starting with the one that reads the most. */
export function rankDateFormats(groups: DateGroup[]): string[] {
  const countValues = (format: string): number =>
    groups.reduce((sum, group) => sum + (group.formats.includes(format) ? group.count : 0), 0);
  const formats = Array.from(new Set(groups.flatMap(group => group.formats)));
  return formats.sort((left, right) => countValues(right) - countValues(left));
}

/** True when a value in `format`, such as 31/01, proves its order, and no value proves the opposite. */
function isOrderProven(groups: DateGroup[], format: string): boolean {
  const order = getDateOrder(format);
  const hasOrder = (other: string): boolean => getDateOrder(other) === order;
  const orderedGroups = groups.filter(({ formats }) => formats.some(getDateOrder));
  return (
    orderedGroups.some(({ formats }) => formats.includes(format) && formats.every(hasOrder)) &&
    orderedGroups.every(({ formats }) => formats.some(hasOrder))
  );
}

/** Returns null when reformatting would guess the order, the unit or the time zone, or lose a part. */
export function chooseDateFormat(finding: ValueFinding): string | null {
  const { dateGroups, dateFormat, isLossyAsDate } = finding;
  const formats = rankDateFormats(dateGroups);
  const [format] = formats;
  const order = getDateOrder(format);
  const assumesUtc =
    dateFormat !== ISO_DATE && format !== UNIX_MILLISECONDS && !findDateCodec(format)?.hasOffset;
  // Any number of seconds is also a number of milliseconds.
  const isAmbiguous =
    formats.includes(UNIX_SECONDS) || (order !== null && !isOrderProven(dateGroups, format));
  return isLossyAsDate || assumesUtc || isAmbiguous ? null : format;
}
