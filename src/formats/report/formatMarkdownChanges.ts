import type { Severity } from '../../engine/diff/types';
import { formatCount } from '../../models/formatCount';
import { SEVERITY_LABELS } from '../../models/labels';
import type { ChangeSummary, RunOperation } from '../../models/replay';
import { countExercisingPayloads } from '../../models/storedScan';
import { formatPayloadCounts } from './describeChangePayloads';
import { formatChangeState } from './formatMarkdownReview';
import { formatCodeSpan, formatPartialList, formatPointerSpan, formatProse } from './markdownText';
import type { ReportedChange, ReportOverview } from './types';

/** In the order of the sections. */
const MAX_CHANGE_COUNTS: [Severity, number][] = [
  ['breaking', 200],
  ['review', 100],
  ['safe', 50],
];

const MAX_OPERATIONS_PER_CHANGE = 3;

function formatReach({ operationIndexes }: ChangeSummary, operations: RunOperation[]): string {
  const labels = operationIndexes
    .slice(0, MAX_OPERATIONS_PER_CHANGE)
    .map(index => formatCodeSpan(operations[index].label));
  const omittedCount = operationIndexes.length - labels.length;
  return labels.join(', ') + (omittedCount === 0 ? '' : ` and ${formatCount(omittedCount)} more`);
}

function formatChange(change: ReportedChange, operations: RunOperation[]): string {
  const { field, message, pointer, payloadCount, scanned, operationIndexes } = change;
  const isOperation =
    operationIndexes.length === 1 && operations[operationIndexes[0]].label === field;
  return [
    `**${formatPointerSpan(field)}** ${formatProse(message)}`,
    operationIndexes.length === 0 ? `at ${formatPointerSpan(pointer)}` : '',
    isOperation ? '' : formatReach(change, operations),
    countExercisingPayloads(change) === 0
      ? ''
      : formatPayloadCounts(payloadCount, scanned?.payloadCount),
    formatChangeState(change.state),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Open changes come first, then those that affect the most payloads. */
function compareChanges(left: ReportedChange, right: ReportedChange): number {
  const getRank = ({ state }: ReportedChange): number => Number(state.status === 'accepted');
  return (
    getRank(left) - getRank(right) || countExercisingPayloads(right) - countExercisingPayloads(left)
  );
}

export function formatMarkdownChanges({ changes, operations }: ReportOverview): string[] {
  const sections = MAX_CHANGE_COUNTS.flatMap(([severity, maxCount]) => {
    const matches = changes.filter(change => change.severity === severity);
    const items = matches
      .sort(compareChanges)
      .slice(0, maxCount)
      .map(change => formatChange(change, operations));
    const heading = `### ${SEVERITY_LABELS[severity]} (${formatCount(matches.length)})`;
    return items.length === 0 ? [] : [heading, formatPartialList(items, matches.length).join('\n')];
  });
  return sections.length === 0 ? [] : ['## Changes', ...sections];
}
