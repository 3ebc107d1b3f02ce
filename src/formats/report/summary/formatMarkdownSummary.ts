import { REPORT_DISCLAIMER, SEVERITY_LABELS, SIDE_LABELS } from '../../../models/labels';
import { formatOutcomeDetails, getOutcomeLabel } from '../../../models/outcome';
import { SCHEMA_SIDES } from '../../../models/schema';
import { formatChangeState, formatNote, STALE_WARNING } from '../formatMarkdownReview';
import { formatCodeSpan, formatPointerSpan, formatProse } from '../markdownText';
import type { ReviewSummary, SummaryChange, SummarySource } from './createReviewSummary';

function formatSource({ fileName, isEdited, sha256 }: SummarySource): string {
  const fingerprint = formatCodeSpan(sha256.slice(0, 8));
  return fileName === null
    ? fingerprint
    : `${formatCodeSpan(fileName)}${isEdited ? ', edited' : ''} (${fingerprint})`;
}

function formatChange(change: SummaryChange): string {
  const { field, message, severity, state, operationLabel, counts } = change;
  const parts = [
    `**${SEVERITY_LABELS[severity]}** ${formatPointerSpan(field)} ${formatProse(message)}`,
    operationLabel === null ? '' : formatCodeSpan(operationLabel),
    ...counts,
    formatChangeState(state),
  ];
  return `- ${parts.filter(Boolean).join(' · ')}`;
}

/** The text for a pull request. */
export function formatMarkdownSummary(summary: ReviewSummary): string {
  const { projectName, outcome, sources, coverage, changes, unlistedCounts } = summary;
  const blocks = [
    `### ${formatProse(projectName)}: ${outcome.headline}`,
    summary.isStale ? STALE_WARNING : '',
    `**${getOutcomeLabel(outcome)}.** ${formatOutcomeDetails(outcome.details)}`.trimEnd(),
    SCHEMA_SIDES.map(side => `${SIDE_LABELS[side]} ${formatSource(sources[side])}`).join(' → '),
    changes.map(formatChange).join('\n'),
    [...unlistedCounts, ...coverage].join(' · '),
    ...formatNote(summary.note),
    `_${REPORT_DISCLAIMER}_`,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
