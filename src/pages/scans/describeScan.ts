import { formatShare } from '../../Components/formatters/formatShare';
import { capitalize } from '../../engine/text/capitalize';
import { formatCount, formatQuantity } from '../../models/formatCount';
import { describeScanBreaks } from '../../models/outcomeScan';
import type { Progress } from '../../models/progress';
import { sumVerdictCounts } from '../../models/replay';
import type { RecordPosition, RecordUnit, ScanSummary } from '../../models/scan';
import { countUncheckedItems } from '../../models/skippedItems';
import { getSummaryBreaks } from '../../models/storedScan';
import type { Tone } from '../../theme/tones';

/** `payloadCount` is the count that `text` states, or 0. A scan alone is never good news. */
type ScanFinding = {
  text: string;
  payloadCount: number;
  tone: Extract<Tone, 'danger' | 'warning' | 'neutral'>;
};

const MAX_LISTED_POSITIONS = 3;

/** The payloads that both schemas were applied to. */
export function countValidated({ checkedCounts }: ScanSummary): number {
  const { stable, regression, stillFailing, recovered } = checkedCounts;
  return stable + regression + stillFailing + recovered;
}

function countRecords({ counts, skipGroups }: ScanSummary): number {
  return sumVerdictCounts(counts) + countUncheckedItems(skipGroups);
}

/** The records that were read and have no verdict of both schemas, for whatever reason. */
export function countUnchecked(summary: ScanSummary): number {
  return countRecords(summary) - countValidated(summary);
}

/** For example "Of 50,000 read, 135 could not show a regression." */
export function describeScanCoverage(summary: ScanSummary): string {
  const { stable, regression } = summary.checkedCounts;
  const recordCount = countRecords(summary);
  const inconclusiveCount = recordCount - stable - regression;
  return inconclusiveCount === 0
    ? `${formatCount(recordCount)} checked.`
    : `Of ${formatCount(recordCount)} read, ${formatCount(inconclusiveCount)} could not show a regression.`;
}

/** The worst that the payloads show, in the words of their role. */
export function getScanFinding(summary: ScanSummary): ScanFinding {
  const { checkedCounts, outgoingCounts, newlyFailingCount } = summary;
  const brokenCount = checkedCounts.regression - outgoingCounts.regression;
  if (brokenCount > 0) {
    const text = `${formatCount(brokenCount)} would break`;
    return { text, payloadCount: brokenCount, tone: 'danger' };
  }
  if (outgoingCounts.regression > 0) {
    const text = `${formatQuantity(outgoingCounts.regression, 'fails', 'fail')} the candidate`;
    return { text, payloadCount: outgoingCounts.regression, tone: 'warning' };
  }
  if (outgoingCounts.recovered > 0) {
    const text = `Old readers reject ${formatCount(outgoingCounts.recovered)}`;
    return { text, payloadCount: outgoingCounts.recovered, tone: 'warning' };
  }
  if (countValidated(summary) === 0) {
    return { text: 'Nothing could be checked', payloadCount: 0, tone: 'warning' };
  }
  if (checkedCounts.stable === 0) {
    return { text: 'None passes the baseline', payloadCount: 0, tone: 'warning' };
  }
  const newErrorText = `${formatQuantity(newlyFailingCount, 'has', 'have')} new errors`;
  return newlyFailingCount > 0
    ? { text: newErrorText, payloadCount: newlyFailingCount, tone: 'warning' }
    : { text: 'No regressions', payloadCount: 0, tone: 'neutral' };
}

/** For example "4,112 would break so far". */
export function formatScanHeadline(summary: ScanSummary): string {
  const { text, payloadCount } = getScanFinding(summary);
  const { status } = summary.completeness;
  if (status === 'running') {
    return countRecords(summary) > 0 ? `${text} so far` : 'Reading the file…';
  }
  return status === 'complete' || payloadCount > 0 ? text : `${text} in the part read`;
}

/** For example "2% of the 238,500 checked". The share is that of the headline's count. */
export function formatCheckedCount(summary: ScanSummary): string {
  const { payloadCount } = getScanFinding(summary);
  const validatedCount = countValidated(summary);
  const checked = `${formatCount(validatedCount)} checked`;
  return payloadCount === 0
    ? checked
    : `${formatShare(payloadCount, validatedCount)} of the ${checked}`;
}

/** For example "Lines 12, 407, 9120 and 3,867 more". Digit groups would read as further numbers. */
export function formatPositions(
  unit: RecordUnit,
  positions: RecordPosition[],
  payloadCount: number,
): string {
  const listedPositions = positions.slice(0, MAX_LISTED_POSITIONS);
  // The request and the response of a HAR entry have the same number.
  const numbers = Array.from(new Set(listedPositions.map(({ number }) => number)));
  const pluralUnit = unit === 'entry' ? 'entries' : `${unit}s`;
  const text = `${capitalize(numbers.length === 1 ? unit : pluralUnit)} ${numbers.join(', ')}`;
  const otherCount = payloadCount - listedPositions.length;
  return otherCount > 0 ? `${text} and ${formatCount(otherCount)} more` : text;
}

/** For a user who is not on the page of the scan, and for screen readers. */
export function describeScanEnd(summary: ScanSummary): string {
  const ending = summary.completeness.status === 'complete' ? 'finished' : 'ended early';
  return `The scan of ${summary.fileName} ${ending}. ${formatScanHeadline(summary)}.`;
}

/** What replacing or discarding `summary` loses. Null when it found no break. */
export function describeLostBreaks(summary: ScanSummary): string | null {
  const breaks = getSummaryBreaks(summary);
  return breaks.hasBreaks
    ? `The scan of ${summary.fileName} found ${describeScanBreaks(breaks)}. Only examples in the corpus will still count.`
    : null;
}

export function getScanProgress({ readBytes, sizeBytes }: ScanSummary): Progress {
  return { completedCount: readBytes, totalCount: sizeBytes };
}
