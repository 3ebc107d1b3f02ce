import fc from 'fast-check';
import { collapseArrayIndices } from '../../../src/engine/causes/collapseArrayIndices';
import { formatPointer } from '../../../src/engine/pointer/formatPointer';
import { getPropertyParameters } from '../../support/getPropertyParameters';

test('array indices become *', () => {
  expect(collapseArrayIndices({ 'a/b': [[], [1]] }, '/a~1b/1/0')).toBe('/a~1b/*/*');
});

test('a member named like an index is kept', () => {
  expect(collapseArrayIndices({ 404: [1] }, '/404/0')).toBe('/404/*');
});

test('a pointer through objects only is its own pattern', () => {
  const property = fc.property(fc.array(fc.stringMatching(/^[a1~/]{0,3}$/)), names => {
    const instance = names.reduceRight((value, name) => ({ [name]: value }), null);
    const pointer = formatPointer(names);

    expect(collapseArrayIndices(instance, pointer)).toBe(pointer);
  });
  fc.assert(property, getPropertyParameters(100));
});
