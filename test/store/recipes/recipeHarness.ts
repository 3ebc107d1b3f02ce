import { fetchQuery } from '../../../src/store/core/queries';
import { applyPatch } from '../../../src/store/patches/applyPatch';
import { runDryRun } from '../../../src/store/patches/runDryRun';
import { recipeListQuery } from '../../../src/store/recipes/recipeListQuery';
import { getWorkspace, type ProjectSeed } from '../../support/startStore';
import { startPatchHarness } from '../patches/patchHarness';

export const CONVERT_ID = { kind: 'convert', field: '/id', to: 'integer' } as const;

/** With CONVERT_ID, one payload changes, one is undecided and one needs no change. */
export const ID_PROJECT = {
  candidate: '{"properties":{"id":{"type":"integer"}}}',
  payloads: { text: '{ "id": "12" }', padded: '{"id":"007"}', integer: '{"id":3}' },
};

/** A payload's ID is its file name. The recipe actions have all payloads as targets. */
export async function startRecipeHarness(seed: ProjectSeed = ID_PROJECT) {
  const harness = await startPatchHarness(seed);
  const { store, projectId } = harness;
  function createRequest(steps) {
    const payloadIds = getWorkspace(store).payloads.map(payload => payload.id);
    return { projectId, payloadIds, recipe: { name: 'IDs', steps } };
  }
  return {
    ...harness,
    applyRecipe: steps => store.dispatch(applyPatch(createRequest(steps))).unwrap(),
    dryRunRecipe: steps => store.dispatch(runDryRun(createRequest(steps))).unwrap(),
    readRecipes: (id = projectId) => fetchQuery(store.dispatch, recipeListQuery, id),
  };
}
