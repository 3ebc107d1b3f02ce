import { loadSide } from '../../../src/engine/api/loadSide';
import { createDiffPreparation } from '../../../src/engine/diff/prepared/createDiffPreparation';
import { getOutline } from '../../../src/engine/outline/getOutline';
import { createChangeMarker } from '../../../src/engine/outline/rows/createChangeMarker';
import { locateEntry } from '../../../src/engine/outline/search/locateEntry';
import { OUTLINE_DESCRIPTION } from '../../support/outlineFixtures';
import { formatRows, listRows, loadOutline, OPENAPI_3_0 } from '../../support/outlineSteps';
import { createOrderSchema } from '../../support/schemaOutlineFixtures';

function formatFields(schema, depth = 1) {
  const rows = listRows(loadOutline(schema), { depth });
  return formatRows(rows.filter(({ key }) => key !== '' && !key.startsWith('/definitions')));
}

function search(schema, searchText) {
  return listRows(loadOutline(schema), { searchText, groupName: 'fields' }).map(row => row.path);
}

describe('rows', () => {
  test('the fields of allOf and $ref are one list', () => {
    const $defs = { Base: { properties: { id: { type: 'string' } } } };
    const allOf = [{ $ref: '#/$defs/Base' }, { required: ['id'], properties: { size: {} } }];

    expect(formatFields({ allOf, $defs })).toEqual(['size | any', 'id | string | Required']);
  });

  test('an array lists the fields of its item', () => {
    const items = { properties: { sku: { type: 'string' } } };

    expect(formatFields({ properties: { lines: { type: 'array', items } } })).toEqual([
      'lines | array of object',
      '  sku | string',
    ]);
  });

  test('a union names its branches by their discriminator', () => {
    const { payment } = createOrderSchema().properties;

    expect(formatFields({ properties: { payment } })).toEqual([
      'payment | one of 3 | card, bank or cash, by kind',
      '  kind = card | object | 2 fields',
      '  kind = bank | object | 2 fields',
      '  kind = cash | object | 1 field',
    ]);
  });

  test('an OpenAPI discriminator lists the subtypes', () => {
    const Pet = { properties: { kind: {} }, discriminator: { propertyName: 'kind' } };
    const Cat = { allOf: [{ $ref: '#/components/schemas/Pet' }, { properties: { lives: {} } }] };
    const components = { schemas: { Pet, Cat } };

    expect(
      formatFields({ $schema: OPENAPI_3_0, $ref: '#/components/schemas/Pet', components }, 0),
    ).toEqual(['kind | any', 'kind = Cat | Cat | 2 fields']);
  });

  test('maps and tuples have a row for each of their schemas', () => {
    const properties = {
      labels: { type: 'object', additionalProperties: { type: 'string' } },
      point: { prefixItems: [{ type: 'number' }], items: { type: 'string' } },
    };

    expect(formatFields({ properties })).toEqual([
      'labels | map of string',
      '  Each field | string',
      'point | tuple',
      '  Item 1 | number',
      '  Further items | string',
    ]);
  });

  test('a condition is worded', () => {
    const schema = {
      if: { properties: { country: { const: 'DE' } }, required: ['country'] },
      then: { required: ['vatId'] },
      else: { properties: { state: {} } },
      not: { required: ['legacyId'] },
    };

    expect(formatFields(schema, 0)).toEqual([
      'When country is “DE” | requires “vatId”',
      'Unless country is “DE” | 1 field',
      'Rejected when legacyId is present',
    ]);
  });

  test.each([
    [{ properties: { a: { const: 1 } } }, [], 'When a is 1 (or absent)'],
    [{ properties: { a: { const: 1 } } }, ['a'], 'When a is 1'],
    [{ properties: { a: {}, b: false } }, [], 'When b is absent'],
    [{ properties: { a: { required: ['b'] } } }, [], 'When a condition holds'],
  ])('the test %j beside the required names %j reads "%s"', (test, required, expected) => {
    const rows = listRows(loadOutline({ required, if: test, then: {} }));

    expect(rows.at(-1).name).toBe(expected);
  });

  test.each([
    [{ if: { required: ['b'] }, then: { required: ['a'] } }, 'Required when b is present'],
    [{ if: { required: ['b'] }, else: { required: ['a'] } }, 'Required unless b is present'],
    [{ dependentRequired: { b: ['a'] } }, 'Required when “b” is present'],
    [{ oneOf: [{ required: ['a'] }, { required: ['b'] }] }, 'Required by some options'],
    [{ anyOf: [{ required: ['a'] }, { required: ['a', 'b'] }] }, 'Required by every option'],
    [{ anyOf: [{}, { if: {}, then: { required: ['a'] } }] }, 'Required in some cases'],
  ])('a field beside %j reads "%s"', (rules, expected) => {
    expect(formatFields({ properties: { a: {} }, ...rules })[0]).toBe(`a | any | ${expected}`);
  });

  test.each([
    [{ patternProperties: { '^a': { maxLength: 2 } } }, 'a | string | up to 2 characters'],
    [{ allOf: [{ additionalProperties: false }] }, 'a | not allowed'],
    [{ allOf: [{ unevaluatedProperties: false }] }, 'a | not allowed'],
    [{ additionalProperties: false, unevaluatedProperties: false }, 'a | string'],
  ])('a declared field beside %j reads "%s"', (rules, expected) => {
    expect(formatFields({ properties: { a: { type: 'string' } }, ...rules })[0]).toBe(expected);
  });

  test.each([
    [{ prefixItems: [{}], items: false }, 'tuple | no other items'],
    [{ type: 'array', contains: {} }, 'array | at least 1 matching item'],
    [
      { type: 'array', contains: {}, minContains: 0, maxContains: 2 },
      'array | 0 to 2 matching items',
    ],
    [{ type: 'integer', format: 'int32' }, 'integer | format int32'],
    [{ format: 'email' }, 'any | format email'],
    [
      { items: { properties: { b: {} }, additionalProperties: false } },
      'array of object | each item: no other fields',
    ],
    [{ anyOf: [{ type: 'string' }, { type: 'integer' }] }, 'string or integer'],
  ])('%j reads "%s"', (a, expected) => {
    expect(formatFields({ properties: { a } })[0]).toBe(`a | ${expected}`);
  });

  test('a recursive schema is expanded as far as it is asked', () => {
    expect(formatFields({ properties: { next: { $ref: '#' } } }, 2)).toEqual([
      'next | object | 1 field | recursive',
      '  next | object | 1 field | recursive',
      '    next | object | 1 field | recursive',
    ]);
  });

  test('a cycle of references ends', () => {
    expect(formatFields({ properties: { a: { anyOf: [{ $ref: '#/properties/a' }] } } })).toEqual([
      'a | any',
    ]);
  });

  test('a field named __proto__ is listed', () => {
    expect(formatFields('{"properties":{"__proto__":{"type":"string"}}}')).toEqual([
      '__proto__ | string',
    ]);
  });

  test('a long list ends in a row for the rest', () => {
    const names = Array.from({ length: 250 }, (_, index) => [`f${index}`, {}]);

    const rows = listRows(loadOutline({ properties: Object.fromEntries(names) }));

    expect(rows.at(-1)).toMatchObject({ kind: 'more', position: 201, siblingCount: 250 });
  });

  test('a keyword that fails closed is named on its field', () => {
    const rows = listRows(loadOutline({ properties: { a: { format: 'date' } } }, 'subset'));

    expect(rows[1].problem).toBe('Fails closed at “format”: Not part of the strict subset');
  });

  test('a draft marks the rows that differ from the saved text', () => {
    const savedOutline = loadOutline({ properties: { a: {}, b: {} } });
    const outline = loadOutline({ properties: { a: {}, b: { type: 'string' }, c: {} } });

    const rows = listRows(outline, { savedOutline }).slice(1);

    expect(rows.map(row => row.draftState)).toEqual([undefined, 'edited', 'new']);
  });

  test('a description starts from its operations', () => {
    const rows = listRows(loadOutline(OUTLINE_DESCRIPTION), { depth: 2 });

    expect(formatRows(rows).slice(0, 3)).toEqual([
      'GET /orders',
      '  200 response | array of Order | application/json',
      '    id | string',
    ]);
  });
});

