/** RFC 3339: with an offset, and with any number of fractional digits. */
export const ISO_DATE_TIME = 'iso-date-time';
export const ISO_DATE = 'yyyy-MM-dd';
export const UNIX_SECONDS = 'unix-seconds';
export const UNIX_MILLISECONDS = 'unix-milliseconds';

/** `format` is one of the names above or a date-fns pattern. `example` is 31 January 2024. */
export type DateFormatOption = { format: string; label: string; example: string };

const OPTIONS: [format: string, label: string, example: string][] = [
  [ISO_DATE, 'ISO date', '2024-01-31'],
  [ISO_DATE_TIME, 'ISO date and time', '2024-01-31T09:30:00Z'],
  [UNIX_SECONDS, 'Unix seconds', '1706693400'],
  [UNIX_MILLISECONDS, 'Unix milliseconds', '1706693400000'],
  ['dd/MM/yyyy', 'DD/MM/YYYY', '31/01/2024'],
  ['MM/dd/yyyy', 'MM/DD/YYYY', '01/31/2024'],
  ['d/M/yyyy', 'D/M/YYYY', '31/1/2024'],
  ['M/d/yyyy', 'M/D/YYYY', '1/31/2024'],
  ['dd.MM.yyyy', 'DD.MM.YYYY', '31.01.2024'],
  ['MM.dd.yyyy', 'MM.DD.YYYY', '01.31.2024'],
  ['d.M.yyyy', 'D.M.YYYY', '31.1.2024'],
  ['M.d.yyyy', 'M.D.YYYY', '1.31.2024'],
  ['dd-MM-yyyy', 'DD-MM-YYYY', '31-01-2024'],
  ['MM-dd-yyyy', 'MM-DD-YYYY', '01-31-2024'],
  ['yyyy/MM/dd', 'YYYY/MM/DD', '2024/01/31'],
  ['yyyyMMdd', 'YYYYMMDD', '20240131'],
  ['d MMM yyyy', 'Day, short month, year', '31 Jan 2024'],
  ['d MMMM yyyy', 'Day, month, year', '31 January 2024'],
  ['MMM d, yyyy', 'Short month, day, year', 'Jan 31, 2024'],
  ['MMMM d, yyyy', 'Month, day, year', 'January 31, 2024'],
  ['yyyy-MM-dd HH:mm:ss', 'SQL date and time (UTC)', '2024-01-31 09:30:00'],
  ["yyyy-MM-dd'T'HH:mm:ss", 'ISO without an offset (UTC)', '2024-01-31T09:30:00'],
  ["yyyy-MM-dd'T'HH:mm:ssxx", 'ISO with a short offset', '2024-01-31T09:30:00+0000'],
  ['dd/MM/yyyy HH:mm', 'DD/MM/YYYY and time (UTC)', '31/01/2024 09:30'],
  ['MM/dd/yyyy HH:mm', 'MM/DD/YYYY and time (UTC)', '01/31/2024 09:30'],
  ["EEE, dd MMM yyyy HH:mm:ss 'GMT'", 'HTTP date', 'Wed, 31 Jan 2024 09:30:00 GMT'],
  ['EEE, dd MMM yyyy HH:mm:ss xx', 'Email date', 'Wed, 31 Jan 2024 09:30:00 +0000'],
];

export const COMMON_DATE_FORMATS: DateFormatOption[] = OPTIONS.map(([format, label, example]) => ({
  format,
  label,
  example,
}));

export function getDateFormatLabel(format: string): string {
  return COMMON_DATE_FORMATS.find(option => option.format === format)?.label ?? format;
}
