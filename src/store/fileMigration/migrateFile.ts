import type { Recipe } from '../../engine/recipe/types';
import { convertToFailure, FailureError } from '../../models/failure';
import { createMigrationTally, mergeMigrationTallies } from '../../models/fileMigration';
import { getSchemaPairKey } from '../../models/schema';
import { createActionThunk } from '../core/createAppThunk';
import { runSchemaTask } from '../core/runSchemaTask';
import type { RootState, ThunkApi } from '../core/types';
import { mapInPool } from '../jobs/mapInPool';
import { runJob } from '../jobs/runJob';
import { preparePatch } from '../patches/preparePatch';
import { consumeChunks } from '../scans/consumeChunks';
import { readScanChunks } from '../scans/readScanChunks';
import { getDocumentBytes, type ScanSource } from '../scans/tallyChunks';
import {
  type FileMigration,
  selectFileMigration,
  setFileMigration,
  updateFileMigration,
} from '../state/fileMigrationSlice';
import { OutputWriter } from './OutputWriter';

type MigrationRequest = ScanSource & { projectId: string; recipe: Recipe };

type MigrationResult = Pick<
  FileMigration,
  'schemaPairKey' | 'completeness' | 'readBytes' | 'tally'
>;

function isMigrationRunning(state: RootState, projectId: string): boolean {
  return selectFileMigration(state, projectId)?.completeness.status === 'running';
}

async function migrateChunks(
  api: ThunkApi,
  request: MigrationRequest,
  writer: OutputWriter,
): Promise<MigrationResult> {
  const { extra } = api;
  const { projectId, file, options, assignment, chunkBytes } = request;
  const { patch: recipe, schemaPair } = await preparePatch(extra, request);
  const progress = { readBytes: 0, tally: createMigrationTally() };
  const completeness = await consumeChunks(api, {
    fileName: file.name,
    isStopping: state =>
      !isMigrationRunning(state, projectId) ||
      selectFileMigration(state, projectId)?.isStopping === true,
    mapChunks: signal =>
      mapInPool(
        extra,
        readScanChunks(extra, file, options, chunkBytes),
        async (workerContext, chunk) => {
          const input = { chunk, options, assignment, recipe };
          const migrated = await runSchemaTask(workerContext, schemaPair, 'migrateChunk', input);
          return { ...migrated, chunk };
        },
        { signal, schemaPair, getDocumentBytes },
      ),
    async addOutput({ chunk, tally, outputs }) {
      await writer.appendOutputs(outputs);
      progress.tally = mergeMigrationTallies(progress.tally, tally);
      progress.readBytes = chunk.readBytes;
    },
    reportProgress: () => api.dispatch(updateFileMigration({ projectId, ...progress })),
  });
  return { ...progress, completeness, schemaPairKey: getSchemaPairKey(schemaPair) };
}

async function runMigration(api: ThunkApi, request: MigrationRequest): Promise<void> {
  const { projectId, file } = request;
  const writer = new OutputWriter(api.extra, file.name);
  try {
    const result = await migrateChunks(api, request, writer);
    // Deleting the project removes its migration, and then nothing would own the files.
    if (isMigrationRunning(api.getState(), projectId)) {
      api.dispatch(updateFileMigration({ projectId, ...result, outputs: writer.takeOutputs() }));
    }
  } finally {
    await writer.deleteFiles();
  }
}

/**
 * Runs a recipe over a file, into temporary files that replace those of the project's last such
 * run. No stored payload changes. Its result, which may be a failure, is in the store.
 */
export const migrateFile = createActionThunk(
  'fileMigration/migrateFile',
  async (request: MigrationRequest, api) => {
    const { projectId, file, recipe, options } = request;
    if (isMigrationRunning(api.getState(), projectId)) {
      const reason = 'Another file is still being migrated. Stop that, or wait until it ends.';
      throw new FailureError({ code: 'invalidInput', reason });
    }
    const migration: FileMigration = {
      file,
      recipeName: recipe.name,
      envelopePointer: options.envelopePointer,
      schemaPairKey: null,
      completeness: { status: 'running' },
      isStopping: false,
      readBytes: 0,
      tally: createMigrationTally(),
      outputs: null,
      savedKinds: [],
    };
    api.dispatch(setFileMigration({ projectId, migration }));
    try {
      await runJob(api, { kind: 'migrateFile', projectId }, () => runMigration(api, request));
    } catch (error) {
      const failure = convertToFailure(error);
      api.dispatch(updateFileMigration({ projectId, completeness: { status: 'failed', failure } }));
    }
  },
);
