import { useMemo } from 'react';
import type { ComparedOperation, FormattedDiff } from '../../../engine/diff/rows/types';
import { areFormatsChecked } from '../../../models/schemaOptions';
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
  const { schemaOptions } = useProject();
  // A description is always read with the full profile.
  const checksFormats =
    diff.operations === null ? areFormatsChecked(schemaOptions) : schemaOptions.checksFormats;
  return useMemo(
    () => ({
      changes: listChanges(diff.rows, impact.status === 'ready' ? impact.value : {}),
      operations: diff.operations,
      impact,
      checksFormats,
    }),
    [diff, impact, checksFormats],
  );
}
