import { compareSchemas } from '../../../../src/engine/diff/compareSchemas';
import { listPlainUses, listSchemaRows } from '../../../../src/engine/diff/rows/listSchemaRows';
import type { Role } from '../../../../src/engine/schema/types';
import { createPair } from '../schemaPairs';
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
  const comparison = compareSchemas({ ...createPair(baselineSchema, candidateSchema), role });
  return listSchemaRows(listPlainUses(comparison, role)).rows;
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
  ['incoming', 'safe'],
  ['outgoing', 'review'],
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
