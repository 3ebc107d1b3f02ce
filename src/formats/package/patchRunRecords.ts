import * as v from 'valibot';
import { hasMember } from '../../engine/json/values/hasMember';
import type { OperationRecord } from '../../engine/patch/types';
import { LIMITS } from '../../models/limits';
import type { PatchTarget } from '../../models/patchRun';
import { MAX_ENTRY_BYTES } from '../zip/groupEntries';
import type { NamedBytes } from '../zip/types';
import {
  createNameSchema,
  FileNameSchema,
  IdSchema,
  IndexSchema,
  Sha256Schema,
  TextSchema,
  TimestampSchema,
} from './fieldSchemas';
import { assertPayloadIds, parseRecord } from './parseRecord';
import { createTextSizesSchema } from './streamRecords';

const COMMON_MEMBERS = { id: v.optional(IdSchema), appliedAt: TimestampSchema };

const PATCH_MEMBERS = { patchSha: Sha256Schema, expandsWildcards: v.boolean() };

/** Version 1 as the app writes it: text is found by fingerprint, and targets are their own entry. */
const LinkedPatchRunSchema = v.object({
  ...COMMON_MEMBERS,
  ...PATCH_MEMBERS,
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

const UndecidedSchema = v.object({
  stepIndex: IndexSchema,
  pointer: v.string(),
  valueText: v.nullable(v.string()),
  reason: v.string(),
  valueCount: IndexSchema,
});

const PatchTargetsSchema = v.array(
  v.variant('status', [
    v.object({
      ...TARGET_MEMBERS,
      status: v.picklist(['applied', 'reverted']),
      afterSha: Sha256Schema,
      patchSha: Sha256Schema,
      inverseSha: Sha256Schema,
      operationsSha: Sha256Schema,
      undecided: v.optional(UndecidedSchema),
    }),
    v.object({
      ...TARGET_MEMBERS,
      status: v.literal('failed'),
      failedIndex: v.nullable(IndexSchema),
      message: v.string(),
    }),
  ]),
);

/** One record of a stream. */
const StreamedPatchRunSchema = v.object({
  ...COMMON_MEMBERS,
  ...PATCH_MEMBERS,
  recipeName: v.optional(createNameSchema(LIMITS.recipeNameLength)),
  targets: PatchTargetsSchema,
  textSizes: createTextSizesSchema(MAX_ENTRY_BYTES),
});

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

export type StreamedPatchRunRecord = v.InferOutput<typeof StreamedPatchRunSchema>;
export type LinkedPatchRunRecord = v.InferOutput<typeof LinkedPatchRunSchema>;
export type InlinePatchRunRecord = v.InferOutput<typeof InlinePatchRunSchema>;
export type PatchRunRecord = LinkedPatchRunRecord | InlinePatchRunRecord;

export function parsePatchRuns(file: NamedBytes): PatchRunRecord[] {
  const runs = parseRecord(PatchRunsSchema, file);
  for (const run of runs) {
    if ('targetIds' in run) {
      assertPayloadIds(file.name, run.targetIds);
    }
  }
  return runs;
}

export function parsePatchTargets(file: NamedBytes): PatchTarget[] {
  const targets = parseRecord(PatchTargetsSchema, file);
  assertPayloadIds(
    file.name,
    targets.map(target => target.payloadId),
  );
  return targets;
}

export function parseStreamedPatchRun(line: NamedBytes): StreamedPatchRunRecord {
  const run = parseRecord(StreamedPatchRunSchema, line);
  assertPayloadIds(
    line.name,
    run.targets.map(target => target.payloadId),
  );
  return run;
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
