import {
  addPayloadsToSurvey,
  MAX_FIELD_COUNT,
} from '../../../src/engine/fields/addPayloadsToSurvey';
import { listFieldEntries, MAX_UNSEEN_COUNT } from '../../../src/engine/fields/listFieldEntries';
import {
  MAX_DISTINCT_COUNT,
  MAX_TOTAL_VALUE_LENGTH,
} from '../../../src/engine/fields/StatisticsCollector';
import { parseValidJson } from '../../support/parseValidJson';
import { createRoot, surveyFields } from '../../support/surveyFields';

const listPaths = (entries, isListed) => entries.filter(isListed).map(entry => entry.path);
const listSeenPaths = ({ entries }) => listPaths(entries, entry => entry.statistics).slice(1);
const listUnseenPaths = ({ entries }) => listPaths(entries, entry => !entry.statistics);
const findEntry = ({ entries }, path) => entries.find(entry => entry.path === path);
const createObject = (size, createValue) =>
  Object.fromEntries(Array.from({ length: size }, (_, index) => [`k${index}`, createValue()]));

const TREE_SCHEMA = { properties: { name: {}, note: {}, children: { items: { $ref: '#' } } } };

describe('the fields of payloads', () => {
  test.each([
    ['items', {}, [{ id: 1 }], ['[]', '[].id']],
    ['unusual names', {}, { 'a.b': 1, '*': 2, '': 3 }, ['["a.b"]', '["*"]', '[""]']],
    ['__proto__', {}, JSON.parse('{"__proto__":{"a":1}}'), ['__proto__', '__proto__.a']],
    ['a tuple', { prefixItems: [{}, {}] }, [1, 'a', null, null], ['[0]', '[1]', '[]']],
    [
      'a map beside a named field',
      { properties: { total: {} }, additionalProperties: { type: 'object' } },
      { total: 1, red: { count: 1 }, green: { count: 2 } },
      ['total', '*', '*.count'],
    ],
    [
      'a name that no pattern matches',
      { patternProperties: { '^x-': { type: 'integer' } } },
      { 'x-a': 1, 'x-b': 2, other: 3 },
      ['*', 'other'],
    ],
    ['an open object', { additionalProperties: true }, { a: 1, b: 2 }, ['a', 'b']],
    ['names that are IDs', {}, { 7: 1, ord_10482: 1, '2026-11-03': 1, sha256: 1 }, ['*', 'sha256']],
    ['a declared name of digits', { properties: { 404: {} } }, { 404: 1 }, ['404']],
  ])('the paths of %s', (_name, schema, instance, expectedPaths) => {
    expect(listSeenPaths(surveyFields(schema, [instance]))).toEqual(expectedPaths);
  });

  test('a range keeps the digits that a double would round, across chunks', () => {
    const [first, second, third] = ['02', '01', '03'].map(digits =>
      parseValidJson(`[123456789012345678${digits}]`),
    );

    const { statistics } = findEntry(surveyFields({}, [first], [second, third]), '[]');

    expect(statistics.numberRange).toEqual({
      min: '12345678901234567801',
      max: '12345678901234567803',
    });
  });

  test('two spellings of a number are one value', () => {
    const instance = parseValidJson('[1, 1.0, 1e400, 10e399, "1"]');

    expect(findEntry(surveyFields({}, [instance]), '[]').statistics.distinctCount).toBe(3);
  });

  test('one string that is no date ends the range of days', () => {
    const list = surveyFields({}, [['2026-01-02', 'soon']], [['2026-01-03']]);

    expect(findEntry(list, '[]').statistics.dayRange).toBeNull();
  });

  test('too many distinct values are not counted', () => {
    const numbers = Array.from({ length: MAX_DISTINCT_COUNT + 1 }, (_, index) => index);

    const { statistics } = findEntry(surveyFields({}, [numbers], [[0]]), '[]');

    expect(statistics).toMatchObject({ values: null, distinctCount: null });
  });

  test('values that are too long together are not counted', () => {
    const texts = Array.from({ length: MAX_TOTAL_VALUE_LENGTH / 100 }, (_, index) =>
      String(index).padEnd(100),
    );

    const { statistics } = findEntry(surveyFields({}, [texts], [['a']]), '[]');

    expect(statistics).toMatchObject({ values: null, distinctCount: null });
  });
});

