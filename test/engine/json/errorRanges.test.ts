import { parseJson } from '../../../src/engine/json/parsing/parseJson';

/** Returns `text` with the range of its error between ‹ and ›. */
function markErrorRange(text: string) {
  const { startOffset, endOffset } = parseJson(text).error;
  return `${text.slice(0, startOffset)}‹${text.slice(startOffset, endOffset)}›${text.slice(endOffset)}`;
}

function removeMarks(markedText: string) {
  return markedText.replace(/[‹›]/g, '');
}

test.each([
  '{"a":1‹,›}',
  '[1‹,›\n]',
  '{}‹,›\n',
  '[1,‹,›2]',
  '[‹,›1]',
  '{‹,›"a":1}',
  '{}‹}›',
  '{"a":1‹]›',
  '{"a"‹=› 1}',
  '{"a":1,‹"a"›:2}',
  '{‹key›:1}',
  '[‹undefined›]',
  '[‹007›]',
  '[‹1.›]',
  '[‹-Infinity›]',
  '[‹NaN›]',
  '[‹😀›]',
  '‹\ufeff›12',
  '[‹\u00a0›1]',
  '[‹\u200b›1]',
  "[‹'›a b']",
  '[‹“›a”]',
  '[1 ‹// a, b›\r\n]',
  '[1 ‹# a›\n]',
  '[‹/* a\nb */›1]',
  '[‹/*› 1]',
  '["a‹\\›d"]',
  '["‹\\u12›"]',
  '["‹\\ud800›"]',
  '["a‹\t›b"]',
  '["a‹\n›b"]',
  '["a‹\r\n›b"]',
  '{} ‹{"a":1}\n[]›',
  '1‹, 2›',
  '{} ‹text›',
])('the range of an error is the offending text: %j', markedText => {
  expect(markErrorRange(removeMarks(markedText))).toBe(markedText);
});

test.each([
  '‹›',
  '[1 ‹›2]',
  '{"a":1 ‹›"b":2}',
  '{"a" ‹›[]}',
  '{"a":‹›}',
  '{"a":‹›,"b":2}',
  '[1‹›',
  '["abc‹›',
])('the range of an error is empty where something is missing: %j', markedText => {
  expect(markErrorRange(removeMarks(markedText))).toBe(markedText);
});
