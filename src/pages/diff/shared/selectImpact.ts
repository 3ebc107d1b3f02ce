import { createSelector } from '@reduxjs/toolkit';
import type { FormattedDiff } from '../../../engine/diff/rows/types';
import { type DiffImpact, getDiffImpact } from '../../../models/diffImpact';
import type { ReplayResult } from '../../../models/replay';
import type { RootState } from '../../../store/core/types';
import { selectCurrentReplay } from '../../../store/replay/replaySelectors';
import { selectLoadedWorkspace } from '../../../store/workspace/workspaceQuery';

export type ImpactState =
  | { status: 'ready'; value: DiffImpact; resultsById: Map<string, ReplayResult> }
  | { status: 'failsClosed' | 'noPayloads' | 'needsReplay' };

/** The payloads that each row of `diff` concerns, or the reason why that is unknown. */
export const selectImpact = createSelector(
  [
    (_state: RootState, diff: FormattedDiff) => diff.failClosedSides.length > 0,
    (state: RootState) => selectLoadedWorkspace(state).payloads.length > 0,
    (state: RootState) => selectCurrentReplay(state)?.results,
  ],
  (failsClosed, hasPayloads, results): ImpactState => {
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
  },
);
