import * as v from 'valibot';
import type { SchemaOrigins } from '../../models/schema';

const OriginSchema = v.nullish(
  v.object({
    fileName: v.string(),
    rootNames: v.array(v.string()),
    isEdited: v.optional(v.literal(true)),
  }),
  null,
);

export const SchemaOriginsSchema = v.optional(
  v.object({ baseline: OriginSchema, candidate: OriginSchema }),
  {},
);

/** The member is omitted when neither side was imported from a file. */
export function encodeSchemaOrigins(origins: SchemaOrigins): SchemaOrigins | undefined {
  return origins.baseline === null && origins.candidate === null ? undefined : origins;
}