describe('the fields of schemas', () => {
  test.each([
    [
      'each use of a definition',
      {
        properties: { billing: { $ref: '#/$defs/a' }, shipping: { $ref: '#/$defs/a' } },
        $defs: { a: { properties: { city: {} } } },
      },
      { billing: { city: 'Leeds' } },
      ['shipping', 'shipping.city'],
    ],
    [
      'every branch, with a shared name once',
      { oneOf: [{ properties: { a: {}, id: {} } }, { properties: { b: {}, id: {} } }] },
      { a: 1 },
      ['id', 'b'],
    ],
    ['the items of an empty array', { items: { properties: { a: {} } } }, [], ['[].a']],
    ['the values of a map', { additionalProperties: { properties: { a: {} } } }, {}, ['*.a']],
    ['the scalars of an empty array', { items: { type: 'string' } }, [], ['[]']],
    ['the scalars of an empty map', { additionalProperties: { type: 'string' } }, {}, ['*']],
    ['the end of a tuple', { prefixItems: [{ type: 'string' }, { type: 'null' }] }, ['a'], ['[1]']],
    ['a name that is only required', { required: ['a'] }, {}, ['a']],
    ['no forbidden name', { properties: { a: false } }, {}, []],
    ['no name that is only tested', { not: { required: ['a'] }, if: { required: ['b'] } }, {}, []],
    ['a recursive schema once', TREE_SCHEMA, {}, ['name', 'note', 'children', 'children[]']],
  ])('never seen: %s', (_name, schema, instance, expectedPaths) => {
    expect(listUnseenPaths(surveyFields(schema, [instance]))).toEqual(expectedPaths);
  });

  test('the values inside a recursion count for the field that it repeats', () => {
    const tree = { name: 'a', children: [{ name: 'b', children: [{ note: 'c' }] }] };

    const list = surveyFields(TREE_SCHEMA, [tree]);

    expect(findEntry(list, 'children[]').repeatedPath).toBe('');
    expect(findEntry(list, 'name')).toMatchObject({
      parentCount: 3,
      statistics: { valueCount: 2 },
    });
    expect(listUnseenPaths(list)).toEqual([]);
  });

  test.each([
    ['oneOf', ['id']],
    ['allOf', []],
  ])('a name in two subschemas of %s may leave one unreached: %j', (keyword, expectedPaths) => {
    const schema = { [keyword]: [{ properties: { id: {}, a: {} } }, { properties: { id: {} } }] };

    const { entries } = surveyFields(schema, [{ id: 1, a: 1 }]);

    expect(listPaths(entries, entry => entry.isDeclaredByBranches)).toEqual(expectedPaths);
  });

  test('each field names the sides that declare it', () => {
    const root = createRoot({ properties: { a: {}, b: {} } }, { properties: { b: {}, c: {} } });

    const { entries } = listFieldEntries(root, addPayloadsToSurvey([], root, [{ d: 1 }]));

    expect(entries.slice(1).map(({ path, declaredSides }) => [path, declaredSides])).toEqual([
      ['d', []],
      ['a', ['baseline']],
      ['b', ['baseline', 'candidate']],
      ['c', ['candidate']],
    ]);
  });
});

describe('limits', () => {
  test('a schema with 2^30 paths lists the nearest, and says that it stopped', () => {
    const getReference = level => ({ $ref: `#/$defs/${level}` });
    const $defs = Array.from({ length: 30 }, (_, level) => ({
      properties: { left: getReference(level + 1), right: getReference(level + 1) },
    }));

    const list = surveyFields({ ...getReference(0), $defs: { ...$defs, 30: {} } }, [{}]);

    expect(listUnseenPaths(list)).toHaveLength(MAX_UNSEEN_COUNT);
    expect(listUnseenPaths(list).slice(0, 3)).toEqual(['left', 'right', 'left.left']);
    expect(list.areUnseenFieldsTruncated).toBe(true);
  });

  test('a field that the limit cuts is not called never seen', () => {
    const schema = { properties: createObject(MAX_FIELD_COUNT + 10, () => ({})) };

    const list = surveyFields(schema, [createObject(MAX_FIELD_COUNT + 10, () => 1)]);

    expect(listUnseenPaths(list)).toEqual([]);
    expect(list.areSeenFieldsTruncated).toBe(true);
  });
});
