import fc from 'fast-check';
import { applyConditionalPatch } from '../../../src/engine/draftPatch/applyConditionalPatch';
import { parseConditionalPatch } from '../../../src/engine/draftPatch/parseConditionalPatch';
import { applyPatch } from '../../../src/engine/patch/applyPatch';
import { createReplayer } from '../../../src/engine/replay/createReplayer';
import { getPropertyParameters } from '../../support/getPropertyParameters';

const REQUIRES_SKU = { items: { required: ['sku'] } };
const ADD_SKU = { op: 'add', path: '/*/sku', value: '-', onlyIfFails: 'required' };

function patchValue(candidate: unknown, payload: unknown, operations: unknown[]) {
  const replayer = createReplayer({
    baselineText: '{}',
    candidateText: JSON.stringify(candidate),
    profile: 'full',
  });
  const { patch } = parseConditionalPatch(JSON.stringify(operations));
  return applyConditionalPatch(JSON.stringify(payload), patch, replayer);
}

test('a member is added exactly where it is missing, and the inverse restores the text', () => {
  const item = fc.record(
    { sku: fc.string(), quantity: fc.nat() },
    { requiredKeys: [], noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.array(item), items => {
      const result = patchValue(REQUIRES_SKU, items, [ADD_SKU]);

      expect(JSON.parse(result.resultText)).toEqual(
        items.map(members => ({ sku: '-', ...members })),
      );
      expect(applyPatch(result.resultText, result.inversePatchText).resultText).toBe(
        JSON.stringify(items),
      );
    }),
    getPropertyParameters(100),
  );
});

test('the plain patch names the items and has no condition', () => {
  const result = patchValue(REQUIRES_SKU, [{ sku: 'A' }, {}], [ADD_SKU]);

  expect(JSON.parse(result.plainPatchText)).toEqual([{ op: 'add', path: '/1/sku', value: '-' }]);
});

test('an item that lacks another required member keeps its value', () => {
  const result = patchValue({ items: { required: ['sku', 'name'] } }, [{ sku: 'A' }], [ADD_SKU]);

  expect(result.resultText).toBe('[{"sku":"A"}]');
});

test('only the values that fail the named keyword are replaced', () => {
  const operation = { op: 'replace', path: '/*', value: 1, onlyIfFails: 'minimum' };

  const result = patchValue(
    { items: { type: 'number', minimum: 1 } },
    [5, 0, '7', -2],
    [operation],
  );

  expect(result.resultText).toBe('[5,1,"7",1]');
});

test('several failing items are removed without shifting each other', () => {
  const operation = { op: 'remove', path: '/*', onlyIfFails: 'type' };

  const result = patchValue({ items: { type: 'number' } }, [null, 1, null, null, 2], [operation]);

  expect(result.resultText).toBe('[1,2]');
});

test('a move does not overwrite a member that an item already has', () => {
  const candidate = { items: { properties: { sku: true }, additionalProperties: false } };
  const operation = {
    op: 'move',
    from: '/*/code',
    path: '/*/sku',
    onlyIfFails: 'additionalProperties',
  };

  const result = patchValue(candidate, [{ code: 1 }, { sku: 2 }, { code: 3, sku: 4 }], [operation]);

  expect(result.resultText).toBe('[{"sku":1},{"sku":2},{"code":3,"sku":4}]');
});

test('a condition sees the result of the operations before it', () => {
  const result = patchValue(
    REQUIRES_SKU,
    [{}, { sku: 'A' }, {}],
    [{ op: 'remove', path: '/0' }, ADD_SKU],
  );

  expect(result.resultText).toBe('[{"sku":"A"},{"sku":"-"}]');
});

test('records carry the index of the written operation', () => {
  const result = patchValue(REQUIRES_SKU, [{}, {}], [ADD_SKU, { op: 'remove', path: '/0' }]);

  expect(result.operations.map(record => record.index)).toEqual([0, 0, 1]);
});

test('a failure carries the index of the written operation', () => {
  const result = patchValue(REQUIRES_SKU, [{}, {}], [ADD_SKU, { op: 'remove', path: '/5' }]);

  expect(result).toMatchObject({ ok: false, failedIndex: 1 });
});

test('more failing items than one validation lists are all repaired', () => {
  const result = patchValue(REQUIRES_SKU, Array(450).fill({}), [ADD_SKU]);

  expect(JSON.parse(result.resultText)).toEqual(Array(450).fill({ sku: '-' }));
});

test('the patch fails when other errors hide the failing items', () => {
  const candidate = { items: { type: 'object', required: ['sku'] } };

  const result = patchValue(candidate, [...Array(200).fill(0), {}], [ADD_SKU]);

  expect(result).toMatchObject({
    ok: false,
    failedIndex: 0,
    message: expect.stringContaining('too many errors'),
  });
});

test('a condition that is not a keyword is refused', () => {
  expect(parseConditionalPatch('[{"op":"remove","path":"/a","onlyIfFails":true}]')).toEqual({
    ok: false,
    reason: '"onlyIfFails" of operation 0 must name a keyword, such as "required".',
  });
});
