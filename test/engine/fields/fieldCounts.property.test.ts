import fc from 'fast-check';
import { createOccurrenceFinder } from '../../../src/engine/fields/createOccurrenceFinder';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createRoot, surveyFields } from '../../support/surveyFields';

/** Few names and scalars, so that payloads share fields and values. */
const { value: VALUE } = fc.letrec(tie => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(null, true, -2, 0, 1, 1.5, '1', 'ab', '😀'),
    fc.array(tie('value'), { maxLength: 3 }),
    fc.dictionary(fc.constantFrom('a', 'b', 'next'), tie('value')),
  ),
}));
const CHUNKS = fc.array(fc.array(VALUE, { minLength: 1, maxLength: 4 }), {
  minLength: 1,
  maxLength: 3,
});

const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value);

function getTypeName(value) {
  if (Number.isInteger(value)) {
    return 'integer';
  }
  return Array.isArray(value) ? 'array' : value === null ? 'null' : typeof value;
}

/** Lists every value with its path. `getChildPrefix` is the path under which its children count. */
function listValues(value, path, getChildPrefix) {
  const prefix = getChildPrefix(path);
  const children = Object.entries(typeof value === 'object' ? (value ?? {}) : {});
  return [
    { path, prefix, value },
    ...children.flatMap(([name, child]) => {
      const suffix = Array.isArray(value) ? '[]' : `${prefix === '' ? '' : '.'}${name}`;
      return listValues(child, prefix + suffix, getChildPrefix);
    }),
  ];
}

function getRange(numbers) {
  return numbers.length === 0 ? null : { min: Math.min(...numbers), max: Math.max(...numbers) };
}

function countNaively(payloadValues, path) {
  const allValues = payloadValues.flat();
  const values = allValues.filter(entry => entry.path === path).map(entry => entry.value);
  const types = values.map(getTypeName);
  const numberRange = getRange(values.filter(value => typeof value === 'number'));
  const strings = values.filter(value => typeof value === 'string');
  const parentPath = path.replace(/\.?\w+$/, '');
  const parents = allValues.filter(({ prefix, value }) => prefix === parentPath && isObject(value));
  return {
    path,
    parentCount: parentPath === path ? 0 : parents.length,
    statistics: {
      payloadCount: payloadValues.filter(list => list.some(entry => entry.path === path)).length,
      valueCount: values.length,
      typeCounts: [...new Set(types)].map(type => ({
        type,
        count: types.filter(other => other === type).length,
      })),
      numberRange: numberRange && { min: String(numberRange.min), max: String(numberRange.max) },
      lengthRange: getRange(strings.map(text => [...text].length)),
      itemCountRange: getRange(values.filter(Array.isArray).map(items => items.length)),
      distinctCount: new Set(values.filter(value => value === null || typeof value !== 'object'))
        .size,
    },
  };
}

describe.each([
  ['without a schema', {}, path => path],
  [
    'with a recursive schema',
    { properties: { next: { $ref: '#' } } },
    path => (path === 'next' ? '' : path),
  ],
])('%s', (_name, schema, getChildPrefix) => {
  const listPayloadValues = chunks =>
    chunks.flat().map(payload => listValues(payload, '', getChildPrefix));
  const listSeenEntries = chunks =>
    surveyFields(schema, ...chunks).entries.filter(entry => entry.statistics !== null);

  test('the statistics equal a naive count, wherever the corpus is cut into chunks', () => {
    fc.assert(
      fc.property(CHUNKS, chunks => {
        const payloadValues = listPayloadValues(chunks);
        const paths = [...new Set(payloadValues.flat().map(entry => entry.path))].sort();

        const entries = listSeenEntries(chunks).sort((left, right) =>
          left.path < right.path ? -1 : 1,
        );

        expect(entries).toMatchObject(paths.map(path => countNaively(payloadValues, path)));
      }),
      getPropertyParameters(100),
    );
  });

  test('the payloads behind each count add up to that count', () => {
    fc.assert(
      fc.property(CHUNKS, chunks => {
        const root = createRoot(schema);
        const payloads = chunks.flat();
        for (const { steps, statistics, parentCount } of listSeenEntries(chunks)) {
          const find = filter =>
            payloads
              .map(createOccurrenceFinder(root, root.getDescendant(steps), filter))
              .filter(Boolean);
          const count = filter => find(filter).reduce((sum, { count }) => sum + count, 0);

          expect(find({ kind: 'present' })).toHaveLength(statistics.payloadCount);
          expect(find({ kind: 'absent' })).toHaveLength(payloads.length - statistics.payloadCount);
          if (parentCount > 0) {
            expect(count({ kind: 'partial' })).toBe(parentCount - statistics.valueCount);
          }
          for (const { valueText, count: expectedCount } of statistics.values) {
            expect(count({ kind: 'value', valueText })).toBe(expectedCount);
          }
        }
      }),
      getPropertyParameters(50),
    );
  });
});
