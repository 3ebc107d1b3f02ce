import { readProject } from '../../database/projectRepository';
import {
  addSkippedItem,
  createOversizedItem,
  type SkipGroup,
} from '../../formats/capture/skippedItems';
import type { NamedBytes } from '../../formats/zip/types';
import { splitIntoChunks } from '../../models/chunks';
import { LIMITS } from '../../models/limits';
import type { Payload } from '../../models/payload';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk } from '../createAppThunk';
import type { ThunkContext } from '../createThunkContext';
import { deleteLocalFiles, readLocalFile } from '../files/localFiles';
import { type Job, runJob } from '../jobs/runJob';
import type { PreparedPayload } from '../payloads/preparePayloads';
import { runWrite } from '../runWrite';
import {
  countParseErrors,
  prepareImportedFiles,
  publishPayloads,
  stagePayloads,
} from './storePayloads';
import type { FileSelection, ImportSummary } from './types';

/** The reads of a chunk all start in one main-thread task. */
const MAX_CONCURRENT_READS = 100;

/** Stores each file as one payload, and deletes the copies. A read failure stores nothing. */
export const importFiles = createActionThunk(
  'imports/importFiles',
  async (selection: FileSelection, api) => {
    try {
      return await runJob(api, { kind: 'importPayloads', projectId: selection.projectId }, job =>
        runWrite(api, () => storeFiles(api.extra, job, selection)),
      );
    } finally {
      // Deleting thousands of copies must delay neither the result nor Cancel.
      deleteLocalFiles(api.extra, selection.files);
    }
  },
);

async function readFile(context: ThunkContext, file: LocalFile): Promise<NamedBytes> {
  return { name: file.name, bytes: await readLocalFile(context, file) };
}

async function storeFiles(
  context: ThunkContext,
  job: Job,
  { projectId, files }: FileSelection,
): Promise<ImportSummary> {
  const { payloadCount: storedCount } = await readProject(context.database, projectId);
  const payloads: Payload[] = [];
  const skipGroups: SkipGroup[] = [];

  for (const { name, sizeBytes } of files.filter(file => file.sizeBytes > LIMITS.documentBytes)) {
    addSkippedItem(skipGroups, createOversizedItem(name, 'payloadTooLarge', sizeBytes));
  }
  const readableFiles = files.filter(file => file.sizeBytes <= LIMITS.documentBytes);
  let completedCount = 0;
  const chunks = splitIntoChunks(readableFiles, file => file.sizeBytes, MAX_CONCURRENT_READS);
  for (const chunk of chunks) {
    job.reportProgress(completedCount, readableFiles.length);
    const contents = await Promise.all(chunk.map(file => readFile(context, file)));
    const acceptedPayloads: PreparedPayload[] = [];
    (await prepareImportedFiles(context, contents)).forEach((prepared, index) => {
      const { name } = chunk[index];
      if (prepared === null) {
        addSkippedItem(skipGroups, { name, reason: 'notUtf8' });
      } else if (storedCount + payloads.length >= LIMITS.payloadCount) {
        addSkippedItem(skipGroups, { name, reason: 'projectFull' });
      } else {
        acceptedPayloads.push(prepared);
        payloads.push(prepared.payload);
      }
    });
    await stagePayloads(context, acceptedPayloads);
    completedCount += chunk.length;
  }
  await publishPayloads(context, job, projectId, payloads);
  return { payloadCount: payloads.length, parseErrorCount: countParseErrors(payloads), skipGroups };
}
