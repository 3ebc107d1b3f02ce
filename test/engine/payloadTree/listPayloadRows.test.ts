import fc from 'fast-check';
import { listPayloadRows } from '../../../src/engine/payloadTree/listPayloadRows';
import { parsePayloadTree } from '../../../src/engine/payloadTree/PayloadNode';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { listPointers } from '../../support/listPointers';

function listRows(text: string, expansion = {}) {
  const { root } = parsePayloadTree(text);
  return listPayloadRows(root, { expanded: [], revealedPointer: null, ...expansion });
}

const listKeys = (text: string, expansion = {}) =>
  listRows(text, expansion).rows.map(row => row.key);

const createArrayText = (length: number) => JSON.stringify(Array.from({ length }, (_, i) => i));

test('members keep the order of the text, also when their names are numbers', () => {
  expect(listKeys('{"b":0,"10":0,"2":0}')).toEqual(['/b', '/10', '/2']);
});

test.each(['1.50', '1E+400', '12345678901234567891', '-0', '"caf\\u00e9"'])(
  'the row of %s keeps its spelling',
  valueText => {
    expect(listRows(`{"a": ${valueText} }`).rows[0].text).toBe(valueText);
  },
);

test('a member named __proto__ is a member like any other', () => {
  const { rows } = listRows('{"__proto__":{"a":1}}', { expanded: ['/__proto__'] });

  expect(rows.map(({ key, text }) => [key, text])).toEqual([
    ['/__proto__', ''],
    ['/__proto__/a', '1'],
  ]);
});

test.each([' 7 ', '{}', '[]'])('the root %j has a row of its own', text => {
  expect(listRows(text).rows).toMatchObject([{ key: '', name: null }]);
});

test.each([
  ['{"age":40,"name":"Sample Buyer","id":"c_1"}', 'Sample Buyer · c_1', 3],
  ['{"id":"o_1","payment":{"total":12.50}}', 'o_1 · 12.50', 2],
  ['[1.50, "a", null, 4]', '1.50, "a", null, …', 4],
  ['[{"id":1}]', '', 1],
])('the collapsed %s is summarized as %j', (valueText, text, childCount) => {
  expect(listRows(`{"a":${valueText}}`).rows[0]).toMatchObject({ text, childCount });
});

test('a collapsed list of tokens shows none of them', () => {
  expect(listRows('{"tokens":["abc"]}').rows[0].text).toBe('');
});

test('a row limit expands the outer rows that fit', () => {
  const text = '{"a":[1,2,3,4],"b":{"c":{"d":1,"e":2}}}';

  expect(listKeys(text, { expanded: 4 })).toEqual(['/a', '/b', '/b/c']);
});

describe('a large container', () => {
  test('lists ranges instead of 100,000 items', () => {
    const { rows } = listRows(createArrayText(100_000));

    expect(rows).toHaveLength(100);
    expect(rows[99]).toMatchObject({ kind: 'range', startIndex: 99_000, endIndex: 100_000 });
  });

  test('names the first and the last member of each range', () => {
    const members = Array.from({ length: 250 }, (_, index) => [`k${index}`, 0]);

    const { rows } = listRows(JSON.stringify(Object.fromEntries(members)));

    expect(rows.map(row => row.names)).toEqual([
      ['k0', 'k99'],
      ['k100', 'k199'],
      ['k200', 'k249'],
    ]);
  });

  test.each([200, 201, 1000, 20_001])('of %i items reaches each item once', length => {
    const { rows } = listRows(createArrayText(length), { expanded: Infinity });

    const names = rows.filter(row => row.kind === 'value').map(row => row.name);
    expect(names).toEqual(Array.from({ length }, (_, index) => index));
  });

  test('expands only the ranges around a revealed item', () => {
    const { rows } = listRows(createArrayText(100_000), { revealedPointer: '/54321' });

    expect(rows).toHaveLength(210);
    expect(rows.find(row => row.key === '/54321')).toMatchObject({ text: '54321', depth: 2 });
  });
});

test('a pointer without a value reveals its nearest ancestor', () => {
  expect(listRows('{"a":{"b":[1]}}', { revealedPointer: '/a/b/7/c' }).revealedKey).toBe('/a/b');
});

test('a value at the depth limit can be revealed', () => {
  const text = `${'['.repeat(256)}7${']'.repeat(256)}`;

  const { rows } = listRows(text, { revealedPointer: '/0'.repeat(256) });

  expect(rows[255]).toMatchObject({ text: '7', depth: 255 });
});

test('a member with a name of a megabyte does not repeat it for each child', () => {
  const { rows } = listRows(`{"${'k'.repeat(1e6)}":[1,2]}`, { expanded: Infinity });

  expect(rows).toMatchObject([{ name: `${'k'.repeat(80)}…`, childCount: 2 }]);
});

test('a fully expanded tree has one row for each value, with its source text', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue({ maxDepth: 4 }), { minLength: 1 }), value => {
      const text = JSON.stringify(value, null, 1);

      const { rows } = listRows(text, { expanded: Infinity });

      expect(rows.map(row => row.key).sort()).toEqual(listPointers(value).filter(Boolean).sort());
      for (const { sourceRange } of rows) {
        expect(() =>
          JSON.parse(text.slice(sourceRange.startOffset, sourceRange.endOffset)),
        ).not.toThrow();
      }
    }),
    getPropertyParameters(100),
  );
});
