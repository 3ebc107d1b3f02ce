import { readContentsBySha } from '../../database/contentRepository';
import {
  buildInsertPatchTarget,
  buildPublishPatchRun,
  buildStagePatchRun,
} from '../../database/patchRunRepository';
import { FormatError, unwrapFormatResult } from '../../formats/FormatError';
import { getContentEntryName, PATCH_RUN_SECTION } from '../../formats/package/layout';
import {
  type InlinePatchRunRecord,
  type LinkedPatchRunRecord,
  listTargetContentShas,
  type PatchRunRecord,
  type StreamedPatchRunRecord,
} from '../../formats/package/patchRunRecords';
import { type PatchTarget, UNKNOWN_SHA } from '../../models/patchRun';
import { encodeUtf8 } from '../../models/utf8';
import { createStreamReader } from './createStreamReader';
import { createIdAssigner, type PackageImport, stageRows } from './packageImport';
import { stagePatchContents } from './stageContents';

const UNKNOWN_OUTCOME_MESSAGE = 'The package does not record what happened to this payload.';

type RunContent = {
  patchSha: string;
  expandsWildcards: boolean;
  recipeName?: string;
  targets: PatchTarget[];
};

/** A patch run whose texts are staged. */
type StagedPatchRun = { record: PatchRunRecord | StreamedPatchRunRecord; content: RunContent };

export async function stagePatchRuns(packageImport: PackageImport): Promise<void> {
  const { formatVersion, projectId } = packageImport;
  const assignId = createIdAssigner(packageImport, PATCH_RUN_SECTION);
  const readRuns = formatVersion === 1 ? readListedRuns : readStreamedRuns;
  for await (const { record, content } of readRuns(packageImport)) {
    const { patchSha, expandsWildcards, recipeName = null, targets } = content;
    const runId = assignId(record);
    await stageRows(packageImport, [
      buildStagePatchRun(projectId, {
        id: runId,
        patchSha,
        expandsWildcards,
        recipeName,
        appliedAt: record.appliedAt,
      }),
      ...targets.map(target => buildInsertPatchTarget({ projectId, runId }, target)),
      buildPublishPatchRun({ projectId, runId }),
    ]);
  }
}

async function* readListedRuns(packageImport: PackageImport): AsyncGenerator<StagedPatchRun> {
  const { context, reader } = packageImport;
  const file = await reader.readEntry(PATCH_RUN_SECTION.indexEntry);
  const records = unwrapFormatResult(
    await context.engineWorker.runTask('parsePackagePatchRuns', file),
  );
  for (const record of records) {
    const content = await ('targetsEntry' in record
      ? readLinkedContent(packageImport, record)
      : stageInlineContent(packageImport, record));
    yield { record, content };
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
  const content = { patchSha, expandsWildcards, targets };
  assertTextsArePresent(
    targetsEntry,
    content,
    sha256 => contents.patchContentShas.has(sha256) || contents.documentsBySha.has(sha256),
  );
  await validateOperations(packageImport, targets);
  return content;
}

async function* readStreamedRuns(packageImport: PackageImport): AsyncGenerator<StagedPatchRun> {
  const { context } = packageImport;
  const stream = await createStreamReader(packageImport, PATCH_RUN_SECTION);
  for await (const line of stream.readLines()) {
    const record = unwrapFormatResult(
      await context.engineWorker.runTask('parsePackageStreamedPatchRun', line),
    );
    const textShas = new Set<string>();
    for await (const texts of stream.readTexts(record.textSizes)) {
      (await stagePatchContents(context, texts)).forEach(sha256 => textShas.add(sha256));
    }
    assertTextsArePresent(line.name, record, sha256 => textShas.has(sha256));
    await validateOperations(packageImport, record.targets);
    yield { record, content: record };
  }
}

function assertTextsArePresent(
  entryName: string,
  { patchSha, targets }: RunContent,
  hasText: (sha256: string) => boolean,
): void {
  if (![patchSha, ...listTargetContentShas(targets)].every(hasText)) {
    throw new FormatError(`A patch or an inverse of “${entryName}” is missing or was changed.`);
  }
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
      name: getContentEntryName(PATCH_RUN_SECTION.contentDirectory, sha256),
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
      name: PATCH_RUN_SECTION.indexEntry,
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
