import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SchemaSide } from '../../src/engine/schema/types';
import type { SkipGroup } from '../../src/formats/capture/skippedItems';
import { SCHEMA_SIDES } from '../../src/models/schema';
import { type AppStore, createAppStore } from '../../src/store/createAppStore';
import { openPackage } from '../../src/store/packages/openPackage';
import { createProject } from '../../src/store/projects/createProject';
import { runReplay } from '../../src/store/replay/runReplay';
import { exportReport } from '../../src/store/reports/exportReport';
import { startupQuery } from '../../src/store/startup/startupQuery';
import { addPayloads } from './addPayloads';
import { createNodeFileService, type NodeFileService } from './createNodeFileService';
import { createNodeServices } from './createNodeServices';
import { importSchema } from './importSchema';

export type ReviewOptions = {
  source: { packagePath: string } | { schemaPaths: Record<SchemaSide, string> };
  payloadPaths: string[];
};

/** `skipGroups` is what the app's import summaries would list. */
export type Review = { reportText: string; skipGroups: SkipGroup[] };

async function loadProject(
  store: AppStore,
  fileService: NodeFileService,
  { source }: ReviewOptions,
): Promise<{ projectId: string }> {
  if ('packagePath' in source) {
    const file = await fileService.copyInputFile(source.packagePath);
    return store.dispatch(openPackage({ file })).unwrap();
  }
  const { projectId } = await store.dispatch(createProject({ projectName: 'Review' })).unwrap();
  for (const side of SCHEMA_SIDES) {
    const file = await fileService.copyInputFile(source.schemaPaths[side]);
    await importSchema(store, { projectId, side, file });
  }
  return { projectId };
}

async function reviewInDirectory(options: ReviewOptions, directory: string): Promise<Review> {
  const review: Review = { reportText: '', skipGroups: [] };
  const fileService = createNodeFileService(directory, async path => {
    review.reportText = await readFile(path, 'utf8');
  });
  const store = createAppStore(await createNodeServices(fileService));
  await store.dispatch(startupQuery.initiate()).unwrap();

  const { projectId } = await loadProject(store, fileService, options);
  for (const path of options.payloadPaths) {
    const files = [await fileService.copyInputFile(path)];
    const { skipGroups } = await addPayloads(store, { projectId, files });
    review.skipGroups.push(...skipGroups);
  }
  await store.dispatch(runReplay({ projectId })).unwrap();
  await store
    .dispatch(exportReport({ projectId, format: 'json', filter: { kind: 'all' } }))
    .unwrap();
  return review;
}

/** Takes the steps of a user through the app's own store. A refusal rejects with its Failure. */
export async function runReview(options: ReviewOptions): Promise<Review> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'schemaproof-review-'));
  try {
    return await reviewInDirectory(options, temporaryDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
