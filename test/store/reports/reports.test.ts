import { addPayload } from '../../../src/store/payloads/addPayload';
import { renameProject } from '../../../src/store/projects/renameProject';
import { runReplay } from '../../../src/store/replay/runReplay';
import { exportReport } from '../../../src/store/reports/exportReport';
import {
  MAX_PREVIEW_LENGTH,
  reportPreviewQuery,
} from '../../../src/store/reports/reportPreviewQuery';
import { replaceSchema } from '../../../src/store/schemas/editSchemas';
import { getPayloadId, readQuery, startStoreWithProject } from '../../support/startStore';

const ORDERS = {
  baseline: '{"properties":{"amount":{"type":"number"}}}',
  candidate: '{"properties":{"amount":{"type":"number","exclusiveMinimum":0}}}',
  payloads: {
    'five.json': '{"amount":5}',
    'zero.json': '{"amount":0}',
    'negative.json': '{"amount":-1}',
    'broken.json': '[1,]',
  },
};

const LARGE_CORPUS = Object.fromEntries(
  Array.from({ length: 260 }, (_, index) => [`${index}.json`, `{"amount":${-index}}`]),
);

async function startReplayedProject(seed = ORDERS) {
  const { store, services, projectId } = await startStoreWithProject(seed);
  await store.dispatch(runReplay({ projectId })).unwrap();

  async function exportText(format, filter = { kind: 'all' }) {
    await store.dispatch(exportReport({ projectId, format, filter })).unwrap();
    return Buffer.from(services.shareService.sharedFiles.at(-1).bytes).toString();
  }
  function readPreview() {
    const request = { projectId, format: 'markdown', filter: { kind: 'all' } };
    return readQuery(store, reportPreviewQuery, request);
  }
  return { store, services, projectId, exportText, readPreview };
}

test.each([
  ['markdown', { name: 'Orders-v2-report.md', mimeType: 'text/markdown' }],
  ['json', { name: 'Orders-v2-report.json', mimeType: 'application/json' }],
])('a %s report is shared under a safe name', async (format, expectedFile) => {
  const { store, services, projectId, exportText } = await startReplayedProject();
  await store.dispatch(renameProject({ projectId, projectName: '../Orders/v2' })).unwrap();

  await exportText(format);

  expect(services.shareService.sharedFiles).toMatchObject([expectedFile]);
});

test('a Markdown report has the verdict counts, the causes and the pointers', async () => {
  const { exportText } = await startReplayedProject();

  const report = await exportText('markdown');

  expect(report).toContain('| Regression | 2 |');
  expect(report).toContain('- **2 payloads:** `/amount` must be > 0');
  expect(report).toContain('`/properties/amount/exclusiveMinimum`');
});

test('a verdict filter leaves out the other results and their causes', async () => {
  const { exportText } = await startReplayedProject();

  const report = JSON.parse(await exportText('json', { kind: 'verdict', verdict: 'stable' }));

  expect(report).toMatchObject({ causes: [], results: [{ fileName: 'five.json' }] });
});

test('a payload filter counts each cause among its payloads only', async () => {
  const { store, exportText } = await startReplayedProject();
  const payloadIds = [getPayloadId(store, 'zero.json')];

  const text = await exportText('json', { kind: 'payloads', label: 'Z', payloadIds, cause: null });

  expect(JSON.parse(text).causes).toMatchObject([{ instancePattern: '/amount', payloadCount: 1 }]);
});

test('a report says that the run is stale after an edit', async () => {
  const { store, projectId, exportText } = await startReplayedProject();
  await store.dispatch(addPayload({ projectId, fileName: 'new.json', text: '{}' })).unwrap();

  expect(JSON.parse(await exportText('json')).stale).toBe(true);
});

test('a project that was never replayed has no report', async () => {
  const { store, projectId } = await startStoreWithProject();

  const request = { projectId, format: 'json', filter: { kind: 'all' } };
  const { payload } = await store.dispatch(exportReport(request));

  expect(payload).toEqual({ code: 'invalidInput', reason: 'Run Replay to create a report.' });
});

test('the preview of a short report is complete', async () => {
  const { readPreview } = await startReplayedProject();

  expect(await readPreview()).toEqual({
    text: expect.stringMatching(/^# Replay report: Orders\n.*release testing\._\n$/s),
    isTruncated: false,
    blocks: expect.arrayContaining([
      { kind: 'heading', level: 1, spans: [{ text: 'Replay report: Orders', style: 'plain' }] },
    ]),
    resultCount: 3,
  });
});

test('Markdown gives stable payloads only as a count', async () => {
  const { exportText } = await startReplayedProject();

  const text = await exportText('markdown');

  expect(text).toContain('Not listed: 1 stable payload.');
  expect(text).not.toContain('five.json');
});

describe('with more results than one chunk holds', () => {
  let project;

  beforeAll(async () => {
    project = await startReplayedProject({ ...ORDERS, payloads: LARGE_CORPUS });
  });

  test('the report has every result once', async () => {
    const { results } = JSON.parse(await project.exportText('json'));

    expect(results.map(result => result.fileName)).toEqual(Object.keys(LARGE_CORPUS));
  });

  test('the preview is the bounded beginning of the report', async () => {
    const { text, isTruncated } = await project.readPreview();

    expect(isTruncated).toBe(true);
    expect(text.length).toBeLessThanOrEqual(MAX_PREVIEW_LENGTH);
    expect((await project.exportText('markdown')).startsWith(`${text}\n`)).toBe(true);
  });
});

test('a report says when a payload has more causes than a replay keeps', async () => {
  const members = Array.from({ length: 1200 }, (_value, index) => [`key${index}`, 1]);
  const { store, projectId } = await startStoreWithProject({
    candidate: '{"additionalProperties":false}',
    payloads: { 'map.json': JSON.stringify(Object.fromEntries(members)) },
  });
  await store.dispatch(runReplay({ projectId })).unwrap();

  const { text } = await readQuery(store, reportPreviewQuery, {
    projectId,
    format: 'markdown',
    filter: { kind: 'all' },
  });

  expect(text).toContain('Some causes are missing: a replay keeps up to 1,000 for each payload.');
});

test('a stale report does not name a file that was imported after the run', async () => {
  const { store, projectId, exportText } = await startReplayedProject();
  const origin = { fileName: 'next.json', rootNames: [] };
  await store
    .dispatch(replaceSchema({ projectId, side: 'candidate', text: 'true', origin }))
    .unwrap();

  expect(JSON.parse(await exportText('json')).candidate.source).toBeNull();
});
