import fc from 'fast-check';
import { parseInversePatch } from '../../../src/engine/patch/parseInversePatch';
import { parsePatch } from '../../../src/engine/patch/parsePatch';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createPatchCaseArbitrary } from '../../support/patchArbitraries';
import { applyValidPatch } from './validPatches';

const INVERSE_TEXTS = createPatchCaseArbitrary().map(
  ({ documentText, patchText }) => applyValidPatch(documentText, patchText).inversePatchText,
);

test('an inverse is read as parsePatch reads it', () => {
  const property = fc.property(INVERSE_TEXTS, text => {
    expect(parseInversePatch(text)).toEqual(parsePatch(text));
  });
  fc.assert(property, getPropertyParameters(200));
});

test.each([
  '[\n  {"op": "remove", "path": "/a"},\n',
  '[\n  {"op": "remove", "path": "/a"},\n]\n',
  '[\n  {"op": "add", "path": "/a"}\n]\n',
  '[\n  {"op": "add", "path": "/a", "value": 01}\n]\n',
  '[\n  {"op": "add", "path": "/a", "value": "\ud800"}\n]\n',
  '[\n  {"op": "add", "path": "/a", "value": 1, "sourceFormatting": {"comma":",2,"}}\n]\n',
  '[\n  {"op": "add", "path": "/a", "value": 1, "sourceFormatting": {,}}\n]\n',
])('the damaged inverse %j is refused', text => {
  expect(parseInversePatch(text).ok).toBe(false);
});
