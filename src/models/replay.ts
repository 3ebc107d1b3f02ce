import type { PayloadAddress, RouteSummary } from '../engine/api/types';
import type { Cause } from '../engine/causes/types';
import type {
  ComparedOperation,
  DiffRow,
  PayloadImpact,
  ScopedIdentity,
} from '../engine/diff/rows/types';
import type { Severity } from '../engine/diff/types';
import type { ParseError } from '../engine/json/types';
import type { PayloadReplay, Verdict } from '../engine/replay/types';
import type { Sides } from '../engine/schema/comparison/sides';
import type { Role, SchemaSide, UnsupportedKeyword } from '../engine/schema/types';
import type { ProjectSchemaOptions } from './schemaOptions';

/** In display order: the verdicts that need attention come first. */
export const VERDICTS: readonly Verdict[] = [
  'regression',
  'still_failing',
  'recovered',
  'stable',
  'parse_error',
  'unmatched',
];

export type VerdictCounts = {
  stable: number;
  regression: number;
  recovered: number;
  stillFailing: number;
  parseError: number;
  unmatched: number;
};

export const VERDICT_COUNT_KEYS: Record<Verdict, keyof VerdictCounts> = {
  stable: 'stable',
  regression: 'regression',
  recovered: 'recovered',
  still_failing: 'stillFailing',
  parse_error: 'parseError',
  unmatched: 'unmatched',
};

export function countVerdicts(verdicts: Verdict[]): VerdictCounts {
  const counts = {
    stable: 0,
    regression: 0,
    recovered: 0,
    stillFailing: 0,
    parseError: 0,
    unmatched: 0,
  };
  for (const verdict of verdicts) {
    counts[VERDICT_COUNT_KEYS[verdict]] += 1;
  }
  return counts;
}

