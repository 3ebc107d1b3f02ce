import * as v from 'valibot';
import { LIMITS } from '../../models/limits';
import { FormatError } from '../FormatError';
import type { NamedBytes } from '../zip/types';
import {
  createNameSchema,
  FileNameSchema,
  IdSchema,
  SchemaOptionsSchema,
  TimestampSchema,
} from './fieldSchemas';
import { FORMAT_VERSION } from './layout';
import { assertUniqueIds, parseRecordJson, validateRecord } from './parseRecord';

const VersionSchema = v.object({ formatVersion: v.number() });

// The index also has each payload's `sha256`, for other tools. The reader computes its own.
const ManifestSchema = v.object({
  name: createNameSchema(LIMITS.projectNameLength),
  createdAt: TimestampSchema,
  schemaOptions: SchemaOptionsSchema,
  payloads: v.optional(
    v.array(
      v.object({
        id: IdSchema,
        fileName: FileNameSchema,
        entry: v.string(),
        updatedAt: v.optional(TimestampSchema),
      }),
    ),
  ),
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;

export function parseManifest(file: NamedBytes): Manifest {
  const value = parseRecordJson(file);
  const { formatVersion } = validateRecord(VersionSchema, file.name, value);
  if (formatVersion !== FORMAT_VERSION) {
    throw new FormatError(
      `The package has format version ${formatVersion}. This version of Schemaproof opens version ${FORMAT_VERSION}.`,
    );
  }
  const manifest = validateRecord(ManifestSchema, file.name, value);
  assertUniqueIds(file.name, manifest.payloads?.map(payload => payload.id) ?? []);
  return manifest;
}
