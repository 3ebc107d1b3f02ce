import { readContent, readContentChunks } from '../../database/contentRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { readSchemas } from '../../database/schemaRepository';
import { listSnapshots } from '../../database/snapshotRepository';
import {
  encodeManifest,
  encodeRecipeEntry,
  getPayloadEntryName,
  type PackagedPayload,
} from '../../formats/package/encodeRecords';
import { PATCH_RUN_SECTION, SCHEMA_ENTRIES } from '../../formats/package/layout';
import { isReviewEmpty } from '../../models/acceptance';
import { SCHEMA_SIDES } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import type { ZipWriter } from '../files/createZipWriter';
import type { Job } from '../jobs/runJob';
import { chooseFormatVersion } from './chooseFormatVersion';
import { readPatchRunHistory, readSnapshotHistory } from './readHistories';
import type { PackageSource } from './readPackageSource';
import { type PackageOutput, writeLinkedHistory, writeStreamedHistory } from './writeHistory';

const NO_PATCH_RUNS = {
  section: PATCH_RUN_SECTION,
  records: [],
  rowCount: 0,
  hasRecipeRuns: false,
  async *readItems(): AsyncGenerator<never> {},
};

/** The schemas are always the project's current ones. */
export async function writePackage(
  context: ThunkContext,
  job: Job,
  writer: ZipWriter,
  projectId: string,
  { project, payloads, unstoredTexts, recipeList, includesHistory }: PackageSource,
): Promise<void> {
  const { database } = context;
  const corpusShas = payloads.map(payload => payload.sha256);
  const snapshots = includesHistory ? (await listSnapshots(database, projectId)).reverse() : [];
  const patchRuns = includesHistory
    ? await readPatchRunHistory(database, projectId)
    : NO_PATCH_RUNS;
  const histories = [
    await readSnapshotHistory(database, projectId, snapshots, corpusShas),
    patchRuns,
  ];
  const totalCount = histories.reduce((sum, history) => sum + history.rowCount, payloads.length);

  let completedCount = 0;
  function advanceProgress(payloadCount: number): void {
    completedCount += payloadCount;
    job.reportProgress(completedCount, totalCount);
  }

  const output = { database, writer, advanceProgress };
  advanceProgress(0);
  const schemaPairs = [await readCurrentSchemaPairReference(database, projectId), ...snapshots];
  const formatVersion = await chooseFormatVersion(context, job, {
    schemaPairs,
    corpusShas,
    histories,
    usesRecipes: recipeList.recipes.length > 0 || patchRuns.hasRecipeRuns,
    hasReviews:
      !isReviewEmpty(project.review) ||
      snapshots.some(({ acceptanceCount, hasNote }) => acceptanceCount > 0 || hasNote),
    hasScan: project.scan !== undefined,
  });
  const entryNames = payloads.map(getPayloadEntryName);
  await writer.addFiles([encodeManifest(project, payloads, entryNames, formatVersion, recipeList)]);
  await writer.addFiles(recipeList.recipes.map(encodeRecipeEntry));
  await (unstoredTexts === undefined
    ? writeCorpus(output, payloads, entryNames)
    : writer.addFiles(unstoredTexts.map((bytes, index) => ({ name: entryNames[index], bytes }))));
  await writeSchemas(output, projectId);
  const writtenShas = new Set(corpusShas);
  for (const history of histories) {
    await (formatVersion === 1
      ? writeLinkedHistory(output, history, writtenShas)
      : writeStreamedHistory(output, history));
  }
  await writer.finishArchive();
}

async function writeCorpus(
  { database, writer, advanceProgress }: PackageOutput,
  payloads: PackagedPayload[],
  entryNames: string[],
): Promise<void> {
  const files = payloads.map(({ sha256, sizeBytes }, index) => ({
    name: entryNames[index],
    sha256,
    sizeBytes,
  }));
  for await (const chunk of readContentChunks(database, files)) {
    await writer.addFiles(chunk);
    advanceProgress(chunk.length);
  }
}

// Snapshots do not share these entries, so a user can edit them in an extracted package.
async function writeSchemas({ database, writer }: PackageOutput, projectId: string): Promise<void> {
  const schemas = await readSchemas(database, projectId);
  for (const side of SCHEMA_SIDES) {
    const bytes = await readContent(database, schemas[side].sha256);
    await writer.addFiles([{ name: SCHEMA_ENTRIES[side], bytes }]);
  }
}
