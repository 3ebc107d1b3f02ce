import type { ClassifiedTarget } from '../../src/models/patchRun';
import type { LocalFile } from '../../src/services/FileService';
import { fetchQuery } from '../../src/store/core/queries';
import type { AppStore } from '../../src/store/createAppStore';
import { applyPatch } from '../../src/store/patches/applyPatch';
import { listTargets } from '../../src/store/patches/listTargets';
import { patchRunQuery } from '../../src/store/patches/patchQueries';
import { draftRecipe } from '../../src/store/recipes/draftRecipe';
import { importRecipe } from '../../src/store/recipes/recipeFiles';
import { recipeListQuery } from '../../src/store/recipes/recipeListQuery';
import { runReplay } from '../../src/store/replay/runReplay';
import { selectRecipeSelection } from '../../src/store/state/patchesSlice';
import { openProject } from '../../src/store/workspace/openProject';
import { selectLoadedWorkspace } from '../../src/store/workspace/workspaceQuery';

/** Imports `file` or else drafts a recipe, applies it and replays. Returns the targets of its run. */
export async function applyReviewRecipe(
  store: AppStore,
  projectId: string,
  file: LocalFile | null,
): Promise<ClassifiedTarget[]> {
  await store.dispatch(openProject({ projectId })).unwrap();
  if (file !== null) {
    await store.dispatch(importRecipe({ projectId, file })).unwrap();
  } else {
    const { addedCount } = await store
      .dispatch(draftRecipe({ projectId, mode: 'replace' }))
      .unwrap();
    // An empty draft keeps the steps of a package's own recipe, which were not asked for.
    if (addedCount === 0) {
      return [];
    }
  }
  const { current: recipe } = await fetchQuery(store.dispatch, recipeListQuery, projectId);
  const { payloads } = selectLoadedWorkspace(store.getState());
  const payloadIds = listTargets(payloads, selectRecipeSelection(store.getState())).map(
    ({ id }) => id,
  );
  if (recipe === null || payloadIds.length === 0) {
    return [];
  }
  const { patchRunId: runId } = await store
    .dispatch(applyPatch({ projectId, recipe, payloadIds }))
    .unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();
  return (await fetchQuery(store.dispatch, patchRunQuery, { projectId, runId }))?.entries ?? [];
}
