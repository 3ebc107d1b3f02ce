import { compileSchema, type SchemaStatus } from '../../engine/schema/compileSchema';
import type { SchemaOptions } from '../../engine/schema/types';

/** Bounds the worker's message: a 5 MB schema can have tens of thousands of entries. */
const MAX_LISTED_KEYWORDS = 5000;

export type SchemaStatusSummary = SchemaStatus & {
  /** True when the schema has more unsupported keywords than are listed. */
  isTruncated: boolean;
  /** True when the full profile accepts a listed keyword, or lets the user mark it. */
  canFullProfileHelp: boolean;
};

export function summarizeSchemaStatus(text: string, options: SchemaOptions): SchemaStatusSummary {
  const status = compileSchema(text, options);
  const { unsupported } = status;
  const canFullProfileHelp =
    options.profile === 'subset' &&
    unsupported.length > 0 &&
    (unsupported.some(({ remedy }) => remedy === 'fullProfile') ||
      compileSchema(text, { ...options, profile: 'full' }).unsupported.some(
        ({ remedy }) => remedy === 'annotationKeyword',
      ));
  return {
    ...status,
    unsupported: unsupported.slice(0, MAX_LISTED_KEYWORDS),
    isTruncated: unsupported.length > MAX_LISTED_KEYWORDS,
    canFullProfileHelp,
  };
}
