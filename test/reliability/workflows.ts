import { formatRecipe } from '../../src/engine/recipe/file/formatRecipe';
import {
  adaptCaptureOptions,
  DEFAULT_CAPTURE_OPTIONS,
} from '../../src/formats/capture/defaultCaptureOptions';
import { LIMITS } from '../../src/models/limits';
import { acceptChanges } from '../../src/store/acceptances/acceptChanges';
import { saveReviewNote } from '../../src/store/acceptances/saveReviewNote';
import { withdrawAcceptances } from '../../src/store/acceptances/withdrawAcceptances';
import { discardDrafts } from '../../src/store/drafts/discardDrafts';
import { storeDrafts } from '../../src/store/drafts/storeDrafts';
import { importCapture } from '../../src/store/imports/importCapture';
import { importFiles } from '../../src/store/imports/importFiles';
import { openPackage } from '../../src/store/packages/openPackage';
import { savePackage } from '../../src/store/packages/savePackage';
import { applyInverse } from '../../src/store/patches/applyInverse';
import { applyPatch } from '../../src/store/patches/applyPatch';
import { deletePatchRun } from '../../src/store/patches/deletePatchRun';
import { exportPatchRun } from '../../src/store/patches/exportPatchRun';
import { addPayload } from '../../src/store/payloads/addPayload';
import { assignPayloads } from '../../src/store/payloads/assignPayloads';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { exportPayloads } from '../../src/store/payloads/exportPayloads';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { createProject } from '../../src/store/projects/createProject';
import { deleteProject } from '../../src/store/projects/deleteProject';
import { duplicateProject } from '../../src/store/projects/duplicateProject';
import { renameProject } from '../../src/store/projects/renameProject';
import { addStep, deleteStep, moveStep, replaceStep } from '../../src/store/recipes/editSteps';
import {
  createRecipe,
  deleteRecipe,
  renameRecipe,
  switchRecipe,
} from '../../src/store/recipes/manageRecipes';
import { exportRecipe, importRecipe } from '../../src/store/recipes/recipeFiles';
import { runReplay } from '../../src/store/replay/runReplay';
import { exportReport } from '../../src/store/reports/exportReport';
import { createSampleProject } from '../../src/store/sample/createSampleProject';
import { discardScan } from '../../src/store/scanResults/discardScan';
import { readSchemaFiles } from '../../src/store/schemaImport/readSchemaFiles';
import {
  replaceCandidateWithBaseline,
  replaceSchema,
  saveSchemaDraft,
  swapSchemasAndDrafts,
} from '../../src/store/schemas/editSchemas';
import {
  setAnnotationKeyword,
  updateSchemaOptions,
} from '../../src/store/schemas/updateSchemaOptions';
import { deleteAllData } from '../../src/store/settings/deleteAllData';
import { saveSettings } from '../../src/store/settings/saveSettings';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { deleteSnapshot } from '../../src/store/snapshots/deleteSnapshot';
import { promoteCandidate } from '../../src/store/snapshots/promoteCandidate';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import { setDraftText } from '../../src/store/state/draftsSlice';
import type { FakeFile } from '../fakes/createFakeFileService';
import { MINIMAL_FILES, zipFiles } from '../store/packages/packageHarness';
import { createHar, createHarEntry, createJsonBody } from '../support/harFixtures';
import { editStoredScan } from '../support/scanSteps';
import {
  type BaseApp,
  createAppendRequest,
  createOrderText,
  DRAFT_TEXT,
  HALF_CHUNK_LENGTH,
  RECIPE,
} from './startBaseApp';

export type Workflow = {
  name: string;
  /** Resolves when the workflow reports success. Each call builds its arguments anew. */
  run(app: BaseApp & { files: unknown[] }): Promise<unknown>;
  /** The picker's copies, which `run` receives. */
  listFiles?(app: BaseApp): FakeFile[];
  /** True when a page deletes the copies. */
  keepsFiles?: boolean;
  /** True when the corpus must span several chunks. */
  needsLargeCorpus?: boolean;
  /** A task of a second action, whose failure leaves the first action's success as it is. */
  followUpTask?: 'prepareReplayer';
};

function defineWorkflow(name: string, createAction, options: Partial<Workflow> = {}): Workflow {
  return { name, run: app => app.store.dispatch(createAction(app)).unwrap(), ...options };
}

