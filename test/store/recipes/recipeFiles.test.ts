import { LIMITS } from '../../../src/models/limits';
import { duplicateProject } from '../../../src/store/projects/duplicateProject';
import { createRecipe, switchRecipe } from '../../../src/store/recipes/manageRecipes';
import { exportRecipe, importRecipe } from '../../../src/store/recipes/recipeFiles';
import {
  openPackageBytes,
  readPackagedState,
  savePackageBytes,
  unzipTexts,
  zipFiles,
} from '../packages/packageHarness';
import { CONVERT_ID, startRecipeHarness } from './recipeHarness';

const STEPS = [CONVERT_ID, { kind: 'set', field: '/max', value: '9007199254740993.0' }];
const MALFORMED_TEXT =
  '{"format":"schemaproof-recipe","version":1,"name":"A","steps":[{"kind":"remove","field":"/a"},{"kind":"convert","field":"/a"}]}';

async function startWithRecipe() {
  const harness = await startRecipeHarness();
  const { store, services, projectId } = harness;
  const { id: recipeId } = await store
    .dispatch(createRecipe({ projectId, recipeName: 'IDs', steps: STEPS }))
    .unwrap();
  function importContent(content) {
    services.fileService.pickNext([{ name: 'a.json', content }]);
    return store.dispatch(importRecipe({ projectId })).unwrap();
  }
  return { ...harness, recipeId, importContent };
}

async function readFormatVersion(app) {
  return JSON.parse(unzipTexts(await savePackageBytes(app))['manifest.json']).formatVersion;
}

test('an exported recipe is imported beside the original', async () => {
  const { store, services, projectId, recipeId, importContent, readRecipes } =
    await startWithRecipe();
  await store.dispatch(exportRecipe({ projectId, recipeId, destination: 'save' })).unwrap();

  await importContent(services.fileService.savedFiles[0].bytes);

  expect((await readRecipes()).current).toMatchObject({ name: 'IDs (2)', steps: STEPS });
});

test.each([
  ['a malformed step', MALFORMED_TEXT, { code: 'invalidFile', reason: 'Step 2: "to" is missing.' }],
  [
    'UTF-16 text',
    new Uint8Array([0xff, 0xfe, 0x7b, 0]),
    { reason: expect.stringContaining('UTF-8') },
  ],
  ['too many bytes', ' '.repeat(LIMITS.recipeBytes + 1), { limitName: 'recipeBytes' }],
])('a file with %s is refused, and leaves no copy', async (_title, content, failure) => {
  const { services, importContent } = await startWithRecipe();

  await expect(importContent(content)).rejects.toMatchObject(failure);
  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('a package keeps the recipes, and which one is current', async () => {
  const app = await startWithRecipe();
  const { store, projectId, recipeId } = app;
  await store.dispatch(createRecipe({ projectId, recipeName: 'Second' })).unwrap();
  await store.dispatch(switchRecipe({ projectId, recipeId })).unwrap();

  const opened = await openPackageBytes(app, await savePackageBytes(app));

  expect(await app.readRecipes(opened.projectId)).toMatchObject({
    recipes: [{ name: 'IDs' }, { name: 'Second' }],
    current: { name: 'IDs', steps: STEPS },
  });
});

test.each([
  ['a package', async app => openPackageBytes(app, await savePackageBytes(app))],
  [
    'a duplicate',
    ({ store, projectId }) => store.dispatch(duplicateProject({ projectId })).unwrap(),
  ],
])('%s keeps the run of a recipe', async (_title, copyProject) => {
  const app = await startRecipeHarness();
  await app.applyRecipe(STEPS);

  const copy = await copyProject(app);

  const { patchRuns, patchTargets } = await readPackagedState(app.store, app.projectId);
  expect(await readPackagedState(app.store, copy.projectId)).toMatchObject({
    patchRuns,
    patchTargets,
  });
});

test('a package with a recipe has version 4', async () => {
  expect(await readFormatVersion(await startWithRecipe())).toBe(4);
});

test('a package with only the run of a recipe has version 4', async () => {
  const app = await startRecipeHarness();
  await app.applyRecipe(STEPS);

  expect(await readFormatVersion(app)).toBe(4);
});

test('a package with a malformed recipe is refused with its entry and step', async () => {
  const app = await startWithRecipe();
  const files = { ...unzipTexts(await savePackageBytes(app)), 'recipes/1.json': MALFORMED_TEXT };

  await expect(openPackageBytes(app, zipFiles(files))).rejects.toEqual({
    code: 'invalidPackage',
    reason: '“recipes/1.json” cannot be used. Step 2: "to" is missing.',
  });
});
