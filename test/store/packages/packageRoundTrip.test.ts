import fc from 'fast-check';
import { applyInverse } from '../../../src/store/patches/applyInverse';
import { applyPatch } from '../../../src/store/patches/applyPatch';
import { addPayload } from '../../../src/store/payloads/addPayload';
import { deleteProject } from '../../../src/store/projects/deleteProject';
import { saveSchema } from '../../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../../src/store/schemas/updateSchemaOptions';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { openProject } from '../../../src/store/workspace/openProject';
import { computeSha256 } from '../../fakes/createFakeServices';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import {
  getWorkspace,
  readPatchRuns,
  readPayloadTexts,
  seedProject,
  startStore,
  startStoreWithProject,
  waitUntilIdle,
} from '../../support/startStore';
import {
  openPackageBytes,
  readPackagedState,
  savePackageBytes,
  saveVersion2Bytes,
  unzipTexts,
  zipFiles,
} from './packageHarness';

const ORDER_TEXT = '{\r\n\t"amount": 0.10\r\n}';
const PATCH_TEXT = '[{"op":"replace","path":"/amount","value":10}]';

const nameArbitrary = fc.constantFrom(
  'a.json',
  'A.JSON',
  '../x',
  '._a',
  '注文😀',
  'manifest.json',
  'é'.repeat(60),
);
const textArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    '[]',
    ORDER_TEXT,
    '{"amount":9007199254740993}',
    '\ufeff{}',
    '\0',
    PATCH_TEXT,
  ),
  fc.string({ unit: 'binary' }),
);
const actionArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(
      fc.constant(addPayload),
      fc.record({ fileName: nameArbitrary, text: textArbitrary }),
    ),
  },
  fc.tuple(
    fc.constant(saveSchema),
    fc.record({ side: fc.constantFrom('baseline', 'candidate'), text: textArbitrary }),
  ),
  fc.tuple(
    fc.constant(updateSchemaOptions),
    fc.record({
      profile: fc.constantFrom('subset', 'full'),
      annotationKeywords: fc.subarray(['tsType', '__proto__', '']),
      checksFormats: fc.boolean(),
    }),
  ),
  fc.tuple(fc.constant(createSnapshot), fc.record({ label: nameArbitrary })),
  fc.tuple(fc.constant(applyPatch), fc.constantFrom(PATCH_TEXT, '[]')),
);
const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 14, size: 'max' });

function patchAllPayloads(store, patchText) {
  const { project, payloads } = getWorkspace(store);
  const payloadIds = payloads.map(payload => payload.id);
  const request = { projectId: project.id, patchText, payloadIds, expandsWildcards: true };
  return store.dispatch(applyPatch(request)).unwrap();
}

async function startProjectWithActions(actions) {
  const app = await startStoreWithProject({ payloads: { 'order.json': ORDER_TEXT } });
  const { store, projectId } = app;
  for (const [action, argument] of actions) {
    await (action === applyPatch
      ? patchAllPayloads(store, argument)
      : store.dispatch(action({ projectId, ...argument })).unwrap());
  }
  return app;
}

/** Opens the project and applies the inverse of each run, latest first. */
async function revertAllRuns(store, projectId) {
  await store.dispatch(openProject({ projectId })).unwrap();
  for (const { id } of await readPatchRuns(store)) {
    await store.dispatch(applyInverse({ projectId, runId: id })).unwrap();
  }
}

/** A project with a snapshot, then a patch run that changed one payload and failed on another. */
async function startProjectWithHistory() {
  const app = await startStoreWithProject({
    candidate: '{"type":"object"}',
    payloads: { 'order.json': ORDER_TEXT, 'other.json': '{"other":true}' },
  });
  await app.store.dispatch(createSnapshot({ projectId: app.projectId, label: 'Before' })).unwrap();
  await patchAllPayloads(app.store, PATCH_TEXT);
  return app;
}

async function openEditedPackage(editFiles) {
  const app = await startProjectWithHistory();
  const files = unzipTexts(await savePackageBytes(app));
  const { projectId } = await openPackageBytes(app, zipFiles({ ...files, ...editFiles(files) }));
  return readPackagedState(app.store, projectId);
}

test.each([
  [1, savePackageBytes, []],
  [
    2,
    saveVersion2Bytes,
    [
      [createSnapshot, { label: 'Last' }],
      [applyPatch, PATCH_TEXT],
    ],
  ],
])('a version %i round trip preserves everything', async (_version, saveBytes, lastActions) => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      const source = await startProjectWithActions([...actions, ...lastActions]);
      const target = await startStore();

      const opened = await openPackageBytes(target, await saveBytes(source));

      expect(await readPackagedState(target.store, opened.projectId)).toEqual(
        await readPackagedState(source.store, source.projectId),
      );
    }),
    getPropertyParameters(12),
  );
});

test('after a round trip, Apply inverse restores the text of every payload', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      const source = await startProjectWithActions([...actions, [applyPatch, PATCH_TEXT]]);
      const target = await startStore();
      const { projectId } = await openPackageBytes(target, await savePackageBytes(source));

      await revertAllRuns(target.store, projectId);

      const addedTexts = actions
        .filter(([action]) => action === addPayload)
        .map(([, { text }]) => text);
      const shas = getWorkspace(target.store).payloads.map(payload => payload.sha256);
      expect(shas.sort()).toEqual([ORDER_TEXT, ...addedTexts].map(computeSha256).sort());
    }),
    getPropertyParameters(12),
  );
});

