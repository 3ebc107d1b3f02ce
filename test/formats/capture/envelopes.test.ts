import { readCapture } from './readCapture';

function readBodies(text: string, decodesJsonStrings = true) {
  return readCapture('a.jsonl', text, { envelopePointer: '/body', decodesJsonStrings });
}

test('the value at the pointer keeps its source text', () => {
  expect(readBodies('{"at":1,"body":{ "n" : 1e400 }}').texts).toEqual(['{ "n" : 1e400 }']);
});

test('an entry without the pointer is skipped', () => {
  expect(readBodies('{"at":1}').skippedItems).toEqual([
    { name: 'a-line-1.json', reason: 'pointerNotFound' },
  ]);
});

test.each(['{"body":{}', '{"body":1,"body":2}'])('the malformed envelope %s stays whole', text => {
  expect(readBodies(text).texts).toEqual([text]);
});

test('a string that holds JSON is decoded', () => {
  expect(readBodies('{"body":"{\\"n\\": 1.0}"}').texts).toEqual(['{"n": 1.0}']);
});

test('a string that holds JSON stays a string when decoding is off', () => {
  expect(readBodies('{"body":"[1]"}', false).texts).toEqual(['"[1]"']);
});

test('a string that only starts like JSON stays a string', () => {
  expect(readBodies('{"body":"[INFO] done"}').texts).toEqual(['"[INFO] done"']);
});
