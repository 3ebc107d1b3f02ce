import fc from 'fast-check';
import { parsePatch } from '../../../src/engine/patch/parsePatch';
import { readFormattedPatch } from '../../../src/engine/patch/readFormattedPatch';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createMutatedJsonTextArbitrary } from '../../support/jsonArbitraries';
import { createPatchCaseArbitrary } from '../../support/patchArbitraries';
import { applyValidPatch } from './validPatches';

function formatReplacement(valueText: string) {
  return `[\n  {"op": "replace", "path": "/a", "value": ${valueText}}\n]\n`;
}

test('an inverse with a plain value takes the fast path', () => {
  const { inversePatchText } = applyValidPatch('{"a":[1]}', '[{"op":"remove","path":"/a"}]');

  expect(readFormattedPatch(inversePatchText)).toMatchObject([{ op: 'add', valueText: '[1]' }]);
});

test.each([
  ['a duplicate key', '{"a":1,"a":1}'],
  ['a number that a double rounds', '9007199254740993'],
  ['another spelling of a number', '1.0'],
  ['an escaped lone surrogate', '"\\ud800"'],
  ['257 levels', '['.repeat(257) + ']'.repeat(257)],
])('a value with %s is left to parsePatch', (_, valueText) => {
  expect(readFormattedPatch(formatReplacement(valueText))).toBeNull();
});

test('whatever the fast path reads, parsePatch reads the same', () => {
  const patchTexts = fc.oneof(
    createPatchCaseArbitrary().map(
      ({ documentText, patchText }) => applyValidPatch(documentText, patchText).inversePatchText,
    ),
    createMutatedJsonTextArbitrary().map(formatReplacement),
  );
  const property = fc.property(patchTexts, text => {
    const operations = readFormattedPatch(text);
    fc.pre(operations !== null);

    expect(parsePatch(text)).toEqual({ ok: true, patch: { text, operations } });
  });
  fc.assert(property, getPropertyParameters(150));
});
