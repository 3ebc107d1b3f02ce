import { strFromU8, unzipSync } from 'fflate';
import { deletePatchRun } from '../../../src/store/patches/deletePatchRun';
import { exportPatchRun, type PatchExportKind } from '../../../src/store/patches/exportPatchRun';
import { deletePayloads } from '../../../src/store/payloads/deletePayloads';
import { savePayload } from '../../../src/store/payloads/savePayload';
import { runReplay } from '../../../src/store/replay/runReplay';
import { corruptInverses } from '../../support/corruptInverses';
import { AMOUNT_PROJECT } from '../../support/orderFixtures';
import { getWorkspace, readPatchRuns, readPayloadTexts } from '../../support/startStore';
import { SET_AMOUNT, startPatchHarness } from './patchHarness';

const PATCHED_TEXTS = { 'paid.json': '{"amount":10}', 'free.json': '{"amount":10}' };

async function startWithAppliedRun() {
  const harness = await startPatchHarness(AMOUNT_PROJECT);
  await harness.applyPatch(SET_AMOUNT);
  return harness;
}

describe('Apply inverse', () => {
  test('skips a payload that was edited after the run', async () => {
    const { store, projectId, applyInverse } = await startWithAppliedRun();
    await store.dispatch(
      savePayload({ projectId, payloadId: 'paid.json', text: '{"amount": 10}' }),
    );

    const result = await applyInverse();

    expect(result).toEqual({ revertedCount: 1, conflictCount: 1 });
    expect(await readPayloadTexts(store)).toEqual({
      'paid.json': '{"amount": 10}',
      'free.json': '{"amount":0}',
    });
  });

  test('skips a payload that was deleted after the run', async () => {
    const { store, projectId, applyInverse } = await startWithAppliedRun();
    await store.dispatch(deletePayloads({ projectId, payloadIds: ['paid.json'] }));

    expect(await applyInverse()).toEqual({ revertedCount: 1, conflictCount: 1 });
  });

  test('reverts a conflict once the later run has been reverted', async () => {
    const harness = await startWithAppliedRun();
    const firstRun = await harness.readRunAddress();
    await harness.applyPatch([{ op: 'add', path: '/note', value: '' }]);
    await harness.applyInverse(firstRun);

    await harness.applyInverse();
    await harness.applyInverse(firstRun);

    expect(await readPayloadTexts(harness.store)).toEqual(AMOUNT_PROJECT.payloads);
  });

  test('marks the replay stale', async () => {
    const { store, projectId, applyInverse } = await startWithAppliedRun();
    await store.dispatch(runReplay({ projectId })).unwrap();

    await applyInverse();

    expect(getWorkspace(store).project.replayStale).toBe(true);
  });

  test('changes nothing unless it restores the recorded fingerprint', async () => {
    const { store, services, applyInverse } = await startWithAppliedRun();
    corruptInverses(services);

    await expect(applyInverse()).rejects.toEqual({ code: 'proofFailed', fileName: 'paid.json' });

    expect(await readPayloadTexts(store)).toEqual(PATCHED_TEXTS);
  });
});

test('deleting a run keeps its results in the corpus', async () => {
  const { store, readRunAddress } = await startWithAppliedRun();

  await store.dispatch(deletePatchRun(await readRunAddress())).unwrap();

  expect(await readPatchRuns(store)).toEqual([]);
  expect(await readPayloadTexts(store)).toEqual(PATCHED_TEXTS);
});

describe('export', () => {
  async function exportEntries({ store, services, readRunAddress }, kind: PatchExportKind) {
    await store.dispatch(exportPatchRun({ ...(await readRunAddress()), kind })).unwrap();
    const entries = Object.entries(unzipSync(services.fileService.savedFiles[0].bytes));
    return Object.fromEntries(entries.map(([name, bytes]) => [name, JSON.parse(strFromU8(bytes))]));
  }

  test.each([
    ['migrated-payloads', { n: [0] }],
    ['patches', [{ op: 'replace', path: '/n/0', value: 0 }]],
    ['inverses', [expect.objectContaining({ op: 'replace', path: '/n/0', value: 7 })]],
  ] as const)('of %s has one plain file for each patched payload', async (kind, content) => {
    const harness = await startPatchHarness({
      payloads: { 'failed.json': '{}', 'b.json': '{"n":[7]}' },
    });
    await harness.applyPatch([{ op: 'replace', path: '/n/*', value: 0 }], true);

    expect(await exportEntries(harness, kind)).toEqual({ '0002-b.json': content });
  });

  test('of migrated payloads includes one that needed no change', async () => {
    const harness = await startPatchHarness({ payloads: { 'a.json': '{"amount":10}' } });
    await harness.applyPatch(SET_AMOUNT);

    expect(await exportEntries(harness, 'migrated-payloads')).toEqual({
      '0001-a.json': { amount: 10 },
    });
  });

  test('of migrated payloads leaves out one that was edited after the run', async () => {
    const harness = await startWithAppliedRun();
    const { store, projectId } = harness;
    await store.dispatch(savePayload({ projectId, payloadId: 'paid.json', text: '{}' }));

    expect(await exportEntries(harness, 'migrated-payloads')).toEqual({
      '0002-free.json': { amount: 10 },
    });
  });
});
