import { getPatchRunStatus } from '../../../src/models/patchRun';
import { exportPatchRun } from '../../../src/store/patches/exportPatchRun';
import { copyRunRecipe } from '../../../src/store/recipes/manageRecipes';
import { readPatchRuns, readPayloadTexts, readText } from '../../support/startStore';
import { unzipTexts } from '../packages/packageHarness';
import { CONVERT_ID, ID_PROJECT, startRecipeHarness } from './recipeHarness';

const UNDECIDED_ID = { stepIndex: 0, pointer: '/id', valueText: '"007"', valueCount: 1 };

async function startAfterRun() {
  const harness = await startRecipeHarness();
  await harness.applyRecipe([CONVERT_ID]);
  const [run] = await readPatchRuns(harness.store);
  return { ...harness, run };
}

test('a dry run lists an undecided value with its step and reason', async () => {
  const { targets } = await (await startRecipeHarness()).dryRunRecipe([CONVERT_ID]);

  expect(targets.map(target => target.outcome)).toEqual([
    { status: 'changed' },
    { status: 'undecided', ...UNDECIDED_ID, reason: expect.stringContaining('convert back') },
    { status: 'unchanged' },
  ]);
});

test('the dry run of a JSON Patch counts the values that it would discard', async () => {
  const harness = await startRecipeHarness();

  const { discarded } = await harness.runDryRun([{ op: 'replace', path: '/id', value: 3 }]);

  expect(discarded).toMatchObject({
    count: 2,
    payloadCount: 2,
    examples: [{ valueText: '"12"' }, { valueText: '"007"' }],
  });
});

test('a run changes the payloads without an undecided value', async () => {
  const { store } = await startAfterRun();

  expect(await readPayloadTexts(store)).toEqual({ ...ID_PROJECT.payloads, text: '{ "id": 12 }' });
});

test('a run has the name of its recipe, and an undecided value does not fail it', async () => {
  const { run } = await startAfterRun();

  expect([run.recipeName, getPatchRunStatus(run)]).toEqual(['IDs', 'applied']);
});

test('a run records an undecided value', async () => {
  const { readTargets, readTargetStates } = await startAfterRun();

  expect(await readTargetStates()).toEqual(['applied', 'undecided', 'unchanged']);
  expect((await readTargets())[1].undecided).toMatchObject(UNDECIDED_ID);
});

test('a run stores the plain patch of each payload', async () => {
  const { store, readTargets } = await startAfterRun();

  const patchText = await readText(store, (await readTargets())[0].patchSha);

  expect(JSON.parse(patchText)).toEqual([{ op: 'replace', path: '/id', value: 12 }]);
});

test('the inverse restores the original bytes', async () => {
  const { store, applyInverse } = await startAfterRun();

  await applyInverse();

  expect(await readPayloadTexts(store)).toEqual(ID_PROJECT.payloads);
});

test('the migrated payloads of a run leave out an undecided one', async () => {
  const { store, services, readRunAddress } = await startAfterRun();

  await store.dispatch(exportPatchRun({ ...(await readRunAddress()), kind: 'migrated-payloads' }));

  expect(Object.keys(unzipTexts(services.fileService.savedFiles[0].bytes))).toEqual([
    '0001-text.json',
    '0003-integer.json',
  ]);
});

test('the recipe of a run can become the current one', async () => {
  const { store, projectId, run, readRecipes } = await startAfterRun();

  await store.dispatch(copyRunRecipe({ projectId, patchSha: run.patchSha })).unwrap();

  expect((await readRecipes()).current).toMatchObject({ name: 'IDs', steps: [CONVERT_ID] });
});
