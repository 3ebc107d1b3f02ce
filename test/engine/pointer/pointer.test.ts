import fc from 'fast-check';
import { formatPointer } from '../../../src/engine/pointer/formatPointer';
import { getValueAtPointer } from '../../../src/engine/pointer/getValueAtPointer';
import { locatePointer, locatePointers } from '../../../src/engine/pointer/locatePointer';
import { parsePointer } from '../../../src/engine/pointer/parsePointer';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createJsonTextArbitrary } from '../../support/jsonArbitraries';
import { listPointers } from '../../support/listPointers';

test.each([
  ['', []],
  ['/', ['']],
  ['/a~1b/m~0n/~01', ['a/b', 'm~n', '~1']],
  ['a', null],
  ['/a~2', null],
  ['/a~', null],
])('parsePointer(%j) is %j', (pointer, expected) => {
  expect(parsePointer(pointer)).toEqual(expected);
});

test('formatPointer escapes each token', () => {
  expect(formatPointer(['a/b', 0, '~1'])).toBe('/a~1b/0/~01');
});

describe.each(['/b', '/constructor', '/a/1', '/a/00', '/a/-', '/a/length', '/a/0/0', 'a'])(
  'the pointer %s into {"a":["x"]}',
  pointer => {
    test('has no value', () => {
      expect(getValueAtPointer({ a: ['x'] }, pointer)).toBeUndefined();
    });

    test('has no location', () => {
      expect(locatePointer('{"a":["x"]}', pointer)).toBeNull();
    });
  },
);

test('locatePointer gives the ranges of the key and the value', () => {
  expect(locatePointer('[0, {"a/b": [1]}]', '/1/a~1b')).toEqual({
    keyRange: { startOffset: 5, endOffset: 10 },
    valueRange: { startOffset: 12, endOffset: 15 },
  });
});

test('the located text of every pointer is the value at that pointer', () => {
  const property = fc.property(createJsonTextArbitrary(), text => {
    const root = JSON.parse(text);
    const pointers = listPointers(root);

    const values = locatePointers(text, pointers).map(location =>
      JSON.parse(text.slice(location?.valueRange.startOffset, location?.valueRange.endOffset)),
    );

    expect(values).toEqual(pointers.map(pointer => getValueAtPointer(root, pointer)));
  });
  fc.assert(property, getPropertyParameters(200));
});
