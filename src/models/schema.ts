import type { SchemaSide } from '../engine/schema/types';
import { LIMITS } from './limits';
import { encodeSchemaOptions, type ProjectSchemaOptions } from './schemaOptions';

export const SCHEMA_SIDES: readonly SchemaSide[] = ['baseline', 'candidate'];

export const EMPTY_SCHEMA_TEXT = '{}';

/** A schema without its text, which is stored once per SHA-256. */
export type Schema = { sha256: string; sizeBytes: number; updatedAt: string };

/** The file that a side was last imported from. */
export type SchemaOrigin = {
  fileName: string;
  /** Empty for a self-contained file. */
  rootNames: string[];
  /** Set once other text was saved, so that the side is no longer that file. */
  isEdited?: true;
};

export type SchemaOrigins = Record<SchemaSide, SchemaOrigin | null>;

/** Identifies a pair of stored schemas and how they are read. A run and a snapshot both have one. */
export type SchemaPairReference = {
  baselineSha: string;
  candidateSha: string;
  schemaOptions: ProjectSchemaOptions;
};

export function getSchemaPairReference(
  schemas: Record<SchemaSide, Schema>,
  schemaOptions: ProjectSchemaOptions,
): SchemaPairReference {
  return {
    baselineSha: schemas.baseline.sha256,
    candidateSha: schemas.candidate.sha256,
    schemaOptions,
  };
}

/** Equal keys give equal validation results, so this is the key of any cache. */
export function getSchemaPairKey(reference: SchemaPairReference): string {
  const { baselineSha, candidateSha, schemaOptions } = reference;
  return `${baselineSha} ${candidateSha} ${encodeSchemaOptions(schemaOptions)}`;
}

/** Only a description is stored above the limit of a document. It is read-only, and opens in parts. */
export function isLargeDescription({ sizeBytes }: { sizeBytes: number }): boolean {
  return sizeBytes > LIMITS.documentBytes;
}
