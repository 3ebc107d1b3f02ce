import { saveReviewNote } from '../../../src/store/acceptances/saveReviewNote';
import { addStep } from '../../../src/store/recipes/editSteps';
import { runReplay } from '../../../src/store/replay/runReplay';
import { saveSchema } from '../../../src/store/schemas/saveSchema';
import { copyExamplesQuery } from '../../../src/store/sharing/copyExamplesQuery';
import { exportCopy } from '../../../src/store/sharing/exportCopy';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { openProject } from '../../../src/store/workspace/openProject';
import { acceptFields } from '../../support/acceptanceSteps';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { AMOUNT_PROJECT } from '../../support/orderFixtures';
import { SHOP_API } from '../../support/replayApiFixtures';
import { CARD_PROJECT, CUSTOMER_PROJECT, KEPT_CARD } from '../../support/sharingFixtures';
import {
  getWorkspace,
  readPayloadTexts,
  readQuery,
  readWorkspaceWithHistory,
  startStoreWithProject,
} from '../../support/startStore';
import { openPackageBytes, savePackageBytes, unzipTexts } from '../packages/packageHarness';
import { startPatchHarness } from '../patches/patchHarness';

/** Plants a word in each record that can hold a payload's value. */
async function startReviewedApp() {
  const app = await startPatchHarness(CUSTOMER_PROJECT);
  const { store, projectId } = app;
  await app.applyPatch([{ op: 'add', path: '/earlier', value: 'secret-in-history' }]);
  await store.dispatch(createSnapshot({ projectId, label: 'secret-in-history' })).unwrap();
  await app.applyPatch([{ op: 'remove', path: '/earlier' }]);
  const step = { kind: 'set', field: '/name', value: '"secret-in-recipe"' };
  await store.dispatch(addStep({ projectId, step })).unwrap();
  await acceptFields(store, ['plan'], 'secret-in-reason');
  await store.dispatch(saveReviewNote({ projectId, note: 'secret-in-note' })).unwrap();
  return app;
}

function readExamples({ store, projectId }) {
  return readQuery(store, copyExamplesQuery, { projectId, inputRevision: 0 });
}

/** Entries are stored uncompressed, so a search of the bytes covers all of them. */
async function shareCopy(app, options = {}) {
  const { projectId, store, services } = app;
  const defaults = { includesRecipes: false, includesReviewTexts: false };
  const payloads = (await readExamples(app)).examples;
  await store
    .dispatch(exportCopy({ projectId, kind: 'share', payloads, ...defaults, ...options }))
    .unwrap();
  return Buffer.from(services.shareService.sharedFiles.at(-1).bytes);
}

async function replayProject(store, projectId: string) {
  await store.dispatch(openProject({ projectId })).unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();
  return getWorkspace(store).replay;
}

async function replayCopy(app, options?) {
  const { projectId } = await openPackageBytes(app, await shareCopy(app, options));
  return replayProject(app.store, projectId);
}

function listCauses({ causes }) {
  return causes
    .map(({ instancePattern, message, routeLabel }) =>
      [instancePattern, message, routeLabel].join(' ').trim(),
    )
    .sort();
}

function listPlantedWords(bytes: Uint8Array) {
  return Array.from(
    new Set(
      Buffer.from(bytes)
        .toString()
        .match(/secret-in-[a-z]+/g),
    ),
  ).sort();
}

