import { listChildren } from '../../../src/engine/json/parsing/listChildren';

function listValueTexts(text: string) {
  return listChildren(text, 0).map(({ valueRange }) =>
    text.slice(valueRange.startOffset, valueRange.endOffset),
  );
}

test('listChildren gives the source text of each item', () => {
  expect(listValueTexts(' [ 1.0 ,{"a":"]\\""},\n[[]] ]')).toEqual(['1.0', '{"a":"]\\""}', '[[]]']);
});

test('listChildren gives the unescaped key and both ranges of a member', () => {
  expect(listChildren('{"\\u0061" : 12}', 0)).toEqual([
    {
      key: 'a',
      keyRange: { startOffset: 1, endOffset: 9 },
      valueRange: { startOffset: 12, endOffset: 14 },
    },
  ]);
});

test.each(['[ ]', '{}', '"[1]"'])('%s has no children', text => {
  expect(listChildren(text, 0)).toEqual([]);
});

test('listChildren skips a container of a million strings', () => {
  expect(listValueTexts(`[[${'"a",'.repeat(1_000_000)}0],7]`)[1]).toBe('7');
});
