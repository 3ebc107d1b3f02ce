import { addPayload } from '../../../src/store/payloads/addPayload';
import { deleteProject } from '../../../src/store/projects/deleteProject';
import { duplicateProject } from '../../../src/store/projects/duplicateProject';
import { runReplay } from '../../../src/store/replay/runReplay';
import { discardScan } from '../../../src/store/scanResults/discardScan';
import { selectStoredScan } from '../../../src/store/scanResults/scanSelectors';
import { swapSchemasAndDrafts } from '../../../src/store/schemas/editSchemas';
import { saveSchema } from '../../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../../src/store/schemas/updateSchemaOptions';
import { deleteAllData } from '../../../src/store/settings/deleteAllData';
import { exportCopy } from '../../../src/store/sharing/exportCopy';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { promoteCandidate } from '../../../src/store/snapshots/promoteCandidate';
import { restoreSnapshot } from '../../../src/store/snapshots/restoreSnapshot';
import { openProject } from '../../../src/store/workspace/openProject';
import { createHar } from '../../support/harFixtures';
import { AMOUNT_BASELINE, AMOUNT_CANDIDATE } from '../../support/orderFixtures';
import {
  createCall,
  createDescriptionText,
  createOperation,
} from '../../support/replayApiFixtures';
import { readRunHistory } from '../../support/runHistorySteps';
import { NOTE_LINES, NOTE_SCHEMAS } from '../../support/noteFixtures';
import { describeOutcome, scanText, startScannedApp } from '../../support/scanSteps';
import { readSnapshots, startStoreWithProject, waitUntilIdle } from '../../support/startStore';
import { openPackageBytes, savePackageBytes, unzipTexts } from '../packages/packageHarness';

const BREAKING = 'Breaking: 2 scanned payloads would break. The scan read 3 payloads.';
const OUTDATED =
  'Needs review: The last scan is outdated. That scan found 2 regressions, so scan again or discard it.';
const LEFT_OUT =
  'Needs review: The package left out a scan. That scan found 2 regressions, so scan again or discard it.';

const PROJECT = { ...NOTE_SCHEMAS, payloads: { 'plain.json': '{}' } };

/** Dispatches `createAction` for the app's project, with `members` in its argument. */
function dispatchAction({ store, projectId }, createAction, members = {}) {
  return store.dispatch(createAction({ projectId, ...members })).unwrap();
}

function saveCandidate(app, text) {
  return dispatchAction(app, saveSchema, { side: 'candidate', text });
}

async function replayAndDescribe(app) {
  await dispatchAction(app, runReplay);
  return describeOutcome(app);
}

async function openCopy(app, { projectId }) {
  await app.store.dispatch(openProject({ projectId })).unwrap();
  return { ...app, projectId };
}

describe('a scan counts', () => {
  test('after a payload is added', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    await dispatchAction(app, addPayload, { fileName: 'other.json', text: '{}' });

    expect(await replayAndDescribe(app)).toBe(BREAKING);
  });

  test('after an edit is undone', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);
    await saveCandidate(app, `${NOTE_SCHEMAS.candidate}\n`);
    await dispatchAction(app, runReplay);

    await saveCandidate(app, NOTE_SCHEMAS.candidate);

    expect(await replayAndDescribe(app)).toBe(BREAKING);
  });

  test('after the sides are swapped back', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);
    await dispatchAction(app, swapSchemasAndDrafts);
    await dispatchAction(app, runReplay);

    await dispatchAction(app, swapSchemasAndDrafts);

    expect(await replayAndDescribe(app)).toBe(BREAKING);
  });

  test('after a promotion is undone by a restore', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);
    await dispatchAction(app, promoteCandidate);
    const [{ id: snapshotId }] = await readSnapshots(app.store);

    await dispatchAction(app, restoreSnapshot, { snapshotId });

    expect(await replayAndDescribe(app)).toBe(BREAKING);
  });

  test('in a duplicate', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    const copy = await openCopy(app, await dispatchAction(app, duplicateProject));

    expect(await replayAndDescribe(copy)).toBe(BREAKING);
  });

  test('in the history of runs', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);
    await saveCandidate(app, NOTE_SCHEMAS.baseline);

    await dispatchAction(app, runReplay);

    expect((await readRunHistory(app.store))[1].outcome.headline).toBe(
      '2 scanned payloads would break',
    );
  });

  test("in a snapshot, which then leaves out the corpus's stable verdicts", async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    await dispatchAction(app, createSnapshot, { label: 'Scanned' });

    expect((await readSnapshots(app.store))[0].outcome).toMatchObject({
      kind: 'breaking',
      verdictCounts: { stable: 0 },
    });
  });

  test('in the backup of a promotion, although a snapshot from before the scan exists', async () => {
    const app = await startStoreWithProject(PROJECT);
    await dispatchAction(app, runReplay);
    await dispatchAction(app, createSnapshot, { label: 'Unscanned' });
    await scanText(app, NOTE_LINES);

    await dispatchAction(app, promoteCandidate);

    expect((await readSnapshots(app.store)).map(({ outcome }) => outcome.headline)).toEqual([
      '2 scanned payloads would break',
      'No breaking changes',
    ]);
  });
});

