import { prepareDiff } from '../diff/prepared/prepareDiff';

/** `createSchema` gets a subschema that the candidate tightens. */
function listCarriedFields(createSchema: (edited: object) => object, instances: unknown[]) {
  const [baselineText, candidateText] = [9, 3].map(maxLength =>
    JSON.stringify(createSchema({ maxLength })),
  );
  const { formatted, analyzeImpact } = prepareDiff(baselineText, candidateText);
  return instances.map(instance =>
    analyzeImpact(instance, {}, false).carriedIndexes.map(index => formatted.rows[index].field),
  );
}

test('a payload does not carry the fields of the one before it', () => {
  const createSchema = edited => ({ properties: { a: edited, b: edited } });

  expect(listCarriedFields(createSchema, [{ a: '' }, { b: '' }, {}])).toEqual([['a'], ['b'], []]);
});

test.each([2, 12])('the %i fields of an item are found although each item has one', count => {
  const names = Array.from({ length: count }, (_, index) => `f${index}`);
  const createSchema = edited => ({
    items: { properties: Object.fromEntries(names.map(name => [name, edited])) },
  });

  const [fields] = listCarriedFields(createSchema, [names.map(name => ({ [name]: '' }))]);

  expect(fields).toEqual(names.map(name => `[].${name}`));
});

test('a value that fails the branch that its tag selects still carries its field', () => {
  const createBranch = (kind, name) => ({
    required: ['id'],
    properties: { kind: { const: kind }, name },
  });
  const createSchema = edited => ({
    oneOf: [createBranch('cat', edited), createBranch('dog', {})],
  });

  const instances = ['cat', 'dog'].map(kind => ({ kind, name: '' }));

  expect(listCarriedFields(createSchema, instances)).toEqual([['name'], []]);
});

test('a definition that exponentially many paths lead to is visited once', () => {
  const getReference = index => ({ $ref: `#/$defs/${index}` });
  const levels = Array.from({ length: 40 }, (_, index) => ({
    allOf: [getReference(index + 1), { ...getReference(index + 1), type: 'object' }],
  }));
  const createSchema = edited => ({
    ...getReference(0),
    $defs: { ...levels, 40: { properties: { name: edited } } },
  });

  expect(listCarriedFields(createSchema, [{}])).toEqual([[]]);
});
