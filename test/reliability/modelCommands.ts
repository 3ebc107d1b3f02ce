import { DEFAULT_CAPTURE_OPTIONS } from '../../src/formats/capture/defaultCaptureOptions';
import { saveReviewNote } from '../../src/store/acceptances/saveReviewNote';
import { withdrawAcceptances } from '../../src/store/acceptances/withdrawAcceptances';
import { importCapture } from '../../src/store/imports/importCapture';
import { importFiles } from '../../src/store/imports/importFiles';
import { applyInverse } from '../../src/store/patches/applyInverse';
import { applyPatch } from '../../src/store/patches/applyPatch';
import { deletePatchRun } from '../../src/store/patches/deletePatchRun';
import { assignPayloads } from '../../src/store/payloads/assignPayloads';
import { deletePayloads } from '../../src/store/payloads/deletePayloads';
import { renamePayload } from '../../src/store/payloads/renamePayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { deleteProject } from '../../src/store/projects/deleteProject';
import { duplicateProject } from '../../src/store/projects/duplicateProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { discardScan } from '../../src/store/scanResults/discardScan';
import { saveSchema } from '../../src/store/schemas/saveSchema';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { deleteSnapshot } from '../../src/store/snapshots/deleteSnapshot';
import { promoteCandidate } from '../../src/store/snapshots/promoteCandidate';
import { restoreSnapshot } from '../../src/store/snapshots/restoreSnapshot';
import { openProject } from '../../src/store/workspace/openProject';
import { createFakeServices } from '../fakes/createFakeServices';
import { openPackageBytes, savePackageBytes } from '../store/packages/packageHarness';
import { acceptFields } from '../support/acceptanceSteps';
import { createHar, createHarEntry, createJsonBody } from '../support/harFixtures';
import { scanText } from '../support/scanSteps';
import {
  getWorkspace,
  readPatchRuns,
  readSnapshots,
  startStore,
  type startStoreWithProject,
} from '../support/startStore';
import {
  addModelSnapshot,
  createSchemaText,
  getSchemasKey,
  invertModelRun,
  packageModel,
  patchModel,
  type ProjectModel,
  promoteModel,
  replayModel,
  restoreModelSnapshot,
  scanModel,
  setPayloadText,
} from './projectModel';

export type ModelApp = Awaited<ReturnType<typeof startStoreWithProject>> & { model: ProjectModel };

/** `index` selects a record, modulo the number of records. */
export type CommandInput = { index: number; amount: number; texts: string[] };

type Command = {
  /** The list that must not be empty. */
  requiredList?: 'payloads' | 'snapshots' | 'patchRuns';
  run(app: ModelApp, input: CommandInput): Promise<void>;
};

/** By `amount`. The last two amounts clear an assignment. */
const ASSIGNMENTS = [
  { kind: 'operation', operationKey: 'GET /é', label: 'GET /é\u0000', status: null },
  { name: 'Order', kind: 'component', messageKind: 'response' },
] as const;

/** Continues in the copy alone, which must need nothing of the original. */
async function replaceProject(app: ModelApp, projectId: string) {
  await app.store.dispatch(deleteProject({ projectId: app.projectId })).unwrap();
  await app.store.dispatch(openProject({ projectId })).unwrap();
  app.projectId = projectId;
}

