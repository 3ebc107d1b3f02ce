import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { encodeCause } from '../../../src/engine/causes/findCauses';
import {
  adaptCaptureOptions,
  DEFAULT_CAPTURE_OPTIONS,
} from '../../../src/formats/capture/defaultCaptureOptions';
import { getDiffImpact } from '../../../src/models/diffImpact';
import { countVerdicts, isChecked } from '../../../src/models/replay';
import { ROLES } from '../../../src/models/roles';
import { importCapture } from '../../../src/store/imports/importCapture';
import { runReplay } from '../../../src/store/replay/runReplay';
import { updateSchemaOptions } from '../../../src/store/schemas/updateSchemaOptions';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createHar } from '../../support/harFixtures';
import { createCall, SHOP_API } from '../../support/replayApiFixtures';
import { getWorkspace } from '../../support/startStore';
import { startScanApp } from './scanHarness';

jest.setTimeout(60_000);

const ORDER_SCHEMAS = {
  baseline: JSON.stringify({
    required: ['amount'],
    properties: {
      amount: { type: 'number' },
      note: { type: 'string', minLength: 1 },
      items: { items: { type: 'object' } },
      tags: { additionalProperties: { type: ['string', 'number'] } },
      payment: { anyOf: [{ type: 'null' }, { required: ['card'] }] },
    },
  }),
  candidate: JSON.stringify({
    properties: {
      amount: { type: 'number', exclusiveMinimum: 0 },
      note: { type: 'string', maxLength: 2 },
      items: { items: { type: 'object', required: ['sku'] } },
      tags: { additionalProperties: { type: 'string' } },
      payment: { anyOf: [{ type: 'null' }, { required: ['card', 'expiry'] }] },
    },
  }),
};

// Characters of two, three and four bytes, and those that delimit records.
const textArbitrary = fc.string({
  unit: fc.constantFrom('é', '€', '🚚', '\r\n', '"', '\\', '}', ']', ','),
  maxLength: 4,
});

const orderArbitrary = fc.record(
  {
    amount: fc.constantFrom(5, 0, '5'),
    note: textArbitrary,
    items: fc.array(fc.constantFrom({ sku: '€' }, {}), { maxLength: 3 }),
    tags: fc.dictionary(fc.constantFrom('é', '🚚', '0'), fc.oneof(textArbitrary, fc.nat(9))),
    payment: fc.constantFrom(null, { card: 1 }, { card: 1, expiry: 2 }, {}),
  },
  { requiredKeys: [] },
);

const callArbitrary = fc.oneof(
  orderArbitrary.map(request => createCall('POST /orders', { request })),
  fc
    .tuple(
      fc.constantFrom('/orders/1', '/customers/7', '/coupons', '/reports/2026', '/carts/1'),
      fc.record(
        { id: fc.nat(9), status: fc.constantFrom('paid', 'on_hold'), email: textArbitrary },
        { requiredKeys: [] },
      ),
    )
    .map(([path, response]) => createCall(`GET ${path}`, { response })),
);

const settingsArbitrary = fc.record({
  chunkBytes: fc.oneof(fc.integer({ min: 1, max: 64 }), fc.integer({ min: 65, max: 2000 })),
  workerCount: fc.integer({ min: 1, max: 4 }),
  lineBreak: fc.constantFrom('\r\n', '\n'),
  isGzipped: fc.boolean(),
});

const formatIndented = value => JSON.stringify(value, null, 1);
const createList = arbitrary => fc.array(arbitrary, { minLength: 2, maxLength: 25, size: 'max' });

const PLAIN_FILES = [
  {
    name: 'orders.jsonl',
    textArbitrary: createList(
      fc.oneof(
        { weight: 5, arbitrary: orderArbitrary.map(order => JSON.stringify(order)) },
        {
          weight: 1,
          arbitrary: fc.constantFrom('', '{"é":', '{"a":1,"a":2}', '{"amount":1e-400}'),
        },
      ),
    ).map(lines => ['{}', '{}', ...lines].join('\n')),
  },
  {
    name: 'values.json',
    textArbitrary: createList(orderArbitrary).map(orders => orders.map(formatIndented).join('\n')),
  },
  { name: 'array.json', textArbitrary: createList(orderArbitrary).map(formatIndented) },
  {
    name: 'envelopes.jsonl',
    envelopePointer: '/body',
    textArbitrary: createList(
      fc.record(
        { body: fc.oneof(orderArbitrary, orderArbitrary.map(formatIndented)) },
        { requiredKeys: [] },
      ),
    ).map(envelopes => envelopes.map(envelope => JSON.stringify(envelope)).join('\n')),
  },
];

function countBy(items, getKey, getCount = () => 1) {
  const counts = {};
  items.forEach(item => (counts[getKey(item)] = (counts[getKey(item)] ?? 0) + getCount(item)));
  return counts;
}

