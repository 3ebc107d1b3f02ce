import { useMemo } from 'react';
import type { ComparedOperation, FormattedDiff } from '../../../engine/diff/rows/types';
import { type Change, listChanges } from './listChanges';
import { type ImpactState, useImpact } from './useImpact';

/** The diff as the pages show it. */
export type ObservedDiff = {
  changes: Change[];
  /** Null unless both sides are API descriptions. */
  operations: ComparedOperation[] | null;
  impact: ImpactState;
};

export function useObservedDiff(diff: FormattedDiff): ObservedDiff {
  const impact = useImpact(diff);
  return useMemo(
    () => ({
      changes: listChanges(diff.rows, impact.status === 'ready' ? impact.value : {}),
      operations: diff.operations,
      impact,
    }),
    [diff, impact],
  );
}
