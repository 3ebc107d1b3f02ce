import type { SchemaSide } from '../engine/schema/types';

export const SCHEMA_SIDES: readonly SchemaSide[] = ['baseline', 'candidate'];

export const EMPTY_SCHEMA_TEXT = '{}';

/** A schema without its text, which is stored once per SHA-256. */
export type Schema = { sha256: string; updatedAt: string };
