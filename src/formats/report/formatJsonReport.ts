import type { UnsupportedKeyword } from '../../engine/schema/types';
import { REPORT_DISCLAIMER } from '../../models/labels';
import { formatOutcomeSentence } from '../../models/outcome';
import type { ReplayResultWithEvidence } from '../../models/replay';
import { areFormatsChecked } from '../../models/schemaOptions';
import type { ReportSummary, ResultChunk } from './types';

// Members are listed one by one, so that a change to an internal type cannot change the format.

const REPORT_FORMAT_VERSION = 1;
const EMPTY_RESULTS_END = ']\n}';

/** Ends inside the `results` array, which is the last member. */
export function formatJsonHeader(summary: ReportSummary): string {
  const { run } = summary;
  const report = {
    formatVersion: REPORT_FORMAT_VERSION,
    projectName: summary.projectName,
    generatedAt: summary.generatedAt,
    disclaimer: REPORT_DISCLAIMER,
    outcome: summary.outcome.kind,
    outcomeMessage: formatOutcomeSentence(summary.outcome),
    replayedAt: run.finishedAt,
    stale: summary.isStale,
    profile: run.schemaOptions.profile,
    annotationKeywords: run.schemaOptions.annotationKeywords,
    checksFormats: areFormatsChecked(run.schemaOptions),
    uncheckedFormats: summary.uncheckedFormats,
    baseline: describeSchema(run.baselineSha, run.unsupported.baseline),
    candidate: describeSchema(run.candidateSha, run.unsupported.candidate),
    counts: run.counts,
    scope: { ...summary.scope, counts: summary.scopeCounts },
    changes: summary.changes.map(
      ({ severity, direction, pointer, keyword, key, payloadCount }) => ({
        severity,
        direction,
        pointer,
        keyword,
        key,
        payloadCount,
      }),
    ),
    causeCount: summary.causeCount,
    hasOmittedCauses: run.findings.hasOmittedCauses,
    causes: summary.causes.map(({ instancePattern, keyword, message, payloadCount }) => ({
      instancePattern,
      keyword,
      message,
      payloadCount,
    })),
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

function describeResult(result: ReplayResultWithEvidence): object {
  const { parseError } = result;
  return {
    fileName: result.fileName,
    payloadSha: result.payloadSha,
    verdict: result.verdict,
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
