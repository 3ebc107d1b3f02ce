import { formatMarkdownSummary } from '../../../src/formats/report/summary/formatMarkdownSummary';
import { runReplay } from '../../../src/store/replay/runReplay';
import { reportPreviewQuery } from '../../../src/store/reports/reportPreviewQuery';
import { reviewSummaryQuery } from '../../../src/store/reports/reviewSummary';
import { saveSchema } from '../../../src/store/schemas/saveSchema';
import { createHar } from '../../support/harFixtures';
import {
  createCall,
  createDescriptionText,
  createOperation,
} from '../../support/replayApiFixtures';
import { NOTE_LINES, NOTE_SCHEMAS } from '../../support/noteFixtures';
import { editStoredScan, startScannedApp } from '../../support/scanSteps';
import { readQuery } from '../../support/startStore';

const NOTE_PROJECT = { ...NOTE_SCHEMAS, payloads: { 'first.json': '{"note":1}' } };

function createNoteApi(schemaText: string) {
  const post = createOperation({ request: JSON.parse(schemaText) });
  return createDescriptionText({ '/users/{id}': { post } });
}

function startApiApp() {
  const calls = [1, 'a'].map(note => createCall('POST /users/SECRET', { request: { note } }));
  return startScannedApp(createHar(calls), {
    baseline: createNoteApi(NOTE_SCHEMAS.baseline),
    candidate: createNoteApi(NOTE_SCHEMAS.candidate),
    fileName: 'users.har',
  });
}

async function readReport({ store, projectId }, format) {
  const request = { projectId, format, filter: { kind: 'all' } };
  return format === 'summary'
    ? formatMarkdownSummary(await readQuery(store, reviewSummaryQuery, { projectId }))
    : (await readQuery(store, reportPreviewQuery, request)).text;
}

async function readJsonReport(app) {
  return JSON.parse(await readReport(app, 'json'));
}

describe('the JSON report', () => {
  test('has the documented members of a scan', async () => {
    const { scan } = await readJsonReport(await startScannedApp(NOTE_LINES, NOTE_PROJECT));

    expect(scan).toEqual({
      fileName: 'orders.jsonl',
      scannedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      complete: true,
      status: 'complete',
      sizeBytes: 35,
      readBytes: 35,
      recordUnit: 'line',
      counts: { stable: 1, regression: 2, recovered: 0, stillFailing: 0, parseError: 0 },
      unmatchedCount: 0,
      skippedCount: 0,
      skipped: [],
      hasOmittedCauses: false,
      causes: [
        {
          instancePattern: '/note',
          keyword: 'type',
          message: 'must be a string',
          route: null,
          payloadCount: 2,
          isExact: true,
          firstPosition: 1,
        },
      ],
      operations: [],
    });
  });

  test("keeps the corpus's counts apart", async () => {
    const report = await readJsonReport(await startScannedApp(NOTE_LINES, NOTE_PROJECT));

    expect(report).toMatchObject({
      counts: { stable: 0, regression: 1 },
      changes: [{ payloadCount: 1, scannedPayloadCount: 2 }],
    });
  });

  test('rates a change and its operation by the scan', async () => {
    expect(await readJsonReport(await startApiApp())).toMatchObject({
      outcome: 'breaking',
      changes: [{ severity: 'breaking' }],
      operations: [{ severity: 'breaking' }],
    });
  });

  test('counts the scanned payloads of each body', async () => {
    expect((await readJsonReport(await startApiApp())).scan.operations).toEqual([
      {
        operation: 'POST /users/{id}',
        messageKind: 'request',
        status: null,
        failsClosed: false,
        payloadCount: 2,
        regressionCount: 1,
      },
    ]);
  });

  test('does not count a response without a body as skipped', async () => {
    expect((await readJsonReport(await startApiApp())).scan).toMatchObject({
      skippedCount: 0,
      skipped: [],
    });
  });

  test('leaves out an outdated scan', async () => {
    const app = await startScannedApp(NOTE_LINES, NOTE_SCHEMAS);
    const { store, projectId } = app;
    const text = `${NOTE_SCHEMAS.candidate}\n`;
    await store.dispatch(saveSchema({ projectId, side: 'candidate', text })).unwrap();
    await store.dispatch(runReplay({ projectId })).unwrap();

    expect(await readJsonReport(app)).toMatchObject({ outcome: 'needs_review', scan: null });
  });
});

