import type { Verdict } from '../../engine/replay/types';
import type { Role } from '../../engine/schema/types';
import type { Outcome } from '../../models/outcome';
import type {
  CauseSummary,
  ChangeSummary,
  ReplayResultWithEvidence,
  ReplayRun,
  RunOperation,
  VerdictCounts,
} from '../../models/replay';

export type ReportFormat = 'markdown' | 'json';

export type ReportScope =
  { kind: 'all' } | { kind: 'verdict'; verdict: Verdict } | { kind: 'payloads'; label: string };

/** `counts` has the verdicts of the operation's payloads in the whole run. */
export type ReportedOperation = RunOperation & { counts: VerdictCounts };

/** Everything in a report except its results. */
export type ReportSummary = {
  projectName: string;
  generatedAt: string;
  run: ReplayRun;
  outcome: Outcome;
  /** Null for an API, where the role follows from the location. */
  role: Role | null;
  changes: ChangeSummary[];
  operations: ReportedOperation[];
  isStale: boolean;
  /** The formats that the schemas use and the run did not check. */
  uncheckedFormats: string[];
  scope: ReportScope;
  /** The verdicts of the results in the scope. `run.counts` covers the whole run. */
  scopeCounts: VerdictCounts;
  /** The same without the payloads of operations that fail closed. */
  scopeCheckedCounts: VerdictCounts;
  /** The most frequent causes in the scope, the most frequent first. */
  causes: CauseSummary[];
  /** The number of distinct causes in the scope, which can exceed `causes.length`. */
  causeCount: number;
};

/** Consecutive results of a report, in which results are ordered as `VERDICTS` is. */
export type ResultChunk = {
  results: ReplayResultWithEvidence[];
  /** The verdict of the result before this chunk, or null for the first chunk. */
  previousVerdict: Verdict | null;
  /** Null when nothing was checked, so that the counts are no findings. */
  scopeCounts: VerdictCounts | null;
};

/** A report is its header, any number of result chunks, and its footer. */
export type ReportFormatter = {
  fileExtension: string;
  mimeType: string;
  formatHeader(summary: ReportSummary): string;
  formatResults(chunk: ResultChunk): string;
  formatFooter(summary: ReportSummary): string;
};
