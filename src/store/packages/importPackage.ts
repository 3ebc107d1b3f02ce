import { buildInsertPayloads } from '../../database/payloadRepository';
import { buildPublishProject, buildStageProject } from '../../database/projectRepository';
import { buildSetReview } from '../../database/reviewRepository';
import { buildSetScan } from '../../database/scanRepository';
import { buildSetSchema, buildSetSchemaOrigins } from '../../database/schemaRepository';
import { unwrapFormatResult } from '../../formats/FormatError';
import {
  CORPUS_DIRECTORY,
  MANIFEST_ENTRY,
  PATCH_RUN_SECTION,
  SCHEMA_ENTRIES,
  SNAPSHOT_SECTION,
} from '../../formats/package/layout';
import type { Manifest } from '../../formats/package/manifest';
import { listUnlistedFiles, matchCorpusEntries } from '../../formats/package/matchCorpusEntries';
import { getRequiredEntry } from '../../formats/package/packageEntries';
import { assertPayloadCount } from '../../formats/package/parseRecord';
import { LIMITS } from '../../models/limits';
import { sanitizeName } from '../../models/names';
import type { Payload } from '../../models/payload';
import { SCHEMA_SIDES } from '../../models/schema';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import type { Job } from '../jobs/runJob';
import { chooseProjectName } from '../projects/chooseProjectName';
import { createPackageReader } from './createPackageReader';
import { createPayload, stageRows } from './packageImport';
import { stageContents, type StagedContents } from './stageContents';
import { stagePatchRuns } from './stagePatchRuns';
import { stageRecipes } from './stageRecipes';
import { stageSnapshots } from './stageSnapshots';

/** Stages everything under an invisible project, which the last batch makes visible. */
export async function importPackage(
  context: ThunkContext,
  job: Job,
  file: LocalFile,
): Promise<{ projectId: string; projectName: string }> {
  const { clock, database, engineWorker, idGenerator } = context;
  const reader = await createPackageReader(context, job, file);
  const manifest = unwrapFormatResult(
    await engineWorker.runTask('parsePackageManifest', await reader.readEntry(MANIFEST_ENTRY)),
  );
  const contents = await stageContents(context, reader);

  const projectId = idGenerator.generateId();
  const projectName = await chooseProjectName(database, manifest.name);
  const updatedAt = clock.getIsoTimestamp();
  const payloads = listCorpusPayloads(context, manifest, contents, updatedAt);
  const { createdAt, formatVersion, schemaOptions } = manifest;
  const packageImport = { context, job, reader, contents, formatVersion, projectId, payloads };
  await stageRows(packageImport, [
    buildStageProject({ id: projectId, name: projectName, createdAt, updatedAt, schemaOptions }),
    ...SCHEMA_SIDES.map(side => {
      const { sha256 } = getRequiredEntry(contents.documentsByEntry, SCHEMA_ENTRIES[side]);
      return buildSetSchema(projectId, side, { sha256, updatedAt });
    }),
    ...buildSetSchemaOrigins(projectId, manifest.schemaOrigins),
    buildInsertPayloads(projectId, payloads),
    buildSetReview(projectId, manifest.review),
    buildSetScan(projectId, manifest.scan ? { summary: null, breaks: manifest.scan } : null),
  ]);

  // The app writes an index and both of these entries, so their absence there means lost history.
  const hasIndex = manifest.payloads !== undefined;
  if (hasIndex || reader.hasEntry(SNAPSHOT_SECTION.indexEntry)) {
    await stageSnapshots(packageImport);
  }
  if (hasIndex || reader.hasEntry(PATCH_RUN_SECTION.indexEntry)) {
    await stagePatchRuns(packageImport);
  }
  await stageRecipes(packageImport, manifest);
  await job.commit([buildPublishProject(projectId)]);
  return { projectId, projectName };
}

/** The payloads of the manifest's index, then any other files in the corpus directory. */
function listCorpusPayloads(
  { idGenerator }: ThunkContext,
  { payloads: index = [] }: Manifest,
  { documentsByEntry }: StagedContents,
  importedAt: string,
): Payload[] {
  const entryNames = matchCorpusEntries(index, documentsByEntry);
  const payloads = index.map(({ updatedAt = importedAt, ...record }, recordIndex) =>
    createPayload(
      { ...record, updatedAt },
      getRequiredEntry(documentsByEntry, entryNames[recordIndex]),
    ),
  );
  for (const [entry, document] of listUnlistedFiles(entryNames, documentsByEntry)) {
    const name = entry.slice(CORPUS_DIRECTORY.length).normalize('NFC');
    const fileName = sanitizeName(name, LIMITS.fileNameLength);
    const id = idGenerator.generateId();
    payloads.push(createPayload({ id, fileName, updatedAt: importedAt }, document));
  }
  assertPayloadCount(MANIFEST_ENTRY, payloads.length);
  return payloads;
}
