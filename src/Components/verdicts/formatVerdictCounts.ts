import type { Verdict } from '../../engine/replay/types';
import { VERDICT_COUNT_KEYS, VERDICTS, type VerdictCounts } from '../../models/replay';
import { formatVerdictCount } from './verdictAppearance';

/** The verdicts that occur, in display order. */
export function listVerdictCounts(counts: VerdictCounts): { verdict: Verdict; count: number }[] {
  return VERDICTS.map(verdict => ({ verdict, count: counts[VERDICT_COUNT_KEYS[verdict]] })).filter(
    ({ count }) => count > 0,
  );
}

/** For example "2 regressions, 5 stable". */
export function formatVerdictCounts(counts: VerdictCounts): string {
  return listVerdictCounts(counts)
    .map(({ verdict, count }) => formatVerdictCount(verdict, count))
    .join(', ');
}
