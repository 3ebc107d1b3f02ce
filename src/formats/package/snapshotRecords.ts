import * as v from 'valibot';
import { hasMember } from '../../engine/json/values/hasMember';
import { LIMITS } from '../../models/limits';
import type { NamedBytes } from '../zip/types';
import { ADDRESS_MEMBERS } from './addressSchemas';
import {
  createNameSchema,
  FileNameSchema,
  IdSchema,
  SchemaOptionsSchema,
  Sha256Schema,
  TextSchema,
  TimestampSchema,
} from './fieldSchemas';
import { assertPayloadCount, assertPayloadIds, parseRecord } from './parseRecord';
import { OutcomeSchema, ReviewSchema } from './reviewRecords';
import { SchemaOriginsSchema } from './schemaOrigins';
import { createTextSizesSchema } from './streamRecords';

const COMMON_MEMBERS = {
  id: v.optional(IdSchema),
  label: createNameSchema(LIMITS.snapshotLabelLength),
  createdAt: TimestampSchema,
  schemaOptions: SchemaOptionsSchema,
  schemaOrigins: SchemaOriginsSchema,
  outcome: OutcomeSchema,
  review: ReviewSchema,
};

const SCHEMA_SHA_MEMBERS = { baselineSha: Sha256Schema, candidateSha: Sha256Schema };

/** Version 1 as the app writes it: text is found by fingerprint, and the corpus is its own entry. */
const LinkedSnapshotSchema = v.object({
  ...COMMON_MEMBERS,
  ...SCHEMA_SHA_MEMBERS,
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
  ...ADDRESS_MEMBERS,
});

/** One record of a stream. */
const StreamedSnapshotSchema = v.object({
  ...COMMON_MEMBERS,
  ...SCHEMA_SHA_MEMBERS,
  corpus: v.array(SnapshotPayloadSchema),
  textSizes: createTextSizesSchema(LIMITS.descriptionBytes),
});

export type StreamedSnapshotRecord = v.InferOutput<typeof StreamedSnapshotSchema>;
export type LinkedSnapshotRecord = v.InferOutput<typeof LinkedSnapshotSchema>;
export type InlineSnapshotRecord = v.InferOutput<typeof InlineSnapshotSchema>;
export type SnapshotRecord = LinkedSnapshotRecord | InlineSnapshotRecord;
export type SnapshotPayloadRecord = v.InferOutput<typeof SnapshotPayloadSchema>;

export function parseSnapshots(file: NamedBytes): SnapshotRecord[] {
  const snapshots = parseRecord(SnapshotsSchema, file);
  for (const snapshot of snapshots) {
    if ('corpus' in snapshot) {
      assertPayloadCount(snapshot.label, snapshot.corpus.length);
    }
  }
  return snapshots;
}

export function parseSnapshotCorpus(file: NamedBytes): SnapshotPayloadRecord[] {
  const payloads = parseRecord(v.array(SnapshotPayloadSchema), file);
  assertPayloadIds(
    file.name,
    payloads.map(payload => payload.id),
  );
  return payloads;
}

export function parseStreamedSnapshot(line: NamedBytes): StreamedSnapshotRecord {
  const snapshot = parseRecord(StreamedSnapshotSchema, line);
  assertPayloadIds(
    line.name,
    snapshot.corpus.map(payload => payload.id),
  );
  return snapshot;
}
