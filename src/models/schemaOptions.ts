import type { SchemaOptions } from '../engine/schema/types';

export type ProjectSchemaOptions = Required<SchemaOptions>;

export const DEFAULT_SCHEMA_OPTIONS: ProjectSchemaOptions = {
  profile: 'subset',
  annotationKeywords: [],
  checksFormats: true,
  role: 'incoming',
};

/** Equal options give equal JSON text. */
export function encodeSchemaOptions({
  profile,
  annotationKeywords,
  checksFormats,
  role,
}: ProjectSchemaOptions): string {
  return JSON.stringify({
    profile,
    annotationKeywords: Array.from(new Set(annotationKeywords)).sort(),
    checksFormats,
    role,
  });
}

/** Compares every option but the role, which changes no verdict. */
export function haveSameKeywordSettings(
  first: ProjectSchemaOptions,
  second: ProjectSchemaOptions,
): boolean {
  return encodeSchemaOptions({ ...first, role: second.role }) === encodeSchemaOptions(second);
}

/** The subset profile has no `format`, so the option has no effect there. */
export function areFormatsChecked({ profile, checksFormats }: ProjectSchemaOptions): boolean {
  return profile === 'full' && checksFormats;
}
