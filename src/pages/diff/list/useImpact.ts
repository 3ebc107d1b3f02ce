import { useMemo } from 'react';
import { type DiffImpact, getDiffImpact } from '../../../models/diffImpact';
import type { FormattedDiff } from '../../../store/diff/types';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentReplay } from '../../../store/replay/replaySelectors';
import { usePayloadCount } from '../../shared/queries/workspaceHooks';

export type ImpactState =
  | { status: 'ready'; value: DiffImpact }
  | { status: 'failsClosed' | 'noPayloads' }
  | { status: 'needsReplay' };

/** The payloads that each entry of `diff` breaks or recovers, or the reason why that is unknown. */
export function useImpact(diff: FormattedDiff): ImpactState {
  const payloadCount = usePayloadCount();
  const results = useAppSelector(state => selectCurrentReplay(state)?.results);
  const impact = useMemo(() => results && getDiffImpact(results), [results]);
  if (diff.failClosedSides.length > 0) {
    return { status: 'failsClosed' };
  }
  if (payloadCount === 0) {
    return { status: 'noPayloads' };
  }
  return impact === undefined ? { status: 'needsReplay' } : { status: 'ready', value: impact };
}