function describeScan(summary) {
  return {
    counts: summary.counts,
    checkedCounts: summary.checkedCounts,
    newlyFailingCount: summary.newlyFailingCount,
    outgoingCounts: summary.outgoingCounts,
    causes: countBy(
      summary.causes.filter(cause => !cause.isRouteRemoved),
      encodeCause,
      cause => cause.payloadCount,
    ),
    operations: summary.operations
      .map(({ route, counts }) => [JSON.stringify(route), counts])
      .sort(),
    changeImpacts: summary.changeImpacts,
    regressionGroups: countBy(
      summary.regressionGroups,
      group => `${group.isOutgoing} ${group.entryIndexes}`,
      group => group.count,
    ),
  };
}

function describeReplay({ run, results, causes }) {
  const { checkedCounts, newlyFailingCount, outgoingCounts } = run.findings;
  const outgoingIds = new Set(
    results.filter(({ role }) => role !== 'incoming').map(({ payloadId }) => payloadId),
  );
  const routes = new Set(results.flatMap(({ route }) => (route ? JSON.stringify(route) : [])));
  const listVerdicts = route =>
    results.filter(result => JSON.stringify(result.route) === route).map(({ verdict }) => verdict);
  return {
    counts: run.counts,
    checkedCounts,
    newlyFailingCount,
    outgoingCounts: { regression: outgoingCounts.regression, recovered: outgoingCounts.recovered },
    causes: countBy(causes, encodeCause, cause => cause.payloadCount),
    operations: Array.from(routes, route => [route, countVerdicts(listVerdicts(route))]).sort(),
    changeImpacts: Object.entries(getDiffImpact(results.filter(isChecked)))
      .map(([entryIndex, impact]) => ({
        entryIndex: Number(entryIndex),
        brokenCount: impact.brokenPayloadIds.length,
        affectedCount: impact.affectedPayloadIds.length,
        incomingBrokenCount: impact.incomingBrokenCount,
        outgoingRecoveredCount: impact.outgoingRecoveredCount,
        outgoingAffectedCount: impact.affectedPayloadIds.filter(id => outgoingIds.has(id)).length,
      }))
      .filter(({ affectedCount }) => affectedCount > 0),
    regressionGroups: countBy(
      results.filter(({ verdict, isAttributed }) => verdict === 'regression' && isAttributed),
      result => `${result.role === 'outgoing'} ${result.entryIndexes}`,
    ),
  };
}

/** Scans `text`, and then imports and replays it in the same project. */
async function expectScanToEqualReplay({ schemas, role, name, text, options, settings }) {
  const { chunkBytes, workerCount, lineBreak, isGzipped } = settings;
  const { store, services, projectId, scanFile } = await startScanApp(schemas, workerCount);
  await store.dispatch(updateSchemaOptions({ projectId, role })).unwrap();
  const content = text.replaceAll('\n', lineBreak);
  const summary = isGzipped
    ? await scanFile(gzipSync(content), { name: `${name}.gz`, options, chunkBytes })
    : await scanFile(content, { name, options, chunkBytes });

  const files = [services.fileService.copyFile({ name, content })];
  const imported = await store.dispatch(importCapture({ projectId, files, options })).unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();

  expect(summary.completeness).toEqual({ status: 'complete' });
  expect(summary.skipGroups).toEqual(imported.skipGroups);
  expect(describeScan(summary)).toEqual(describeReplay(getWorkspace(store).replay));
}

test.each(PLAIN_FILES)(
  'a scan of $name equals a replay of its records, for any chunk size and worker count',
  ({ name, envelopePointer = '', ...file }) =>
    fc.assert(
      fc.asyncProperty(
        file.textArbitrary,
        fc.constantFrom(...ROLES),
        settingsArbitrary,
        (text, role, settings) => {
          const options = { ...DEFAULT_CAPTURE_OPTIONS, envelopePointer };
          const schemas = ORDER_SCHEMAS;
          return expectScanToEqualReplay({ schemas, role, name, text, options, settings });
        },
      ),
      getPropertyParameters(12),
    ),
);

test('a scan of a HAR file equals a replay of its calls, for any chunk size and worker count', () =>
  fc.assert(
    fc.asyncProperty(createList(callArbitrary), settingsArbitrary, (calls, settings) =>
      expectScanToEqualReplay({
        schemas: SHOP_API,
        role: 'incoming',
        name: 'traffic.har',
        text: createHar(calls),
        options: adaptCaptureOptions(DEFAULT_CAPTURE_OPTIONS, true),
        settings: { ...settings, chunkBytes: settings.chunkBytes + 16 },
      }),
    ),
    getPropertyParameters(12),
  ));
