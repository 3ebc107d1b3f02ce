import { useMemo } from 'react';
import type { FormattedDiff } from '../../../engine/diff/rows/types';
import { type DiffImpact, getDiffImpact } from '../../../models/diffImpact';
import type { ReplayResult } from '../../../models/replay';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentReplay } from '../../../store/replay/replaySelectors';
import { usePayloadCount } from '../../shared/queries/workspaceHooks';

export type ImpactState =
  | { status: 'ready'; value: DiffImpact; resultsById: Map<string, ReplayResult> }
  | { status: 'failsClosed' | 'noPayloads' | 'needsReplay' };

/** The payloads that each row of `diff` concerns, or the reason why that is unknown. */
export function useImpact(diff: FormattedDiff): ImpactState {
  const hasPayloads = usePayloadCount() > 0;
  const failsClosed = diff.failClosedSides.length > 0;
  const results = useAppSelector(state => selectCurrentReplay(state)?.results);
  return useMemo(() => {
    if (failsClosed) {
      return { status: 'failsClosed' };
    }
    if (!hasPayloads) {
      return { status: 'noPayloads' };
    }
    if (results === undefined) {
      return { status: 'needsReplay' };
    }
    const resultsById = new Map(results.map(result => [result.payloadId, result]));
    return { status: 'ready', value: getDiffImpact(results), resultsById };
  }, [failsClosed, hasPayloads, results]);
}
