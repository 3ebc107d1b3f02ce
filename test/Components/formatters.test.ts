import { formatBytes } from '../../src/Components/formatters/formatBytes';
import { formatWrappablePointer } from '../../src/Components/formatters/formatLongPointer';
import { formatRelativeTime } from '../../src/Components/formatters/formatTime';
import { trimSharedIndentation } from '../../src/Components/formatters/trimSharedIndentation';
import { truncateMiddle } from '../../src/Components/formatters/truncateMiddle';
import { formatQuantity } from '../../src/models/formatCount';

test.each([
  [0, '0 payloads'],
  [1, '1 payload'],
  [1240, '1,240 payloads'],
])('formatQuantity writes %d as %j', (count, expected) => {
  expect(formatQuantity(count, 'payload')).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1638, '1.6 KB'],
  [1_048_575, '1 MB'],
  [5_242_880, '5 MB'],
])('formatBytes writes %d as %j', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  ['2027-01-10T12:05:00', 'just now'],
  ['2027-01-10T11:58:00', '2 min ago'],
  ['2027-01-10T10:30:00', '1 hour ago'],
  ['2027-01-09T23:00:00', 'yesterday'],
  ['2027-01-07T12:00:00', '3 days ago'],
  ['2026-12-24T12:00:00', 'on Dec 24, 2026'],
])('formatRelativeTime writes %s as %j', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2027-01-10T12:00:00'))).toBe(expected);
});

test.each([
  ['abcde', 'abcde'],
  ['abcdef', 'ab…ef'],
  ['😀😁😂😃😄', '😀😁😂😃😄'],
  ['😀😁😂😃😄😅', '😀😁…😄😅'],
])('truncateMiddle shortens %j to %j', (text, expected) => {
  expect(truncateMiddle(text, 5)).toBe(expected);
});

test.each([
  ['/items/0', '/items/0'],
  ['/properties/amount/minimum', '/properties\u200b/amount\u200b/minimum'],
])('formatWrappablePointer writes %j as %j', (pointer, expected) => {
  expect(formatWrappablePointer(pointer)).toBe(expected);
});

test.each([
  [
    ['      {', '        1', ''],
    ['  {', '    1', ''],
  ],
  [
    ['{', '      1'],
    ['{', '      1'],
  ],
])('trimSharedIndentation turns %j into %j', (lines, expected) => {
  expect(trimSharedIndentation(lines)).toEqual(expected);
});
