import { MESSAGE_KINDS } from '../../engine/api/loadDescription';
import { BYTES_PER_MEGABYTE } from '../../engine/limits';
import type { NamedBytes } from '../../formats/zip/types';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import type { LocalFile } from '../../services/FileService';
import type { ImportChoices } from '../../worker/schemas/types';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runSlicedTask } from '../core/runSlicedTask';
import { pickLocalFiles } from '../files/incomingFiles';
import { deleteLocalFiles, readLocalFile } from '../files/localFiles';
import { readZipEntries } from '../files/readZipFile';
import { runJob, type Job } from '../jobs/runJob';
import type { ImportOutcome, PendingImport } from '../state/schemaImportTypes';
import { listSchemaSources, type SchemaSource } from './listSchemaSources';

type ReadSchemaFilesArguments = {
  /** Null for a project that is not stored yet. */
  projectId: string | null;
  /** Without them, the user picks files. */
  files?: LocalFile[];
  /** The import that the files are added to. */
  baseImport?: PendingImport;
};

/** Reading the files, and then loading an API's schemas for each kind of message. */
const STEP_COUNT = 1 + MESSAGE_KINDS.length;

/** Hands the files to the worker and deletes their temporary copies. Nothing is stored yet. */
export const readSchemaFiles = createActionThunk(
  'schemaImport/readSchemaFiles',
  async ({ projectId, files: givenFiles, baseImport }: ReadSchemaFilesArguments, api) => {
    const files = givenFiles ?? (await pickLocalFiles(api, { allowsMultiple: true }));
    const fileNames = files.map(({ name }) => name);
    try {
      return await runJob(api, { kind: 'readFiles', projectId, fileNames }, job =>
        loadSchemaFiles(api.extra, job, files, baseImport),
      );
    } finally {
      await deleteLocalFiles(api.extra, files);
    }
  },
);

async function loadSchemaFiles(
  context: ThunkContext,
  job: Job,
  files: LocalFile[],
  baseImport: PendingImport | undefined,
): Promise<ImportOutcome> {
  const { engineWorker, idGenerator } = context;
  const { sources, fileCount, skippedFiles, ...listing } = await listSchemaSources(context, files);
  const sizeBytes = listing.sizeBytes + (baseImport?.sizeBytes ?? 0);
  assertTotalSize(sizeBytes);

  const importId = idGenerator.generateId();
  const baseImportId = baseImport?.importId ?? null;
  await engineWorker.runTask('beginSchemaImport', { importId, baseImportId });
  let readCount = 0;
  let acceptedCount = 0;
  for await (const chunk of readSources(context, job, sources)) {
    const failures = await runSlicedTask(
      context,
      { importId, files: chunk },
      input => engineWorker.runTask('addSchemaImportFiles', input),
      fraction => job.reportProgress((readCount + fraction * chunk.length) / fileCount, STEP_COUNT),
    );
    skippedFiles.push(...failures);
    readCount += chunk.length;
    acceptedCount += chunk.length - failures.length;
    job.reportProgress(readCount / fileCount, STEP_COUNT);
  }
  const oversizedFiles = await engineWorker.runTask('skipOversizedSchemas', { importId });
  skippedFiles.unshift(...oversizedFiles);
  if (acceptedCount === oversizedFiles.length) {
    throw new FailureError(skippedFiles[0]);
  }

  const inspection = await engineWorker.runTask('inspectSchemaImport', { importId });
  if (inspection.kind === 'invalid') {
    const { fileName, reason } = inspection;
    throw new FailureError({ code: 'invalidFile', fileName, reason });
  }
  const pickedName = files.length === 1 ? files[0].name : null;
  const sourceName = baseImport === undefined ? pickedName : baseImport.sourceName;
  const details = { importId, sourceName, sizeBytes, skippedFiles };
  if (inspection.kind !== 'document') {
    await loadOnlyApi(context, job, { ...inspection, importId });
    return { ...inspection, ...details };
  }
  // A skipped file may be the intended root, so the user sees what is left before it is stored.
  return skippedFiles.length === 0
    ? inspection
    : { kind: 'files', names: [inspection.fileName], apiNames: [], componentNames: [], ...details };
}

/** The only API of an import is preselected. It is loaded in steps here, to show progress. */
async function loadOnlyApi(
  { engineWorker }: ThunkContext,
  job: Job,
  choices: ImportChoices & { importId: string },
): Promise<void> {
  const apiNames = choices.kind === 'openApi' ? [choices.fileName] : choices.apiNames;
  if (apiNames.length !== 1) {
    return;
  }
  const reference = { importId: choices.importId, fileName: apiNames[0] };
  await engineWorker.runTask('readImportedOperations', reference);
  for (const [index, messageKind] of MESSAGE_KINDS.entries()) {
    job.reportProgress(index + 1, STEP_COUNT);
    await engineWorker.runTask('loadImportedSchemas', { reference, messageKind });
  }
}

function assertTotalSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.captureBytes) {
    const actual = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
    const limit = LIMITS.captureBytes / BYTES_PER_MEGABYTE;
    const reason = `These files are ${actual} MB uncompressed. The limit for one import is ${limit} MB.`;
    throw new FailureError({ code: 'invalidInput', reason });
  }
}

async function* readSources(
  context: ThunkContext,
  job: Job,
  sources: SchemaSource[],
): AsyncGenerator<NamedBytes[]> {
  for (const { file, entries } of sources) {
    if (entries === null) {
      yield [{ name: file.name, bytes: await readLocalFile(context, file) }];
    } else {
      yield* readZipEntries(context, job, file, entries);
    }
  }
}
