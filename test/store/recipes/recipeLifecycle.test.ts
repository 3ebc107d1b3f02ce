import { applyInverse } from '../../../src/store/patches/applyInverse';
import { draftRecipe } from '../../../src/store/recipes/draftRecipe';
import { recipePreviewQuery } from '../../../src/store/recipes/recipePreviewQuery';
import { runReplay } from '../../../src/store/replay/runReplay';
import { openProject } from '../../../src/store/workspace/openProject';
import {
  getWorkspace,
  readPatchRuns,
  readPayloadTexts,
  readQuery,
  restartStore,
} from '../../support/startStore';
import { openPackageBytes, savePackageBytes } from '../packages/packageHarness';
import { startRecipeHarness } from './recipeHarness';

const PROJECT = {
  candidate: JSON.stringify({
    properties: {
      userId: { type: 'number' },
      status: { enum: ['cancelled'] },
      joined: { pattern: '^\\d{4}-\\d\\d-\\d\\d$' },
      plan: { default: 'free' },
      tags: { maxItems: 1 },
    },
    required: ['userId', 'plan'],
  }),
  payloads: {
    migrated:
      '{\r\n\t"user\\u005fid" : "1.10", "status":"c\\u0061nceled",\r\n"joined":"31\\/01\\/2024" }\n',
    stillFailing: '{"user_id":9007199254740993,"tags":[1,2]}',
    undecided: '{"user_id":"007"}',
    passing: '{"userId":1e3,"plan":"é"}',
  },
};

async function startWithDraft() {
  const app = await startRecipeHarness(PROJECT);
  await app.store.dispatch(draftRecipe({ projectId: app.projectId, mode: 'replace' })).unwrap();
  return { ...app, steps: (await app.readRecipes()).current.steps };
}

test('the live result lists the payloads that fail after the run', async () => {
  const { store, projectId, steps, applyRecipe } = await startWithDraft();
  const request = { projectId, inputRevision: 0, steps, selection: { kind: 'all' } };
  const { failingPayloadIds } = await readQuery(store, recipePreviewQuery, request);

  await applyRecipe(steps);
  await store.dispatch(runReplay({ projectId })).unwrap();

  const failingResults = getWorkspace(store).replay.results.filter(
    result => result.verdict === 'regression',
  );
  expect(failingPayloadIds).toEqual(['stillFailing', 'undecided']);
  expect(failingResults.map(result => result.payloadId)).toEqual(failingPayloadIds);
});

test('the dry run has the outcomes of the run', async () => {
  const { steps, dryRunRecipe, applyRecipe, readTargetStates } = await startWithDraft();
  const { targets } = await dryRunRecipe(steps);

  await applyRecipe(steps);

  const statuses = targets.map(target => target.outcome.status);
  expect(statuses).toEqual(['changed', 'changed', 'undecided', 'unchanged']);
  expect(await readTargetStates()).toEqual(['applied', 'applied', 'undecided', 'unchanged']);
});

test('a run reverts to the same bytes after a package round trip and a restart', async () => {
  const app = await startWithDraft();
  await app.applyRecipe(app.steps);
  const { projectId } = await openPackageBytes(app, await savePackageBytes(app));
  const { store } = await restartStore(app.services);
  await store.dispatch(openProject({ projectId })).unwrap();
  const [{ id: runId }] = await readPatchRuns(store);
  expect(await readPayloadTexts(store)).not.toEqual(PROJECT.payloads);

  await store.dispatch(applyInverse({ projectId, runId })).unwrap();

  expect(await readPayloadTexts(store)).toEqual(PROJECT.payloads);
});
