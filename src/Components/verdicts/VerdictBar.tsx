import type { ReactElement } from 'react';
import type { VerdictCounts } from '../../models/replay';
import { formatVerdictCounts, listVerdictCounts } from './formatVerdictCounts';
import { ShareBar } from './ShareBar';
import { VERDICT_APPEARANCE } from './verdictAppearance';

type VerdictBarProps = { counts: VerdictCounts; isThin?: boolean };

export function VerdictBar({ counts, isThin }: VerdictBarProps): ReactElement {
  const shares = listVerdictCounts(counts).map(({ verdict, count }) => ({
    count,
    tone: VERDICT_APPEARANCE[verdict].tone,
  }));
  return <ShareBar label={formatVerdictCounts(counts)} shares={shares} isThin={isThin} />;
}
