import type { PayloadStatus, PayloadStatusKind } from '../../models/payloadStatus';
import { isRejectedByOldReaders } from '../../models/replay';
import { getResultAppearance } from './getResultAppearance';
import { getOutcomeTag, STALE_APPEARANCE } from './outcomeAppearance';
import { VERDICT_APPEARANCE, type VerdictAppearance } from './verdictAppearance';

type StatusAppearance = Pick<VerdictAppearance, 'label' | 'tone' | 'icon'>;

export const STATUS_APPEARANCE: Record<PayloadStatusKind, StatusAppearance> = {
  ...VERDICT_APPEARANCE,
  not_checked: getOutcomeTag({ kind: 'not_checked' }),
  stale: STALE_APPEARANCE,
  edited: { label: 'Edited since replay', tone: 'neutral', icon: 'pencil-circle-outline' },
  not_replayed: { label: 'Not replayed', tone: 'neutral', icon: 'code-json' },
};

export function getStatusAppearance({ kind, result }: PayloadStatus): StatusAppearance {
  if (result === undefined) {
    return STATUS_APPEARANCE[kind];
  }
  const { label, tone, icon } = getResultAppearance(result);
  if (kind === 'regression' && result.isAccepted) {
    return { label: 'Accepted regression', tone, icon };
  }
  return { label: isRejectedByOldReaders(result) ? 'Rejected by old readers' : label, tone, icon };
}
