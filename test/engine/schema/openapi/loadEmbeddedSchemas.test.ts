import { loadEmbeddedSchemas } from '../../../../src/engine/schema/loadEmbeddedSchemas';
import { loadComponent, refer } from './loadComponent';

const FAULTS = {
  Cycle: { allOf: [refer('Cycle')] },
  Dangling: refer('Missing'),
  Unknown: { maxWords: 1 },
};

function loadEntry(root, version, pointer) {
  const embedding = { version, messageKind: 'request' as const, entryPointers: [pointer] };
  const schemas = loadEmbeddedSchemas(root, embedding, { profile: 'subset' });
  return { schemas, entry: schemas.findEntry(pointer)! };
}

test('an entry is validated although other components are broken', () => {
  const { accepts } = loadComponent({ A: { type: 'string' }, ...FAULTS });

  expect(['a', 1].map(accepts)).toEqual([true, false]);
});

test.each([
  ['Cycle', '/components/schemas/Cycle/allOf/0/$ref'],
  ['Dangling', '/components/schemas/Dangling/$ref'],
  ['Unknown', '/components/schemas/Unknown/maxWords'],
])('an entry that reaches %s has only that problem', (name, pointer) => {
  const { unsupported } = loadComponent({
    A: { items: refer('B') },
    B: { not: refer(name) },
    ...FAULTS,
  });

  expect(unsupported).toMatchObject([{ pointer }]);
});

test('a subschema that is ignored beside $ref brings no problem', () => {
  const { unsupported } = loadComponent({
    A: { ...refer('B'), not: refer('Unknown') },
    B: {},
    ...FAULTS,
  });

  expect(unsupported).toEqual([]);
});

test('an entry lists its first 20 problems', () => {
  const allOf = Array.from({ length: 30 }, () => FAULTS.Unknown);

  expect(loadComponent({ A: { allOf } }).unsupported).toHaveLength(20);
});

test('a reference to the description itself fails closed', () => {
  expect(loadComponent({ A: { $ref: '#' } }).unsupported).toMatchObject([{ keyword: '$ref' }]);
});

test('a Swagger 2.0 parameter is a schema', () => {
  const members = { name: 'a', in: 'formData', required: true, allowEmptyValue: false };
  const parameter = { ...members, type: 'array', collectionFormat: 'csv', items: { type: 'file' } };

  const { schemas, entry } = loadEntry({ parameters: { a: parameter } }, '2.0', '/parameters/a');

  expect(schemas.listUnsupported(entry)).toEqual([]);
  expect(schemas.validator.checkInstance([1], entry)).toBe('invalid');
});

test('the description is not mutated', () => {
  const text = JSON.stringify({
    components: {
      schemas: {
        A: {
          discriminator: { propertyName: 'a' },
          required: ['id'],
          minimum: 1,
          exclusiveMinimum: true,
        },
        B: { allOf: [refer('A')], nullable: true, properties: { id: { readOnly: true } } },
        ...FAULTS,
      },
    },
  });
  const root = JSON.parse(text);

  loadEntry(root, '3.0', '/components/schemas/B');

  expect(JSON.stringify(root)).toBe(text);
});