describe('a copy with only examples', () => {
  test('holds no planted value, name, file name or typed text', async () => {
    const text = String(await shareCopy(await startReviewedApp()));

    expect(text).toContain('"email": "text"');
    expect(text).not.toMatch(/secret|812\.5/i);
  });

  test('holds no fingerprint of an original', async () => {
    const app = await startReviewedApp();

    const text = String(await shareCopy(app));

    expect(app.listFingerprints().filter(sha256 => text.includes(sha256))).toEqual([]);
  });

  test('replays to the same causes, with a placeholder for a map key', async () => {
    const replay = await replayCopy(await startReviewedApp());

    expect(listCauses(replay)).toEqual([
      '/balances/key1 must be >= 0',
      '/plan must be one of "free", "team"',
    ]);
  });

  test('keeps an acceptance without its reason', async () => {
    const app = await startReviewedApp();

    await replayCopy(app);

    expect(getWorkspace(app.store).review).toMatchObject({
      acceptances: [{ reason: '', change: { field: 'plan' } }],
      note: '',
    });
  });

  test('holds an original value only with a mark', async () => {
    const { examples } = await readExamples(await startPatchHarness(CARD_PROJECT));

    expect(examples.filter(({ text }) => text.includes(KEPT_CARD))).toMatchObject([
      { marks: [{ pointer: '/card', reason: 'needed' }] },
    ]);
  });

  test('holds one original value for a cause that needs one, however many payloads have it', async () => {
    const cards = ['4507710000019', '4507720000019', '4507730000019'];
    const payloads = Object.fromEntries(
      cards.map(card => [card, JSON.stringify({ email: '', card })]),
    );

    const { examples } = await readExamples(await startPatchHarness({ ...CARD_PROJECT, payloads }));

    expect(examples).toHaveLength(1);
  });

  test('holds no original value for a cause that has an example without one', async () => {
    const schema = { anyOf: [JSON.parse(CARD_PROJECT.baseline).properties.card, { type: 'null' }] };
    const app = await startPatchHarness({
      baseline: JSON.stringify({ required: ['card'], properties: { card: schema } }),
      candidate: '{"required":["id"]}',
      payloads: {
        'a.json': `{"card":"${KEPT_CARD}"}`,
        'b.json': '{"card":null,"note":"Pays in cash"}',
      },
    });

    const { examples } = await readExamples(app);

    expect(examples.map(({ text }) => JSON.parse(text))).toEqual([{ card: null }]);
  });

  test.each([
    ['is gone', CUSTOMER_PROJECT.baseline],
    ['has lapsed', CUSTOMER_PROJECT.candidate.replace('"team"', '"team", "other"')],
  ])('holds nothing of an earlier schema through an accepted change that %s', async (_, text) => {
    const candidate = CUSTOMER_PROJECT.candidate.replace('"team"', '"team", "secret-in-schema"');
    const app = await startPatchHarness({ ...CUSTOMER_PROJECT, candidate });
    const { store, projectId } = app;
    await acceptFields(store, ['plan']);
    await store.dispatch(saveSchema({ projectId, side: 'candidate', text })).unwrap();

    expect(listPlantedWords(await shareCopy(app))).toEqual([]);
  });

  test.each([
    ['Customers', 'Customers (examples only)'],
    ['Customers (examples only)', 'Customers (examples only)'],
    ['n'.repeat(80), `${'n'.repeat(64)} (examples only)`],
  ])('of the project %s is named %s', async (name, expected) => {
    const bytes = await shareCopy(await startPatchHarness({ ...CUSTOMER_PROJECT, name }));

    expect(JSON.parse(unzipTexts(bytes)['manifest.json']).name).toBe(expected);
  });

  test('has at most three different examples of one cause', async () => {
    const amounts = ['-5', '"a"', 'true', '[]', '{}'];
    const payloads = Object.fromEntries(amounts.map(text => [text, `{"amount":${text}}`]));
    const app = await startPatchHarness({ candidate: '{"properties":{"amount":false}}', payloads });

    expect((await readExamples(app)).examples).toHaveLength(3);
  });

  test('counts the payloads of a schema that fails closed', async () => {
    const app = await startPatchHarness({ ...AMOUNT_PROJECT, candidate: '{"unknown":1}' });

    expect(await readExamples(app)).toMatchObject({ examples: [], uncheckedCount: 2 });
  });
});

describe('a copy of an API project', () => {
  test('replays to the same causes and the same removed operation', async () => {
    const app = await startStoreWithProject(SHOP_API);
    const original = await replayProject(app.store, app.projectId);

    const copy = await replayCopy(app);

    expect(listCauses(copy)).toEqual(listCauses(original));
    expect(copy.results.map(({ verdict, route }) => `${verdict} ${route.label}`).sort()).toEqual([
      'recovered GET /orders/{id}',
      'regression GET /coupons',
      'regression POST /orders',
    ]);
  });

  test('holds no host, path, query name or media type of a call', async () => {
    const entry = createHarEntry({
      url: 'https://secret.shop.test/orders/secret-7?secret=1',
      content: { ...createJsonBody('{"status":"x"}'), mimeType: 'application/secret+json' },
    });
    const app = await startStoreWithProject({ ...SHOP_API, traffic: createHar([entry]) });

    const text = String(await shareCopy(app));

    expect(text).toContain('"path": "/orders/1"');
    expect(text).not.toContain('secret');
  });
});

describe('a copy with all payloads', () => {
  test('has every payload, and no history', async () => {
    const app = await startReviewedApp();
    const texts = await readPayloadTexts(app.store);

    await replayCopy(app, { payloads: 'all' });

    expect(await readPayloadTexts(app.store)).toEqual(texts);
    expect(await readWorkspaceWithHistory(app.store)).toMatchObject({
      snapshots: [],
      patchRuns: [],
    });
  });

  test.each([
    [{}, []],
    [{ includesRecipes: true }, ['secret-in-recipe']],
    [{ includesReviewTexts: true }, ['secret-in-note', 'secret-in-reason']],
  ])('with %j holds the planted words %j', async (options, expected) => {
    const bytes = await shareCopy(await startReviewedApp(), { payloads: 'all', ...options });

    expect(listPlantedWords(bytes)).toEqual(expected);
  });
});

test('Save package holds every planted word', async () => {
  expect(listPlantedWords(await savePackageBytes(await startReviewedApp()))).toEqual([
    'secret-in-history',
    'secret-in-note',
    'secret-in-reason',
    'secret-in-recipe',
  ]);
});
