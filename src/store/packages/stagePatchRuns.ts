import {
  buildInsertPatchTarget,
  buildPublishPatchRun,
  buildStagePatchRun,
} from '../../database/patchRunRepository';
import { readContentsBySha } from '../../database/readContentsBySha';
import { FormatError, unwrapFormatResult } from '../../formats/FormatError';
import {
  getContentEntryName,
  PATCH_CONTENT_DIRECTORY,
  PATCH_RUNS_ENTRY,
} from '../../formats/package/layout';
import {
  type InlinePatchRunRecord,
  type LinkedPatchRunRecord,
  listTargetContentShas,
} from '../../formats/package/patchRunRecords';
import type { PatchTarget } from '../../models/patchRun';
import { encodeUtf8 } from '../../models/utf8';
import { type PackageImport, stageRows } from './packageImport';
import { stagePatchContents } from './stageContents';

/** An inline run records no fingerprints. No payload has this one, so its inverse never applies. */
const UNKNOWN_SHA = '0'.repeat(64);

const UNKNOWN_OUTCOME_MESSAGE = 'The package does not record what happened to this payload.';

type RunContent = { patchSha: string; expandsWildcards: boolean; targets: PatchTarget[] };

export async function stagePatchRuns(packageImport: PackageImport): Promise<void> {
  const { context, reader, projectId } = packageImport;
  const file = await reader.readEntry(PATCH_RUNS_ENTRY);
  const records = unwrapFormatResult(
    await context.engineWorker.runTask('parsePackagePatchRuns', file),
  );
  for (const record of records) {
    const { targets, ...run } = await ('targetsEntry' in record
      ? readLinkedContent(packageImport, record)
      : stageInlineContent(packageImport, record));
    const runId = record.id ?? context.idGenerator.generateId();
    await stageRows(packageImport, [
      buildStagePatchRun(projectId, { ...run, id: runId, appliedAt: record.appliedAt }),
      ...targets.map(target => buildInsertPatchTarget({ projectId, runId }, target)),
      buildPublishPatchRun({ projectId, runId }),
    ]);
  }
}

async function readLinkedContent(
  packageImport: PackageImport,
  { patchSha, expandsWildcards, targetsEntry }: LinkedPatchRunRecord,
): Promise<RunContent> {
  const { context, reader, contents } = packageImport;
  const file = await reader.readEntry(targetsEntry);
  const targets = unwrapFormatResult(
    await context.engineWorker.runTask('parsePackagePatchTargets', file),
  );
  const isComplete = [patchSha, ...listTargetContentShas(targets)].every(
    sha256 => contents.patchContentShas.has(sha256) || contents.documentsBySha.has(sha256),
  );
  if (!isComplete) {
    throw new FormatError(`A patch or an inverse of “${targetsEntry}” is missing or was changed.`);
  }
  await validateOperations(packageImport, targets);
  return { patchSha, expandsWildcards, targets };
}

/** Patches and inverses are validated when they are applied. Operation records are only shown. */
async function validateOperations(
  { context, job }: PackageImport,
  targets: PatchTarget[],
): Promise<void> {
  const shas = targets.flatMap(target =>
    target.status === 'failed' ? [] : [target.operationsSha],
  );
  for await (const chunk of readContentsBySha(context.database, shas)) {
    job.throwIfCancelled();
    const files = chunk.map(({ sha256, bytes }) => ({
      name: getContentEntryName(PATCH_CONTENT_DIRECTORY, sha256),
      bytes,
    }));
    unwrapFormatResult(await context.engineWorker.runTask('validatePackageOperations', files));
  }
}

async function stageInlineContent(
  { context, payloads }: PackageImport,
  { patchText, inversePatchText, targetIds, status }: InlinePatchRunRecord,
): Promise<RunContent> {
  const [patchSha, inverseSha, operationsSha] = await stagePatchContents(
    context,
    [patchText, inversePatchText, '[]'].map(text => ({
      name: PATCH_RUNS_ENTRY,
      bytes: encodeUtf8(text),
    })),
  );
  const fileNamesById = new Map(payloads.map(payload => [payload.id, payload.fileName]));
  const targets = targetIds.map((payloadId): PatchTarget => {
    const fileName = fileNamesById.get(payloadId) ?? payloadId;
    const identity = { payloadId, fileName, beforeSha: UNKNOWN_SHA };
    return status === 'failed'
      ? { ...identity, status, failedIndex: null, message: UNKNOWN_OUTCOME_MESSAGE }
      : { ...identity, status, afterSha: UNKNOWN_SHA, patchSha, inverseSha, operationsSha };
  });
  return { patchSha, expandsWildcards: false, targets };
}
