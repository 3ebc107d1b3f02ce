import {
  adaptCaptureOptions,
  DEFAULT_CAPTURE_OPTIONS,
} from '../../../src/formats/capture/defaultCaptureOptions';
import { importCapture } from '../../../src/store/imports/importCapture';
import { discardScan } from '../../../src/store/scanResults/discardScan';
import { selectStoredScan } from '../../../src/store/scanResults/scanSelectors';
import { addScanExamples } from '../../../src/store/scans/addScanExamples';
import { selectScanExamples } from '../../../src/store/state/scanSlice';
import { openProject } from '../../../src/store/workspace/openProject';
import { SHOP_API } from '../../support/replayApiFixtures';
import {
  getWorkspace,
  readPayloadTexts,
  restartStore,
  startStoreWithProject,
} from '../../support/startStore';
import { createOrderLines, formatLines, startScanApp } from './scanHarness';

const SCHEMAS = { candidate: '{"properties":{"id":{"type":"string"},"total":{"minimum":0}}}' };

/** Lines 1 to 4 have one cause, and lines 5 and 6 another. */
const TWO_CAUSES = formatLines([
  { id: 1 },
  { id: 2 },
  { id: 3 },
  { id: 4 },
  { total: -1 },
  { total: -2 },
]);

function addExamples({ store, projectId }) {
  return store.dispatch(addScanExamples({ projectId })).unwrap();
}

function fillCorpus({ store, services, projectId }, payloadCount: number) {
  const content = '{}\n'.repeat(payloadCount);
  const files = [services.fileService.copyFile({ name: 'filler.jsonl', content })];
  const options = DEFAULT_CAPTURE_OPTIONS;
  return store.dispatch(importCapture({ projectId, files, options })).unwrap();
}

test('the first payloads of each cause join the corpus, which is then replayed', async () => {
  const app = await startScanApp(SCHEMAS);
  await app.scanFile(TWO_CAUSES, { chunkBytes: 16 });

  await addExamples(app);

  expect(await readPayloadTexts(app.store)).toEqual({
    'orders-line-1.json': '{"id":1}',
    'orders-line-2.json': '{"id":2}',
    'orders-line-3.json': '{"id":3}',
    'orders-line-5.json': '{"total":-1}',
    'orders-line-6.json': '{"total":-2}',
  });
  expect(getWorkspace(app.store).replay.run.counts.regression).toBe(5);
});

test('adding the examples again adds no duplicate', async () => {
  const app = await startScanApp(SCHEMAS);
  await app.scanFile(TWO_CAUSES);
  const { payloadIds } = await addExamples(app);

  const added = await addExamples(app);

  expect(added).toEqual({ payloadIds, addedCount: 0, omittedCount: 0 });
  expect(getWorkspace(app.store).payloads).toHaveLength(5);
});

test('a payload with two causes is added once', async () => {
  const app = await startScanApp(SCHEMAS);
  await app.scanFile(formatLines([{}, { id: 1, total: -1 }]));

  expect(await addExamples(app)).toMatchObject({ addedCount: 1 });
});

test('when room is short, every cause gets its first example before any gets a second', async () => {
  const app = await startScanApp(SCHEMAS);
  await fillCorpus(app, 1998);
  await app.scanFile(TWO_CAUSES);

  const { payloadIds, omittedCount } = await addExamples(app);

  const added = getWorkspace(app.store).payloads.filter(({ id }) => payloadIds.includes(id));
  expect(added.map(({ fileName }) => fileName)).toEqual([
    'orders-line-1.json',
    'orders-line-5.json',
  ]);
  expect(omittedCount).toBe(3);
});

test('a full corpus takes no example, and the result counts them', async () => {
  const app = await startScanApp(SCHEMAS);
  await fillCorpus(app, 2000);
  await app.scanFile(TWO_CAUSES);

  expect(await addExamples(app)).toEqual({ payloadIds: [], addedCount: 0, omittedCount: 5 });
});

test('examples from a HAR file have the names and calls of an import', async () => {
  const app = await startScanApp(SHOP_API);
  const imported = await startStoreWithProject(SHOP_API);
  const options = adaptCaptureOptions(DEFAULT_CAPTURE_OPTIONS, true);
  await app.scanFile(SHOP_API.traffic, { name: 'traffic.har', options });

  await addExamples(app);

  const listPayloads = ({ store }) =>
    getWorkspace(store).payloads.map(({ fileName, sha256, exchange }) => ({
      fileName,
      sha256,
      exchange,
    }));
  expect(listPayloads(imported)).toEqual(expect.arrayContaining(listPayloads(app)));
  expect(
    listPayloads(app)
      .map(({ exchange }) => exchange.path)
      .sort(),
  ).toEqual(['/coupons', '/orders', '/orders']);
});

test('examples keep the assignment of the scan', async () => {
  const app = await startScanApp(SHOP_API);
  const assignment = {
    kind: 'operation',
    operationKey: 'POST /orders',
    label: 'POST /orders',
    status: null,
  };
  await app.scanFile(formatLines([{}, { items: [{}] }]), { assignment });

  await addExamples(app);

  expect(getWorkspace(app.store).payloads).toMatchObject([{ assignment }]);
});

test('after a restart the positions remain, and the examples need a new scan', async () => {
  const { services, projectId, scanFile } = await startScanApp();
  await scanFile(createOrderLines(2));

  const { store } = await restartStore(services);
  await store.dispatch(openProject({ projectId })).unwrap();

  expect(selectStoredScan(store.getState()).summary.causes[0].positions).toMatchObject([
    { number: 1 },
  ]);
  expect(selectScanExamples(store.getState(), projectId)).toBeNull();
});

test('a new scan deletes the examples of the one before', async () => {
  const { services, scanFile } = await startScanApp();
  await scanFile(createOrderLines(2));

  await scanFile(createOrderLines(4));

  expect(services.fileService.countTemporaryFiles()).toBe(1);
});

test('discarding a scan deletes its examples', async () => {
  const { store, services, projectId, scanFile } = await startScanApp();
  await scanFile(createOrderLines(2));

  await store.dispatch(discardScan({ projectId })).unwrap();

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});
