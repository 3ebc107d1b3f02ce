import type { Role } from '../../../../src/engine/schema/types';
import { prepareDiff } from '../prepared/prepareDiff';
import { OPEN, TEXT } from './listRows';

const SEA = { ...OPEN, required: ['port'] };
const RAIL = { ...OPEN, required: ['station'] };

function createReference(name: string) {
  return { $ref: `#/components/schemas/${name}` };
}

/** The first of each side's components is the root. */
function listComponentRows(baseline, candidate, role: Role) {
  const [baselineSchema, candidateSchema] = [baseline, candidate].map(schemas => ({
    $schema: 'https://spec.openapis.org/oas/v3.0#schema-object',
    ...createReference(Object.keys(schemas)[0]),
    components: { schemas },
  }));
  const texts = [baselineSchema, candidateSchema].map(schema => JSON.stringify(schema));
  return prepareDiff(texts[0], texts[1], { role }).formatted.rows;
}

function createShipments(names: string[], propertyName = 'mode') {
  const Shipment = { oneOf: names.map(createReference), discriminator: { propertyName } };
  return { Shipment, Sea: SEA, Rail: RAIL };
}

test('nullable beside a reference is a row of the Type group', () => {
  const createOrder = siblings => ({
    Order: { properties: { via: { ...createReference('Sea'), ...siblings } } },
    Sea: SEA,
  });

  const rows = listComponentRows(createOrder({}), createOrder({ nullable: true }), 'outgoing');

  expect(rows).toMatchObject([
    {
      category: 'type',
      severity: 'breaking',
      field: 'Order.via',
      message: 'Can now be null',
      keyword: 'nullable',
      beforeText: null,
      afterText: 'true',
    },
  ]);
});

test.each([
  ['incoming', {}, { readOnly: true }, 'Now read-only'],
  ['incoming', { readOnly: true }, {}, 'No longer read-only'],
  ['outgoing', {}, { writeOnly: true }, 'Now write-only'],
] as const)('an %s property from %j to %j reads "%s"', (role, before, after, message) => {
  const createOrder = access => ({
    Order: { ...OPEN, properties: { id: { ...TEXT, ...access } } },
  });

  const rows = listComponentRows(createOrder(before), createOrder(after), role);

  expect(rows).toMatchObject([{ field: 'Order.id', message }]);
});

test.each([
  [['id'], { readOnly: true }, 'review', 'Now read-only'],
  [[], { readOnly: true }, 'review', 'Now read-only'],
  [['id'], { writeOnly: true }, 'breaking', 'Now write-only'],
])('with both roles and required %j, adding %j is %s', (required, access, severity, message) => {
  const createOrder = id => ({ Order: { ...OPEN, required, properties: { id } } });

  const rows = listComponentRows(createOrder(TEXT), createOrder({ ...TEXT, ...access }), 'both');

  expect(rows).toMatchObject([{ severity, message }]);
});

test.each([
  ['incoming', 'safe'],
  ['outgoing', 'breaking'],
] as const)('a new branch of an %s union with a discriminator is one %s row', (role, severity) => {
  const rows = listComponentRows(createShipments(['Sea']), createShipments(['Sea', 'Rail']), role);

  expect(rows).toMatchObject([{ severity, message: 'Can now be Rail' }]);
});

test('a discriminator that moves to another property names both', () => {
  const names = ['Sea', 'Rail'];

  const rows = listComponentRows(
    createShipments(names),
    createShipments(names, 'kind'),
    'incoming',
  );

  expect(rows).toMatchObject([
    {
      severity: 'review',
      isUnproven: true,
      message: 'Discriminator changed from “mode” to “kind”',
      beforeText: 'by "mode"',
      afterText: 'by "kind"',
    },
  ]);
});

test('a new subtype of a schema with a discriminator is safe to receive', () => {
  const Shipment = { ...OPEN, discriminator: { propertyName: 'mode' } };
  const Rail = { allOf: [createReference('Shipment'), RAIL] };
  const Sea = { allOf: [createReference('Shipment'), SEA] };

  const rows = listComponentRows({ Shipment, Sea }, { Shipment, Sea, Rail }, 'incoming');

  expect(rows).toMatchObject([{ severity: 'safe', message: 'New type “Rail”' }]);
});

function createMappedShipments(mapping) {
  const { Shipment, ...branches } = createShipments(['Sea', 'Rail']);
  return {
    Shipment: { ...Shipment, discriminator: { propertyName: 'mode', mapping } },
    ...branches,
  };
}

function createSubtypes(names: string[], discriminator?) {
  const subtypes = names.map(name => [name, { allOf: [createReference('Shipment'), SEA] }]);
  return { Shipment: { ...OPEN, discriminator }, ...Object.fromEntries(subtypes) };
}

test.each([
  ['incoming', 'breaking'],
  ['outgoing', 'review'],
] as const)('a value that leaves the mapping of an %s union is %s', (role, severity) => {
  const baseline = createMappedShipments({ sea: 'Sea' });

  const rows = listComponentRows(baseline, createMappedShipments({}), role);

  expect(rows).toMatchObject([{ severity, message: 'Type “sea” no longer selects Sea' }]);
});

test.each(['incoming', 'outgoing'] as const)(
  'a value that selects another %s branch is breaking',
  role => {
    const baseline = createMappedShipments({ freight: 'Sea' });

    const rows = listComponentRows(baseline, createMappedShipments({ freight: 'Rail' }), role);

    expect(rows).toMatchObject([{ severity: 'breaking' }]);
  },
);

test('a new discriminator that applies subtypes to requests is breaking', () => {
  const candidate = createSubtypes(['Sea'], { propertyName: 'mode' });

  const rows = listComponentRows(createSubtypes(['Sea']), candidate, 'incoming');

  expect(rows).toMatchObject([{ severity: 'breaking', direction: 'tighten' }]);
});

test('a removed subtype needs review although its parent accepts the request', () => {
  const discriminator = { propertyName: 'mode' };
  const baseline = createSubtypes(['Sea', 'Rail'], discriminator);

  const rows = listComponentRows(baseline, createSubtypes(['Sea'], discriminator), 'incoming');

  expect(rows).toMatchObject([{ severity: 'review', direction: 'loosen' }]);
});

test('a payload that names no type does not make a narrower outgoing branch breaking', () => {
  const baseline = createShipments(['Sea', 'Rail']);
  const candidate = { ...baseline, Sea: { ...SEA, required: ['port', 'vessel'] } };

  const rows = listComponentRows(baseline, candidate, 'outgoing');

  expect(rows).toMatchObject([{ severity: 'review', field: 'Sea.vessel' }]);
});