describe('search', () => {
  test.each([
    ['name', ['customer.name', 'items[].name']],
    ['items.name', ['items[].name']],
    ['placed_at', ['placedAt']],
    ['iban', ['payment › kind = bank › iban']],
    ['title', ['category.title']],
    ['shipping zip', ['customer.billing.zip']],
  ])('"%s" finds %j', (searchText, expected) => {
    expect(search(createOrderSchema(), searchText)).toEqual(expected);
  });

  test('an exact name comes first', () => {
    expect(search({ properties: { valid: {}, idle: {}, id: {} } }, 'id')).toEqual([
      'id',
      'idle',
      'valid',
    ]);
  });

  test('a field of the named object comes first', () => {
    const contact = { properties: { email: {} } };
    const schema = {
      properties: { customers: contact, order: { properties: { customer: contact } } },
    };

    expect(search(schema, 'customer.email')).toEqual(['order.customer.email', 'customers.email']);
  });

  test('a field that is only required is found', () => {
    expect(search({ properties: { buyer: { required: ['fax'] } } }, 'fax')).toEqual(['buyer.fax']);
  });

  test('a declared field is not found again in a branch that requires it', () => {
    const schema = { properties: { fax: {} }, anyOf: [{ required: ['fax'] }, { required: ['b'] }] };

    expect(search(schema, 'fax')).toEqual(['fax']);
  });

  test('a definition that nothing uses is searched', () => {
    expect(search({ $defs: { Old: { properties: { fax: {} } } } }, 'fax')).toEqual(['Old.fax']);
  });

  test('schemas that all refer to each other list each field once', () => {
    const names = Array.from({ length: 40 }, (_, index) => `T${index}`);
    const links = Object.fromEntries(names.map(name => [name, { $ref: `#/$defs/${name}` }]));
    const $defs = Object.fromEntries(
      names.map(name => [name, { properties: { ...links, id: {} } }]),
    );

    expect(search({ $ref: '#/$defs/T0', $defs }, 'id')).toHaveLength(40);
  });

  test('a field of a description is found in its component', () => {
    expect(search(OUTLINE_DESCRIPTION, 'id')).toEqual(['Order.id']);
  });

  test('a pointer to a keyword leads to its field', () => {
    const outline = loadOutline(createOrderSchema());

    expect(locateEntry(outline, '/$defs/Item/properties/quantity/minimum').key).toBe(
      '/.items/.quantity',
    );
  });
});