test('a package with one changed byte is intact or is refused', async () => {
  const app = await startProjectWithHistory();
  const original = await savePackageBytes(app);
  const expectedState = await readPackagedState(app.store, app.projectId);
  const offsets = fc.noBias(fc.nat(original.length - 1));

  await fc.assert(
    fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      const bytes = original.slice();
      bytes[offset] ^= mask;
      const outcome = await openPackageBytes(app, bytes).catch(failure => failure);
      if ('code' in outcome) {
        expect(outcome.code).toBe('invalidPackage');
        return;
      }
      expect(await readPackagedState(app.store, outcome.projectId)).toEqual(expectedState);
      await app.store.dispatch(deleteProject({ projectId: outcome.projectId })).unwrap();
    }),
    getPropertyParameters(200),
  );
});

test('a record with any member replaced opens or is refused', async () => {
  const app = await startProjectWithHistory();
  const files = unzipTexts(await savePackageBytes(app));
  const recordNames = Object.keys(files).filter(name =>
    /^(manifest|snapshots|patchruns)/.test(name),
  );
  const values = fc.constantFrom(
    null,
    -1,
    1.5,
    '',
    'a\0',
    'baseline.json',
    '0'.repeat(64),
    [],
    {},
    [null],
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...recordNames),
      fc.nat(20),
      values,
      async (name, index, value) => {
        let memberIndex = 0;
        const record = JSON.parse(files[name], (_key, member) =>
          memberIndex++ === index ? value : member,
        );
        const bytes = zipFiles({ ...files, [name]: JSON.stringify(record) });
        const outcome = await openPackageBytes(app, bytes).then(
          () => 'opened',
          failure => failure.code,
        );
        expect(['opened', 'invalidPackage']).toContain(outcome);
      },
    ),
    getPropertyParameters(80),
  );
});

test('an inverse restores the exact text after the project was deleted and opened again', async () => {
  const app = await startProjectWithHistory();
  const bytes = await savePackageBytes(app);
  await app.store.dispatch(deleteProject({ projectId: app.projectId })).unwrap();
  await waitUntilIdle(app.store);

  const { projectId } = await openPackageBytes(app, bytes);
  await revertAllRuns(app.store, projectId);

  expect((await readPayloadTexts(app.store))['order.json']).toBe(ORDER_TEXT);
});

test('a package has the documented entries, with each snapshot text once', async () => {
  const app = await startStoreWithProject({ payloads: { 'a/b.json': '[1]' } });
  for (const label of ['First', 'Second']) {
    await app.store.dispatch(createSnapshot({ projectId: app.projectId, label })).unwrap();
  }

  expect(Object.keys(unzipTexts(await savePackageBytes(app)))).toEqual([
    'manifest.json',
    'corpus/0001-a-b.json',
    'baseline.json',
    'candidate.json',
    'snapshots.json',
    'snapshots/1.json',
    `snapshot-content/${computeSha256('{}')}.json`,
    'snapshots/2.json',
    'patchruns.json',
  ]);
});

test('a package is saved under a safe form of the project name', async () => {
  const { store, services } = await startStore();
  const projectId = await seedProject(store, { name: 'Orders: EU/US' });

  await savePackageBytes({ store, services, projectId });

  expect(services.fileService.savedFiles[0].name).toBe('Orders- EU-US.jsonforge');
});

test('a schema that was edited in an extracted package is imported', async () => {
  const { schemaShas } = await openEditedPackage(() => ({ 'candidate.json': 'false' }));

  expect(schemaShas[1]).toBe(computeSha256('false'));
});

test('a payload that was edited in an extracted package gets its own fingerprint', async () => {
  const { payloads } = await openEditedPackage(() => ({ 'corpus/0001-order.json': '[2]' }));

  expect(payloads[0].sha256).toBe(computeSha256('[2]'));
});

test('a payload that was added to an extracted package is imported', async () => {
  const { payloads } = await openEditedPackage(() => ({ 'corpus/new.json': '[2]' }));

  expect(payloads.map(payload => payload.fileName)).toEqual([
    'order.json',
    'other.json',
    'new.json',
  ]);
});

test('a snapshot whose text is only in the database is refused', async () => {
  await expect(openEditedPackage(() => ({ 'corpus/0002-other.json': '[2]' }))).rejects.toEqual({
    code: 'invalidPackage',
    reason: 'The text of “other.json” in the snapshot “Before” is missing or was changed.',
  });
});

test('a patch run whose patch is missing is refused', async () => {
  const patchEntry = `patch-content/${computeSha256(PATCH_TEXT)}.json`;

  await expect(openEditedPackage(() => ({ [patchEntry]: undefined }))).rejects.toEqual({
    code: 'invalidPackage',
    reason: 'A patch or an inverse of “patchruns/1.json” is missing or was changed.',
  });
});

test('a patch run whose operation records are malformed is refused', async () => {
  const opening = openEditedPackage(files => {
    const [target] = JSON.parse(files['patchruns/1.json']);
    return { 'patchruns/1.json': JSON.stringify([{ ...target, operationsSha: target.patchSha }]) };
  });

  await expect(opening).rejects.toMatchObject({
    reason: expect.stringContaining('is missing a value at /0/index.'),
  });
});
