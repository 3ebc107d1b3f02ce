import {
  adaptCaptureOptions,
  DEFAULT_CAPTURE_OPTIONS,
} from '../../../src/formats/capture/defaultCaptureOptions';
import { countVerdicts } from '../../../src/models/replay';
import { withdrawAcceptances } from '../../../src/store/acceptances/withdrawAcceptances';
import { importCapture } from '../../../src/store/imports/importCapture';
import { runReplay } from '../../../src/store/replay/runReplay';
import { acceptFields, readDiffRows } from '../../support/acceptanceSteps';
import { SHOP_API } from '../../support/replayApiFixtures';
import { NOTE_LINES, NOTE_SCHEMAS } from '../../support/noteFixtures';
import { describeOutcome, editStoredScan, startScannedApp } from '../../support/scanSteps';
import { getWorkspace, startStoreWithProject } from '../../support/startStore';

const FREE = '{"amount":0}\n';
const PAID = '{"amount":5}\n';

describe('regressions', () => {
  test('a scanned regression is breaking, and exercises its change', async () => {
    const app = await startScannedApp(FREE + PAID + FREE, { payloads: { 'paid.json': PAID } });

    expect(describeOutcome(app)).toBe(
      'Breaking: 2 scanned payloads would break. The scan read 3 payloads.',
    );
  });

  test("the corpus's regressions are not added to the scan's", async () => {
    const app = await startScannedApp(FREE + PAID + FREE, { payloads: { 'free.json': FREE } });

    expect(describeOutcome(app)).toBe(
      'Breaking: 2 scanned payloads would break. In the corpus, 1 payload would break. The scan read 3 payloads.',
    );
  });

  test("a scan without regressions does not hide the corpus's", async () => {
    const app = await startScannedApp(PAID, { payloads: { 'free.json': FREE } });

    expect(describeOutcome(app)).toBe(
      'Breaking: In the corpus, 1 payload would break. The scan read 1 payload.',
    );
  });

  test('a change that no scanned payload breaks is still not exercised', async () => {
    expect(describeOutcome(await startScannedApp(PAID))).toBe(
      'Breaking: 1 breaking change that no payload exercises. The scan read 1 payload.',
    );
  });

  test('a change to review becomes breaking', async () => {
    const [baseline, candidate] = ['^a', '^ab'].map(pattern => JSON.stringify({ pattern }));

    expect(describeOutcome(await startScannedApp('"ax"\n"ab"\n', { baseline, candidate }))).toBe(
      'Breaking: 1 scanned payload would break. The scan read 2 payloads.',
    );
  });

  test('a new error in a payload that fails the baseline makes a safe change breaking', async () => {
    const baseline = '{"required":["id"]}';
    const candidate = '{"required":["id"],"properties":{"note":{"type":"string"}}}';

    const app = await startScannedApp('{"id":1}\n{"note":1}\n', { baseline, candidate });

    expect(describeOutcome(app)).toBe(
      'Breaking: 1 breaking change that payloads violate. The scan read 2 payloads. 1 scanned payload fails the baseline, so it could not show a regression. Of those, 1 has new errors.',
    );
  });
});

describe('coverage', () => {
  test('a scan without a finding leaves the outcome compatible', async () => {
    expect(describeOutcome(await startScannedApp('{}\n{}\n', NOTE_SCHEMAS))).toBe(
      'Compatible: No breaking changes. The scan read 2 payloads.',
    );
  });

  test('the records that could not show a regression are counted', async () => {
    const lines = Buffer.concat([Buffer.from('{}\n1\n2\n{,}\n"'), Buffer.from([0xff, 0x22, 0x0a])]);

    expect(describeOutcome(await startScannedApp(lines, NOTE_SCHEMAS))).toBe(
      'Compatible: No breaking changes. The scan read 4 payloads. 2 scanned payloads fail the baseline, 1 scanned payload does not parse and 1 record was skipped, so they could not show a regression.',
    );
  });

  test('a scan in which nothing passes the baseline needs review', async () => {
    const app = await startScannedApp('1\n2\n', { ...NOTE_SCHEMAS, payloads: { 'a.json': '{}' } });

    expect(describeOutcome(app)).toBe(
      'Needs review: No scanned payload passes the baseline. The scan read 2 payloads. 2 scanned payloads fail the baseline, so they could not show a regression.',
    );
  });

  test('a scan that skipped every record needs review', async () => {
    const app = await startScannedApp('{}\n', NOTE_SCHEMAS);
    const counts = countVerdicts([]);
    const skipGroups = [{ reason: 'pointerNotFound', count: 3, items: [] }];

    await editStoredScan(app, { counts, checkedCounts: counts, skipGroups });

    expect(describeOutcome(app)).toBe(
      'Needs review: The scan checked no payload. The scan read 0 payloads. 3 records were skipped, so they could not show a regression.',
    );
  });

  test.each([
    [{ status: 'stopped' }, 'it was stopped'],
    [{ status: 'failed', failure: { code: 'fileUnreadable', fileName: 'a' } }, 'an error ended it'],
  ])('a scan that ended as %j is partial', async (completeness, ending) => {
    const app = await startScannedApp('{}\n{}\n', NOTE_SCHEMAS);

    await editStoredScan(app, { completeness });

    expect(describeOutcome(app)).toBe(
      `Compatible: No breaking changes. The scan is partial: ${ending} after 2 payloads.`,
    );
  });

  test("an API's unmatched and unchecked calls are counted", async () => {
    const { traffic, ...schemas } = SHOP_API;

    const app = await startScannedApp(traffic, { ...schemas, fileName: 'shop.har' });

    expect(describeOutcome(app)).toContain(
      '1 scanned payload fails the baseline, 2 scanned payloads match no operation and 1 scanned payload is in an operation that fails closed, so',
    );
  });
});

