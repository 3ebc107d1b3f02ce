import { finishSlices } from '../../../src/engine/slices';
import { bundleDescription } from '../../../src/formats/description/bundleDescription';
import { readDescriptionFile } from '../../../src/formats/description/readDescriptionFile';
import { createBody, createGetItem } from '../../support/descriptionFileFixtures';

/** `rootMembers` are those of the file `api/openapi.json`. A string is the text of its file. */
function bundleFiles(rootMembers, valuesByName = {}) {
  const rootName = 'api/openapi.json';
  const root = 'swagger' in rootMembers ? rootMembers : { openapi: '3.0.3', ...rootMembers };
  const files = Object.entries({ [rootName]: root, ...valuesByName }).map(([name, value]) => ({
    name,
    text: typeof value === 'string' ? value : JSON.stringify(value),
  }));
  const description = finishSlices(readDescriptionFile(rootName, files[0].text)).value;
  const { text, problemsByReference } = bundleDescription(description, rootName, files);
  return { text, root: JSON.parse(text), problems: Array.from(problemsByReference.values()) };
}

function bundleSchema(schema, valuesByName) {
  return bundleFiles({ paths: { '/a': createGetItem(schema) } }, valuesByName);
}

function createReference(name) {
  return { $ref: `#/components/schemas/${name}` };
}

