import { strToU8, unzipSync, zipSync } from 'fflate';
import { listPatchRuns, listPatchTargets } from '../../../src/database/patchRunRepository';
import { listPayloads } from '../../../src/database/payloadRepository';
import { readProject } from '../../../src/database/projectRepository';
import { readReview } from '../../../src/database/reviewRepository';
import { readSchemas } from '../../../src/database/schemaRepository';
import {
  listSnapshotPayloads,
  listSnapshots,
  readSnapshotReview,
} from '../../../src/database/snapshotRepository';
import { LIMITS } from '../../../src/models/limits';
import { openPackage } from '../../../src/store/packages/openPackage';
import { savePackage } from '../../../src/store/packages/savePackage';

export const MINIMAL_FILES = {
  'manifest.json': '{"formatVersion":1,"name":"Orders","createdAt":"2026-03-01T10:00:00+02:00"}',
  'baseline.json': '{}',
  'candidate.json': '{"type":"object"}',
  'corpus/a.json': '{"amount":5}',
  'snapshots.json': '[]',
  'patchruns.json': '[]',
};

/** Deflates `files`, which are text or bytes by name. A file that is `undefined` is left out. */
export function zipFiles(files) {
  const entries = Object.entries(files)
    .filter(([, content]) => content !== undefined)
    .map(([name, content]) => [name, typeof content === 'string' ? strToU8(content) : content]);
  return zipSync(Object.fromEntries(entries));
}

export function unzipTexts(bytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [
      name,
      Buffer.from(content).toString(),
    ]),
  );
}

export async function savePackageBytes({ store, services, projectId }) {
  await store.dispatch(savePackage({ projectId })).unwrap();
  return services.fileService.savedFiles.at(-1).bytes;
}

/** Lowers the entry limit, so that a short history crosses it. */
export async function saveWithEntryLimit(app, entryCount) {
  const replacedLimit = jest.replaceProperty(LIMITS, 'packageEntryCount', entryCount);
  return savePackageBytes(app).finally(() => replacedLimit.restore());
}

/** Saves a project that has a history with one entry fewer than version 1 needs for it. */
export async function saveVersion2Bytes(app) {
  const entryCount = Object.keys(unzipSync(await savePackageBytes(app))).length;
  return saveWithEntryLimit(app, entryCount - 1);
}

export function openPackageBytes({ store, services }, content) {
  services.fileService.pickNext([{ name: 'Orders.jsonforge', content }]);
  return store.dispatch(openPackage({})).unwrap();
}

/** Everything that a package preserves. Fingerprints stand for the content, which they key. */
export function readPackagedState(store, projectId) {
  return store.dispatch(async (_dispatch, _getState, { database }) => {
    const [project, payloads, schemas, snapshots, patchRuns] = await Promise.all(
      [readProject, listPayloads, readSchemas, listSnapshots, listPatchRuns].map(read =>
        read(database, projectId),
      ),
    );
    return {
      createdAt: project.createdAt,
      schemaOptions: project.schemaOptions,
      schemaShas: [schemas.baseline.sha256, schemas.candidate.sha256],
      payloads,
      review: await readReview(database, projectId),
      snapshots,
      snapshotReviews: await Promise.all(
        snapshots.map(({ id }) => readSnapshotReview(database, { projectId, snapshotId: id })),
      ),
      snapshotPayloads: await Promise.all(
        snapshots.map(({ id }) => listSnapshotPayloads(database, { projectId, snapshotId: id })),
      ),
      patchRuns,
      patchTargets: await Promise.all(
        patchRuns.map(({ id }) => listPatchTargets(database, { projectId, runId: id })),
      ),
    };
  });
}