describe('the Markdown report', () => {
  test('has a column for the scan', async () => {
    const text = await readReport(await startScannedApp(NOTE_LINES, NOTE_PROJECT), 'markdown');

    expect(text).toContain(
      '| Verdict | Corpus | Scan |\n| --- | ---: | ---: |\n| Regression | 1 | 2 |',
    );
  });

  test("lists the scan's causes with their first position", async () => {
    const text = await readReport(await startScannedApp(NOTE_LINES, NOTE_PROJECT), 'markdown');

    expect(text).toContain(
      '### Causes in the scan\n\n- **2 payloads:** `/note` must be a string · first at line 1',
    );
  });

  test('does not count a response without a body as skipped', async () => {
    expect(await readReport(await startApiApp(), 'markdown')).not.toContain('| Skipped |');
  });

  test("lists the scan's operations", async () => {
    expect(await readReport(await startApiApp(), 'markdown')).toContain(
      '### Operations in the scan\n\n- `POST /users/{id} request` · Regression 1, Stable 1',
    );
  });
});

describe('the summary', () => {
  test('names the scan', async () => {
    expect(await readReport(await startScannedApp(NOTE_LINES, NOTE_PROJECT), 'summary')).toContain(
      'Scan of `orders.jsonl`: 3 payloads, 2 regressions · 1 payload in the corpus',
    );
  });

  test('gives both counts of a change', async () => {
    expect(await readReport(await startScannedApp(NOTE_LINES, NOTE_PROJECT), 'summary')).toContain(
      'breaks 2 scanned payloads (1 in the corpus)',
    );
  });

  test('lists a safe change that outgoing scanned payloads fail', async () => {
    const app = await startScannedApp(NOTE_LINES, { ...NOTE_SCHEMAS, role: 'outgoing' });

    expect(await readReport(app, 'summary')).toContain('2 scanned outgoing payloads fail it');
  });

  test('counts the scanned regressions that no change explains', async () => {
    const app = await startScannedApp(NOTE_LINES, NOTE_SCHEMAS);

    await editStoredScan(app, { regressionGroups: [] });

    expect(await readReport(app, 'summary')).toContain(
      'Not listed: 2 scanned regressions that the changes do not fully explain',
    );
  });
});

test.each([
  ['summary', 'Partial scan of `orders.jsonl`'],
  ['markdown', '**Only the start** of `orders.jsonl` was scanned'],
  ['json', '"complete": false,\n    "status": "stopped"'],
])('the %s report says that a scan is partial', async (format, text) => {
  const app = await startScannedApp(NOTE_LINES, NOTE_SCHEMAS);

  await editStoredScan(app, { completeness: { status: 'stopped' } });

  expect(await readReport(app, format)).toContain(text);
});

describe('privacy', () => {
  const MAP_SCHEMAS = {
    baseline: '{"type":"object"}',
    candidate: '{"type":"object","additionalProperties":{"type":"integer"}}',
  };
  const MAP_LINES =
    '{}\n{"a@SECRET.com":"SECRET"}\n{"b@SECRET.com":"","c@SECRET.com":""}\nSECRET\n';

  test.each(['summary', 'markdown', 'json'])(
    'the %s report has no scanned value or undeclared name',
    async format => {
      const text = await readReport(await startScannedApp(MAP_LINES, MAP_SCHEMAS), format);

      expect(text).not.toContain('SECRET');
    },
  );

  test.each(['summary', 'markdown', 'json'])('the %s report has no scanned path', async format => {
    expect(await readReport(await startApiApp(), format)).not.toContain('SECRET');
  });

  test('causes that are equal once masked have an upper bound as their count', async () => {
    const text = await readReport(await startScannedApp(MAP_LINES, MAP_SCHEMAS), 'markdown');

    expect(text).toContain('- **Up to 2 payloads:** `/*` must be an integer · first at line 2\n');
  });

  test.each(['summary', 'markdown'])("the file's name stays text in the %s", async format => {
    const fileName = '[a](b) <i>`|.jsonl';

    const text = await readReport(await startScannedApp('{}\n{}\n', { fileName }), format);

    expect(text).toContain('``[a](b) <i>`|.jsonl``');
  });
});