describe('roles', () => {
  test('an outgoing regression needs review', async () => {
    expect(describeOutcome(await startScannedApp(FREE + PAID, { role: 'outgoing' }))).toBe(
      'Needs review: 1 scanned outgoing payload fails the candidate. The scan read 2 payloads.',
    );
  });

  test('a payload with both roles breaks', async () => {
    expect(describeOutcome(await startScannedApp(FREE + PAID, { role: 'both' }))).toBe(
      'Breaking: 1 scanned payload would break. The scan read 2 payloads.',
    );
  });

  test('an outgoing payload that carries a loosened field exercises it', async () => {
    const [baseline, candidate] = [1, 0].map(minimum =>
      JSON.stringify({ properties: { amount: { minimum } } }),
    );

    const app = await startScannedApp(PAID + FREE, { baseline, candidate, role: 'outgoing' });

    expect(describeOutcome(app)).toBe(
      'Breaking: 1 breaking change that payloads exercise. Old readers reject 1 scanned outgoing payload that the candidate allows. The scan read 2 payloads. 1 scanned payload fails the baseline, so it could not show a regression.',
    );
  });
});

describe('acceptances', () => {
  const TWO_CHANGES = {
    baseline: '{"type":"object"}',
    candidate: '{"type":"object","required":["id","name"]}',
  };

  test('accepting a safe change that the scan broke leaves nothing to decide', async () => {
    const app = await startScannedApp(NOTE_LINES, NOTE_SCHEMAS);

    await acceptFields(app.store);

    expect(describeOutcome(app)).toBe(
      'Nothing left to decide: 1 breaking change, accepted. Also accepted: 2 scanned regressions. The scan read 3 payloads.',
    );
  });

  test('a regression stays open until all of its changes are accepted', async () => {
    const app = await startScannedApp('{"name":1}\n{}\n{"name":1}\n', TWO_CHANGES);

    await acceptFields(app.store, ['id']);

    expect(describeOutcome(app)).toBe(
      'Breaking: 1 scanned payload would break. Already accepted: 1 breaking change and 2 scanned regressions. The scan read 3 payloads.',
    );
  });

  test('an outgoing regression can be accepted', async () => {
    const app = await startScannedApp(FREE + PAID, { role: 'outgoing' });

    await acceptFields(app.store);

    expect(describeOutcome(app)).toBe(
      'Nothing left to decide: 1 scanned regression, accepted. The scan read 2 payloads.',
    );
  });

  test('a regression that no change explains stays open', async () => {
    const app = await startScannedApp(FREE + PAID);
    await editStoredScan(app, { regressionGroups: [] });

    await acceptFields(app.store);

    expect(describeOutcome(app)).toBe(
      'Breaking: 1 scanned payload would break. Already accepted: 1 breaking change. The scan read 2 payloads.',
    );
  });

  test('withdrawing an acceptance opens the regressions again', async () => {
    const app = await startScannedApp(NOTE_LINES, NOTE_SCHEMAS);
    const { store, projectId } = app;
    await acceptFields(store);
    const identities = (await readDiffRows(store)).map(row => row.identity);

    await store.dispatch(withdrawAcceptances({ projectId, identities })).unwrap();

    expect(describeOutcome(app)).toBe(
      'Breaking: 2 scanned payloads would break. The scan read 3 payloads.',
    );
  });
});

describe("an API's traffic", () => {
  const { traffic, ...schemas } = SHOP_API;

  async function startImportedApp() {
    const app = await startStoreWithProject(schemas);
    const { store, services, projectId } = app;
    const files = [services.fileService.copyFile({ name: 'shop.har', content: traffic })];
    const options = adaptCaptureOptions(DEFAULT_CAPTURE_OPTIONS, true);
    await store.dispatch(importCapture({ projectId, files, options })).unwrap();
    await store.dispatch(runReplay({ projectId })).unwrap();
    return app;
  }

  test.each([[[]], [['items[].sku']], [['GET /coupons', 'Customer.email', 'Order.status']]])(
    'gives the same findings scanned as imported, with %j accepted',
    async fields => {
      const apps = [
        await startScannedApp(traffic, { ...schemas, fileName: 'shop.har' }),
        await startImportedApp(),
      ];

      await Promise.all(apps.map(({ store }) => acceptFields(store, fields)));

      const [scanned, imported] = apps.map(({ store }) => getWorkspace(store).replay.run.findings);
      const { checkedCounts, outgoingCounts, accepted } = scanned.scan;
      expect(imported).toMatchObject({
        changeCounts: scanned.changeCounts,
        checkedCounts,
        outgoingCounts,
        accepted: { ...accepted, changeCounts: scanned.accepted.changeCounts },
      });
    },
  );
});
