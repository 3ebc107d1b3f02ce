import { readContent } from '../../database/contentRepository';
import { listClassifiedTargets, listPatchRuns } from '../../database/patchRunRepository';
import { readPayload } from '../../database/payloadRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import type { Table } from '../../database/tables';
import { FailureError } from '../../models/failure';
import { getEncodedPayload } from '../../models/payload';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { selectDryRun } from '../state/patchesSlice';
import { preparePatch } from './preparePatch';

/** A target's state follows from its payload's current fingerprint. */
const PATCH_HISTORY_TABLES: Table[] = ['PatchRun', 'PatchTarget', 'Payload'];

export const patchRunListQuery = defineQuery(
  'patchRunList',
  (projectId: string, { extra }) => listPatchRuns(extra.database, projectId),
  { tags: PATCH_HISTORY_TABLES, keepUnusedDataFor: Infinity },
);

/** Null once the run has been deleted. */
export const patchRunQuery = defineQuery(
  'patchRun',
  async (address: RunAddress, { extra: { database } }) => {
    // Both queries are queued together, so no write can come between them.
    const [runs, entries] = await Promise.all([
      listPatchRuns(database, address.projectId, address.runId),
      listClassifiedTargets(database, address),
    ]);
    return runs.length === 0 ? null : { run: runs[0], entries };
  },
  { tags: PATCH_HISTORY_TABLES },
);

export const targetOperationsQuery = defineQuery(
  'targetOperations',
  async ({ operationsSha }: { operationsSha: string }, { extra }) =>
    extra.engineWorker.runTask(
      'summarizeStoredOperations',
      await readContent(extra.database, operationsSha),
    ),
);

/** The first operation of a stored patch and the number of its operations, to name a run. */
export const patchOutlineQuery = defineQuery(
  'patchOutline',
  async ({ patchSha }: { patchSha: string }, { extra }) =>
    extra.engineWorker.runTask('outlinePatch', await readContent(extra.database, patchSha)),
);

/** The recipe as it was when a run applied it. */
export const runRecipeQuery = defineQuery(
  'runRecipe',
  async ({ patchSha }: { patchSha: string }, { extra }) => {
    const bytes = await readContent(extra.database, patchSha);
    const result = await extra.engineWorker.runTask('parseRecipeFile', bytes);
    if (!result.ok) {
      throw new FailureError({ code: 'invalidInput', reason: result.reason });
    }
    return result.value;
  },
);

/** A dry run keeps no documents, so the target that is on screen is patched again. */
export const dryRunTargetQuery = defineQuery(
  'dryRunTarget',
  async ({ dryRunId, payloadId }: { dryRunId: string; payloadId: string }, { getState, extra }) => {
    const dryRun = selectDryRun(getState());
    if (dryRun?.id !== dryRunId) {
      throw new FailureError({ code: 'recordNotFound' });
    }
    const { request } = dryRun;
    const { patch, schemaPair } = await preparePatch(extra, request);
    const stored = await readPayload(extra.database, request.projectId, payloadId);
    const bytes = await readContent(extra.database, stored.sha256);
    const payload = getEncodedPayload({ ...stored, bytes });
    const preview = await runSchemaTask(extra, schemaPair, 'previewPatch', { patch, payload });
    if (!preview.ok) {
      throw new FailureError({ code: 'invalidInput', reason: `${preview.message}.` });
    }
    return preview;
  },
);
