import fc from 'fast-check';
import { applyPatch as applyPeerPatch } from 'fast-json-patch';
import { gzipSync, strToU8 } from 'fflate';
import { applyPatch } from '../../../src/engine';
import { countDiscardedValues } from '../../../src/models/fileMigration';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createJsonTextArbitrary } from '../../support/jsonArbitraries';
import { startMigrationHarness } from './migrationHarness';

const LOG = '{ "id": "12", "n": 1.10 }\r\n{"id":"007"}\r\n{"id":\r\n{"id":3}\r\n';

test('every readable payload is written in file order, with its other bytes kept', async () => {
  const { migrateContent, readLines } = await startMigrationHarness();

  await migrateContent(LOG);

  expect(readLines('migrated')).toEqual(['{ "id": 12, "n": 1.10 }', '{"id":"007"}', '{"id":3}']);
});

test('another JSON Patch library undoes each line with its inverse', async () => {
  const { migrateContent, readLines } = await startMigrationHarness();
  await migrateContent(LOG);

  const inverses = readLines('inverses');
  const restored = readLines('migrated').map(
    (line, index) => applyPeerPatch(JSON.parse(line), JSON.parse(inverses[index])).newDocument,
  );

  expect(restored).toEqual([{ id: '12', n: 1.1 }, { id: '007' }, { id: 3 }]);
});

test('each record that is not migrated is listed with its line and its reason', async () => {
  const { migrateContent, readLines } = await startMigrationHarness();

  await migrateContent(LOG);

  expect(readLines('unchanged').map(line => JSON.parse(line))).toMatchObject([
    { line: 2, isInOutput: true, reason: 'undecided', step: 1, pointer: '/id' },
    { line: 3, isInOutput: false, reason: 'malformed' },
    { line: 4, isInOutput: true, reason: 'unaffected' },
  ]);
});

test('the tally counts the payloads by what became of them', async () => {
  const { migrateContent } = await startMigrationHarness();

  const { tally } = await migrateContent(LOG);

  expect(tally).toMatchObject({
    counts: { migrated: 1, undecided: 1, unaffected: 1, failed: 0, failing: 1, newlyFailing: 0 },
    blockedGroups: [{ count: 1, firstName: 'orders-line-2.json', block: { valueText: '"007"' } }],
    skipGroups: [{ reason: 'malformed', count: 1 }],
  });
});

test('a payload that the recipe makes fail the candidate is counted as newly failing', async () => {
  const { migrateContent } = await startMigrationHarness();

  const { tally } = await migrateContent('{"id":3}\n{"id":"a"}\n', {
    steps: [{ kind: 'convert', field: '/id', to: 'string' }],
  });

  expect(tally.counts).toMatchObject({ failing: 2, newlyFailing: 1 });
});

test.each([
  ['is empty', '{}'],
  ['fails closed', '{"type":"nothing"}'],
])('no payload counts as passing a candidate that %s', async (_title, candidate) => {
  const { migrateContent } = await startMigrationHarness({ candidate });

  const { tally } = await migrateContent('{"id":"1"}\n{"id":2}\n');

  expect(tally.counts).toMatchObject({ migrated: 1, unchecked: 2, failing: 0 });
});

test('a value that is mapped onto one in a later chunk counts as discarded', async () => {
  const { migrateContent } = await startMigrationHarness();

  const { tally } = await migrateContent('{"s":"a"}\n{"s":"a"}\n{"s":"b"}\n', {
    steps: [{ kind: 'map', field: '/s', mappings: [{ from: '"a"', to: '"b"' }] }],
    chunkBytes: 4,
  });

  expect(countDiscardedValues(tally)).toBe(2);
});

test('the indented items of a gzipped array become one line each', async () => {
  const { migrateContent, readLines } = await startMigrationHarness();
  const text = JSON.stringify([{ id: '1', tags: ['é'] }, { id: '2' }], null, 2);

  await migrateContent(gzipSync(strToU8(text)), { name: 'orders.json.gz' });

  expect(readLines('migrated')).toEqual(['{"id":1,"tags":["é"]}', '{"id":2}']);
});

test('with an envelope pointer, the output holds the payloads', async () => {
  const { migrateContent, readLines } = await startMigrationHarness();

  await migrateContent('{"body":{"id":"1"}}\n{"body":"{\\"id\\":\\"2\\"}"}\n', {
    options: { envelopePointer: '/body' },
  });

  expect(readLines('migrated')).toEqual(['{"id":1}', '{"id":2}']);
});

test('for any chunk size, each inverse restores the bytes of its line', async () => {
  const { migrateContent, readLines } = await startMigrationHarness(undefined, 3);
  const steps = [
    { kind: 'move', field: '/v/a', to: '/w/é' },
    { kind: 'remove', field: '/v/*' },
    { kind: 'set', field: '/v/new', value: '{"list":[1.0]}' },
  ];
  const lines = createJsonTextArbitrary().map(text => `{"v": ${text.replace(/[\r\n]/g, ' ')}}`);
  const property = fc.asyncProperty(
    fc.array(lines, { minLength: 2, maxLength: 8 }),
    fc.integer({ min: 8, max: 300 }),
    async (originalLines, chunkBytes) => {
      const { tally } = await migrateContent(originalLines.join('\r\n'), { steps, chunkBytes });

      const inverses = readLines('inverses');
      const results = readLines('migrated').map((line, index) => applyPatch(line, inverses[index]));
      expect(results).toMatchObject(originalLines.map(resultText => ({ resultText })));
      expect(tally.counts.failed).toBe(0);
    },
  );
  await fc.assert(property, getPropertyParameters(40));
});
