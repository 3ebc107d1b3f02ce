import { createSelector } from '@reduxjs/toolkit';
import type { Failure } from '../../models/failure';
import type { Progress } from '../../models/progress';
import type { RootState } from '../core/types';
import { type SearchedList, selectSearch } from '../state/searchSlice';
import { selectWorkspace } from '../workspace/workspaceQuery';

/** The matches are incomplete while the search is `running` or `stopped`. */
export type SearchProgress =
  | { status: 'inactive' | 'complete' }
  | { status: 'running'; progress: Progress; pendingShas: string[] }
  | { status: 'stopped'; progress: Progress; failure: Failure };

const SHA_SELECTORS: Record<SearchedList, (state: RootState) => string[]> = {
  corpus: createSelector(
    [(state: RootState) => selectWorkspace(state)?.payloads],
    (payloads = []) => payloads.map(payload => payload.sha256),
  ),
  replay: createSelector(
    [(state: RootState) => selectWorkspace(state)?.replay?.results],
    (results = []) => results.map(result => result.payloadSha),
  ),
};

/** Follows from the rows of the list, so a search is incomplete again once a payload changes. */
export const selectSearchProgress = createSelector(
  [(state: RootState, list: SearchedList) => SHA_SELECTORS[list](state), selectSearch],
  (shas, { text, matchesBySha, failure }): SearchProgress => {
    if (text.trim() === '') {
      return { status: 'inactive' };
    }
    const pendingShas = shas.filter(sha256 => matchesBySha[sha256] === undefined);
    if (pendingShas.length === 0) {
      return { status: 'complete' };
    }
    const progress = { completedCount: shas.length - pendingShas.length, totalCount: shas.length };
    return failure === null
      ? { status: 'running', progress, pendingShas }
      : { status: 'stopped', progress, failure };
  },
);

export function selectIsSearchIncomplete(state: RootState, list: SearchedList): boolean {
  const { status } = selectSearchProgress(state, list);
  return status === 'running' || status === 'stopped';
}
