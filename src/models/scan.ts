import type { RouteSummary } from '../engine/api/types';
import type { Cause } from '../engine/causes/types';
import type { Role } from '../engine/schema/types';
import type { Failure } from './failure';
import { sumVerdictCounts, type VerdictCounts } from './replay';
import type { SchemaPairReference } from './schema';
import type { SkipGroup } from './skippedItems';

/** What a file's records are counted in. */
export type RecordUnit = 'line' | 'item' | 'value' | 'entry' | 'document';

/** `number` starts at 1 and counts in the file's RecordUnit. An import would give it `name`. */
export type RecordPosition = { number: number; name: string };

export type ScanCause = Cause & {
  /** That of the route, or of the plain schema. */
  role: Role;
  payloadCount: number;
  /** Of its first payloads, in file order. */
  positions: RecordPosition[];
  /** True when the corpus's run lacked this cause when the scan found it. */
  isNew: boolean;
  /** True when the candidate has no route for the payloads. A replay lists no such cause. */
  isRouteRemoved: boolean;
};

/** The payloads of one body of an operation, or of one component. */
export type ScanOperation = { route: RouteSummary; counts: VerdictCounts };

/** The counts of an `EntryImpact`. */
export type ScanChangeImpact = {
  entryIndex: number;
  brokenCount: number;
  affectedCount: number;
  incomingBrokenCount: number;
  outgoingRecoveredCount: number;
  /** The affected payloads whose role is not `incoming`. */
  outgoingAffectedCount: number;
};

/** Regressions that are accepted once every row at `entryIndexes` is. */
export type RegressionGroup = { isOutgoing: boolean; entryIndexes: number[]; count: number };

/** What the outcome needs. It leaves out the payloads of operations that fail closed. */
export type ScanFindings = {
  checkedCounts: VerdictCounts;
  /** The payloads that fail both sides and have an error that only the candidate reports. */
  newlyFailingCount: number;
  /** As in a run's findings. */
  outgoingCounts: { regression: number; recovered: number };
  /** Only the rows that affect a payload, in order. */
  changeImpacts: ScanChangeImpact[];
  /** A regression that is not attributed is in no group. */
  regressionGroups: RegressionGroup[];
};

/** Every status but `complete` marks a partial result. */
export type ScanCompleteness =
  | { status: 'running' }
  | { status: 'complete' }
  | { status: 'stopped' }
  /** For example a truncated file, damaged gzip data or a read error. */
  | { status: 'failed'; failure: Failure };

/** The result of a scan so far, or its final one. It holds no payload. */
export type ScanSummary = SchemaPairReference &
  ScanFindings & {
    id: string;
    fileName: string;
    /** Both count the bytes of the file as it is stored, which may be compressed. */
    sizeBytes: number;
    readBytes: number;
    recordUnit: RecordUnit;
    startedAt: string;
    /** While the scan runs, the time of its latest counts. */
    finishedAt: string;
    completeness: ScanCompleteness;
    /** Of every record that was not skipped. */
    counts: VerdictCounts;
    skipGroups: SkipGroup[];
    /** Of the first payloads with each of these verdicts, in file order. */
    parseErrorPositions: RecordPosition[];
    unmatchedPositions: RecordPosition[];
    /** The most frequent first. Each count is exact, even when other causes are left out. */
    causes: ScanCause[];
    hasOmittedCauses: boolean;
    /** In the order of their first payloads. Empty for a plain schema. */
    operations: ScanOperation[];
  };

/** A result without such a payload has checked nothing. */
export function hasParsedPayloads({ counts }: ScanSummary): boolean {
  return sumVerdictCounts(counts) > counts.parseError;
}
