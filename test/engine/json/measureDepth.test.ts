import fc from 'fast-check';
import { measureDepth } from '../../../src/engine/json/parsing/scanner';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createJsonTextArbitrary } from '../../support/jsonArbitraries';

function getValueDepth(value): number {
  return typeof value === 'object' && value !== null
    ? 1 + Math.max(0, ...Object.values(value).map(getValueDepth))
    : 0;
}

test('the depth of a text is that of its value', () => {
  const property = fc.property(createJsonTextArbitrary(), text => {
    expect(measureDepth(text)).toBe(getValueDepth(JSON.parse(text)));
  });
  fc.assert(property, getPropertyParameters(300));
});

test('a deeper container counts after shallower ones', () => {
  expect(measureDepth('[[1], ["[["], [[]], [], [[[2]]], []]')).toBe(4);
});
