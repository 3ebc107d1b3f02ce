import type { SchemaOptions } from '../engine/schema/types';
import type { Outcome } from './outcome';
import type { VerdictCounts } from './replay';

export type ProjectSchemaOptions = Required<SchemaOptions>;

export type Project = {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  lastReplayAt: string | null;
  replayStale: boolean;
  schemaOptions: ProjectSchemaOptions;
  payloadCount: number;
  /** This and `outcome` describe the latest replay run. */
  verdictCounts: VerdictCounts | null;
  outcome: Outcome | null;
};

export const DEFAULT_SCHEMA_OPTIONS: ProjectSchemaOptions = {
  profile: 'subset',
  annotationKeywords: [],
};

/** Equal options give equal JSON text. */
export function encodeSchemaOptions({ profile, annotationKeywords }: ProjectSchemaOptions): string {
  return JSON.stringify({
    profile,
    annotationKeywords: Array.from(new Set(annotationKeywords)).sort(),
  });
}
