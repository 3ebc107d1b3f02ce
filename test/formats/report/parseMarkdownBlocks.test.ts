import { parseMarkdownBlocks } from '../../../src/formats/report/parseMarkdownBlocks';

function createSpans(text) {
  return [{ text, style: 'plain' }];
}

test('a nested list item has its depth', () => {
  expect(parseMarkdownBlocks('- a\n  - b')).toEqual([
    { kind: 'paragraph', listDepth: 1, isQuoted: false, spans: createSpans('a') },
    { kind: 'paragraph', listDepth: 2, isQuoted: false, spans: createSpans('b') },
  ]);
});

test('each row of a table is one block', () => {
  expect(parseMarkdownBlocks('| a | b |\n| --- | ---: |\n| c | 1 |')).toEqual([
    { kind: 'tableRow', isHeader: true, cells: [createSpans('a'), createSpans('b')] },
    { kind: 'tableRow', isHeader: false, cells: [createSpans('c'), createSpans('1')] },
  ]);
});

test('spans have their style and no markup', () => {
  const [{ spans }] = parseMarkdownBlocks('> **a** `b` _c_');

  expect(spans.filter(span => span.text !== ' ')).toEqual([
    { text: 'a', style: 'strong' },
    { text: 'b', style: 'code' },
    { text: 'c', style: 'emphasis' },
  ]);
});

test('a link and HTML stay text', () => {
  const text = '[a](https://example.com) <img src=x>';

  expect(parseMarkdownBlocks(text)[0].spans).toEqual(createSpans(text));
});
