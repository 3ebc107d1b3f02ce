import * as v from 'valibot';
import { LIMITS } from '../../models/limits';
import { sanitizeName } from '../../models/names';
import { DEFAULT_SCHEMA_OPTIONS } from '../../models/schemaOptions';

export const IdSchema = v.pipe(v.string(), v.regex(/^[ -~]{1,128}$/));

export const Sha256Schema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));

export const IndexSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Text that has a UTF-8 encoding. */
export const TextSchema = v.pipe(
  v.string(),
  v.check(text => text.isWellFormed()),
);

/** The database orders timestamps as text, so every one is converted to UTC. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\d/),
  v.toDate(),
  v.transform(date => date.toISOString()),
);

export const RoleSchema = v.picklist(['incoming', 'outgoing', 'both']);

export const SchemaOptionsSchema = v.optional(
  v.object({
    profile: v.picklist(['subset', 'full']),
    annotationKeywords: v.array(v.string()),
    checksFormats: v.optional(v.boolean(), DEFAULT_SCHEMA_OPTIONS.checksFormats),
    role: v.optional(RoleSchema, DEFAULT_SCHEMA_OPTIONS.role),
  }),
  DEFAULT_SCHEMA_OPTIONS,
);

export function createNameSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(name => sanitizeName(name, maxLength)),
  );
}

export const FileNameSchema = createNameSchema(LIMITS.fileNameLength);
