import { runAnalysisQuery } from '../../src/editor/runAnalysisQuery';

function analyzeText(text, syntax, warningPointers = []) {
  return runAnalysisQuery(text, { type: 'analyze', syntax, warningPointers });
}

test('invalid JSON has a located error', () => {
  expect(analyzeText('[\r\n1,]', 'json').error).toMatchObject({ line: 2, column: 2 });
});

test('plain text has no error', () => {
  expect(analyzeText('# Report', 'plain').error).toBeNull();
});

test('a warning covers the key and the value of its member', () => {
  expect(analyzeText('{"if": {}}', 'json', ['/if']).warningRanges).toEqual([
    { startOffset: 1, endOffset: 9 },
  ]);
});

test('a warning whose member was deleted has no range', () => {
  expect(analyzeText('{}', 'json', ['/if']).warningRanges).toEqual([]);
});

test('a pointer is not located in invalid JSON', () => {
  expect(runAnalysisQuery('{"a": 1', { type: 'locate', pointer: '/a' }).range).toBeNull();
});

test('invalid JSON is not formatted', () => {
  expect(runAnalysisQuery('[1,]', { type: 'format' }).text).toBeNull();
});

test('valid JSON that is not a valid patch has an error at the member at fault', () => {
  expect(analyzeText('[\n{"op": "rename", "path": ""}]', 'patch').error).toMatchObject({
    line: 2,
    column: 8,
  });
});