/** Each command changes the app and the model in the same way. */
export const MODEL_COMMANDS: Record<string, Command> = {
  import: {
    async run({ store, services, projectId, model }, { texts, amount }) {
      const name = `${amount}.json`;
      const files = texts.map(content => services.fileService.copyFile({ name, content }));
      await store.dispatch(importFiles({ projectId, files })).unwrap();
      const added = getWorkspace(store).payloads.slice(model.payloads.length);
      texts.forEach((text, i) => model.payloads.push({ id: added[i].id, fileName: name, text }));
      model.isStale = true;
    },
  },
  importHar: {
    async run({ store, services, projectId, model }, { amount }) {
      const text = `{"amount":${amount}}`;
      const entry = createHarEntry({ status: 200 + amount, content: createJsonBody(text) });
      const files = [services.fileService.copyFile({ name: 'a.har', content: createHar([entry]) })];
      await store
        .dispatch(importCapture({ projectId, files, options: DEFAULT_CAPTURE_OPTIONS }))
        .unwrap();
      model.payloads.push({
        id: getWorkspace(store).payloads.at(-1).id,
        fileName: 'GET /orders (response 1)',
        text,
        exchange: {
          method: 'GET',
          host: 'api.example.com',
          path: '/orders',
          status: 200 + amount,
          mediaType: 'application/json',
          messageKind: 'response',
          queryNames: ['token'],
        },
      });
      model.isStale = true;
    },
  },
  assign: {
    requiredList: 'payloads',
    async run({ store, projectId, model }, { index, amount }) {
      const payloads = model.payloads.slice(index);
      const assignment = ASSIGNMENTS[amount];
      const payloadIds = payloads.map(payload => payload.id);
      await store
        .dispatch(assignPayloads({ projectId, payloadIds, assignment: assignment ?? null }))
        .unwrap();
      for (const payload of payloads) {
        model.isStale ||= payload.assignment !== assignment;
        payload.assignment = assignment;
      }
    },
  },
  chooseRole: {
    async run({ store, projectId, model }, { amount }) {
      const role = amount === 0 ? 'both' : 'incoming';
      await store.dispatch(updateSchemaOptions({ projectId, role })).unwrap();
      model.isStale ||= model.role !== role;
      model.role = role;
    },
  },
  edit: {
    requiredList: 'payloads',
    async run({ store, projectId, model }, { index, texts: [text] }) {
      const payload = model.payloads[index];
      await store.dispatch(savePayload({ projectId, payloadId: payload.id, text })).unwrap();
      setPayloadText(model, payload, text);
    },
  },
  rename: {
    requiredList: 'payloads',
    async run({ store, projectId, model }, { index, amount }) {
      const payload = model.payloads[index];
      const fileName = `../${amount}.json`;
      await store.dispatch(renamePayload({ projectId, payloadId: payload.id, fileName })).unwrap();
      payload.fileName = fileName;
    },
  },
  delete: {
    requiredList: 'payloads',
    async run({ store, projectId, model }, { index }) {
      const [{ id }] = model.payloads.splice(index, 1);
      await store.dispatch(deletePayloads({ projectId, payloadIds: [id] })).unwrap();
      model.isStale = true;
    },
  },
  editSchema: {
    async run({ store, projectId, model }, { amount }) {
      const text = createSchemaText(amount);
      await store.dispatch(saveSchema({ projectId, side: 'candidate', text })).unwrap();
      model.isStale ||= model.minimum !== amount;
      model.minimum = amount;
    },
  },
  patch: {
    requiredList: 'payloads',
    async run({ store, projectId, model }, { index, amount }) {
      const payloads = model.payloads.slice(index);
      const patchText = `[{"op":"replace","path":"/amount","value":${amount}}]`;
      const payloadIds = payloads.map(payload => payload.id);
      await store
        .dispatch(applyPatch({ projectId, patchText, payloadIds, expandsWildcards: false }))
        .unwrap();
      patchModel(model, payloads, amount);
    },
  },
  inverse: {
    requiredList: 'patchRuns',
    async run({ store, projectId, model }, { index }) {
      const runId = (await readPatchRuns(store))[index].id;
      await store.dispatch(applyInverse({ projectId, runId })).unwrap();
      invertModelRun(model, index);
    },
  },
  deleteRun: {
    requiredList: 'patchRuns',
    async run({ store, projectId, model }, { index }) {
      const runId = (await readPatchRuns(store))[index].id;
      await store.dispatch(deletePatchRun({ projectId, runId })).unwrap();
      model.patchRuns.splice(index, 1);
    },
  },
  snapshot: {
    async run({ store, projectId, model }, { amount }) {
      await store.dispatch(createSnapshot({ projectId, label: `v${amount}` })).unwrap();
      addModelSnapshot(model, `v${amount}`);
    },
  },
  restore: {
    requiredList: 'snapshots',
    async run({ store, projectId, model }, { index }) {
      const snapshotId = (await readSnapshots(store))[index].id;
      await store.dispatch(restoreSnapshot({ projectId, snapshotId })).unwrap();
      restoreModelSnapshot(model, index);
    },
  },
  deleteSnapshot: {
    requiredList: 'snapshots',
    async run({ store, projectId, model }, { index }) {
      const snapshotId = (await readSnapshots(store))[index].id;
      await store.dispatch(deleteSnapshot({ projectId, snapshotId })).unwrap();
      model.snapshots.splice(index, 1);
    },
  },
  replay: {
    async run({ store, projectId, model }) {
      await store.dispatch(runReplay({ projectId })).unwrap();
      replayModel(model);
    },
  },
  scan: {
    async run(app, { amount }) {
      const amounts = [0, amount, 3];
      await scanText(app, amounts.map(value => `{"amount":${value}}\n`).join(''));
      scanModel(app.model, amounts);
    },
  },
  discardScan: {
    async run({ store, projectId, model }) {
      await store.dispatch(discardScan({ projectId })).unwrap();
      model.scan = null;
    },
  },
  accept: {
    async run({ store, model }, { amount }) {
      const { baselineMinimum, minimum } = model;
      await acceptFields(store, undefined, `Reason ${amount}`);
      if (baselineMinimum !== minimum) {
        const [{ acceptedAt }] = getWorkspace(store).review.acceptances;
        const change = getSchemasKey(model);
        model.acceptances = [{ change, reason: `Reason ${amount}`, acceptedAt }];
      }
    },
  },
  withdraw: {
    async run({ store, projectId, model }) {
      const identities = getWorkspace(store).review.acceptances.map(({ identity }) => identity);
      await store.dispatch(withdrawAcceptances({ projectId, identities })).unwrap();
      model.acceptances = [];
    },
  },
  note: {
    async run({ store, projectId, model }, { amount }) {
      model.note = 'é\u0000'.repeat(amount);
      await store.dispatch(saveReviewNote({ projectId, note: model.note })).unwrap();
    },
  },
  promote: {
    async run({ store, projectId, model }) {
      await store.dispatch(promoteCandidate({ projectId })).unwrap();
      promoteModel(model);
    },
  },
  duplicate: {
    async run(app) {
      const copy = await app.store
        .dispatch(duplicateProject({ projectId: app.projectId }))
        .unwrap();
      await replaceProject(app, copy.projectId);
    },
  },
  packageRoundTrip: {
    async run(app) {
      const copy = await openPackageBytes(app, await savePackageBytes(app));
      await replaceProject(app, copy.projectId);
      packageModel(app.model);
    },
  },
  restart: {
    async run(app) {
      const { clock, sqlDriver } = app.services;
      const services = await createFakeServices({ databaseBytes: sqlDriver.exportFile() });
      Object.assign(app, await startStore({ ...services, clock }));
      await app.store.dispatch(openProject({ projectId: app.projectId })).unwrap();
    },
  },
};
