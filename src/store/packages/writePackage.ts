import { readContent, readContentChunks } from '../../database/contentRepository';
import type { Database } from '../../database/createDatabase';
import { listPatchRuns, listPatchTargets } from '../../database/patchRunRepository';
import { listPayloads } from '../../database/payloadRepository';
import { readProject } from '../../database/projectRepository';
import { readSchemas } from '../../database/schemaRepository';
import { listSnapshotPayloads, listSnapshots } from '../../database/snapshotRepository';
import {
  encodeManifest,
  encodePatchRuns,
  encodePatchTargets,
  encodeSnapshotCorpus,
  encodeSnapshots,
  getPayloadEntryName,
} from '../../formats/package/encodeRecords';
import {
  PATCH_CONTENT_DIRECTORY,
  SCHEMA_ENTRIES,
  SNAPSHOT_CONTENT_DIRECTORY,
} from '../../formats/package/layout';
import { listTargetContentShas } from '../../formats/package/patchRunRecords';
import type { PatchRun } from '../../models/patchRun';
import type { Project } from '../../models/project';
import { SCHEMA_SIDES } from '../../models/schema';
import type { Snapshot } from '../../models/snapshot';
import type { Job } from '../jobs/runJob';
import type { PackageWriter } from './createPackageWriter';

type PackageOutput = {
  database: Database;
  writer: PackageWriter;
  project: Project;
  /** Progress counts payloads: those of the corpus, of each snapshot and of each patch run. */
  advanceProgress(payloadCount: number): void;
};

/** Holds the rows of one snapshot or one patch run at a time. */
export async function writePackage(
  database: Database,
  job: Job,
  writer: PackageWriter,
  projectId: string,
): Promise<void> {
  const project = await readProject(database, projectId);
  // Oldest first, so that records with equal timestamps are inserted in their original order.
  const snapshots = (await listSnapshots(database, projectId)).reverse();
  const patchRuns = (await listPatchRuns(database, projectId)).reverse();
  const totalCount = [
    ...snapshots.map(snapshot => snapshot.payloadCount),
    ...patchRuns.flatMap(run => Object.values(run.targetCounts)),
  ].reduce((sum, count) => sum + count, project.payloadCount);

  let completedCount = 0;
  function advanceProgress(payloadCount: number): void {
    completedCount += payloadCount;
    job.reportProgress(completedCount, totalCount);
  }

  const output = { database, writer, project, advanceProgress };
  advanceProgress(0);
  await writeCorpus(output);
  await writeSchemas(output);
  await writeSnapshots(output, snapshots);
  await writePatchRuns(output, patchRuns);
  await writer.finishArchive();
}

async function writeCorpus(output: PackageOutput): Promise<void> {
  const { database, writer, project } = output;
  const payloads = await listPayloads(database, project.id);
  const entryNames = payloads.map(getPayloadEntryName);
  await writer.addFiles([encodeManifest(project, payloads, entryNames)]);
  const files = payloads.map(({ sha256, sizeBytes }, index) => ({
    name: entryNames[index],
    sha256,
    sizeBytes,
  }));
  for await (const chunk of readContentChunks(database, files)) {
    await writer.addFiles(chunk);
    output.advanceProgress(chunk.length);
  }
  writer.markContentsWritten(payloads.map(payload => payload.sha256));
}

// Snapshots do not share these entries, so a user can edit them in an extracted package.
async function writeSchemas({ database, writer, project }: PackageOutput): Promise<void> {
  const schemas = await readSchemas(database, project.id);
  for (const side of SCHEMA_SIDES) {
    const bytes = await readContent(database, schemas[side].sha256);
    await writer.addFiles([{ name: SCHEMA_ENTRIES[side], bytes }]);
  }
}

async function writeSnapshots(output: PackageOutput, snapshots: Snapshot[]): Promise<void> {
  const { database, writer, project } = output;
  await writer.addFiles([encodeSnapshots(snapshots)]);
  for (const [index, { id, baselineSha, candidateSha }] of snapshots.entries()) {
    const payloads = await listSnapshotPayloads(database, {
      projectId: project.id,
      snapshotId: id,
    });
    const shas = [baselineSha, candidateSha, ...payloads.map(payload => payload.sha256)];
    await writer.addFiles([encodeSnapshotCorpus(index, payloads)]);
    await writer.addMissingContents(SNAPSHOT_CONTENT_DIRECTORY, shas);
    output.advanceProgress(payloads.length);
  }
}

async function writePatchRuns(output: PackageOutput, runs: PatchRun[]): Promise<void> {
  const { database, writer, project } = output;
  await writer.addFiles([encodePatchRuns(runs)]);
  for (const [index, run] of runs.entries()) {
    const targets = await listPatchTargets(database, { projectId: project.id, runId: run.id });
    const shas = [run.patchSha, ...listTargetContentShas(targets)];
    await writer.addFiles([encodePatchTargets(index, targets)]);
    await writer.addMissingContents(PATCH_CONTENT_DIRECTORY, shas);
    output.advanceProgress(targets.length);
  }
}
