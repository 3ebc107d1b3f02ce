import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { getOrInsert } from '../../collections';
import { readString } from '../valueTexts';
import { createPatternCodec } from './createPatternCodec';
import { ISO_DATE, ISO_DATE_TIME, UNIX_MILLISECONDS, UNIX_SECONDS } from './dateFormats';
import { formatOffset, splitOffset } from './offsets';
import type { DateCodec, DateValue } from './types';

const LOCAL_DATE_TIME = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.(\d{1,3})(\d*))?$/;
const INTEGER = /^-?\d+$/;

const MIN_TIME = Date.parse('0001-01-01T00:00:00Z');
const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z');

/** True for the years that have four digits. */
export function isTimeInRange(time: number): boolean {
  return time >= MIN_TIME && time <= MAX_TIME;
}

function createUtcValue(localTime: number): DateValue | null {
  return isTimeInRange(localTime) ? { localTime, offset: 0, hasSubmilliseconds: false } : null;
}

function formatLocalTime(localTime: number): string {
  const suffix = localTime % millisecondsInSecond === 0 ? '.000Z' : 'Z';
  return new Date(localTime).toISOString().slice(0, -suffix.length);
}

/** Returns NaN unless `text` is a real date and time, such as 2024-01-31T09:30:00. */
function parseLocalTime(text: string): number {
  const time = Date.parse(`${text}Z`);
  return isTimeInRange(time) && formatLocalTime(time) === text ? time : NaN;
}

function readIsoDateTime(valueText: string): DateValue | null {
  const parts = splitOffset(readString(valueText)?.toUpperCase() ?? '');
  const match = parts && LOCAL_DATE_TIME.exec(parts.localText);
  // RFC 3339 requires the colon in an offset.
  if (!parts || !match || /[-+]\d{4}"$/.test(valueText)) {
    return null;
  }
  const [, secondsText, milliseconds = '', submilliseconds = ''] = match;
  const time = parseLocalTime(secondsText);
  if (Number.isNaN(time)) {
    return null;
  }
  return {
    localTime: time + Number(milliseconds.padEnd(3, '0')),
    offset: parts.offset,
    hasSubmilliseconds: Number(submilliseconds) !== 0,
  };
}

const ISO_DATE_TIME_CODEC: DateCodec = {
  precision: 1,
  hasOffset: true,
  readDate: readIsoDateTime,
  writeDate: date => `"${formatLocalTime(date.localTime)}${formatOffset(date.offset, 'XXX')}"`,
};

/** The most common format needs no pattern, which is many times slower to read and write. */
const ISO_DATE_CODEC: DateCodec = {
  precision: millisecondsInDay,
  hasOffset: false,
  readDate: valueText => createUtcValue(parseLocalTime(`${readString(valueText)}T00:00:00`)),
  writeDate: ({ localTime }) => `"${formatLocalTime(localTime).split('T')[0]}"`,
};

function createUnixCodec(precision: number): DateCodec {
  return {
    precision,
    hasOffset: false,
    readDate: valueText =>
      createUtcValue(INTEGER.test(valueText) ? Number(valueText) * precision : NaN),
    writeDate: ({ localTime }) => String(Math.floor(localTime / precision)),
  };
}

const codecs = new Map<string, DateCodec | null>([
  [ISO_DATE, ISO_DATE_CODEC],
  [ISO_DATE_TIME, ISO_DATE_TIME_CODEC],
  [UNIX_SECONDS, createUnixCodec(millisecondsInSecond)],
  [UNIX_MILLISECONDS, createUnixCodec(1)],
]);

/** Returns null for a format that is not supported. */
export function findDateCodec(format: string): DateCodec | null {
  return getOrInsert(codecs, format, () => createPatternCodec(format));
}
