import { readContent, readContentChunks } from '../../database/contentRepository';
import { listPayloads } from '../../database/payloadRepository';
import { readProject } from '../../database/projectRepository';
import { readCurrentSchemaPairReference } from '../../database/readCurrentSchemaPairReference';
import { listRecipes } from '../../database/recipeRepository';
import { readReview } from '../../database/reviewRepository';
import { readSchemaOrigins, readSchemas } from '../../database/schemaRepository';
import { listSnapshots } from '../../database/snapshotRepository';
import {
  encodeManifest,
  encodeRecipeEntry,
  getPayloadEntryName,
} from '../../formats/package/encodeRecords';
import { SCHEMA_ENTRIES } from '../../formats/package/layout';
import { encodeSchemaOrigins } from '../../formats/package/schemaOrigins';
import { isReviewEmpty } from '../../models/acceptance';
import type { Payload } from '../../models/payload';
import { SCHEMA_SIDES } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import type { ZipWriter } from '../files/createZipWriter';
import type { Job } from '../jobs/runJob';
import { chooseFormatVersion } from './chooseFormatVersion';
import { readPatchRunHistory, readSnapshotHistory } from './readHistories';
import { type PackageOutput, writeLinkedHistory, writeStreamedHistory } from './writeHistory';

export async function writePackage(
  context: ThunkContext,
  job: Job,
  writer: ZipWriter,
  projectId: string,
): Promise<void> {
  const { database } = context;
  const project = {
    ...(await readProject(database, projectId)),
    schemaOrigins: encodeSchemaOrigins(await readSchemaOrigins(database, projectId)),
    review: await readReview(database, projectId),
  };
  const payloads = await listPayloads(database, projectId);
  const corpusShas = payloads.map(payload => payload.sha256);
  const snapshots = (await listSnapshots(database, projectId)).reverse();
  const recipeList = await listRecipes(database, projectId);
  const patchRuns = await readPatchRunHistory(database, projectId);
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
  });
  const entryNames = payloads.map(getPayloadEntryName);
  await writer.addFiles([encodeManifest(project, payloads, entryNames, formatVersion, recipeList)]);
  await writer.addFiles(recipeList.recipes.map(encodeRecipeEntry));
  await writeCorpus(output, payloads, entryNames);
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
  payloads: Payload[],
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
