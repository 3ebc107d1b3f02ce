import { applyPatch } from '../../../src/engine/patch/applyPatch';
import { applyValidPatch } from './validPatches';

describe.each([
  [
    'replace keeps all other bytes',
    ' { "a" : 1.0, "b":0 }\n',
    { op: 'replace', path: '/b', value: 10 },
    ' { "a" : 1.0, "b":10 }\n',
  ],
  [
    'an added member follows the indentation and line endings',
    '{\r\n\t"a": 1\r\n}',
    { op: 'add', path: '/b', value: { c: [2] } },
    '{\r\n\t"a": 1,\r\n\t"b": {\r\n\t\t"c": [\r\n\t\t\t2\r\n\t\t]\r\n\t}\r\n}',
  ],
  [
    'an added member of a minified document is minified',
    '{"a":1}',
    { op: 'add', path: '/b', value: [2, 3] },
    '{"a":1,"b":[2,3]}',
  ],
  [
    'an empty container of an indented document gains lines',
    '{\n  "a": []\n}',
    { op: 'add', path: '/a/-', value: 1 },
    '{\n  "a": [\n    1\n  ]\n}',
  ],
  [
    'a first item keeps the spacing of the array',
    '[ 1, 2 ]',
    { op: 'add', path: '/0', value: 0 },
    '[ 0, 1, 2 ]',
  ],
  [
    'removing the only member leaves no blank line',
    '{\n  "\\u0061": 1\n}',
    { op: 'remove', path: '/a' },
    '{}',
  ],
  [
    'a renamed member keeps its position',
    '{"a": 1, "b": 2}',
    { op: 'move', from: '/a', path: '/c' },
    '{"c": 1, "b": 2}',
  ],
  [
    'a moved container is indented for its new depth',
    '{\n  "a": {\n    "b": [\n      1\n    ]\n  }\n}',
    { op: 'move', from: '/a/b', path: '/b' },
    '{\n  "a": {},\n  "b": [\n    1\n  ]\n}',
  ],
  [
    'move overwrites a member',
    '{"a":{"b":1},"c":2,"d":3}',
    { op: 'move', from: '/a/b', path: '/c' },
    '{"a":{},"c":1,"d":3}',
  ],
  [
    'move overwrites an ancestor',
    '{"a":{"b":1,"c":2}}',
    { op: 'move', from: '/a/b', path: '/a' },
    '{"a":1}',
  ],
  [
    'move resolves path after the removal',
    '[7,{},{}]',
    { op: 'move', from: '/0', path: '/1/n' },
    '[{},{"n":7}]',
  ],
  [
    'moving the last item to the end changes nothing',
    '[ 1  ]',
    { op: 'move', from: '/0', path: '/-' },
    '[ 1  ]',
  ],
  [
    'copy keeps the spelling of the value',
    '[1.50e400]',
    { op: 'copy', from: '/0', path: '/-' },
    '[1.50e400,1.50e400]',
  ],
  [
    '__proto__ is an ordinary member',
    '{}',
    { op: 'add', path: '/__proto__', value: null },
    '{"__proto__":null}',
  ],
])('%s', (_title, documentText, operation, expectedText) => {
  test('in the result', () => {
    expect(applyValidPatch(documentText, [operation]).resultText).toBe(expectedText);
  });

  test('and the inverse restores the exact text', () => {
    const { resultText, inversePatchText } = applyValidPatch(documentText, [operation]);

    expect(applyValidPatch(resultText, inversePatchText).resultText).toBe(documentText);
  });
});

test.each([
  [{ op: 'add', path: '/a/-', value: 2 }, [{ op: 'remove', path: '/a/1' }]],
  [{ op: 'add', path: '/b', value: 2 }, [{ op: 'replace', path: '/b', value: 0 }]],
  [{ op: 'remove', path: '/b' }, [{ op: 'add', path: '/b', value: 0 }]],
  [{ op: 'copy', from: '/b', path: '/a/0' }, [{ op: 'remove', path: '/a/0' }]],
  [
    { op: 'move', from: '/a', path: '/b' },
    [
      { op: 'move', from: '/b', path: '/a' },
      { op: 'add', path: '/b', value: 0 },
    ],
  ],
  [{ op: 'move', from: '/b', path: '' }, [{ op: 'replace', path: '', value: { a: [1], b: 0 } }]],
  [{ op: 'test', path: '/b', value: 0 }, []],
])('the inverse of %j is %j', (operation, expectedInverse) => {
  const { inversePatchText } = applyValidPatch('{"a":[1],"b":0}', [operation]);

  expect(JSON.parse(inversePatchText)).toMatchObject(expectedInverse);
});

test('a move with empty sourceFormatting keeps the members after the one it overwrites', () => {
  const move = { op: 'move', from: '/a', path: '/b', sourceFormatting: {} };

  expect(applyValidPatch('{"a":1,"b":2,"c":3,"d":4}', [move]).resultText).toBe(
    '{"c":3,"d":4,"b":1}',
  );
});

test('a pre-state tells the string "absent" from an absent member', () => {
  const { operations } = applyValidPatch('{"a":"absent"}', [
    { op: 'copy', from: '/a', path: '/b' },
    { op: 'remove', path: '/a' },
  ]);

  expect(operations).toEqual([
    { index: 0, op: 'copy', path: '/b', from: '/a', preState: { kind: 'absent' } },
    {
      index: 1,
      op: 'remove',
      path: '/a',
      from: null,
      preState: { kind: 'value', text: '"absent"' },
    },
  ]);
});

test.each([
  [{ op: 'test', path: '/a/0', value: 5 }, 'Test failed: the value at /a/0 is 1, not 5'],
  [{ op: 'remove', path: '/b' }, 'No member "b" at the root'],
  [{ op: 'replace', path: '/constructor', value: 1 }, 'No member "constructor" at the root'],
  [{ op: 'add', path: '/a/2', value: 1 }, 'Index "2" is out of range: the array at /a has 1 item'],
  [{ op: 'remove', path: '/a/00' }, 'Index "00" has a leading zero, in the array at /a'],
  [{ op: 'remove', path: '/a/-' }, '"-" can only be the end of a destination, in the array at /a'],
  [{ op: 'remove', path: '/a/*' }, '"*" is not an index of the array at /a'],
  [{ op: 'add', path: '/a/0/x', value: 1 }, 'The value at /a/0 is not an object or an array'],
])('%j fails at its index with "%s"', (operation, message) => {
  const patchText = JSON.stringify([{ op: 'add', path: '/c', value: 1 }, operation]);

  expect(applyPatch('{"a":[1]}', patchText)).toEqual({ ok: false, failedIndex: 1, message });
});

test.each([
  ['9007199254740993.0', true],
  ['9007199254740992', false],
])('testing 2^53 + 1 against %s gives ok: %s', (valueText, ok) => {
  const patchText = `[{"op":"test","path":"","value":${valueText}}]`;

  expect(applyPatch('9007199254740993', patchText).ok).toBe(ok);
});

test('a document that does not parse fails without an index', () => {
  expect(applyPatch('[1,]', '[]')).toEqual({
    ok: false,
    failedIndex: null,
    message: 'Trailing comma (line 1, column 3 of the payload)',
  });
});
