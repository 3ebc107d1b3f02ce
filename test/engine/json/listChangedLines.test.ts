import fc from 'fast-check';
import { findLineChanges } from '../../../src/engine/json/display/findLineChanges';
import { listChangedLines } from '../../../src/engine/json/display/listChangedLines';
import { getPropertyParameters } from '../../support/getPropertyParameters';

test('a changed line is shown with one line of context on each side', () => {
  expect(listChangedLines('[\r\n1,\r\n2,\r\n3\r\n]', '[\r\n1,\r\n7,\r\n3\r\n]').hunks).toEqual([
    [
      { lineNumber: 2, text: '1,', mark: 'none' },
      { lineNumber: 3, text: '2,', mark: 'removed' },
      { lineNumber: 3, text: '7,', mark: 'added' },
      { lineNumber: 4, text: '3', mark: 'none' },
    ],
  ]);
});

test.each([
  ['one line apart share their context', 'a b C d E f g', [[2, 3, 3, 4, 5, 5, 6]]],
  ['two lines apart are one hunk', 'a B c d E f g', [[1, 2, 2, 3, 4, 5, 5, 6]]],
  [
    'three lines apart are two hunks',
    'a B c d e F g',
    [
      [1, 2, 2, 3],
      [5, 6, 6, 7],
    ],
  ],
])('changes that are %s', (_title, afterLines, lineNumbers) => {
  const { hunks } = listChangedLines('a\nb\nc\nd\ne\nf\ng', afterLines.replaceAll(' ', '\n'));

  expect(hunks.map(hunk => hunk.map(line => line.lineNumber))).toEqual(lineNumbers);
});

test('equal texts have no hunks', () => {
  expect(listChangedLines('[1]', '[1]')).toEqual({ hunks: [], omittedLineCount: 0 });
});

test('a long line is clipped around its first difference', () => {
  const prefix = `[${'0,'.repeat(9999)}`;

  const { hunks } = listChangedLines(`${prefix}1]`, `${prefix}2]`);

  expect(hunks[0].map(line => line.text)).toEqual(['…0,0,0,0,0,0,0,0,1]', '…0,0,0,0,0,0,0,0,2]']);
});

test('changed lines beyond ten hunks are only counted', () => {
  const createText = (value: string) =>
    Array.from({ length: 25 }, (_, index) => `${index}a\n${index}b\n${index}c\n${value}`).join(
      '\n',
    );

  const { hunks, omittedLineCount } = listChangedLines(createText('a'), createText('b'));

  expect([hunks.length, omittedLineCount]).toEqual([10, 30]);
});

test('the changes turn the lines before into the lines after', () => {
  const lineLists = fc.array(fc.constantFrom('a', 'b', 'c', 'd'), { maxLength: 12 });
  const property = fc.property(lineLists, lineLists, (before, after) => {
    const lines = [...before];

    for (const change of findLineChanges(before, after).reverse()) {
      const addedLines = after.slice(change.afterStart, change.afterEnd);
      lines.splice(change.beforeStart, change.beforeEnd - change.beforeStart, ...addedLines);
    }

    expect(lines).toEqual(after);
  });
  fc.assert(property, getPropertyParameters(300));
});
