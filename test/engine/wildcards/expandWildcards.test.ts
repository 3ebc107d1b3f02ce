import { applyPatchWithProof } from '../../support/applyPatchWithProof';
import { applyValidPatch, parseValidPatch } from '../patch/validPatches';

function applyWithWildcards(documentText: string, operations: object[]) {
  return applyPatchWithProof(documentText, parseValidPatch(operations), { expandsWildcards: true });
}

describe.each([
  ['[{"a":1},{"a":2}]', { op: 'replace', path: '/*/a', value: 0 }, '[{"a":0},{"a":0}]'],
  ['[[1,2],[],[3]]', { op: 'remove', path: '/*/*' }, '[[],[],[]]'],
  ['[1,2]', { op: 'add', path: '/*', value: 0 }, '[0,1,0,2]'],
  ['[]', { op: 'remove', path: '/*/a' }, '[]'],
  ['{"*":1,"a":2}', { op: 'remove', path: '/*' }, '{"a":2}'],
  ['[{"a":1},{"a":2}]', { op: 'move', from: '/*/a', path: '/*/b' }, '[{"b":1},{"b":2}]'],
  [
    '{"a":7,"b":[{},{}]}',
    { op: 'copy', from: '/a', path: '/b/*/a' },
    '{"a":7,"b":[{"a":7},{"a":7}]}',
  ],
  ['{"a":[1,2,3],"b":[]}', { op: 'move', from: '/a/*', path: '/b/-' }, '{"a":[],"b":[1,2,3]}'],
  [
    '{"a":[1,2],"b":[{},{}]}',
    { op: 'move', from: '/a/*', path: '/b/*/n' },
    '{"a":[],"b":[{"n":1},{"n":2}]}',
  ],
])('on %s, %j', (documentText, operation, resultText) => {
  test('gives the result and a proven inverse', () => {
    expect(applyWithWildcards(documentText, [operation])).toMatchObject({
      resultText,
      restoredText: documentText,
    });
  });

  test('expands to a plain patch with the same result', () => {
    const result = applyWithWildcards(documentText, [operation]);

    expect(result.ok && applyValidPatch(documentText, result.plainPatchText).resultText).toBe(
      resultText,
    );
  });
});

test('a wildcard sees the items that earlier operations added', () => {
  const result = applyWithWildcards('[1]', [
    { op: 'add', path: '/-', value: 2 },
    { op: 'replace', path: '/*', value: 0 },
  ]);

  expect(result).toMatchObject({ resultText: '[0,0]' });
});

test("a failure names the index in the user's patch and the item", () => {
  const result = applyWithWildcards('[{"a":1},{}]', [
    { op: 'add', path: '/*/b', value: 0 },
    { op: 'remove', path: '/*/a' },
  ]);

  expect(result).toEqual({ ok: false, failedIndex: 1, message: 'No member "a" at /1' });
});

test("the records of an expansion have the index in the user's patch", () => {
  expect(applyWithWildcards('[1,2]', [{ op: 'replace', path: '/*', value: 0 }])).toMatchObject({
    operations: [
      { index: 0, path: '/0' },
      { index: 0, path: '/1' },
    ],
  });
});