export function sumVerdictCounts(counts: VerdictCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

/**
 * A row of the diff as a run saw it. `operationIndexes` refer to the run's operations. The identity
 * is absent from a run from before database version 8.
 */
export type ChangeSummary = Pick<
  DiffRow,
  | 'category'
  | 'direction'
  | 'role'
  | 'field'
  | 'message'
  | 'pointer'
  | 'keyword'
  | 'key'
  | 'operationIndexes'
> & {
  /** After the payloads are considered. */
  severity: Severity;
  /** The length of `listExercisingPayloadIds`. */
  payloadCount: number;
} & Partial<ScopedIdentity>;

/** What the outcome needs of a change. */
export type RatedChange = Pick<ChangeSummary, keyof ScopedIdentity | 'severity' | 'payloadCount'>;

export type IndexedChange = Omit<ChangeSummary, 'operationIndexes'> & { entryIndex: number };

/** An operation as a run saw it. `severity` is that of its worst change, or null without one. */
export type RunOperation = ComparedOperation & { changeCount: number; severity: Severity | null };

/** `unexercised` counts the breaking changes that no payload exercises. */
export type ChangeCounts = Record<Severity | 'unexercised', number>;

export function countChanges(
  changes: Pick<RatedChange, 'severity' | 'payloadCount'>[],
): ChangeCounts {
  const listChanges = (severity: Severity): typeof changes =>
    changes.filter(change => change.severity === severity);
  return {
    breaking: listChanges('breaking').length,
    unexercised: listChanges('breaking').filter(change => change.payloadCount === 0).length,
    review: listChanges('review').length,
    safe: listChanges('safe').length,
  };
}

type OutgoingCounts = {
  /** The regressions of payloads that are only outgoing. */
  regression: number;
  /** The outgoing payloads that the baseline's schema rejects and the candidate's allows. */
  recovered: number;
  /** The outgoing payloads that a breaking change affects. */
  affected: number;
};

/** `covered` counts the operations that have a payload. */
export type OperationCounts = { total: number; covered: number; failClosed: number };

/** The part of a run's findings that the user has accepted. */
export type AcceptedFindings = {
  /** The accepted rows, in order. */
  entryIndexes: number[];
  changeCounts: ChangeCounts;
  /** The regressions that only accepted changes cause. */
  regressionCount: number;
  /** Those of them whose payload is only outgoing. */
  outgoingRegressionCount: number;
  /** The outgoing payloads that only accepted breaking changes affect. */
  affectedCount: number;
};

/** What the outcome needs of both the corpus and a scan. */
export type PayloadFindings = Pick<RunFindings, 'checkedCounts' | 'newlyFailingCount'> & {
  outgoingCounts: Omit<OutgoingCounts, 'affected'>;
  accepted?: Pick<AcceptedFindings, 'regressionCount' | 'outgoingRegressionCount'>;
};

/** A scan of the run's schemas and options. */
export type CountedScan = Required<PayloadFindings> & {
  status: 'counted';
  completeness: 'complete' | 'running' | 'stopped' | 'failed';
  counts: VerdictCounts;
  skippedCount: number;
  /** True when a change that is not accepted is breaking for readers and affects a payload. */
  affectsReaders: boolean;
};

/** What is still said of a scan that does not count. It has nothing from the scanned file. */
export type ScanBreaks = {
  regressionCount: number;
  /** True also when a payload has new errors or is rejected by old readers, without a regression. */
  hasBreaks: boolean;
};

/** An `outdated` scan is of other schemas or options. A package has left out an `omitted` one. */
export type UncountedScan = ScanBreaks & { status: 'outdated' | 'omitted'; needsReview: boolean };

/** What the outcome needs besides the verdict counts. */
export type RunFindings = {
  failClosedSides: SchemaSide[];
  isCandidateEmpty: boolean;
  /** With what a counted scan shows. Null for a run from database version 1, which has no diff. */
  changeCounts: ChangeCounts | null;
  /** The payloads that fail both sides and have an error that only the candidate reports. */
  newlyFailingCount: number;
  /** True when a payload has more causes than a replay keeps. */
  hasOmittedCauses: boolean;
  /** The run's counts without the payloads of operations that fail closed. */
  checkedCounts: VerdictCounts;
  outgoingCounts: OutgoingCounts;
  /** The rows that are breaking for readers and affect an outgoing payload. */
  outgoingBreakingIndexes: number[];
  /** Null unless both sides are API descriptions. */
  operationCounts: OperationCounts | null;
  /** Absent from a run from before database version 8, whose changes have no identity. */
  accepted?: AcceptedFindings;
  /** Absent unless the project has a scan. */
  scan?: CountedScan | UncountedScan;
  /** Set for a run from before database version 6, which did not consider roles. */
  predatesRoles?: true;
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

/** What is stored when a run ends, so that its outcome needs neither its results nor a new diff. */
export type RunSummary = Pick<ReplayRun, 'counts' | 'findings'> & {
  changes: ChangeSummary[];
  operations: RunOperation[];
};

/** One row of the impact matrix. The fingerprint is that of the replayed text. */
export type ReplayResult = Pick<PayloadReplay, 'baselineValid' | 'candidateValid' | 'verdict'> &
  PayloadImpact & {
    payloadId: string;
    /** The payload's current name, or its last one once it is deleted. */
    fileName: string;
    payloadSha: string;
    /** The result of `encodeAssignment` when the payload was replayed. */
    encodedAssignment: string | null;
    /** That of the route, or of the plain schema. */
    role: Role;
    /** Null for a plain schema, and for a payload that matches no operation. */
    route: RouteSummary | null;
    /** True when it has new errors, and the rows at `entryIndexes` account for all of them. */
    isAttributed: boolean;
    /** Set in the latest replay when it is attributed, and all of those rows are accepted. */
    isAccepted?: true;
  };

/** False when the payload's operation fails closed, so that its verdict is no finding. */
export function isChecked({ route }: Pick<ReplayResult, 'route'>): boolean {
  return route === null || !route.failsClosed;
}

/** A payload that the baseline has no route for had no old readers. */
export function isRejectedByOldReaders({
  verdict,
  role,
  route,
}: Pick<ReplayResult, 'verdict' | 'role' | 'route'>): boolean {
  return verdict === 'recovered' && role !== 'incoming' && route?.missingSide !== 'baseline';
}

/** `reason` is text for users. */
export type UnmatchedReason = { payloadId: string; reason: string };

export type Evidence = Pick<PayloadReplay, 'errors' | 'omittedErrorCounts'> & {
  /** Absent from a run that database version 1 stored. */
  newErrorCount?: number;
  parseError: ParseError | null;
  /** In an API project, the address that the payload was replayed with. */
  address?: PayloadAddress;
  /** In an API project, the body that describes the payload. Null on a side that has none. */
  bodies?: Sides<{ pointer: string; failsClosed: boolean } | null>;
};

export type ReplayResultWithEvidence = ReplayResult & Evidence;

export type CauseSummary = Cause & { payloadCount: number };

/** `acceptedCount` counts the payloads whose result is accepted. */
export type ListedCause = CauseSummary & { acceptedCount: number };

export type ReplayFilter =
  | { kind: 'all' }
  | { kind: 'verdict'; verdict: Verdict }
  /** The payloads of one cause, one change or one body. `label` is text for users. */
  | { kind: 'payloads'; label: string; payloadIds: string[]; cause: Cause | null };

export function filterResults(results: ReplayResult[], filter: ReplayFilter): ReplayResult[] {
  switch (filter.kind) {
    case 'all':
      return results;
    case 'verdict':
      return results.filter(result => result.verdict === filter.verdict && isChecked(result));
    case 'payloads': {
      const payloadIds = new Set(filter.payloadIds);
      return results.filter(result => payloadIds.has(result.payloadId));
    }
  }
}
