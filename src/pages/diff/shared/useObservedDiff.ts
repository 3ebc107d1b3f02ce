import { useMemo } from 'react';
import type { ComparedOperation, FormattedDiff } from '../../../engine/diff/rows/types';
import { getDiffImpact } from '../../../models/diffImpact';
import { areFormatsChecked } from '../../../models/schemaOptions';
import { useAppSelector } from '../../../store/hooks';
import { selectUnaffectedResults } from '../../../store/replay/replaySelectors';
import { useProject } from '../../shared/queries/workspaceHooks';
import { type Change, listChanges } from './listChanges';
import { type ImpactState, useImpact } from './useImpact';

/** The diff as the pages show it. */
export type ObservedDiff = {
  changes: Change[];
  /** Null unless both sides are API descriptions. */
  operations: ComparedOperation[] | null;
  impact: ImpactState;
  checksFormats: boolean;
};

export function useObservedDiff(diff: FormattedDiff): ObservedDiff {
  const impact = useImpact(diff);
  // A break that a payload has shown must not read Safe again because another payload was added.
  const unaffectedResults = useAppSelector(selectUnaffectedResults);
  const { schemaOptions } = useProject();
  // A description is always read with the full profile.
  const checksFormats =
    diff.operations === null ? areFormatsChecked(schemaOptions) : schemaOptions.checksFormats;
  return useMemo(
    () => ({
      changes:
        impact.status === 'ready'
          ? listChanges(diff.rows, impact.value)
          : listChanges(diff.rows, {}, getDiffImpact(unaffectedResults)),
      operations: diff.operations,
      impact,
      checksFormats,
    }),
    [diff, impact, unaffectedResults, checksFormats],
  );
}
