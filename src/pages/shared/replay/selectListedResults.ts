import { createSelector } from '@reduxjs/toolkit';
import { formatRouteLabel } from '../../../models/labels';
import {
  filterResults,
  isChecked,
  type ReplayFilter,
  type ReplayResult,
} from '../../../models/replay';
import type { RootState } from '../../../store/core/types';
import { selectSearchProgress } from '../../../store/search/selectSearchProgress';
import { selectReplayFilter } from '../../../store/state/replaySlice';
import { selectWorkspace } from '../../../store/workspace/workspaceQuery';
import { createMatchSelector } from '../search/createMatchSelector';

function selectResults(state: RootState): ReplayResult[] | undefined {
  return selectWorkspace(state)?.replay?.results;
}

export const selectResultMatches = createMatchSelector(
  'replay',
  createSelector([selectResults], (results = []) =>
    results.map(({ payloadId, fileName, payloadSha, route }) => ({
      payloadId,
      name: route === null ? fileName : `${fileName}\n${formatRouteLabel(route)}`,
      sha256: payloadSha,
    })),
  ),
);

const selectFilteredResults = createSelector(
  [selectResults, selectReplayFilter],
  (allResults = [], filter) => {
    const results = filterResults(allResults, filter);
    return [...results.filter(isChecked), ...results.filter(result => !isChecked(result))];
  },
);

/** The rows of the impact matrix, which Evidence also steps through. Unchecked ones come last. */
export const selectListedResults = createSelector(
  [selectFilteredResults, selectResultMatches],
  (results, matches) =>
    matches === null ? results : results.filter(result => matches.has(result.payloadId)),
);

/**
 * The rows of the impact matrix as the scope of a report. Only a complete search with matches
 * narrows it. The label leaves out the search text, which can be a payload's value.
 */
export const selectReplayScope = createSelector(
  [
    selectReplayFilter,
    selectListedResults,
    (state: RootState) => selectSearchProgress(state, 'replay').status,
  ],
  (filter, results, searchStatus): ReplayFilter => {
    if (searchStatus !== 'complete' || results.length === 0) {
      return filter;
    }
    const payloadIds = results.map(result => result.payloadId);
    return { kind: 'payloads', label: 'Search results', payloadIds, cause: null };
  },
);
