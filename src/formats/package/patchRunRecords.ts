import * as v from 'valibot';
import type { OperationRecord } from '../../engine/patch/types';
import type { PatchTarget } from '../../models/patchRun';
import type { NamedBytes } from '../zip/types';
import {
  FileNameSchema,
  hasMember,
  IdSchema,
  IndexSchema,
  Sha256Schema,
  TextSchema,
  TimestampSchema,
} from './fieldSchemas';
import { assertPayloadCount, assertUniqueIds, parseRecord } from './parseRecord';

const COMMON_MEMBERS = { id: v.optional(IdSchema), appliedAt: TimestampSchema };

/** The form that the app writes: text is found by fingerprint, and targets are their own entry. */
const LinkedPatchRunSchema = v.object({
  ...COMMON_MEMBERS,
  patchSha: Sha256Schema,
  expandsWildcards: v.boolean(),
  targetsEntry: v.string(),
});

const InlinePatchRunSchema = v.object({
  ...COMMON_MEMBERS,
  patchText: TextSchema,
  inversePatchText: v.nullish(TextSchema, '[]'),
  targetIds: v.array(IdSchema),
  status: v.picklist(['applied', 'failed', 'reverted']),
});

const PatchRunsSchema = v.array(
  v.lazy(input => (hasMember(input, 'targetsEntry') ? LinkedPatchRunSchema : InlinePatchRunSchema)),
);

const TARGET_MEMBERS = { payloadId: IdSchema, fileName: FileNameSchema, beforeSha: Sha256Schema };

const PatchTargetsSchema = v.array(
  v.variant('status', [
    v.object({
      ...TARGET_MEMBERS,
      status: v.picklist(['applied', 'reverted']),
      afterSha: Sha256Schema,
      patchSha: Sha256Schema,
      inverseSha: Sha256Schema,
      operationsSha: Sha256Schema,
    }),
    v.object({
      ...TARGET_MEMBERS,
      status: v.literal('failed'),
      failedIndex: v.nullable(IndexSchema),
      message: v.string(),
    }),
  ]),
);

const OperationRecordsSchema: v.GenericSchema<OperationRecord[]> = v.array(
  v.object({
    index: IndexSchema,
    op: v.picklist(['add', 'remove', 'replace', 'move', 'copy', 'test']),
    path: v.string(),
    from: v.nullable(v.string()),
    preState: v.variant('kind', [
      v.object({ kind: v.literal('absent') }),
      v.object({ kind: v.literal('value'), text: v.string() }),
    ]),
  }),
);

export type LinkedPatchRunRecord = v.InferOutput<typeof LinkedPatchRunSchema>;
export type InlinePatchRunRecord = v.InferOutput<typeof InlinePatchRunSchema>;
export type PatchRunRecord = LinkedPatchRunRecord | InlinePatchRunRecord;

export function parsePatchRuns(file: NamedBytes): PatchRunRecord[] {
  const runs = parseRecord(PatchRunsSchema, file);
  assertUniqueIds(
    file.name,
    runs.map(run => run.id),
  );
  for (const run of runs) {
    if ('targetIds' in run) {
      assertTargetIds(file.name, run.targetIds);
    }
  }
  return runs;
}

export function parsePatchTargets(file: NamedBytes): PatchTarget[] {
  const targets = parseRecord(PatchTargetsSchema, file);
  assertTargetIds(
    file.name,
    targets.map(target => target.payloadId),
  );
  return targets;
}

export function assertOperationRecords(file: NamedBytes): void {
  parseRecord(OperationRecordsSchema, file);
}

/** The fingerprints of the content that `targets` need in order to be shown and reverted. */
export function listTargetContentShas(targets: PatchTarget[]): string[] {
  return targets.flatMap(target =>
    target.status === 'failed' ? [] : [target.patchSha, target.inverseSha, target.operationsSha],
  );
}

function assertTargetIds(entryName: string, payloadIds: string[]): void {
  assertPayloadCount(entryName, payloadIds.length);
  assertUniqueIds(entryName, payloadIds);
}
