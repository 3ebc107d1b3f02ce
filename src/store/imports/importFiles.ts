import { listPayloads } from '../../database/payloadRepository';
import { isCaptureFileName } from '../../formats/capture/fileNames';
import { addSkippedItem, createOversizedItem, type SkipGroup } from '../../models/skippedItems';
import { getSourceFormat } from '../../formats/conversion/sourceFormat';
import type { NamedBytes } from '../../formats/zip/types';
import { getLargestItemBytes, MAX_CHUNK_BYTES, splitIntoChunks } from '../../models/chunks';
import { LIMITS } from '../../models/limits';
import type { Payload } from '../../models/payload';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runWrite } from '../core/runWrite';
import { deleteLocalFiles, readLocalFile } from '../files/localFiles';
import { mapInPool } from '../jobs/mapInPool';
import { type Job, runJob } from '../jobs/runJob';
import { type PreparedPayload, stagePayloads } from '../payloads/preparePayloads';
import { countParseErrors, prepareImportedFiles, publishPayloads } from './storePayloads';
import type { FileImportResult, FileSelection } from './types';

/** The reads of a chunk all start in one main-thread task. */
const MAX_CONCURRENT_READS = 100;

/**
 * Stores each file as one payload and deletes the copies, unless one is a capture or must be
 * converted. A read failure stores nothing.
 */
export const importFiles = createActionThunk(
  'imports/importFiles',
  async (selection: FileSelection, api): Promise<FileImportResult> => {
    if (
      selection.files.some(({ name }) => isCaptureFileName(name) || getSourceFormat(name) !== null)
    ) {
      return { status: 'needsPreview' };
    }
    let result: FileImportResult | undefined;
    try {
      result = await runJob(api, { kind: 'importPayloads', projectId: selection.projectId }, job =>
        runWrite(api, () => storeFiles(api.extra, job, selection)),
      );
      return result;
    } finally {
      if (result?.status !== 'needsPreview') {
        // Deleting thousands of copies must delay neither the result nor Cancel.
        deleteLocalFiles(api.extra, selection.files);
      }
    }
  },
);

/** For a file that is too large to be a payload. The preview offers to scan a still larger one. */
async function needsPreview(context: ThunkContext, file: LocalFile): Promise<boolean> {
  if (file.sizeBytes > LIMITS.captureBytes) {
    return true;
  }
  const head = await readLocalFile(context, file, { offset: 0, length: MAX_CHUNK_BYTES });
  return context.engineWorker.runTask('includesCapture', [head]);
}

function countDuplicates(storedPayloads: Payload[], addedPayloads: Payload[]): number {
  const countTexts = (payloads: Payload[]): number =>
    new Set(payloads.map(payload => payload.sha256)).size;
  const newTextCount =
    countTexts([...storedPayloads, ...addedPayloads]) - countTexts(storedPayloads);
  return addedPayloads.length - newTextCount;
}

async function readFile(context: ThunkContext, file: LocalFile): Promise<NamedBytes> {
  return { name: file.name, bytes: await readLocalFile(context, file) };
}

async function* readChunks(
  context: ThunkContext,
  files: LocalFile[],
): AsyncGenerator<NamedBytes[]> {
  for (const chunk of splitIntoChunks(files, file => file.sizeBytes, MAX_CONCURRENT_READS)) {
    yield await Promise.all(chunk.map(file => readFile(context, file)));
  }
}

async function prepareChunk(
  context: ThunkContext,
  contents: NamedBytes[],
): Promise<(PreparedPayload | null)[] | 'needsPreview'> {
  const documents = contents.map(content => content.bytes);
  const includesCapture = await context.engineWorker.runTask('includesCapture', documents);
  return includesCapture ? 'needsPreview' : prepareImportedFiles(context, contents);
}

async function storeFiles(
  context: ThunkContext,
  job: Job,
  { projectId, files }: FileSelection,
): Promise<FileImportResult> {
  const storedPayloads = await listPayloads(context.database, projectId);
  const payloads: Payload[] = [];
  const skipGroups: SkipGroup[] = [];

  for (const file of files.filter(({ sizeBytes }) => sizeBytes > LIMITS.documentBytes)) {
    job.throwIfCancelled();
    if (file.path !== null && (await needsPreview(context, file))) {
      return { status: 'needsPreview' };
    }
    addSkippedItem(skipGroups, createOversizedItem(file.name, 'payloadTooLarge', file.sizeBytes));
  }
  const readableFiles = files.filter(file => file.sizeBytes <= LIMITS.documentBytes);
  let completedCount = 0;
  job.reportProgress(0, readableFiles.length);
  const chunks = mapInPool(context, readChunks(context, readableFiles), prepareChunk, {
    signal: job.signal,
    getDocumentBytes: getLargestItemBytes,
  });
  for await (const chunk of chunks) {
    if (chunk === 'needsPreview') {
      return { status: 'needsPreview' };
    }
    const acceptedPayloads: PreparedPayload[] = [];
    chunk.forEach((prepared, index) => {
      const { name } = readableFiles[completedCount + index];
      if (prepared === null) {
        addSkippedItem(skipGroups, { name, reason: 'notUtf8' });
      } else if (storedPayloads.length + payloads.length >= LIMITS.payloadCount) {
        addSkippedItem(skipGroups, { name, reason: 'projectFull' });
      } else {
        acceptedPayloads.push(prepared);
        payloads.push(prepared.payload);
      }
    });
    await stagePayloads(context, acceptedPayloads);
    completedCount += chunk.length;
    job.reportProgress(completedCount, readableFiles.length);
  }
  await publishPayloads(context, job, projectId, payloads);
  return {
    status: 'imported',
    payloadCount: payloads.length,
    parseErrorCount: countParseErrors(payloads),
    duplicateCount: countDuplicates(storedPayloads, payloads),
    skipGroups,
  };
}
