import { createSelector } from '@reduxjs/toolkit';
import type { ComparedOperation, FormattedDiff } from '../../../engine/diff/rows/types';
import { getDiffImpact } from '../../../models/diffImpact';
import { areFormatsChecked } from '../../../models/schemaOptions';
import type { RootState } from '../../../store/core/types';
import { useAppSelector } from '../../../store/hooks';
import { selectUnaffectedResults } from '../../../store/replay/replaySelectors';
import { selectCurrentScan } from '../../../store/scanResults/scanSelectors';
import { selectLoadedWorkspace } from '../../../store/workspace/workspaceQuery';
import { type Change, listChanges } from './listChanges';
import { type ImpactState, selectImpact } from './selectImpact';

/** The diff as the pages show it. */
export type ObservedDiff = {
  changes: Change[];
  /** Null unless both sides are API descriptions. */
  operations: ComparedOperation[] | null;
  impact: ImpactState;
  /** A scan that is outdated, or that a package left out, is `uncounted`. */
  scanStatus: 'none' | 'counted' | 'uncounted';
  checksFormats: boolean;
};

function selectChecksFormats(state: RootState, diff: FormattedDiff): boolean {
  const { schemaOptions } = selectLoadedWorkspace(state).project;
  // A description is always read with the full profile.
  return diff.operations === null ? areFormatsChecked(schemaOptions) : schemaOptions.checksFormats;
}

function selectScanStatus(state: RootState): ObservedDiff['scanStatus'] {
  if (selectLoadedWorkspace(state).scan === null) {
    return 'none';
  }
  return selectCurrentScan(state) === null ? 'uncounted' : 'counted';
}

export const selectObservedDiff = createSelector(
  [
    (_state: RootState, diff: FormattedDiff) => diff,
    selectImpact,
    // A break that a payload has shown must not read Safe again because another payload was added.
    (state: RootState) => selectUnaffectedResults(state),
    (state: RootState) => selectLoadedWorkspace(state).review,
    selectCurrentScan,
    selectScanStatus,
    selectChecksFormats,
  ],
  (diff, impact, unaffectedResults, review, scan, scanStatus, checksFormats): ObservedDiff => ({
    changes:
      impact.status === 'ready'
        ? listChanges(diff, review, scan, impact.value)
        : listChanges(diff, review, scan, {}, getDiffImpact(unaffectedResults)),
    operations: diff.operations,
    impact,
    scanStatus,
    checksFormats,
  }),
);

/** Every caller shares one computation. */
export function useObservedDiff(diff: FormattedDiff): ObservedDiff {
  return useAppSelector(state => selectObservedDiff(state, diff));
}
