import type { OutcomeRecord } from './outcomeRecord';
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
  /** Null unless the latest run was of this state when the snapshot was taken. */
  outcome: OutcomeRecord | null;
};

/** A review can have thousands of acceptances, so a list has only its counts. */
export type ListedSnapshot = Snapshot & {
  acceptanceCount: number;
  hasNote: boolean;
  equalsCurrentState: boolean;
};

/** The text that `corpusSha` covers: sorted, with duplicates, without a trailing newline. */
export function joinPayloadHashes(payloads: { sha256: string }[]): string {
  return payloads
    .map(payload => payload.sha256)
    .sort()
    .join('\n');
}
