import fc from 'fast-check';
import {
  MAX_FIELD_COUNT,
  MAX_MEMBER_COUNT,
} from '../../../../src/engine/fields/addPayloadsToSurvey';
import {
  addPayloadsToFields,
  MAX_FIELD_DEPTH,
  summarizeFields,
} from '../../../../src/engine/recipe/fields/addPayloadsToFields';
import { getPropertyParameters } from '../../../support/getPropertyParameters';
import { parseValidJson } from '../../../support/parseValidJson';

const listFields = (...instances) => summarizeFields(addPayloadsToFields([], instances));
const listPointers = list => list.fields.map(field => field.pointer);
const createMap = (size, value) =>
  Object.fromEntries(Array.from({ length: size }, (_, index) => [`key${index}`, value]));

test('lists each field before its descendants, with * for items and escaped names', () => {
  const list = listFields({ items: [{ sku: 'a' }], 'a/b': 1 }, { items: [{ qty: 1 }] });

  expect(listPointers(list)).toEqual([
    '',
    '/items',
    '/items/*',
    '/items/*/sku',
    '/items/*/qty',
    '/a~1b',
  ]);
});

test('counts a payload once, however many of its items have the field', () => {
  const list = listFields([{ qty: null }, { qty: '1' }], [{ qty: 2 }], []);

  expect(list.fields.at(-1)).toEqual({
    pointer: '/*/qty',
    types: ['null', 'string', 'number'],
    payloadCount: 2,
    valueCount: 3,
    sampleText: '"1"',
  });
});

test('keeps every digit of a sample', () => {
  const list = listFields(parseValidJson('{"id":12345678901234567891}'));

  expect(list.fields[1].sampleText).toBe('12345678901234567891');
});

test('bounds an object whose keys are data, and still lists the fields after it', () => {
  const list = listFields({ byId: createMap(MAX_MEMBER_COUNT + 1, 1), total: 1 });

  expect(list.fields).toHaveLength(MAX_MEMBER_COUNT + 3);
  expect(listPointers(list)).toContain('/total');
  expect(list.isTruncated).toBe(true);
});

test('bounds a recursive structure', () => {
  const chain = Array.from({ length: 100 }).reduce(next => ({ next }), null);

  expect(listPointers(listFields(chain)).at(-1)).toBe('/next'.repeat(MAX_FIELD_DEPTH));
});

test('keeps the fields nearest to the root when there are too many', () => {
  const list = listFields({ byId: createMap(400, createMap(20, 1)), address: { city: 'Leeds' } });

  expect(list.fields).toHaveLength(MAX_FIELD_COUNT);
  expect(listPointers(list)).toContain('/address/city');
  expect(list.isTruncated).toBe(true);
});

test('gives the same list wherever the corpus is cut into chunks', () => {
  const chunk = fc.array(fc.jsonValue({ maxDepth: 3 }), { maxLength: 4 });
  fc.assert(
    fc.property(chunk, chunk, (first, second) => {
      expect(summarizeFields(addPayloadsToFields(addPayloadsToFields([], first), second))).toEqual(
        listFields(...first, ...second),
      );
    }),
    getPropertyParameters(100),
  );
});
