import { saveReviewNote } from '../../src/store/acceptances/saveReviewNote';
import { storeDrafts } from '../../src/store/drafts/storeDrafts';
import { applyPatch } from '../../src/store/patches/applyPatch';
import { fetchQuery } from '../../src/store/core/queries';
import { createRecipe } from '../../src/store/recipes/manageRecipes';
import { recipeListQuery } from '../../src/store/recipes/recipeListQuery';
import { runReplay } from '../../src/store/replay/runReplay';
import { saveSettings } from '../../src/store/settings/saveSettings';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { setDraftText } from '../../src/store/state/draftsSlice';
import { openProject } from '../../src/store/workspace/openProject';
import { createFakeServices } from '../fakes/createFakeServices';
import { savePackageBytes } from '../store/packages/packageHarness';
import { acceptFields, readDiffRows } from '../support/acceptanceSteps';
import { scanText } from '../support/scanSteps';
import {
  getWorkspace,
  readWorkspaceWithHistory,
  startStore,
  startStoreWithProject,
  waitUntilIdle,
} from '../support/startStore';

/** Two such documents exceed one chunk. */
export const HALF_CHUNK_LENGTH = 530_000;

/** Longer than a database page, so that storing it makes the file grow. */
export const DRAFT_TEXT = `{"title":"${'d'.repeat(9000)}"}`;

export const RECIPE = {
  name: 'Totals',
  steps: [
    { kind: 'move', field: '/amount', to: '/total' },
    { kind: 'map', field: '/total', mappings: [{ from: '0', to: null }] },
  ],
};

export function createOrderText(amount: number, noteLength: number) {
  return `{"amount":${amount},"note":"${'n'.repeat(noteLength)}"}`;
}

export function createAppendRequest(projectId: string, payloads: { id: string }[]) {
  const patchText = '[{"op":"add","path":"/tags/-","value":"new"}]';
  return {
    projectId,
    patchText,
    expandsWildcards: false,
    payloadIds: payloads.map(({ id }) => id),
  };
}

/** A project with a snapshot, a patch run, recipes, two replays, a scan, a review and drafts. */
export async function createBase(noteLength: number) {
  const addTags = (text: string) => text.replace('{', '{"tags":[],');
  const app = await startStoreWithProject({
    candidate: '{"properties":{"amount":{"minimum":1}}}',
    payloads: {
      'free.json': addTags(createOrderText(0, noteLength)),
      'paid.json': addTags(createOrderText(5, noteLength)),
      'broken.json': '{,}',
    },
  });
  const { store, services, projectId } = app;
  const { payloads } = getWorkspace(store);
  await store.dispatch(runReplay({ projectId })).unwrap();
  await acceptFields(store, undefined, 'Announced');
  await store.dispatch(createSnapshot({ projectId, label: 'Original' })).unwrap();
  await store.dispatch(saveReviewNote({ projectId, note: 'For release 4' })).unwrap();
  await store.dispatch(runReplay({ projectId })).unwrap();
  await scanText(app, '{"amount":0}\n{"amount":5}\n');
  await store.dispatch(applyPatch(createAppendRequest(projectId, payloads))).unwrap();
  for (const recipeName of ['First', 'Second']) {
    await store.dispatch(createRecipe({ projectId, recipeName, steps: RECIPE.steps })).unwrap();
  }
  for (const draftKey of ['schema:candidate', 'newPayload', `payload:${payloads[0].id}`] as const) {
    store.dispatch(setDraftText({ projectId, draftKey, text: DRAFT_TEXT }));
  }
  await store.dispatch(storeDrafts()).unwrap();
  await store.dispatch(saveSettings({ editorFontSize: 15 })).unwrap();
  const packageBytes = await savePackageBytes(app);
  await waitUntilIdle(store);
  return { projectId, packageBytes, databaseBytes: services.sqlDriver.exportFile() };
}

export type Base = Awaited<ReturnType<typeof createBase>>;

/** The clock stands still, so that every attempt at a workflow stores the same rows. */
export async function startBaseApp({ projectId, packageBytes, databaseBytes }: Base) {
  let idCount = 0;
  const { store, services } = await startStore({
    ...(await createFakeServices({ databaseBytes })),
    clock: { getIsoTimestamp: () => '2027-02-01T09:00:00.000Z' },
    idGenerator: { generateId: () => `generated-${(idCount += 1)}` },
  });
  await store.dispatch(openProject({ projectId })).unwrap();
  const { payloads, snapshots, patchRuns } = await readWorkspaceWithHistory(store);
  const { recipes } = await fetchQuery(store.dispatch, recipeListQuery, projectId);
  return {
    store,
    services,
    projectId,
    packageBytes,
    payloads,
    diffRows: await readDiffRows(store),
    snapshotId: snapshots[0].id,
    runId: patchRuns[0].id,
    recipeId: recipes[0].id,
  };
}

export type BaseApp = Awaited<ReturnType<typeof startBaseApp>>;
