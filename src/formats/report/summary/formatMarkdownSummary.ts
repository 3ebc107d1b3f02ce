import { formatFingerprintPrefix } from '../../../models/formatFingerprint';
import { REPORT_DISCLAIMER, SEVERITY_LABELS, SIDE_LABELS } from '../../../models/labels';
import { getOutcomeLabel } from '../../../models/outcome';
import { SCHEMA_SIDES } from '../../../models/schema';
import {
  formatChangeState,
  formatNote,
  formatOutcome,
  STALE_WARNING,
} from '../formatMarkdownReview';
import { formatCodeSpan, formatPointerSpan, formatProse } from '../markdownText';
import type { ReviewSummary, SummaryChange, SummarySource } from './createReviewSummary';

function formatSource({ fileName, isEdited, sha256 }: SummarySource): string {
  const fingerprint = formatCodeSpan(formatFingerprintPrefix(sha256));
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
  const { projectName, outcome, sources, coverage, scan, changes, unlistedText } = summary;
  const label = summary.isStale ? 'Stale' : getOutcomeLabel(outcome);
  const scanTexts = scan
    ? [`${scan.label} ${formatCodeSpan(scan.fileName)}: ${scan.countText}`]
    : [];
  const blocks = [
    `### ${formatProse(projectName)}: ${label}`,
    summary.isStale ? STALE_WARNING : '',
    formatOutcome(outcome),
    SCHEMA_SIDES.map(side => `${SIDE_LABELS[side]} ${formatSource(sources[side])}`).join(' → '),
    [...scanTexts, ...coverage].join(' · '),
    changes.map(formatChange).join('\n'),
    unlistedText,
    ...formatNote(summary.note),
    `_${REPORT_DISCLAIMER}_`,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
