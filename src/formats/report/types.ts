import type { Verdict } from '../../engine/replay/types';
import type { Role } from '../../engine/schema/types';
import type { ChangeState } from '../../models/acceptance';
import type { Outcome } from '../../models/outcome';
import type {
  CauseSummary,
  ChangeSummary,
  ReplayResultWithEvidence,
  ReplayRun,
  RunOperation,
  VerdictCounts,
} from '../../models/replay';
import type { ScanSummary } from '../../models/scan';
import type { SchemaOrigins } from '../../models/schema';
import type { ScannedChange } from '../../models/storedScan';

export type ReportFormat = 'markdown' | 'json';

export type ReportScope =
  { kind: 'all' } | { kind: 'verdict'; verdict: Verdict } | { kind: 'payloads'; label: string };

/** `counts` has the verdicts of the operation's payloads in the whole run. */
export type ReportedOperation = RunOperation & { counts: VerdictCounts };

/** Its `severity` considers the scan, and its `payloadCount` is the corpus's. */
export type ReportedChange = ChangeSummary & { state: ChangeState; scanned?: ScannedChange };

/** Unless `isExact`, it joins several masked causes, and `payloadCount` is an upper bound. */
export type ReportedScanCause = CauseSummary & { isExact: boolean; firstPosition: number };

/** The latest run, with what the user has decided about it. */
export type ReviewedRun = {
  projectName: string;
  run: ReplayRun;
  outcome: Outcome;
  isStale: boolean;
  /** Of the texts that the run compared. */
  origins: SchemaOrigins;
  changes: ReportedChange[];
  operations: RunOperation[];
  /** Null unless it counts for the run. Its causes and the names of its records are not masked. */
  scan: ScanSummary | null;
  note: string;
};

/** Everything in a full report except its results. */
export type ReportOverview = Omit<ReviewedRun, 'operations'> & {
  generatedAt: string;
  /** Null for an API, where the role follows from the location. */
  role: Role | null;
  operations: ReportedOperation[];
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
  scanCauses: ReportedScanCause[];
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
  /** False for a format that gives stable payloads only as a count. */
  listsStablePayloads: boolean;
  formatHeader(overview: ReportOverview): string;
  formatResults(chunk: ResultChunk): string;
  formatFooter(overview: ReportOverview): string;
};