describe('a snapshot', () => {
  test('from before a scan no longer equals the current state', async () => {
    const app = await startStoreWithProject(PROJECT);
    await dispatchAction(app, runReplay);
    await dispatchAction(app, createSnapshot, { label: 'Unscanned' });

    await scanText(app, NOTE_LINES);

    expect(await readSnapshots(app.store)).toMatchObject([{ equalsCurrentState: false }]);
  });

  test('from after a scan equals the current state', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    await dispatchAction(app, createSnapshot, { label: 'Scanned' });

    expect(await readSnapshots(app.store)).toMatchObject([{ equalsCurrentState: true }]);
  });
});

describe('an outdated scan', () => {
  test('is marked as soon as a schema is saved', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    await saveCandidate(app, `${NOTE_SCHEMAS.candidate}\n`);

    expect(selectStoredScan(app.store.getState()).isOutdated).toBe(true);
  });

  test('with regressions needs review after an edit', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    await saveCandidate(app, `${NOTE_SCHEMAS.candidate}\n`);

    expect(await replayAndDescribe(app)).toBe(OUTDATED);
  });

  test.each([{ profile: 'full' }, { role: 'outgoing' }, { checksFormats: false }])(
    'with regressions needs review after the option %j is chosen',
    async options => {
      const app = await startScannedApp(NOTE_LINES, PROJECT);

      await dispatchAction(app, updateSchemaOptions, options);

      expect(await replayAndDescribe(app)).toBe(OUTDATED);
    },
  );

  test('without a break is only mentioned', async () => {
    const app = await startScannedApp('{}\n{}\n', PROJECT);

    await saveCandidate(app, `${NOTE_SCHEMAS.candidate}\n`);

    expect(await replayAndDescribe(app)).toBe(
      'Compatible: No breaking changes. The last scan is outdated.',
    );
  });

  test('needs no review once its candidate is the baseline', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);
    await dispatchAction(app, promoteCandidate);

    await saveCandidate(app, '{"type":["object","null"],"properties":{"note":{"type":"string"}}}');

    expect(await replayAndDescribe(app)).toBe(
      'Compatible: No breaking changes. The last scan is outdated. That scan found 2 regressions.',
    );
  });

  test('with recovered payloads needs review after a swap, which makes them regressions', async () => {
    const reversed = { baseline: NOTE_SCHEMAS.candidate, candidate: NOTE_SCHEMAS.baseline };
    const app = await startScannedApp(NOTE_LINES, { ...PROJECT, ...reversed });

    await dispatchAction(app, swapSchemasAndDrafts);

    expect(await replayAndDescribe(app)).toBe(
      'Needs review: The last scan is outdated. That scan found signs of a break, so scan again or discard it.',
    );
  });

  test('needs no review when the candidate has no change', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    await saveCandidate(app, NOTE_SCHEMAS.baseline);

    expect(await replayAndDescribe(app)).toBe(
      'Compatible: No changes to validation. The last scan is outdated. That scan found 2 regressions.',
    );
  });
});

describe('a scan is removed', () => {
  test('by Discard, which rates the changes by the corpus again', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    await dispatchAction(app, discardScan);

    expect(describeOutcome(app)).toBe('Compatible: No breaking changes.');
  });

  test('by the next scan', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    await scanText(app, '{}\n{}\n');

    expect(describeOutcome(app)).toBe('Compatible: No breaking changes. The scan read 2 payloads.');
  });

  test.each([
    ['Discard', discardScan],
    ['deleting its project', deleteProject],
    ['deleting all data', deleteAllData],
  ])('from the database file by %s', async (_name, createAction) => {
    const app = await startScannedApp(NOTE_LINES, { ...PROJECT, fileName: 'SECRET.jsonl' });

    await dispatchAction(app, createAction);
    await waitUntilIdle(app.store);

    expect(Buffer.from(app.services.sqlDriver.exportFile()).includes('SECRET')).toBe(false);
  });
});