describe('marks', () => {
  function listMarks(baseline, candidate, side, depth = 1) {
    const texts = { baseline: JSON.stringify(baseline), candidate: JSON.stringify(candidate) };
    const schemas = {
      profile: 'full',
      baselineText: texts.baseline,
      candidateText: texts.candidate,
    };
    const { formatted } = createDiffPreparation(schemas, name =>
      loadSide(texts[name], schemas),
    ).getDiff();
    const outline = getOutline(loadSide(texts[side], schemas));
    return listRows(outline, { depth, markChanges: createChangeMarker(outline, formatted, side) })
      .filter(row => !row.key.startsWith('/definitions'))
      .flatMap(({ name, changeIndexes, hasChangesInside, isExpanded }) => [
        ...changeIndexes.map(index => `${name}: ${formatted.rows[index].keyword}`),
        ...(hasChangesInside && !isExpanded ? [`${name}: inside`] : []),
      ]);
  }

  const orders = [createOrderSchema(), createOrderSchema({ isCandidate: true })];

  test.each(['baseline', 'candidate'])('each change is on its field in the %s', side => {
    expect(listMarks(...orders, side)).toEqual([
      'id: maxLength',
      'amount: exclusiveMinimum',
      'email: maxLength',
      'sku: required',
    ]);
  });

  test.each([
    ['not', 'Rejected when a is 2: const'],
    ['if', 'When a is 2: const'],
  ])('a change inside "%s" is on the row that words it', (keyword, expected) => {
    const wrap = value => ({
      [keyword]: { properties: { a: { const: value } }, required: ['a'] },
      then: { required: ['b'] },
    });

    expect(listMarks(wrap(1), wrap(2), 'candidate')).toEqual([expected]);
  });

  test('a collapsed row says that it has changes behind a reference', () => {
    expect(listMarks(...orders, 'candidate', 0).slice(2)).toEqual([
      'customer: inside',
      'items: inside',
    ]);
  });

  test.each([
    ['baseline', 'old: properties'],
    ['candidate', 'properties: properties'],
  ])('a removed field is marked in the %s as "%s"', (side, expected) => {
    const wrap = properties => ({ properties: { properties: { properties } } });

    expect(listMarks(wrap({ old: { type: 'string' } }), wrap({}), side)).toEqual([expected]);
  });
});
