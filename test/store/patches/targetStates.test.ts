import { getPatchRunStatus } from '../../../src/models/patchRun';
import { deletePayloads } from '../../../src/store/payloads/deletePayloads';
import { savePayload } from '../../../src/store/payloads/savePayload';
import { createSnapshot } from '../../../src/store/snapshots/createSnapshot';
import { restoreSnapshot } from '../../../src/store/snapshots/restoreSnapshot';
import { readPatchRuns, readPayloadTexts, readSnapshots } from '../../support/startStore';
import { SET_AMOUNT, startPatchHarness } from './patchHarness';

const PAYLOADS = { a: '{"amount":1}', b: '{"amount":2}' };

async function startWithAppliedRun(payloads: Record<string, string> = PAYLOADS) {
  const harness = await startPatchHarness({ payloads });
  const { store, projectId } = harness;
  await harness.applyPatch(SET_AMOUNT);
  return {
    ...harness,
    readRun: async () => (await readPatchRuns(store))[0],
    saveText: (payloadId: string, text: string) =>
      store.dispatch(savePayload({ projectId, payloadId, text })).unwrap(),
  };
}

describe('after apply, snapshot, revert and restore', () => {
  async function startWithRestoredResults() {
    const harness = await startWithAppliedRun();
    const { store, projectId } = harness;
    await store.dispatch(createSnapshot({ projectId, label: 'Patched' })).unwrap();
    const snapshotId = (await readSnapshots(store))[0].id;
    await harness.applyInverse();
    await store.dispatch(restoreSnapshot({ projectId, snapshotId })).unwrap();
    return harness;
  }

  test('the run is applied', async () => {
    const { readRun } = await startWithRestoredResults();

    expect(getPatchRunStatus(await readRun())).toBe('applied');
  });

  test('the inverse applies again', async () => {
    const { store, applyInverse } = await startWithRestoredResults();

    await applyInverse();

    expect(await readPayloadTexts(store)).toEqual(PAYLOADS);
  });
});

test.each([
  ['its result', '{"amount":10}', 'applied'],
  ['its original text', PAYLOADS.a, 'reverted'],
  ['another text', '{}', 'conflict'],
])('a reverted target that is edited to %s (%s) is %s', async (_title, text, state) => {
  const { applyInverse, saveText, readTargetStates } = await startWithAppliedRun();
  await applyInverse();
  await saveText('a', '[]');

  await saveText('a', text);

  expect(await readTargetStates()).toEqual([state, 'reverted']);
});

test('a deleted target is a conflict', async () => {
  const { store, projectId, readTargetStates } = await startWithAppliedRun();

  await store.dispatch(deletePayloads({ projectId, payloadIds: ['a'] })).unwrap();

  expect(await readTargetStates()).toEqual(['conflict', 'applied']);
});

test('a run whose inverse skipped a conflict is partly reverted', async () => {
  const { applyInverse, saveText, readRun } = await startWithAppliedRun();
  await saveText('a', '{}');

  await applyInverse();

  expect((await readRun()).targetCounts).toMatchObject({ applied: 0, reverted: 1, conflict: 1 });
  expect(getPatchRunStatus(await readRun())).toBe('partlyReverted');
});

test('a run that changed nothing is unchanged, also after an edit', async () => {
  const { saveText, readRun } = await startWithAppliedRun({ a: '{"amount":10}' });

  await saveText('a', '{}');

  expect(getPatchRunStatus(await readRun())).toBe('unchanged');
});

test('the inverse counts only the targets that the run changed', async () => {
  const { applyInverse, readRun } = await startWithAppliedRun({ ...PAYLOADS, c: '{"amount":10}' });

  expect(await applyInverse()).toEqual({ revertedCount: 2, conflictCount: 0 });
  expect(getPatchRunStatus(await readRun())).toBe('reverted');
});

test('the status that a package carries follows from the fingerprint', async () => {
  const { saveText, readTargets } = await startWithAppliedRun();

  await saveText('a', PAYLOADS.a);

  expect((await readTargets()).map(target => target.status)).toEqual(['reverted', 'applied']);
});
