import type { IconName } from '../../Components/primitives/Icon';
import { STALE_APPEARANCE } from '../../Components/verdicts/outcomeAppearance';
import type { ScanSummary } from '../../models/scan';
import type { Tone } from '../../theme/tones';

export const SCAN_ICON: IconName = 'text-box-search-outline';

export type FinishedScan = { summary: ScanSummary; isOutdated: boolean };

type ScanTag = { label: string; tone: Tone; icon: IconName };

/** Null for a complete scan of the saved schemas. */
export function getScanTag({ summary, isOutdated }: FinishedScan): ScanTag | null {
  if (isOutdated) {
    return { ...STALE_APPEARANCE, label: 'Outdated' };
  }
  return summary.completeness.status === 'complete'
    ? null
    : { label: 'Partial', tone: 'warning', icon: 'circle-half-full' };
}