describe('a package', () => {
  async function openSavedPackage(app) {
    return openCopy(app, await openPackageBytes(app, await savePackageBytes(app)));
  }

  test('records the regressions of a scan in version 6', async () => {
    const bytes = await savePackageBytes(await startScannedApp(NOTE_LINES, PROJECT));

    expect(JSON.parse(unzipTexts(bytes)['manifest.json'])).toMatchObject({
      formatVersion: 6,
      scan: { regressionCount: 2, hasBreaks: true },
    });
  });

  test('needs review when it has left out a scan with regressions', async () => {
    const copy = await openSavedPackage(await startScannedApp(NOTE_LINES, PROJECT));

    expect(await replayAndDescribe(copy)).toBe(LEFT_OUT);
  });

  test('needs review when it has left out regressions of descriptions without a change', async () => {
    const paths = { '/orders': { post: createOperation({ request: {} }) } };
    const createApi = hosts =>
      JSON.stringify({
        ...JSON.parse(createDescriptionText(paths)),
        servers: hosts.map(host => ({ url: `https://${host}.example.com/v1` })),
      });
    // A call may lack the base path only while the description does not name its host.
    const call = createCall('POST /orders', { request: {} });
    const app = await startScannedApp(createHar([call, call]), {
      baseline: createApi(['shop']),
      candidate: createApi(['shop', 'api']),
      fileName: 'orders.har',
    });

    const copy = await openSavedPackage(app);

    expect(await replayAndDescribe(copy)).toBe(`${LEFT_OUT} No payloads were replayed.`);
  });

  test('limits "no payload exercises" to the corpus when it has left out regressions', async () => {
    const seed = { ...PROJECT, baseline: AMOUNT_BASELINE, candidate: AMOUNT_CANDIDATE };
    const copy = await openSavedPackage(await startScannedApp('{"amount":0}\n{}\n', seed));

    expect(await replayAndDescribe(copy)).toMatch(
      /^Breaking: 1 breaking change that no payload in the corpus exercises\./,
    );
  });

  test('keeps the record of a scan while the sides are swapped', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);
    await dispatchAction(app, swapSchemasAndDrafts);
    const copy = await openSavedPackage(app);

    await dispatchAction(copy, swapSchemasAndDrafts);

    expect(await replayAndDescribe(copy)).toBe(LEFT_OUT);
  });

  test('passes on the record of a scan that an earlier package left out', async () => {
    const copy = await openSavedPackage(await startScannedApp(NOTE_LINES, PROJECT));

    expect(await replayAndDescribe(await openSavedPackage(copy))).toBe(LEFT_OUT);
  });

  test('records nothing of a scan whose candidate is the baseline', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);
    await dispatchAction(app, promoteCandidate);

    const bytes = await savePackageBytes(app);

    expect(JSON.parse(unzipTexts(bytes)['manifest.json']).scan).toBeUndefined();
  });
});

describe('a copy without customer data', () => {
  async function saveCopy(app) {
    const options = { includesRecipes: false, includesReviewTexts: false };
    await dispatchAction(app, exportCopy, { kind: 'save', payloads: [], ...options });
    return Buffer.from(app.services.fileService.savedFiles.at(-1).bytes);
  }

  test('needs review when the scan has regressions', async () => {
    const app = await startScannedApp(NOTE_LINES, PROJECT);

    const copy = await openCopy(app, await openPackageBytes(app, await saveCopy(app)));

    expect(await replayAndDescribe(copy)).toBe(`${LEFT_OUT} No payloads were replayed.`);
  });

  test("has neither the scanned file's name nor a member name of its payloads", async () => {
    const candidate = '{"type":"object","additionalProperties":false}';
    const seed = { ...PROJECT, candidate, fileName: 'SECRET.jsonl' };

    const bytes = await saveCopy(await startScannedApp('{"SECRET":1}\n{}\n', seed));

    expect(bytes.includes('SECRET')).toBe(false);
  });
});
