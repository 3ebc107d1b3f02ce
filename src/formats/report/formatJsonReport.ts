import type { UnsupportedKeyword } from '../../engine/schema/types';
import { REPORT_DISCLAIMER } from '../../models/labels';
import { formatOutcomeSentence } from '../../models/outcome';
import {
  type ChangeSummary,
  type ReplayResultWithEvidence,
  sumVerdictCounts,
  type VerdictCounts,
} from '../../models/replay';
import { areFormatsChecked } from '../../models/schemaOptions';
import type { ReportedOperation, ReportSummary, ResultChunk } from './types';

// Members are listed one by one, so that a change to an internal type cannot change the format.

const REPORT_FORMAT_VERSION = 1;
const EMPTY_RESULTS_END = ']\n}';

/** Ends inside the `results` array, which is the last member. */
export function formatJsonHeader(summary: ReportSummary): string {
  const { run } = summary;
  const { operationCounts } = run.findings;
  const report = {
    formatVersion: REPORT_FORMAT_VERSION,
    projectName: summary.projectName,
    generatedAt: summary.generatedAt,
    disclaimer: REPORT_DISCLAIMER,
    outcome: summary.outcome.kind,
    outcomeMessage: formatOutcomeSentence(summary.outcome),
    replayedAt: run.finishedAt,
    stale: summary.isStale,
    role: summary.role,
    profile: run.schemaOptions.profile,
    annotationKeywords: run.schemaOptions.annotationKeywords,
    checksFormats: areFormatsChecked(run.schemaOptions),
    uncheckedFormats: summary.uncheckedFormats,
    baseline: describeSchema(run.baselineSha, run.unsupported.baseline),
    candidate: describeSchema(run.candidateSha, run.unsupported.candidate),
    ...describeCounts(run.counts),
    scope: { ...summary.scope, ...describeCounts(summary.scopeCounts) },
    operationCounts: operationCounts && {
      total: operationCounts.total,
      covered: operationCounts.covered,
      failClosed: operationCounts.failClosed,
    },
    changes: summary.changes.map(change => describeChange(change, summary.operations)),
    operations: summary.operations.map(describeOperation),
    causeCount: summary.causeCount,
    hasOmittedCauses: run.findings.hasOmittedCauses,
    causes: summary.causes.map(
      ({ instancePattern, keyword, message, routeLabel, payloadCount }) => ({
        instancePattern,
        keyword,
        message,
        route: routeLabel ?? null,
        payloadCount,
      }),
    ),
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

function describeSchema(sha256: string, unsupported: UnsupportedKeyword[]): object {
  return {
    sha256,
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

function describeChange(change: ChangeSummary, operations: ReportedOperation[]): object {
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
