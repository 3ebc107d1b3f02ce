import * as v from 'valibot';
import { LIMITS } from '../../models/limits';
import type { NamedBytes } from '../zip/types';
import {
  createNameSchema,
  FileNameSchema,
  hasMember,
  IdSchema,
  SchemaOptionsSchema,
  Sha256Schema,
  TextSchema,
  TimestampSchema,
} from './fieldSchemas';
import { assertPayloadCount, assertUniqueIds, parseRecord } from './parseRecord';

const COMMON_MEMBERS = {
  id: v.optional(IdSchema),
  label: createNameSchema(LIMITS.snapshotLabelLength),
  createdAt: TimestampSchema,
  schemaOptions: SchemaOptionsSchema,
};

/** The form that the app writes: text is found by fingerprint, and the corpus is its own entry. */
const LinkedSnapshotSchema = v.object({
  ...COMMON_MEMBERS,
  baselineSha: Sha256Schema,
  candidateSha: Sha256Schema,
  corpusEntry: v.string(),
});

const InlineSnapshotSchema = v.object({
  ...COMMON_MEMBERS,
  baselineText: TextSchema,
  candidateText: TextSchema,
  corpus: v.array(v.object({ fileName: FileNameSchema, text: TextSchema })),
});

const SnapshotsSchema = v.array(
  v.lazy(input => (hasMember(input, 'corpusEntry') ? LinkedSnapshotSchema : InlineSnapshotSchema)),
);

const SnapshotPayloadSchema = v.object({
  id: IdSchema,
  fileName: FileNameSchema,
  sha256: Sha256Schema,
  updatedAt: TimestampSchema,
});

export type LinkedSnapshotRecord = v.InferOutput<typeof LinkedSnapshotSchema>;
export type InlineSnapshotRecord = v.InferOutput<typeof InlineSnapshotSchema>;
export type SnapshotRecord = LinkedSnapshotRecord | InlineSnapshotRecord;
export type SnapshotPayloadRecord = v.InferOutput<typeof SnapshotPayloadSchema>;

export function parseSnapshots(file: NamedBytes): SnapshotRecord[] {
  const snapshots = parseRecord(SnapshotsSchema, file);
  assertUniqueIds(
    file.name,
    snapshots.map(snapshot => snapshot.id),
  );
  for (const snapshot of snapshots) {
    if ('corpus' in snapshot) {
      assertPayloadCount(snapshot.label, snapshot.corpus.length);
    }
  }
  return snapshots;
}

export function parseSnapshotCorpus(file: NamedBytes): SnapshotPayloadRecord[] {
  const payloads = parseRecord(v.array(SnapshotPayloadSchema), file);
  assertPayloadCount(file.name, payloads.length);
  assertUniqueIds(
    file.name,
    payloads.map(payload => payload.id),
  );
  return payloads;
}
