import { DEFAULT_CAPTURE_OPTIONS } from '../../../src/formats/capture/defaultCaptureOptions';
import { migrateFile } from '../../../src/store/fileMigration/migrateFile';
import { selectFileMigration } from '../../../src/store/state/fileMigrationSlice';
import { createFakeServices } from '../../fakes/createFakeServices';
import { type ProjectSeed, seedProject, startStore } from '../../support/startStore';
import { CONVERT_ID, ID_PROJECT } from '../recipes/recipeHarness';

const SEED = { candidate: ID_PROJECT.candidate };

export async function startMigrationHarness(seed: ProjectSeed = SEED, workerCount?: number) {
  const { store, services } = await startStore(await createFakeServices({ workerCount }));
  const projectId = await seedProject(store, seed);
  const getMigration = () => selectFileMigration(store.getState(), projectId)!;

  function readLines(kind) {
    const { bytes } = services.fileService.exportFile(getMigration().outputs![kind].path);
    return new TextDecoder().decode(bytes).split('\n').slice(0, -1);
  }

  async function migrateContent(content, settings = {}) {
    const { name = 'orders.jsonl', steps = [CONVERT_ID], options, ...source } = settings;
    const request = {
      projectId,
      file: services.fileService.copyFile({ name, content }),
      recipe: { name: 'IDs', steps },
      options: { ...DEFAULT_CAPTURE_OPTIONS, ...options },
      assignment: null,
      ...source,
    };
    await store.dispatch(migrateFile(request)).unwrap();
    return getMigration();
  }

  /** Calls `listener` before the append with this number, counted from 1. */
  function interceptAppend(appendNumber: number, listener: () => unknown) {
    const { appendFile } = services.fileService;
    let appendCount = 0;
    services.fileService.appendFile = async (path, bytes) => {
      if (++appendCount === appendNumber) {
        await listener();
      }
      return appendFile(path, bytes);
    };
  }

  return { store, services, projectId, getMigration, readLines, migrateContent, interceptAppend };
}
