import { readEvidence } from '../../src/database/replayResultRepository';
import { runReplay } from '../../src/store/replay/runReplay';
import { readSchemaFiles } from '../../src/store/schemaImport/readSchemaFiles';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { startImportHarness } from '../store/imports/importHarness';
import { getWorkspace } from '../support/startStore';
import { ENTRY_ROUTES, type ImportApp, openPackageFiles, patchCorpus } from './entryRoutes';

const MAX_BYTES = 5_242_880;
const ROUTE_NAMES = Object.keys(ENTRY_ROUTES);

/** One character takes two bytes, so a count of characters would be off by one. */
function createText(sizeBytes: number) {
  return `{"title":"é${'x'.repeat(sizeBytes - 14)}"}`;
}

function createNestedText(depth: number) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

function listSizes({ store }: ImportApp) {
  return getWorkspace(store).payloads.map(payload => payload.sizeBytes);
}

describe('5 MB', () => {
  const failure = { code: 'limitExceeded', limitName: 'documentBytes', actualValue: 5_242_881 };
  const skipped = {
    skipGroups: [{ reason: 'payloadTooLarge', items: [{ detail: '5,242,881 bytes' }] }],
  };
  const packageFailure = {
    code: 'invalidPackage',
    reason: expect.stringContaining('5,242,881 bytes. The limit is 5 MB'),
  };

  test.each(ROUTE_NAMES)('a payload at the limit is stored: %s', async routeName => {
    const app = await startImportHarness();

    await ENTRY_ROUTES[routeName](app, createText(MAX_BYTES));

    expect(listSizes(app)).toEqual([MAX_BYTES]);
  });

  test.each([
    ['file', skipped],
    ['paste', failure],
    ['edit', failure],
    ['capture', skipped],
    ['package', packageFailure],
  ])('one more byte is refused with the actual size: %s', async (routeName, expectedOutcome) => {
    const app = await startImportHarness();

    const outcome = await ENTRY_ROUTES[routeName](app, createText(MAX_BYTES + 1)).catch(
      error => error,
    );

    expect(outcome).toMatchObject(expectedOutcome);
    expect(listSizes(app)).not.toContain(MAX_BYTES + 1);
  });

  test.each([
    [0, 'applied'],
    [1, 'failed'],
  ])('a patch whose result exceeds the limit by %i bytes is %s', async (excessBytes, status) => {
    const text = createText(MAX_BYTES - ',"a":1'.length + excessBytes);
    const app = await startImportHarness({ payloads: { 'a.json': text } });

    const targets = await patchCorpus(app, '[{"op":"add","path":"/a","value":1}]');

    expect(targets).toMatchObject([{ status }]);
  });

  test('a patch that doubles the document fails at the operation that passes the limit', async () => {
    const app = await startImportHarness({ payloads: { 'a.json': `["${'x'.repeat(1020)}"]` } });
    const operations = Array(64).fill({ op: 'copy', from: '', path: '/-' });

    const targets = await patchCorpus(app, JSON.stringify(operations));

    expect(targets).toMatchObject([
      { status: 'failed', failedIndex: 12, message: expect.stringContaining('5 MB') },
    ]);
    expect(listSizes(app)).toEqual([1024]);
  });

  test('a schema at the limit is stored', async () => {
    const { store, projectId } = await startImportHarness();
    const { sha256 } = getWorkspace(store).schemas.baseline;

    await store.dispatch(saveSchema({ projectId, side: 'baseline', text: createText(MAX_BYTES) }));

    expect(getWorkspace(store).schemas.baseline.sha256).not.toBe(sha256);
  });

  test.each([
    [
      'edit',
      failure,
      ({ store, projectId }, text) =>
        store.dispatch(saveSchema({ projectId, side: 'baseline', text })).unwrap(),
    ],
    [
      'file',
      failure,
      (app, content) =>
        app.store
          .dispatch(readSchemaFiles(app.selectFiles([{ name: 'a.json', content }])))
          .unwrap(),
    ],
    ['package', packageFailure, (app, text) => openPackageFiles(app, { 'baseline.json': text })],
  ])(
    'a schema with one more byte is refused: %s',
    async (_routeName, expectedFailure, storeSchema) => {
      const storing = storeSchema(await startImportHarness(), createText(MAX_BYTES + 1));

      await expect(storing).rejects.toMatchObject(expectedFailure);
    },
  );
});

describe('256 levels', () => {
  async function readParseError(routeName: string, depth: number) {
    const app = await startImportHarness();
    await ENTRY_ROUTES[routeName](app, createNestedText(depth));
    return getWorkspace(app.store).payloads[0].inspection.parseError;
  }

  test.each(ROUTE_NAMES)('a payload at the limit parses: %s', async routeName => {
    expect(await readParseError(routeName, 256)).toBeNull();
  });

  test.each(
    ROUTE_NAMES.flatMap(routeName => [257, 100_000].map(depth => [depth, routeName] as const)),
  )('a payload with %i levels is stored with a parse error: %s', async (depth, routeName) => {
    expect(await readParseError(routeName, depth)).toMatchObject({
      column: 257,
      message: expect.stringContaining('256'),
    });
  });

  test.each([
    [256, 'applied'],
    [257, 'failed'],
  ])('a patch whose result has %i levels is %s', async (depth, status) => {
    const app = await startImportHarness({ payloads: { 'a.json': '[]' } });

    const targets = await patchCorpus(
      app,
      `[{"op":"add","path":"/0","value":${createNestedText(depth - 1)}}]`,
    );

    expect(targets).toMatchObject([{ status }]);
  });
});

test.each([
  [200, 0],
  [201, 1],
])('of %i errors, 200 are stored and %i counted as omitted', async (errorCount, omittedCount) => {
  const { store, projectId } = await startImportHarness({
    candidate: '{"items":{"type":"string"}}',
    payloads: { 'a.json': JSON.stringify(Array(errorCount).fill(0)) },
  });

  await store.dispatch(runReplay({ projectId })).unwrap();

  const { replay, payloads } = getWorkspace(store);
  const evidence = await store.dispatch((_dispatch, _getState, { database }) =>
    readEvidence(database, { projectId, runId: replay.run.id }, payloads[0].id),
  );
  expect([evidence.errors.length, evidence.omittedErrorCounts.candidate]).toEqual([
    200,
    omittedCount,
  ]);
});
