import { createSelector } from '@reduxjs/toolkit';
import { formatRouteLabel } from '../../../models/labels';
import { filterResults, isChecked, type ReplayResult } from '../../../models/replay';
import type { RootState } from '../../../store/core/types';
import { selectReplayFilter, selectReplaySearchText } from '../../../store/state/replaySlice';
import { selectWorkspace } from '../../../store/workspace/workspaceQuery';
import { createWordMatcher } from '../search/createWordMatcher';

function getSearchedText({ fileName, route }: ReplayResult): string {
  return route === null ? fileName : `${fileName}\n${formatRouteLabel(route)}`;
}

/** The rows of the impact matrix, which Evidence also steps through. Unchecked ones come last. */
export const selectListedResults = createSelector(
  [
    (state: RootState) => selectWorkspace(state)?.replay?.results,
    selectReplayFilter,
    selectReplaySearchText,
  ],
  (allResults, filter, searchText) => {
    const filteredResults = filterResults(allResults ?? [], filter);
    const matchesSearch = createWordMatcher(searchText);
    const results =
      searchText === ''
        ? filteredResults
        : filteredResults.filter(result => matchesSearch(getSearchedText(result)));
    return [...results.filter(isChecked), ...results.filter(result => !isChecked(result))];
  },
);
