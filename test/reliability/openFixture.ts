import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openProject } from '../../src/store/workspace/openProject';
import { createFakeServices } from '../fakes/createFakeServices';
import { openPackageBytes } from '../store/packages/packageHarness';
import { getProjects, startStore } from '../support/startStore';

export function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures/storedFormats', fileName)));
}

async function openOnlyProject(app: Awaited<ReturnType<typeof startStore>>) {
  const [{ id: projectId }] = getProjects(app.store);
  await app.store.dispatch(openProject({ projectId })).unwrap();
  return { ...app, projectId };
}

/** The default fake IDs could equal those in the files. */
async function startApp(databaseBytes?: Uint8Array) {
  const services = await createFakeServices({ databaseBytes });
  return startStore({ ...services, idGenerator: { generateId: randomUUID } });
}

export async function openDatabaseFixture(fileName: string) {
  return openOnlyProject(await startApp(readFixture(fileName)));
}

export async function openPackageFixture(fileName: string) {
  const app = await startApp();
  await openPackageBytes(app, readFixture(fileName));
  return openOnlyProject(app);
}
