import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listPayloads } from '../../src/database/payloadRepository';
import type { Role, SchemaSide } from '../../src/engine/schema/types';
import type { SkipGroup } from '../../src/models/skippedItems';
import { FailureError } from '../../src/models/failure';
import { LIMITS } from '../../src/models/limits';
import type { ClassifiedTarget } from '../../src/models/patchRun';
import type { ScanSummary } from '../../src/models/scan';
import { SCHEMA_SIDES } from '../../src/models/schema';
import { listSideProblems } from '../../src/pages/comparison/describeSide';
import { chooseSideFiles } from '../../src/store/comparison/chooseSide';
import { compareVersions } from '../../src/store/comparison/compareVersions';
import { type AppStore, createAppStore } from '../../src/store/createAppStore';
import { openPackage } from '../../src/store/packages/openPackage';
import { exportPayloads } from '../../src/store/payloads/exportPayloads';
import { runReplay } from '../../src/store/replay/runReplay';
import { exportReport } from '../../src/store/reports/exportReport';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { startupQuery } from '../../src/store/startup/startupQuery';
import {
  addComparedPayloadFiles,
  selectComparison,
  setComparedRole,
} from '../../src/store/state/comparisonSlice';
import { startComparison } from '../../src/store/state/navigationSlice';
import { queryApi } from '../../src/store/state/queryApi';
import { addPayloads } from './addPayloads';
import { applyReviewRecipe } from './applyReviewRecipe';
import { createNodeFileService, type NodeFileService } from './createNodeFileService';
import { createNodeServices } from './createNodeServices';
import { scanFile } from './scanFile';

export type ReviewOptions = {
  source: { packagePath: string } | { schemaPaths: Record<SchemaSide, string> };
  payloadPaths: string[];
  role?: Role;
  scanPath?: string;
  draftsRecipe?: boolean;
  recipePath?: string;
  outputPath?: string;
};

export type Review = {
  reportText: string;
  /** What the app's import summaries would list. */
  skipGroups: SkipGroup[];
  /** An import stops reading at the limit, so `skipGroups` does not count the payloads after it. */
  isCorpusFull: boolean;
  /** What Compare would list. */
  sideProblems: string[];
  /** Null without a file to scan, and for schemas that cannot be checked. */
  scan: ScanSummary | null;
  /** The targets of the recipe's run. */
  recipeTargets: ClassifiedTarget[];
  /** The payloads that the output leaves out, because they do not parse. */
  unexportedCount: number;
};

type ReplayedProject = { projectId: string; skipGroups: SkipGroup[] };

type ReviewApp = { store: AppStore; fileService: NodeFileService };

async function replayPackage(
  { store, fileService }: ReviewApp,
  packagePath: string,
  { payloadPaths, role }: ReviewOptions,
): Promise<ReplayedProject> {
  const file = await fileService.copyInputFile(packagePath);
  const { projectId } = await store.dispatch(openPackage({ file })).unwrap();
  if (role !== undefined) {
    await store.dispatch(updateSchemaOptions({ projectId, role })).unwrap();
  }
  const skipGroups: SkipGroup[] = [];
  for (const path of payloadPaths) {
    const files = [await fileService.copyInputFile(path)];
    skipGroups.push(...(await addPayloads(store, { projectId, files })).skipGroups);
  }
  await store.dispatch(runReplay({ projectId })).unwrap();
  return { projectId, skipGroups };
}

/** Compare two versions with what it preselects, except that `payloadPaths` are never scanned. */
async function replayComparison(
  { store, fileService }: ReviewApp,
  schemaPaths: Record<SchemaSide, string>,
  { payloadPaths, role }: ReviewOptions,
): Promise<ReplayedProject> {
  store.dispatch(startComparison());
  if (role !== undefined) {
    store.dispatch(setComparedRole(role));
  }
  for (const side of SCHEMA_SIDES) {
    const files = [await fileService.copyInputFile(schemaPaths[side])];
    await store.dispatch(chooseSideFiles({ side, files })).unwrap();
  }
  for (const path of payloadPaths) {
    store.dispatch(addComparedPayloadFiles([await fileService.copyInputFile(path)]));
  }
  return store.dispatch(compareVersions()).unwrap();
}

function describeSideProblems(store: AppStore): string[] {
  const { sides } = selectComparison(store.getState());
  return SCHEMA_SIDES.flatMap(side => {
    const problems = sides[side] === null ? [] : listSideProblems(sides[side]);
    return problems.map(({ title, message }) => `The ${side}: ${title}. ${message}`);
  });
}

async function reviewInDirectory(options: ReviewOptions, directory: string): Promise<Review> {
  let reportText = '';
  const { source, scanPath, draftsRecipe, recipePath, outputPath } = options;
  const fileService = createNodeFileService(directory, async path => {
    if (outputPath !== undefined && path.endsWith('.jsonl')) {
      await copyFile(path, outputPath).catch(() => {
        throw new FailureError({ code: 'fileUnwritable', fileName: outputPath });
      });
    } else {
      reportText = await readFile(path, 'utf8');
    }
  });
  const store = createAppStore(await createNodeServices(fileService));
  await store.dispatch(startupQuery.initiate()).unwrap();

  try {
    const { projectId, skipGroups } = await ('packagePath' in source
      ? replayPackage({ store, fileService }, source.packagePath, options)
      : replayComparison({ store, fileService }, source.schemaPaths, options));
    const payloads = await store.dispatch((_dispatch, _getState, { database }) =>
      listPayloads(database, projectId),
    );
    const sideProblems = describeSideProblems(store);
    const scan =
      scanPath === undefined
        ? null
        : await scanFile(store, projectId, await fileService.copyInputFile(scanPath));
    const recipeFile =
      recipePath === undefined ? null : await fileService.copyInputFile(recipePath);
    const recipeTargets =
      draftsRecipe || recipeFile !== null
        ? await applyReviewRecipe(store, projectId, recipeFile)
        : [];
    const exported =
      outputPath === undefined
        ? null
        : await store.dispatch(exportPayloads({ projectId, format: 'jsonl' })).unwrap();
    await store
      .dispatch(exportReport({ projectId, format: 'json', filter: { kind: 'all' } }))
      .unwrap();
    return {
      reportText,
      skipGroups,
      isCorpusFull: payloads.length >= LIMITS.payloadCount,
      sideProblems,
      scan,
      recipeTargets,
      unexportedCount: exported?.skippedCount ?? 0,
    };
  } finally {
    // The expiry timer of a cached query would keep the process alive.
    store.dispatch(queryApi.util.resetApiState());
  }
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