const LARGE_ORDERS = [7, 8].map(amount => createOrderText(amount, HALF_CHUNK_LENGTH));
const HAR_TEXT = createHar([
  createHarEntry({
    postData: createJsonBody(LARGE_ORDERS[0]),
    content: createJsonBody(LARGE_ORDERS[1]),
  }),
]);
const API_PACKAGE_BYTES = zipFiles({
  ...MINIMAL_FILES,
  'candidate.json': `{"openapi":"3.1.0"${' '.repeat(LIMITS.documentBytes)}}`,
});
const side = 'candidate';
const step = { kind: 'set', field: '/meta', value: DRAFT_TEXT };
const LARGE = { needsLargeCorpus: true };

/** Every workflow that writes to the database or to a file. */
export const WORKFLOWS: Workflow[] = [
  defineWorkflow('create project', () => createProject({ projectName: 'Invoices' })),
  defineWorkflow('rename project', ({ projectId }) =>
    renameProject({ projectId, projectName: 'Invoices' }),
  ),
  defineWorkflow('duplicate project', ({ projectId }) => duplicateProject({ projectId })),
  defineWorkflow('delete project', ({ projectId }) => deleteProject({ projectId })),
  defineWorkflow('create sample', () => createSampleProject(), { followUpTask: 'prepareReplayer' }),
  defineWorkflow('add payload', ({ projectId }) =>
    addPayload({ projectId, fileName: 'new.json', text: DRAFT_TEXT }),
  ),
  defineWorkflow('save payload', ({ projectId, payloads }) =>
    savePayload({ projectId, payloadId: payloads[0].id, text: DRAFT_TEXT }),
  ),
  defineWorkflow('rename payload', ({ projectId, payloads }) =>
    renamePayload({ projectId, payloadId: payloads[0].id, fileName: 'renamed.json' }),
  ),
  defineWorkflow('assign payloads', ({ projectId, payloads }) =>
    assignPayloads({
      projectId,
      payloadIds: [payloads[0].id, payloads[1].id],
      assignment: { kind: 'component', name: 'Order', messageKind: 'request' },
    }),
  ),
  defineWorkflow('delete payloads', ({ projectId, payloads }) =>
    deletePayloads({ projectId, payloadIds: [payloads[0].id, payloads[1].id] }),
  ),
  defineWorkflow(
    'import files',
    ({ projectId, files }) => importFiles({ projectId, files: [...files] }),
    { listFiles: () => LARGE_ORDERS.map((content, index) => ({ name: `${index}.json`, content })) },
  ),
  defineWorkflow(
    'import capture',
    ({ projectId, files }) =>
      importCapture({ projectId, files: [...files], options: { ...DEFAULT_CAPTURE_OPTIONS } }),
    {
      listFiles: () => [{ name: 'log.jsonl', content: [...LARGE_ORDERS, '{}'].join('\n') }],
      keepsFiles: true,
    },
  ),
  defineWorkflow(
    'import HAR',
    ({ projectId, files }) =>
      importCapture({
        projectId,
        files: [...files],
        options: adaptCaptureOptions(DEFAULT_CAPTURE_OPTIONS, true),
      }),
    { listFiles: () => [{ name: 'traffic.har', content: HAR_TEXT }], keepsFiles: true },
  ),
  defineWorkflow('save schema', ({ projectId }) => saveSchemaDraft({ projectId, side })),
  defineWorkflow('copy schema', ({ projectId }) => replaceCandidateWithBaseline({ projectId })),
  defineWorkflow('swap schemas', ({ projectId }) => swapSchemasAndDrafts({ projectId })),
  {
    name: 'import schema',
    listFiles: () => [{ name: 'order.json', content: `{"title":"${'i'.repeat(9000)}"}` }],
    async run({ store, projectId, files }) {
      const { text } = await store.dispatch(readSchemaFiles({ projectId, files })).unwrap();
      await store.dispatch(replaceSchema({ projectId, side, text })).unwrap();
    },
  },
  defineWorkflow('change profile', ({ projectId }) =>
    updateSchemaOptions({ projectId, profile: 'full' }),
  ),
  defineWorkflow('change role', ({ projectId }) =>
    updateSchemaOptions({ projectId, role: 'outgoing' }),
  ),
  defineWorkflow('mark annotation', ({ projectId }) =>
    setAnnotationKeyword({ projectId, keyword: 'x-owner', isAnnotation: true }),
  ),
  defineWorkflow('replay', ({ projectId }) => runReplay({ projectId }), LARGE),
  // Reading a file can end in a partial scan, so only a scan's last batch is all or nothing.
  {
    name: 'publish scan',
    run: app => editStoredScan(app, { fileName: DRAFT_TEXT, regressionGroups: [] }),
  },
  defineWorkflow('discard scan', ({ projectId }) => discardScan({ projectId })),
  defineWorkflow(
    'apply patch',
    ({ projectId, payloads }) => applyPatch(createAppendRequest(projectId, payloads)),
    LARGE,
  ),
  defineWorkflow(
    'apply inverse',
    ({ projectId, runId }) => applyInverse({ projectId, runId }),
    LARGE,
  ),
  defineWorkflow('delete patch run', ({ projectId, runId }) =>
    deletePatchRun({ projectId, runId }),
  ),
  defineWorkflow('add step', ({ projectId }) => addStep({ projectId, step })),
  defineWorkflow('replace step', ({ projectId }) => replaceStep({ projectId, stepIndex: 0, step })),
  defineWorkflow('move step', ({ projectId }) => moveStep({ projectId, stepIndex: 0, toIndex: 1 })),
  defineWorkflow('delete step', ({ projectId }) => deleteStep({ projectId, stepIndex: 0 })),
  defineWorkflow('create recipe', ({ projectId }) =>
    createRecipe({ projectId, recipeName: 'Next' }),
  ),
  defineWorkflow('rename recipe', ({ projectId, recipeId }) =>
    renameRecipe({ projectId, recipeId, recipeName: 'Next' }),
  ),
  defineWorkflow('switch recipe', ({ projectId, recipeId }) =>
    switchRecipe({ projectId, recipeId }),
  ),
  defineWorkflow('delete recipe', ({ projectId, recipeId }) =>
    deleteRecipe({ projectId, recipeId }),
  ),
  defineWorkflow(
    'import recipe',
    ({ projectId, files }) => importRecipe({ projectId, file: { ...files[0] } }),
    {
      listFiles: () => [{ name: 'Totals.recipe.json', content: formatRecipe(RECIPE) }],
    },
  ),
  defineWorkflow('export recipe', ({ projectId, recipeId }) =>
    exportRecipe({ projectId, recipeId, destination: 'save' }),
  ),
  defineWorkflow(
    'apply recipe',
    ({ projectId, payloads }) =>
      applyPatch({ projectId, recipe: RECIPE, payloadIds: payloads.map(({ id }) => id) }),
    LARGE,
  ),
  defineWorkflow(
    'export JSON Lines',
    ({ projectId }) => exportPayloads({ projectId, format: 'jsonl' }),
    LARGE,
  ),
  defineWorkflow('export zip', ({ projectId }) => exportPayloads({ projectId, format: 'zip' })),
  defineWorkflow('accept changes', ({ projectId, diffRows }) =>
    acceptChanges({
      projectId,
      changes: diffRows.map(row => ({ row, severity: row.severity, reason: 'Agreed' })),
    }),
  ),
  defineWorkflow('withdraw acceptances', ({ projectId, diffRows }) =>
    withdrawAcceptances({ projectId, identities: diffRows.map(row => row.identity) }),
  ),
  defineWorkflow('save note', ({ projectId }) =>
    saveReviewNote({ projectId, note: '東'.repeat(4000) }),
  ),
  defineWorkflow('create snapshot', ({ projectId }) =>
    createSnapshot({ projectId, label: 'Next' }),
  ),
  defineWorkflow('restore snapshot', ({ projectId, snapshotId }) =>
    restoreSnapshot({ projectId, snapshotId }),
  ),
  defineWorkflow('promote candidate', ({ projectId }) => promoteCandidate({ projectId })),
  defineWorkflow('delete snapshot', ({ projectId, snapshotId }) =>
    deleteSnapshot({ projectId, snapshotId }),
  ),
  defineWorkflow('open package', ({ files }) => openPackage({ file: { ...files[0] } }), {
    listFiles: ({ packageBytes }) => [{ name: 'Orders.jsonforge', content: packageBytes }],
  }),
  defineWorkflow('open API package', ({ files }) => openPackage({ file: { ...files[0] } }), {
    listFiles: () => [{ name: 'Shop.jsonforge', content: API_PACKAGE_BYTES }],
  }),
  defineWorkflow('save package', ({ projectId }) => savePackage({ projectId })),
  defineWorkflow('export inverses', ({ projectId, runId }) =>
    exportPatchRun({ projectId, runId, kind: 'inverses' }),
  ),
  defineWorkflow('export report', ({ projectId }) =>
    exportReport({ projectId, format: 'json', filter: { kind: 'all' } }),
  ),
  defineWorkflow('save settings', () => saveSettings({ editorFontSize: 18 })),
  defineWorkflow('store drafts', ({ store, projectId }) => {
    store.dispatch(setDraftText({ projectId, draftKey: 'patch', text: DRAFT_TEXT }));
    return storeDrafts();
  }),
  defineWorkflow('discard drafts', ({ projectId }) =>
    discardDrafts({ projectId, draftKeys: ['newPayload', 'schema:candidate'] }),
  ),
  defineWorkflow('delete all data', () => deleteAllData()),
];
