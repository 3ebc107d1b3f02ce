import * as v from 'valibot';
import { joinWithAnd } from '../../engine/text/joinWithAnd';
import { LIMITS } from '../../models/limits';
import { FormatError } from '../FormatError';
import type { NamedBytes } from '../zip/types';
import { ADDRESS_MEMBERS } from './addressSchemas';
import {
  createNameSchema,
  FileNameSchema,
  IdSchema,
  IndexSchema,
  SchemaOptionsSchema,
  Sha256Schema,
  TimestampSchema,
} from './fieldSchemas';
import { FORMAT_VERSIONS } from './layout';
import { assertUniqueIds, parseRecordJson, validateRecord } from './parseRecord';
import { ReviewSchema } from './reviewRecords';
import { SchemaOriginsSchema } from './schemaOrigins';

const VersionSchema = v.object({ formatVersion: v.number() });

const ManifestSchema = v.object({
  formatVersion: v.picklist(FORMAT_VERSIONS),
  name: createNameSchema(LIMITS.projectNameLength),
  createdAt: TimestampSchema,
  schemaOptions: SchemaOptionsSchema,
  schemaOrigins: SchemaOriginsSchema,
  review: ReviewSchema,
  scan: v.optional(v.object({ regressionCount: IndexSchema, hasBreaks: v.boolean() })),
  payloads: v.optional(
    v.array(
      v.object({
        id: IdSchema,
        fileName: FileNameSchema,
        entry: v.string(),
        // It only finds an entry that was renamed. The reader computes the payload's own.
        sha256: v.fallback(v.nullable(Sha256Schema), null),
        updatedAt: v.optional(TimestampSchema),
        ...ADDRESS_MEMBERS,
      }),
    ),
  ),
  recipes: v.optional(
    v.pipe(
      v.array(v.object({ entry: v.string(), isCurrent: v.optional(v.boolean(), false) })),
      v.maxLength(LIMITS.recipeCount),
    ),
  ),
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;

export function parseManifest(file: NamedBytes): Manifest {
  const value = parseRecordJson(file);
  const { formatVersion } = validateRecord(VersionSchema, file.name, value);
  if (!FORMAT_VERSIONS.some(version => version === formatVersion)) {
    throw new FormatError(
      `The package has format version ${formatVersion}. This version of Schemaproof opens versions ${joinWithAnd(FORMAT_VERSIONS.map(String))}.`,
    );
  }
  const manifest = validateRecord(ManifestSchema, file.name, value);
  assertUniqueIds(file.name, manifest.payloads?.map(payload => payload.id) ?? []);
  return manifest;
}
