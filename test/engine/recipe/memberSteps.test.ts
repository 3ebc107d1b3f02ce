import { getMigratedText, listUndecidedReasons, runValidRecipe } from './runValidRecipe';

const createMove = (field, to) => ({ kind: 'move', field, to }) as const;
const createSplit = (field, into) => ({ kind: 'split', field, separator: ' ', into }) as const;
const createJoin = (from, field) => ({ kind: 'join', field, separator: ' ', from }) as const;

describe('move', () => {
  test.each([
    [
      'keeps the position of a renamed member',
      '/a',
      '/x',
      '{"a": 1.10, "b": 2}',
      '{"x": 1.10, "b": 2}',
    ],
    [
      'renames a key that is spelled with an escape',
      '/a',
      '/x',
      '{"\\u0061":1,"b":2}',
      '{"x":1,"b":2}',
    ],
    ['creates missing parents', '/a', '/x/y/z', '{"a":1}', '{"x":{"y":{"z":1}}}'],
    [
      'pairs wildcards',
      '/l/*/a',
      '/l/*/b',
      '{"l":[{"a":1},{},{"a":3}]}',
      '{"l":[{"b":1},{},{"b":3}]}',
    ],
    ['nests a value under its own name', '/a', '/a/b', '{"a":1,"c":2}', '{"a":{"b":1},"c":2}'],
    ['leaves a nested value alone', '/a', '/a/b', '{"a":{"b":1}}', '{"a":{"b":1}}'],
    ['replaces an object with its only member', '/a/b', '/a', '{"a":{"b":1}}', '{"a":1}'],
    ['does nothing where the field is absent', '/a', '/x/y', '{"b":1}', '{"b":1}'],
  ])('%s', (_, field, to, payloadText, expectedText) => {
    expect(getMigratedText(payloadText, createMove(field, to))).toBe(expectedText);
  });

  test.each([
    ['/a', '/b', '{"a":1,"b":null}', '/b already has a value.'],
    ['/a/b', '/a', '{"a":{"b":1,"c":2}}', '/a already has a value.'],
    ['/l/*/a', '/a', '{"l":[{"a":1},{"a":2}]}', '/a already has a value.'],
    ['/a', '/b/c', '{"a":1,"b":2}', 'There is no object at /b to put it in.'],
    ['/l/*/a', '/m/*/a', '{"l":[{"a":1}]}', 'There is no object at /m/* to put it in.'],
    ['/l/0', '/a', '{"l":[1]}', 'It is an item of a list, not a field of an object.'],
    ['/a', null, '{"a":1}', 'No new name has been chosen for it.'],
  ])('from %s to %s is undecided in %s', (field, to, payloadText, reason) => {
    expect(listUndecidedReasons(payloadText, createMove(field, to))).toEqual([reason]);
  });
});

describe('split', () => {
  test.each([
    ['gives the last field the rest', ['/a', '/b'], '{"n":"A B  C"}', '{"a":"A","b":"B  C"}'],
    [
      'puts the parts where the field was',
      ['/a', '/b'],
      '{"x":1,"n":"A B","y":2}',
      '{"x":1,"a":"A","b":"B","y":2}',
    ],
    ['can reuse the field', ['/n', '/b'], '{"n":"A B"}', '{"n":"A","b":"B"}'],
    ['can nest the parts', ['/n/a', '/n/b'], '{"n":"A B"}', '{"n":{"a":"A","b":"B"}}'],
    ['leaves null alone', ['/a', '/b'], '{"n":null}', '{"n":null}'],
  ])('%s', (_, into, payloadText, expectedText) => {
    expect(getMigratedText(payloadText, createSplit('/n', into))).toBe(expectedText);
  });

  test('follows the indentation and line endings of the payload', () => {
    const text = getMigratedText('{\r\n\t"n": "A B"\r\n}', createSplit('/n', ['/a', '/b']));

    expect(text).toBe('{\r\n\t"a": "A",\r\n\t"b": "B"\r\n}');
  });

  test.each([
    ['{"n":"Cher"}', 'It does not have 2 parts separated by " ".'],
    ['{"n":12}', 'It is not text.'],
    ['{"n":"A B","b":"C"}', '/b already has a value.'],
  ])('is undecided in %s', (payloadText, reason) => {
    expect(listUndecidedReasons(payloadText, createSplit('/n', ['/a', '/b']))).toEqual([reason]);
  });
});

describe('join', () => {
  test.each([
    [
      'takes the position of the first field',
      ['/a', '/b'],
      '{"b":"B","x":1,"a":"A","y":2}',
      '{"x":1,"n":"A B","y":2}',
    ],
    ['can reuse one of its fields', ['/n', '/b'], '{"n":"A","b":"B"}', '{"n":"A B"}'],
    [
      'can replace the object of its fields',
      ['/n/a', '/n/b'],
      '{"n":{"a":"A","b":"B"}}',
      '{"n":"A B"}',
    ],
    ['does nothing where all fields are absent', ['/a', '/b'], '{"x":1}', '{"x":1}'],
  ])('%s', (_, from, payloadText, expectedText) => {
    expect(getMigratedText(payloadText, createJoin(from, '/n'))).toBe(expectedText);
  });

  test.each([
    ['{"b":"B"}', 'It is missing, so /n cannot be joined.'],
    ['{"a":"A","b":2}', 'It is not text, so /n cannot be joined.'],
    ['{"a":"A","b":"B","n":""}', '/n already has a value.'],
  ])('is undecided in %s', (payloadText, reason) => {
    expect(listUndecidedReasons(payloadText, createJoin(['/a', '/b'], '/n'))).toEqual([reason]);
  });
});

describe('set', () => {
  test('adds the member to the objects that lack it', () => {
    const text = getMigratedText('[{},{"a":null},3]', { kind: 'set', field: '/*/a', value: '1.0' });

    expect(text).toBe('[{"a":1.0},{"a":null},3]');
  });

  test('creates no parent', () => {
    expect(getMigratedText('{}', { kind: 'set', field: '/a/b', value: '1' })).toBe('{}');
  });

  test('without a value is undecided only where the member is missing', () => {
    const { undecided } = runValidRecipe('[{"a":1},{}]', {
      kind: 'set',
      field: '/*/a',
      value: null,
    });

    expect(undecided).toMatchObject([{ pointer: '/1/a', valueText: null }]);
  });
});

test('remove takes out the items that meet its condition', () => {
  const where = { field: '/*', equals: '"x"' };

  expect(getMigratedText('["x","y","x","x"]', { kind: 'remove', field: '/*', where })).toBe(
    '["y"]',
  );
});
