import { applyPatch as applyReferencePatch } from 'fast-json-patch';
import { MAX_EXPANDED_OPERATION_COUNT } from '../../../src/engine/patch/PatchLog';
import { applyPatchWithProof } from '../../support/applyPatchWithProof';
import { applyValidPatch, parseValidPatch } from './validPatches';

function removeEveryNote(itemCount: number) {
  const items = Array(itemCount).fill('{ "id": 1.10, "note": "x" }');
  const documentText = `{"order": {"id": 1, "items": [${items.join(',\n')}]}}`;
  const patch = parseValidPatch([{ op: 'remove', path: '/order/items/*/note' }]);
  const result = applyPatchWithProof(documentText, patch, { expandsWildcards: true });
  if (!result.ok) {
    throw new Error(result.message);
  }
  return { ...result, documentText };
}

test.each([
  [{ op: 'remove', path: '/a' }, ['1']],
  [{ op: 'replace', path: '/a', value: 3 }, ['1']],
  [{ op: 'add', path: '/a', value: 3 }, ['1']],
  [{ op: 'move', from: '/a', path: '/b' }, ['[2]']],
  [{ op: 'copy', from: '/a', path: '/b' }, ['[2]']],
  [{ op: 'replace', path: '/a', value: 1 }, []],
  [{ op: 'add', path: '/b/0', value: 3 }, []],
  [{ op: 'move', from: '/a', path: '/c' }, []],
  [{ op: 'move', from: '/a', path: '/a' }, []],
  [{ op: 'test', path: '/a', value: 1 }, []],
])('%j discards %j', (operation, expectedTexts) => {
  const { discarded } = applyValidPatch('{"a":1,"b":[2]}', JSON.stringify([operation]));

  expect(discarded.examples.map(({ valueText }) => valueText)).toEqual(expectedTexts);
});

test('an expansion at the limit keeps each operation', () => {
  const { operations } = removeEveryNote(MAX_EXPANDED_OPERATION_COUNT);

  expect(operations).toHaveLength(MAX_EXPANDED_OPERATION_COUNT);
});

describe('a longer expansion', () => {
  const result = removeEveryNote(MAX_EXPANDED_OPERATION_COUNT + 1);

  test('is recorded as one replacement of the array', () => {
    expect(result.operations).toMatchObject([{ op: 'replace', path: '/order/items' }]);
  });

  test('has a plain patch that gives its result', () => {
    const { documentText, plainPatchText, resultText } = result;

    const reference = applyReferencePatch(JSON.parse(documentText), JSON.parse(plainPatchText));

    expect(reference.newDocument).toEqual(JSON.parse(resultText));
  });

  test('has an inverse that restores the exact text', () => {
    expect(result.restoredText).toBe(result.documentText);
  });

  test('counts each discarded value and shows five', () => {
    const { count, examples } = result.discarded;

    expect([count, examples.length]).toEqual([MAX_EXPANDED_OPERATION_COUNT + 1, 5]);
  });
});
