import {
  COMMON_DATE_FORMATS,
  ISO_DATE,
  ISO_DATE_TIME,
  UNIX_MILLISECONDS,
  UNIX_SECONDS,
} from '../../../src/engine/recipe/dates/dateFormats';
import { findDateCodec } from '../../../src/engine/recipe/dates/findDateCodec';
import { isDateInFormat, reformatDate } from '../../../src/engine/recipe/dates/reformatDate';

const SQL_DATE_TIME = 'yyyy-MM-dd HH:mm:ss';
const EMAIL_DATE = 'EEE, dd MMM yyyy HH:mm:ss xx';

test.each([
  ['"31/01/2024"', 'dd/MM/yyyy', ISO_DATE, '"2024-01-31"'],
  ['"02/03/2024"', 'dd/MM/yyyy', 'MM/dd/yyyy', '"03/02/2024"'],
  ['"0099-01-31"', ISO_DATE, 'd MMMM yyyy', '"31 January 0099"'],
  ['"2024-01-31"', ISO_DATE, ISO_DATE_TIME, '"2024-01-31T00:00:00Z"'],
  ['"2024-01-31T00:00:00.000Z"', ISO_DATE_TIME, ISO_DATE, '"2024-01-31"'],
  ['"1/31/2024 9:30 PM"', 'M/d/yyyy h:mm a', ISO_DATE_TIME, '"2024-01-31T21:30:00Z"'],
  ['"Wed, 31 Jan 2024 09:30:00 -0330"', EMAIL_DATE, ISO_DATE_TIME, '"2024-01-31T09:30:00-03:30"'],
  ['"2024-01-31T09:30:00+05:45"', ISO_DATE_TIME, EMAIL_DATE, '"Wed, 31 Jan 2024 09:30:00 +0545"'],
  ['1706693400', UNIX_SECONDS, UNIX_MILLISECONDS, '1706693400000'],
  ['-1', UNIX_MILLISECONDS, ISO_DATE_TIME, '"1969-12-31T23:59:59.999Z"'],
  ['"2024-01-31T09:30:00.5Z"', ISO_DATE_TIME, UNIX_MILLISECONDS, '1706693400500'],
])('%s from %s to %s is %s, without loss', (valueText, from, to, expectedText) => {
  expect(reformatDate(valueText, from, to)).toEqual({
    kind: 'changed',
    valueText: expectedText,
    isLossy: false,
  });
});

test.each([
  ['"2024-01-31T23:30:00-05:00"', ISO_DATE, '"2024-01-31"'],
  ['"2024-01-31T23:30:00-05:00"', SQL_DATE_TIME, '"2024-02-01 04:30:00"'],
  ['"2024-01-31T09:30:00.5Z"', UNIX_SECONDS, '1706693400'],
  ['"2024-01-31T09:30:00.000001Z"', UNIX_MILLISECONDS, '1706693400000'],
])('%s as %s is %s, with a loss', (valueText, to, expectedText) => {
  expect(reformatDate(valueText, ISO_DATE_TIME, to)).toEqual({
    kind: 'changed',
    valueText: expectedText,
    isLossy: true,
  });
});

test.each([
  ['"2024-01-31"', 'dd/MM/yyyy', ISO_DATE],
  ['"2024-01-31"', null, ISO_DATE],
  ['null', 'dd/MM/yyyy', ISO_DATE],
  ['1706693400000', UNIX_SECONDS, UNIX_MILLISECONDS],
  ['0', UNIX_MILLISECONDS, UNIX_SECONDS],
  ['null', UNIX_MILLISECONDS, UNIX_SECONDS],
])('%s is left alone from %s to %s', (valueText, from, to) => {
  expect(reformatDate(valueText, from, to)).toEqual({ kind: 'unchanged' });
});

test.each([
  ['"30/02/2024"', 'dd/MM/yyyy'],
  ['"2023-02-29"', ISO_DATE],
  ['"2024-1-31"', ISO_DATE],
  ['"1/2/2024"', 'dd/MM/yyyy'],
  ['"01/02/24"', 'dd/MM/yyyy'],
  ['"01/02/2024 "', 'dd/MM/yyyy'],
  ['""', 'dd/MM/yyyy'],
  ['20240131', 'yyyyMMdd'],
  ['"Thu, 31 Jan 2024 09:30:00 +0000"', EMAIL_DATE],
  ['"2024-02-30T09:30:00Z"', ISO_DATE_TIME],
  ['"2024-01-31T24:00:00Z"', ISO_DATE_TIME],
  ['"2024-01-31T09:30:00"', ISO_DATE_TIME],
  ['"2024-01-31T09:30:00+0100"', ISO_DATE_TIME],
  ['"1706693400"', UNIX_SECONDS],
  ['1706693400.5', UNIX_SECONDS],
  ['"31/01/2024"', null],
])('%s in the format %s is undecided', (valueText, from) => {
  expect(reformatDate(valueText, from, ISO_DATE).kind).toBe('undecided');
});

test.each(['1706693400', '2678400000', '-86400000'])(
  '%s, which can be seconds or milliseconds, is undecided from milliseconds to seconds',
  valueText => {
    expect(reformatDate(valueText, UNIX_MILLISECONDS, UNIX_SECONDS).kind).toBe('undecided');
  },
);

test.each(['yyyyMd', 'dMMyyyy', 'Mddyyyy', 'yyyy-MM-dd Hmm'])(
  'the pattern %s, in which a number of one or two digits has no end, is not supported',
  pattern => {
    expect(findDateCodec(pattern)).toBeNull();
  },
);

test.each(['yyyyMMd', 'dMMMyyyy', "yyyy-M-d'T'H:mm", 'd/M/yyyy h:mma'])(
  'the pattern %s is supported',
  pattern => {
    expect(findDateCodec(pattern)).not.toBeNull();
  },
);

test.each(['2024-03-10 02:30:00', '2024-03-31 02:30:00'])(
  '%s, which daylight saving time skips in some time zones, is kept',
  text => {
    expect(reformatDate(`"${text}"`, SQL_DATE_TIME, ISO_DATE_TIME)).toMatchObject({
      valueText: `"${text.replace(' ', 'T')}Z"`,
    });
  },
);

test.each(COMMON_DATE_FORMATS)('the example of $label is in its format', ({ format, example }) => {
  expect(isDateInFormat(format.startsWith('unix') ? example : `"${example}"`, format)).toBe(true);
});
