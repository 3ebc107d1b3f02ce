import { compareSchemas } from '../../../src/engine/diff/compareSchemas';
import { listSeverities } from '../../../src/engine/diff/listSeverities';
import { createPair } from './schemaPairs';

const TEXT = { type: 'string' };
const CLOSED = { additionalProperties: false };

test.each([
  ['a tightening', { maxLength: 5 }, { maxLength: 3 }, ['breaking']],
  ['a loosening', { maxLength: 3 }, { maxLength: 5 }, ['safe']],
  ['a loosening to an empty candidate', { maxLength: 3 }, {}, ['review']],
  [
    'a loosening in schemas that fail closed',
    { vendor: 1, maxLength: 3 },
    { vendor: 1, maxLength: 5 },
    ['review'],
  ],
  ['an edited pattern', { pattern: 'a' }, { pattern: 'b' }, ['review']],
  ['an added enum value', { enum: ['a'] }, { enum: ['a', 'b'] }, ['safe']],
  ['an optional property on an open object', {}, { properties: { a: TEXT } }, ['safe']],
  [
    'an optional property on a closed object',
    CLOSED,
    { ...CLOSED, properties: { a: TEXT } },
    ['safe'],
  ],
  [
    'a property removed from an open object',
    { type: 'object', properties: { a: TEXT } },
    { type: 'object' },
    ['review'],
  ],
  [
    'a property removed from a closed object',
    { ...CLOSED, properties: { a: TEXT } },
    CLOSED,
    ['breaking'],
  ],
  ['a required property', {}, { required: ['a'], properties: { a: TEXT } }, ['breaking', 'safe']],
  ['a forbidden property', {}, { properties: { a: false } }, ['breaking']],
  [
    'a type for a name that was required',
    { required: ['a'] },
    { required: ['a'], properties: { a: TEXT } },
    ['breaking'],
  ],
  [
    'a narrower member of a map',
    { additionalProperties: TEXT },
    { additionalProperties: TEXT, properties: { a: { ...TEXT, maxLength: 1 } } },
    ['breaking'],
  ],
  [
    'a property that narrows that of an allOf sibling',
    { allOf: [{ properties: { a: TEXT } }, { type: 'object' }] },
    { allOf: [{ properties: { a: TEXT } }, { type: 'object', properties: { a: { const: 'x' } } }] },
    ['breaking'],
  ],
  [
    'a property that narrows that of the same member in an allOf sibling',
    {
      allOf: [
        { required: ['a'], properties: { a: { properties: { x: TEXT } } } },
        { properties: { a: { type: 'object' } } },
      ],
    },
    {
      allOf: [
        { required: ['a'], properties: { a: { properties: { x: TEXT } } } },
        { properties: { a: { type: 'object', properties: { x: { const: 'x' } } } } },
      ],
    },
    ['breaking'],
  ],
  [
    'a property that narrows that of a branch in a sibling union',
    {
      allOf: [{ required: ['id'] }, { anyOf: [{ properties: { v: TEXT } }, { required: ['w'] }] }],
    },
    {
      allOf: [
        { required: ['id'], properties: { v: { const: 'x' } } },
        { anyOf: [{ properties: { v: TEXT } }, { required: ['w'] }] },
      ],
    },
    ['breaking'],
  ],
  [
    'a property that only another member has',
    { properties: { a: { properties: { x: TEXT } }, b: { type: 'object' } } },
    {
      properties: {
        a: { properties: { x: TEXT } },
        b: { type: 'object', properties: { x: TEXT } },
      },
    },
    ['safe'],
  ],
  [
    'a property that only another union branch has',
    { anyOf: [{ required: ['x'], properties: { a: TEXT } }, { required: ['y'] }] },
    {
      anyOf: [
        { required: ['x'], properties: { a: TEXT } },
        { required: ['y'], properties: { a: TEXT } },
      ],
    },
    ['safe'],
  ],
])('the severity of %s', (_name, baseline, candidate, expected) => {
  expect(listSeverities(compareSchemas(createPair(baseline, candidate)))).toEqual(expected);
});
