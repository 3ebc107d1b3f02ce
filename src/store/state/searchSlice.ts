import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { ContentMatch } from '../../engine/search/types';
import type { Failure } from '../../models/failure';
import { setCorpusFilter } from './corpusSlice';
import { showSection } from './navigationSlice';
import { isProjectStateReset } from './openProjectSlice';
import { setReplayFilter } from './replaySlice';

/** Corpus searches the stored text of its payloads, and Replay the text that was replayed. */
export type SearchedList = 'corpus' | 'replay';

/** Has an entry for each content that was searched, which is null when nothing in it matches. */
export type MatchesBySha = Record<string, ContentMatch | null>;

type Search = {
  text: string;
  matchesBySha: MatchesBySha;
  /** Why the search does not continue: Cancel, or an error. */
  failure: Failure | null;
};

type SearchAction<Changes> = PayloadAction<{ list: SearchedList } & Changes>;

const EMPTY_SEARCH: Search = { text: '', matchesBySha: {}, failure: null };

const initialState: Record<SearchedList, Search> = { corpus: EMPTY_SEARCH, replay: EMPTY_SEARCH };

/** `createSearchMiddleware` searches whatever content a list has no entry for. */
export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    setSearchText(state, { payload: { list, text } }: SearchAction<{ text: string }>) {
      state[list] = { ...EMPTY_SEARCH, text };
    },
    setSearchMatches(state, { payload }: SearchAction<{ matchesBySha: MatchesBySha }>) {
      // Immer does not descend into a frozen value.
      state[payload.list].matchesBySha = freeze(payload.matchesBySha);
    },
    stopSearch(state, { payload: { list, failure } }: SearchAction<{ failure: Failure }>) {
      state[list].failure = failure;
    },
    resumeSearch(state, { payload: list }: PayloadAction<SearchedList>) {
      state[list].failure = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(showSection, state => {
        state.corpus = EMPTY_SEARCH;
      })
      // A link to some payloads shows all of them.
      .addCase(setCorpusFilter, (state, { payload: filter }) =>
        filter.kind === 'payloads' ? { ...state, corpus: EMPTY_SEARCH } : state,
      )
      .addCase(setReplayFilter, (state, { payload: filter }) =>
        filter.kind === 'payloads' ? { ...state, replay: EMPTY_SEARCH } : state,
      )
      .addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectSearch: (state, list: SearchedList) => state[list],
    selectSearchText: (state, list: SearchedList) => state[list].text,
  },
});

export const { resumeSearch, setSearchMatches, setSearchText, stopSearch } = searchSlice.actions;
export const { selectSearch, selectSearchText } = searchSlice.selectors;
