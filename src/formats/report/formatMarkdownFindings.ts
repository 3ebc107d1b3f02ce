// The parts of a line that the sections of the corpus and of the scan share.
import type { Cause } from '../../engine/causes/types';
import { formatCount } from '../../models/formatCount';
import { VERDICT_LABELS } from '../../models/labels';
import { VERDICT_COUNT_KEYS, type VerdictCounts, VERDICTS } from '../../models/replay';
import { formatCodeSpan, formatPointerSpan, formatProse } from './markdownText';

export function formatCauseText({ instancePattern, message, routeLabel }: Cause): string {
  const text = `${formatPointerSpan(instancePattern)} ${formatProse(message)}`;
  return routeLabel === undefined ? text : `${text} · ${formatCodeSpan(routeLabel)}`;
}

/** For example "Regression 2, Stable 40". It is empty without a payload. */
export function formatVerdictList(counts: VerdictCounts): string {
  return VERDICTS.filter(verdict => counts[VERDICT_COUNT_KEYS[verdict]] > 0)
    .map(
      verdict => `${VERDICT_LABELS[verdict]} ${formatCount(counts[VERDICT_COUNT_KEYS[verdict]])}`,
    )
    .join(', ');
}
