import fc from 'fast-check';
import { parseConditionalPatch } from '../../../src/engine/draftPatch/parseConditionalPatch';
import { applyPatch } from '../../../src/engine/patch/applyPatch';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { applyDraft } from './draftHarness';

const REQUIRES_SKU = { items: { required: ['sku'] } };
const ADD_SKU = { op: 'add', path: '/*/sku', value: '-', onlyIfFails: 'required' };

function patchValue(candidate: unknown, payload: unknown, operations: unknown[]) {
  return applyDraft(candidate, payload, JSON.stringify(operations));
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

test('a failing item behind many other errors is repaired', () => {
  const candidate = { items: { type: 'object', required: ['sku'] } };

  const result = patchValue(candidate, [...Array(6000).fill(0), {}], [ADD_SKU]);

  expect(JSON.parse(result.resultText).at(-1)).toEqual({ sku: '-' });
});

test('an item that lacks only another member does not get this one', () => {
  const result = patchValue({ items: { required: ['name'] } }, [{}], [ADD_SKU]);

  expect(result.resultText).toBe('[{}]');
});

test('a move to a missing member skips an item without the source', () => {
  const operation = { op: 'move', from: '/*/code', path: '/*/sku', onlyIfFails: 'required' };

  const result = patchValue(REQUIRES_SKU, [{}, { code: 1 }], [operation]);

  expect(result.resultText).toBe('[{},{"sku":1}]');
});

test('a pointer selects the failures of one keyword among those with its name', () => {
  const candidate = { prefixItems: [{ required: ['sku'] }], items: { required: ['sku'] } };

  const result = patchValue(candidate, [{}, {}], [{ ...ADD_SKU, onlyIfFails: '/items/required' }]);

  expect(result.resultText).toBe('[{},{"sku":"-"}]');
});

test('a condition that is not a keyword is refused', () => {
  expect(parseConditionalPatch('[{"op":"remove","path":"/a","onlyIfFails":true}]')).toEqual({
    ok: false,
    reason: '"onlyIfFails" of operation 0 must name a keyword, such as "required".',
  });
});
