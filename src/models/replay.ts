import type { Cause } from '../engine/causes/types';
import type { ParseError } from '../engine/json/types';
import type { PayloadReplay, Verdict } from '../engine/replay/types';
import type { SchemaSide, UnsupportedKeyword } from '../engine/schema/types';
import type { ProjectSchemaOptions } from './project';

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
};

/** One row of the impact matrix. The name and the fingerprint are those at the time of the run. */
export type ReplayResult = Pick<PayloadReplay, 'baselineValid' | 'candidateValid' | 'verdict'> & {
  payloadId: string;
  fileName: string;
  payloadSha: string;
};

export type Evidence = Pick<PayloadReplay, 'errors' | 'omittedErrorCounts'> & {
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
