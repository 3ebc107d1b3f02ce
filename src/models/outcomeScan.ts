import { formatQuantity } from './formatCount';
import type { Rule } from './outcomeRule';
import { type RunFindings, type ScanBreaks, sumVerdictCounts, type UncountedScan } from './replay';

const UNCOUNTED_TEXTS: Record<UncountedScan['status'], string> = {
  outdated: 'The last scan is outdated',
  omitted: 'The package left out a scan',
};

/** A scan that found breaks and no longer counts must not leave the outcome compatible. */
export function listScanReviewRules({ scan }: RunFindings): Rule[] {
  return scan === undefined || scan.status === 'counted'
    ? []
    : [[scan.needsReview, 'scan', UNCOUNTED_TEXTS[scan.status]]];
}

/** Says how much of its file a scan that counts has read. */
export function describeCountedScan({ scan }: RunFindings): string[] {
  if (scan?.status !== 'counted') {
    return [];
  }
  const { completeness, counts } = scan;
  const payloads = formatQuantity(sumVerdictCounts(counts), 'payload');
  if (completeness === 'complete') {
    return [`The scan read ${payloads}.`];
  }
  const ending = completeness === 'stopped' ? 'it was stopped' : 'an error ended it';
  return [`The scan is partial: ${ending} after ${payloads}.`];
}

/** For a scan that has breaks. */
export function describeScanBreaks({ regressionCount }: ScanBreaks): string {
  return regressionCount > 0 ? formatQuantity(regressionCount, 'regression') : 'signs of a break';
}

/** Directly follows the review rules, of which this scan's is the last. */
export function describeUncountedScan({ scan }: RunFindings): string[] {
  if (scan === undefined || scan.status === 'counted') {
    return [];
  }
  const { status, needsReview, hasBreaks } = scan;
  // `listScanReviewRules` has said so for a scan that needs review.
  const sentences = needsReview ? [] : [`${UNCOUNTED_TEXTS[status]}.`];
  if (!hasBreaks) {
    return sentences;
  }
  const advice = needsReview ? ', so scan again or discard it' : '';
  return [...sentences, `That scan found ${describeScanBreaks(scan)}${advice}.`];
}
