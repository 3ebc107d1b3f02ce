import type { SchemaOrigins } from './schema';
import type { ProjectSchemaOptions } from './schemaOptions';

export type Snapshot = {
  id: string;
  label: string;
  createdAt: string;
  baselineSha: string;
  candidateSha: string;
  /** SHA-256 of `joinPayloadHashes`. It ignores file names and payload IDs. */
  corpusSha: string;
  schemaOptions: ProjectSchemaOptions;
  schemaOrigins: SchemaOrigins;
  payloadCount: number;
};

export type ListedSnapshot = Snapshot & { equalsCurrentState: boolean };

/** The text that `corpusSha` covers: sorted, with duplicates, without a trailing newline. */
export function joinPayloadHashes(payloads: { sha256: string }[]): string {
  return payloads
    .map(payload => payload.sha256)
    .sort()
    .join('\n');
}