describe('a schema of another file', () => {
  test.each([
    ['Customer.json', { type: 'object' }, 'Customer.json', 'Customer'],
    ['customer.schema.json', { type: 'object' }, './customer.schema.json#', 'customer'],
    ['Bom.json', '\uFEFF{"type":"object"}', 'Bom.json', 'Bom'],
    ['Customer/index.json', { type: 'object' }, 'Customer/index.json', 'Customer'],
    ['all.json', { Customer: { type: 'object' } }, 'all.json#/Customer', 'Customer'],
    ['all.json', { $defs: { a: { $anchor: 'Tag', type: 'object' } } }, 'all.json#Tag', 'Tag'],
    ['Tag.json', { properties: { id: { type: 'object' } } }, 'Tag.json#/properties/id', 'Tag.id'],
    ['line item.json', { type: 'object' }, 'line%20item.json', 'line_item'],
    ['Tag.json', { $id: 'https://a.example/t', type: 'object' }, 'https://a.example/t', 'Tag'],
  ])('in %s becomes a named component', (fileName, value, $ref, name) => {
    const { root } = bundleSchema({ $ref }, { [`api/${fileName}`]: value });

    expect(root.paths['/a']).toEqual(createGetItem(createReference(name)));
    expect(root.components.schemas).toEqual({ [name]: { type: 'object' } });
  });

  test('takes the name that the root gives it', () => {
    const { root } = bundleFiles(
      {
        paths: { '/a': createGetItem({ $ref: 'c.json' }) },
        components: { schemas: { Customer: { $ref: 'c.json' } } },
      },
      { 'api/c.json': { type: 'object' } },
    );

    expect(root.paths['/a']).toEqual(createGetItem(createReference('Customer')));
    expect(root.components.schemas).toEqual({ Customer: { type: 'object' } });
  });

  test('takes the name that an index file gives it', () => {
    const { root } = bundleFiles(
      { components: { schemas: { $ref: 'schemas/_index.json' } } },
      {
        'api/schemas/_index.json': { Customer: { $ref: 'c.json' }, List: { $ref: 'l.json' } },
        'api/schemas/c.json': { type: 'object' },
        'api/schemas/l.json': { items: { $ref: 'c.json' } },
      },
    );

    expect(root.components.schemas).toEqual({
      Customer: { type: 'object' },
      List: { items: createReference('Customer') },
    });
  });

  test.each([[['billing', 'shipping']], [['shipping', 'billing']]])(
    'gains its directory when names clash, in the order %j',
    directories => {
      const { root } = bundleSchema(
        { anyOf: directories.map(directory => ({ $ref: `${directory}/Address.json` })) },
        { 'api/billing/Address.json': { title: 'b' }, 'api/shipping/Address.json': { title: 's' } },
      );

      expect(root.components.schemas).toEqual({
        'billing.Address': { title: 'b' },
        'shipping.Address': { title: 's' },
      });
    },
  );

  test("does not replace the root's component of the same name", () => {
    const { root } = bundleFiles(
      { components: { schemas: { Tag: { items: { $ref: 'old/Tag.json' } } } } },
      { 'api/old/Tag.json': { type: 'string' } },
    );

    expect(root.components.schemas).toEqual({
      Tag: { items: createReference('old.Tag') },
      'old.Tag': { type: 'string' },
    });
  });

  test('can be part of a cycle', () => {
    const { root } = bundleSchema(
      { $ref: 'A.json' },
      { 'api/A.json': { items: { $ref: 'B.json' } }, 'api/B.json': { not: { $ref: 'A.json' } } },
    );

    expect(root.components.schemas).toEqual({
      A: { items: createReference('B') },
      B: { not: createReference('A') },
    });
  });

  test('has its own definitions as components', () => {
    const order = { items: { $ref: '#/definitions/Line' }, definitions: { Line: { minimum: 1 } } };

    const { root } = bundleSchema({ $ref: 'Order.json' }, { 'api/Order.json': order });

    expect(root.components.schemas).toEqual({
      Order: { items: createReference('Line') },
      Line: { minimum: 1 },
    });
  });

  test('keeps the draft of its file', () => {
    const $schema = 'http://json-schema.org/draft-07/schema#';
    const file = { $schema, definitions: { Pair: { items: [{}, {}] } } };

    const { root } = bundleSchema({ $ref: 'all.json#/definitions/Pair' }, { 'api/all.json': file });

    expect(root.components.schemas).toEqual({ Pair: { $schema, items: [{}, {}] } });
  });

  test('can refer back to the root', () => {
    const { root } = bundleFiles(
      { components: { schemas: { Id: {}, List: { $ref: 'list.json' } } } },
      { 'api/list.json': { items: { $ref: 'openapi.json#/components/schemas/Id' } } },
    );

    expect(root.components.schemas.List).toEqual({ items: createReference('Id') });
  });

  test('keeps properties that are named like keywords', () => {
    const properties = { id: {}, default: { $ref: 'Tag.json' }, $ref: { type: 'string' } };

    const { root } = bundleSchema(
      { $ref: 'A.json' },
      { 'api/A.json': { properties }, 'api/Tag.json': {} },
    );

    expect(root.components.schemas.A.properties).toEqual({
      ...properties,
      default: createReference('Tag'),
    });
  });

  test('keeps a $ref in an example as data', () => {
    const schema = { example: { $ref: 'A.json' } };

    const { root } = bundleSchema({ $ref: 'A.json' }, { 'api/A.json': schema });

    expect(root.components.schemas.A).toEqual(schema);
  });

  test('keeps a number that a double would round', () => {
    const { text } = bundleSchema(
      { $ref: 'A.json' },
      { 'api/A.json': '{"const":9007199254740993}' },
    );

    expect(text).toContain('9007199254740993');
  });

  test('is found by its name when files are picked without their directories', () => {
    const { root } = bundleSchema({ $ref: './schemas/Tag.json' }, { 'Tag.json': { title: 'a' } });

    expect(root.components.schemas).toEqual({ Tag: { title: 'a' } });
  });

  test('stands under definitions in Swagger 2.0', () => {
    const paths = { '/a': { get: { responses: { 200: { schema: { $ref: 'Tag.json' } } } } } };

    const { root } = bundleFiles({ swagger: '2.0', paths }, { 'api/Tag.json': { title: 'a' } });

    expect(root.definitions).toEqual({ Tag: { title: 'a' } });
  });
});

test("a discriminator's mapping follows its files, and keeps component names", () => {
  const mapping = { cat: './Cat.json', dog: 'Dog', fish: '#/components/schemas/Dog' };

  const { root } = bundleFiles(
    { components: { schemas: { Dog: {}, Pet: { $ref: 'pets/Pet.json' } } } },
    { 'api/pets/Pet.json': { discriminator: { mapping } }, 'api/pets/Cat.json': {} },
  );

  expect(root.components.schemas).toEqual({
    Dog: {},
    Cat: {},
    Pet: { discriminator: { mapping: { ...mapping, cat: '#/components/schemas/Cat' } } },
  });
});

