import { VERDICT_APPEARANCE } from '../../../Components/verdicts/verdictAppearance';
import type { Verdict } from '../../../engine/replay/types';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { sumVerdictCounts, VERDICT_COUNT_KEYS } from '../../../models/replay';
import type { RecordPosition, ScanSummary } from '../../../models/scan';
import { countUncheckedItems } from '../../../models/skippedItems';
import type { Tone } from '../../../theme/tones';
import { formatPositions } from '../describeScan';

export type VerdictRowData = { label: string; tone: Tone; count: number; note: string | null };

/** These are listed even without a payload, so that no row moves while a scan runs. */
const PERMANENT_VERDICTS: Verdict[] = [
  'stable',
  'regression',
  'still_failing',
  'recovered',
  'parse_error',
];

function describeVerdict(summary: ScanSummary, verdict: Verdict): string | null {
  const { checkedCounts, outgoingCounts, newlyFailingCount, recordUnit } = summary;
  const describePositions = (positions: RecordPosition[], count: number): string | null =>
    positions.length === 0 ? null : formatPositions(recordUnit, positions, count);
  switch (verdict) {
    case 'stable':
      return null;
    case 'regression':
      return outgoingCounts.regression === 0
        ? null
        : `${formatQuantity(outgoingCounts.regression, 'is', 'are')} outgoing`;
    case 'still_failing':
      return newlyFailingCount === 0
        ? null
        : `${formatQuantity(newlyFailingCount, 'has', 'have')} new errors`;
    case 'recovered':
      return outgoingCounts.recovered === 0
        ? null
        : `Old readers reject ${formatCount(outgoingCounts.recovered)}`;
    case 'parse_error':
      return describePositions(summary.parseErrorPositions, checkedCounts.parseError);
    case 'unmatched':
      return describePositions(summary.unmatchedPositions, checkedCounts.unmatched);
  }
}

function createVerdictRow(summary: ScanSummary, verdict: Verdict): VerdictRowData {
  const { label, tone } = VERDICT_APPEARANCE[verdict];
  const isRejectedByOldReaders = verdict === 'recovered' && summary.outgoingCounts.recovered > 0;
  return {
    label,
    tone: isRejectedByOldReaders ? 'warning' : tone,
    count: summary.checkedCounts[VERDICT_COUNT_KEYS[verdict]],
    note: summary.completeness.status === 'running' ? null : describeVerdict(summary, verdict),
  };
}

/** Every record that has been read is in exactly one row. */
export function listVerdictRows(summary: ScanSummary): VerdictRowData[] {
  const occasionalRows: VerdictRowData[] = [
    createVerdictRow(summary, 'unmatched'),
    {
      label: 'Not checked',
      tone: 'neutral',
      count: sumVerdictCounts(summary.counts) - sumVerdictCounts(summary.checkedCounts),
      note: 'Their operations fail closed',
    },
    {
      label: 'Skipped',
      tone: 'neutral',
      count: countUncheckedItems(summary.skipGroups),
      note: null,
    },
  ];
  return [
    ...PERMANENT_VERDICTS.map(verdict => createVerdictRow(summary, verdict)),
    ...occasionalRows.filter(({ count }) => count > 0),
  ];
}
