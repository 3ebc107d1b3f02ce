import type { SchemaSide } from '../../engine/schema/types';
import { REPORT_DISCLAIMER } from '../../models/labels';
import { formatOutcomeSentence } from '../../models/outcome';
import {
  type CauseSummary,
  type ReplayResultWithEvidence,
  sumVerdictCounts,
  type VerdictCounts,
} from '../../models/replay';
import type { ScanSummary } from '../../models/scan';
import { areFormatsChecked } from '../../models/schemaOptions';
import { countUncheckedItems, listUncheckedGroups } from '../../models/skippedItems';
import type {
  ReportedChange,
  ReportedOperation,
  ReportedScanCause,
  ReportOverview,
  ResultChunk,
} from './types';

// Members are listed one by one, so that a change to an internal type cannot change the format.

const REPORT_FORMAT_VERSION = 1;
const EMPTY_RESULTS_END = ']\n}';

/** Ends inside the `results` array, which is the last member. */
export function formatJsonHeader(overview: ReportOverview): string {
  const { run } = overview;
  const { operationCounts } = run.findings;
  const report = {
    formatVersion: REPORT_FORMAT_VERSION,
    projectName: overview.projectName,
    generatedAt: overview.generatedAt,
    disclaimer: REPORT_DISCLAIMER,
    outcome: overview.outcome.kind,
    outcomeMessage: formatOutcomeSentence(overview.outcome),
    acceptedCount: overview.changes.filter(({ state }) => state.status === 'accepted').length,
    note: overview.note,
    replayedAt: run.finishedAt,
    stale: overview.isStale,
    role: overview.role,
    profile: run.schemaOptions.profile,
    annotationKeywords: run.schemaOptions.annotationKeywords,
    checksFormats: areFormatsChecked(run.schemaOptions),
    uncheckedFormats: overview.uncheckedFormats,
    baseline: describeSchema(overview, 'baseline'),
    candidate: describeSchema(overview, 'candidate'),
    ...describeCounts(run.counts),
    scope: { ...overview.scope, ...describeCounts(overview.scopeCounts) },
    operationCounts: operationCounts && {
      total: operationCounts.total,
      covered: operationCounts.covered,
      failClosed: operationCounts.failClosed,
    },
    changes: overview.changes.map(change => describeChange(change, overview.operations)),
    operations: overview.operations.map(describeOperation),
    causeCount: overview.causeCount,
    hasOmittedCauses: run.findings.hasOmittedCauses,
    causes: overview.causes.map(describeCause),
    scan: overview.scan && describeScan(overview.scan, overview.scanCauses),
    results: [],
  };
  return JSON.stringify(report, null, 2).slice(0, -EMPTY_RESULTS_END.length);
}

export function formatJsonResults({ results, previousVerdict }: ResultChunk): string {
  return results
    .map((result, index) => {
      const separator = index === 0 && previousVerdict === null ? '' : ',';
      const text = `\n${JSON.stringify(describeResult(result), null, 2)}`;
      return separator + text.replace(/\n/g, '\n    ');
    })
    .join('');
}

export function formatJsonFooter(): string {
  return '\n  ]\n}\n';
}

function describeSchema({ run, origins }: ReportOverview, side: SchemaSide): object {
  const unsupported = run.unsupported[side];
  const origin = origins[side];
  return {
    sha256: run[`${side}Sha`],
    source: origin && { fileName: origin.fileName, edited: origin.isEdited ?? false },
    failsClosed: unsupported.length > 0,
    unsupported: unsupported.map(({ pointer, keyword, reason }) => ({ pointer, keyword, reason })),
  };
}

function describeCounts(counts: VerdictCounts): object {
  const { stable, regression, recovered, stillFailing, parseError, unmatched } = counts;
  return {
    counts: { stable, regression, recovered, stillFailing, parseError },
    unmatchedCount: unmatched,
  };
}

function describeCause(cause: CauseSummary): object {
  const { instancePattern, keyword, message, routeLabel, payloadCount } = cause;
  return { instancePattern, keyword, message, route: routeLabel ?? null, payloadCount };
}

function describeScan(scan: ScanSummary, causes: ReportedScanCause[]): object {
  return {
    fileName: scan.fileName,
    scannedAt: scan.finishedAt,
    complete: scan.completeness.status === 'complete',
    status: scan.completeness.status,
    sizeBytes: scan.sizeBytes,
    readBytes: scan.readBytes,
    recordUnit: scan.recordUnit,
    ...describeCounts(scan.counts),
    skippedCount: countUncheckedItems(scan.skipGroups),
    skipped: listUncheckedGroups(scan.skipGroups).map(({ reason, count }) => ({ reason, count })),
    hasOmittedCauses: scan.hasOmittedCauses,
    causes: causes.map(cause => ({
      ...describeCause(cause),
      isExact: cause.isExact,
      firstPosition: cause.firstPosition,
    })),
    operations: scan.operations.map(({ route, counts }) => ({
      operation: route.label,
      messageKind: route.messageKind,
      status: route.status,
      failsClosed: route.failsClosed,
      payloadCount: sumVerdictCounts(counts),
      regressionCount: counts.regression,
    })),
  };
}

function describeChange(change: ReportedChange, operations: ReportedOperation[]): object {
  const { state } = change;
  return {
    severity: change.severity,
    direction: change.direction,
    role: change.role,
    field: change.field,
    message: change.message,
    pointer: change.pointer,
    keyword: change.keyword,
    key: change.key,
    payloadCount: change.payloadCount,
    scannedPayloadCount: change.scanned?.payloadCount ?? 0,
    status: state.status,
    reason: state.status === 'accepted' ? state.reason : null,
    operations: change.operationIndexes.map(index => operations[index].label),
  };
}

function describeOperation(operation: ReportedOperation): object {
  const { label, presence, severity, changeCount, counts, fault } = operation;
  return {
    operation: label,
    presence,
    severity,
    changeCount,
    payloadCount: sumVerdictCounts(counts),
    regressionCount: counts.regression,
    fault: fault && { side: fault.side, pointer: fault.pointer, reason: fault.reason },
  };
}

function describeResult(result: ReplayResultWithEvidence): object {
  const { parseError, route, verdict } = result;
  return {
    fileName: result.fileName,
    payloadSha: result.payloadSha,
    operation: route?.label ?? null,
    messageKind: route?.messageKind ?? null,
    status: route?.status ?? null,
    role: verdict === 'unmatched' ? null : result.role,
    failsClosed: route?.failsClosed ?? false,
    verdict: verdict === 'unmatched' ? null : verdict,
    baselineValid: result.baselineValid,
    candidateValid: result.candidateValid,
    parseError: parseError && {
      line: parseError.line,
      column: parseError.column,
      message: parseError.message,
    },
    errors: result.errors.map(
      ({ side, instancePointer, schemaPointer, keyword, message, isNew }) => ({
        side,
        instancePointer,
        schemaPointer,
        keyword,
        message,
        isNew,
      }),
    ),
    omittedErrorCounts: result.omittedErrorCounts,
  };
}