test('a path item is inlined, and its parameters and responses become components', () => {
  const get = {
    parameters: [{ $ref: '../parameters.json#/Limit' }],
    responses: { default: { $ref: '../Error.json' } },
  };

  const { root } = bundleFiles(
    { paths: { '/a': { $ref: 'paths/a.json', summary: 'A' } } },
    {
      'api/paths/a.json': { get },
      'api/parameters.json': { Limit: { name: 'limit', in: 'query' }, Unused: {} },
      'api/Error.json': createBody({ $ref: 'Problem.json' }),
      'api/Problem.json': {},
    },
  );

  expect(root.paths['/a']).toEqual({
    summary: 'A',
    get: {
      parameters: [{ $ref: '#/components/parameters/Limit' }],
      responses: { default: { $ref: '#/components/responses/Error' } },
    },
  });
  expect(root.components).toEqual({
    schemas: { Problem: {} },
    parameters: { Limit: { name: 'limit', in: 'query' } },
    responses: { Error: createBody(createReference('Problem')) },
  });
});

test('a map or a list in another file is inlined', () => {
  const { root } = bundleFiles(
    { paths: { $ref: 'paths.json' } },
    { 'api/paths.json': { '/a': { parameters: { $ref: 'list.json' } } }, 'api/list.json': [{}] },
  );

  expect(root.paths).toEqual({ '/a': { parameters: [{}] } });
});

test('a description that uses no other file keeps its text', () => {
  const text = '{"openapi": "3.1.0",\r\n"x-a": 1.0}';

  expect(bundleFiles({}, { 'api/openapi.json': text, 'unused.json': '{,' }).text).toBe(text);
});

test.each([
  ['Tax.json', 'api/A.json refers to Tax.json, which is not among the files. Add that file.'],
  ['B.json#/x', 'api/A.json refers to B.json#/x, but there is nothing at that location.'],
  ['Bad.json', expect.stringMatching(/^api\/Bad.json is not valid JSON at line 1, column 2/)],
])('the unresolved reference %s stays, and is named with its file', ($ref, problem) => {
  const { root, problems } = bundleSchema(
    { $ref: 'A.json' },
    { 'api/A.json': { items: { $ref } }, 'api/B.json': {}, 'api/Bad.json': '{,}' },
  );

  expect(root.components.schemas.A).toEqual({ items: { $ref } });
  expect(problems).toEqual([problem]);
});

test('an unresolved fragment of another file does not resolve against the root', () => {
  const { root } = bundleFiles(
    { components: { schemas: { Id: {}, List: { $ref: 'list.json' } } } },
    { 'api/list.json': { items: createReference('Id') } },
  );

  expect(root.components.schemas.List.items.$ref).toBe('api/list.json#/components/schemas/Id');
});

test('a path item that leads back to itself is named', () => {
  const { problems } = bundleFiles(
    { paths: { '/a': { $ref: 'a.json' } } },
    { 'api/a.json': { $ref: 'a.json' } },
  );

  expect(problems).toEqual(['api/a.json refers to a.json, which leads back to itself.']);
});

test('references that nest beyond the depth limit are refused', () => {
  const links = Array.from({ length: 300 }, (_, index) => ({ a: { $ref: `#/${index + 1}` } }));

  expect(() => bundleFiles({ info: { $ref: 'a.json#/0' } }, { 'api/a.json': links })).toThrow(
    'The references in api/a.json expand beyond the limits.',
  );
});

test.each([
  ['the $id of its target', 'customer'],
  ['the path of its target', './c.json'],
])('below an $id of the root file, a reference is found by %s', (_, $ref) => {
  const Order = { $id: 'https://a.example/schemas/order', items: { $ref } };

  const { root } = bundleFiles(
    { openapi: '3.1.0', components: { schemas: { Order } } },
    { 'api/c.json': { $id: 'https://a.example/schemas/customer', type: 'object' } },
  );

  expect(root.components.schemas).toEqual({
    Order: { ...Order, items: createReference('c') },
    c: { type: 'object' },
  });
});

test('a reference from another file to an $id of the root file becomes absolute', () => {
  const schemas = { Sku: { $id: 'https://a.example/sku' }, Item: { $ref: 'item.json' } };

  const { root } = bundleFiles(
    { openapi: '3.1.0', components: { schemas } },
    { 'api/item.json': { $id: 'https://a.example/item', items: { $ref: 'sku' } } },
  );

  expect(root.components.schemas.Item).toEqual({ items: { $ref: 'https://a.example/sku' } });
});
