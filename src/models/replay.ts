import type { Cause } from '../engine/causes/types';
import type { DiffDirection, DiffEntry, Severity } from '../engine/diff/types';
import type { ParseError } from '../engine/json/types';
import type { PayloadReplay, Verdict } from '../engine/replay/types';
import type { SchemaSide, UnsupportedKeyword } from '../engine/schema/types';
import type { ProjectSchemaOptions } from './schemaOptions';

/** In display order: the verdicts that need attention come first. */
export const VERDICTS: readonly Verdict[] = [
  'regression',
  'still_failing',
  'recovered',
  'stable',
  'parse_error',
];

export type VerdictCounts = {
  stable: number;
  regression: number;
  recovered: number;
  stillFailing: number;
  parseError: number;
};

export const VERDICT_COUNT_KEYS: Record<Verdict, keyof VerdictCounts> = {
  stable: 'stable',
  regression: 'regression',
  recovered: 'recovered',
  still_failing: 'stillFailing',
  parse_error: 'parseError',
};

export function countVerdicts(verdicts: Verdict[]): VerdictCounts {
  const counts = { stable: 0, regression: 0, recovered: 0, stillFailing: 0, parseError: 0 };
  for (const verdict of verdicts) {
    counts[VERDICT_COUNT_KEYS[verdict]] += 1;
  }
  return counts;
}

/** A schema change as a run saw it. `payloadCount` counts the payloads that it breaks. */
export type ChangeSummary = Pick<DiffEntry, 'pointer' | 'keyword' | 'key'> & {
  /** Null when the change does not concern validation. */
  direction: DiffDirection | null;
  severity: Severity;
  payloadCount: number;
};

/** `unexercised` counts the breaking changes that break no payload. */
export type ChangeCounts = Record<Severity | 'unexercised', number>;

/** What the outcome needs besides the verdict counts. */
export type RunFindings = {
  failClosedSides: SchemaSide[];
  isCandidateEmpty: boolean;
  /** Null for a run from database version 1, which did not compare the schemas. */
  changeCounts: ChangeCounts | null;
  /** The payloads that fail both sides and have an error that only the candidate reports. */
  newlyFailingCount: number;
  /** True when a payload has more causes than a replay keeps. */
  hasOmittedCauses: boolean;
};

export type ReplayRun = {
  id: string;
  startedAt: string;
  finishedAt: string;
  baselineSha: string;
  candidateSha: string;
  schemaOptions: ProjectSchemaOptions;
  /** A side with at least one entry failed closed. */
  unsupported: Record<SchemaSide, UnsupportedKeyword[]>;
  counts: VerdictCounts;
  findings: RunFindings;
};

/** One row of the impact matrix. The fingerprint is that of the replayed text. */
export type ReplayResult = Pick<PayloadReplay, 'baselineValid' | 'candidateValid' | 'verdict'> & {
  payloadId: string;
  /** The payload's current name, or its last one once it is deleted. */
  fileName: string;
  payloadSha: string;
  /** The diff entries that break or recover the payload. */
  entryIndexes: number[];
};

export type Evidence = Pick<PayloadReplay, 'errors' | 'omittedErrorCounts'> & {
  /** Absent from a run that database version 1 stored. */
  newErrorCount?: number;
  parseError: ParseError | null;
};

export type ReplayResultWithEvidence = ReplayResult & Evidence;

export type CauseSummary = Cause & { payloadCount: number };

export type ReplayFilter =
  | { kind: 'all' }
  | { kind: 'verdict'; verdict: Verdict }
  /** The payloads of one cause or one schema change. `label` is text for users. */
  | { kind: 'payloads'; label: string; payloadIds: string[]; cause: Cause | null };

export function filterResults(results: ReplayResult[], filter: ReplayFilter): ReplayResult[] {
  switch (filter.kind) {
    case 'all':
      return results;
    case 'verdict':
      return results.filter(result => result.verdict === filter.verdict);
    case 'payloads': {
      const payloadIds = new Set(filter.payloadIds);
      return results.filter(result => payloadIds.has(result.payloadId));
    }
  }
}
