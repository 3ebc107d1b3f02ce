import type { SchemaOptions } from '../engine/schema/types';

export type ProjectSchemaOptions = Required<SchemaOptions>;

export const DEFAULT_SCHEMA_OPTIONS: ProjectSchemaOptions = {
  profile: 'subset',
  annotationKeywords: [],
  checksFormats: true,
};

/** Equal options give equal JSON text. */
export function encodeSchemaOptions({
  profile,
  annotationKeywords,
  checksFormats,
}: ProjectSchemaOptions): string {
  return JSON.stringify({
    profile,
    annotationKeywords: Array.from(new Set(annotationKeywords)).sort(),
    checksFormats,
  });
}
