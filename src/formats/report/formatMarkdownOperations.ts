import { formatCount, formatQuantity } from '../../models/formatCount';
import { describeTrafficCoverage, SEVERITY_LABELS } from '../../models/labels';
import { sumVerdictCounts } from '../../models/replay';
import { SEVERITIES } from '../../models/severities';
import { formatVerdictList } from './formatMarkdownFindings';
import { formatCodeSpan, formatPartialList, formatPointerSpan, formatProse } from './markdownText';
import type { ReportedOperation, ReportOverview } from './types';

const MAX_FAULT_COUNT = 20;
const MAX_OPERATION_COUNT = 100;

const SEVERITY_ORDER = [...SEVERITIES, null];

export function formatOperationWarning({ operations }: ReportOverview): string[] {
  const items = operations.flatMap(({ label, fault }) =>
    fault === null
      ? []
      : `${formatCodeSpan(label)}, in the ${fault.side} at ${formatPointerSpan(fault.pointer)}: ${formatProse(fault.reason)}`,
  );
  if (items.length === 0) {
    return [];
  }
  const subject =
    items.length === 1 ? '1 operation fails' : `${formatCount(items.length)} operations fail`;
  const warning = `**Warning: ${subject} closed.** The verdicts of these payloads are no findings.`;
  const lines = [warning, '', ...formatPartialList(items.slice(0, MAX_FAULT_COUNT), items.length)];
  return [lines.map(line => `> ${line}`.trimEnd()).join('\n')];
}

function formatChanges({ presence, severity, changeCount, fault }: ReportedOperation): string {
  if (severity === null) {
    return fault === null ? 'no changes' : 'not compared';
  }
  const subject = presence === 'both' ? formatQuantity(changeCount, 'change') : presence;
  return `${SEVERITY_LABELS[severity]}, ${subject}`;
}

function formatTraffic({ counts, fault }: ReportedOperation, emptyText: string): string {
  return fault === null ? formatVerdictList(counts) || emptyText : 'fails closed';
}

/** Lists the operations that have changes or payloads, those that need attention first. */
export function formatMarkdownOperations({ run, operations, scan }: ReportOverview): string[] {
  const { operationCounts } = run.findings;
  if (operationCounts === null) {
    return [];
  }
  const listed = operations
    .filter(({ changeCount, counts }) => changeCount > 0 || sumVerdictCounts(counts) > 0)
    .sort(
      (left, right) =>
        right.counts.regression - left.counts.regression ||
        SEVERITY_ORDER.indexOf(left.severity) - SEVERITY_ORDER.indexOf(right.severity),
    );
  const emptyText = scan === null ? 'no payloads' : 'no payloads in the corpus';
  const items = listed
    .slice(0, MAX_OPERATION_COUNT)
    .map(operation =>
      [
        formatCodeSpan(operation.label),
        formatChanges(operation),
        formatTraffic(operation, emptyText),
      ].join(' · '),
    );
  return [
    '## Operations',
    `${describeTrafficCoverage(operationCounts, run.findings)}.`,
    ...(items.length === 0 ? [] : [formatPartialList(items, listed.length).join('\n')]),
  ];
}
