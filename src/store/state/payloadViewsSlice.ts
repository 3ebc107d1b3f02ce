import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Expansion } from '../../engine/payloadTree/types';
import { isProjectStateReset } from './openProjectSlice';

export type PayloadView = 'tree' | 'text';

export type TreeState = Expansion & {
  /** Increases with each reveal, so that the same row can be scrolled to again. */
  revealId: number;
  /** The row that was pressed or revealed last. */
  selection: { key: string; pointer: string } | null;
};

type PageState = { pageKey: string; view: PayloadView; tree: TreeState };

type PayloadViewsState = {
  /** The most recently used pages. A rotation can mount a page again. */
  pages: PageState[];
  /** The view in which a tablet opens the next payload. */
  lastChosenView: PayloadView;
};

const MAX_PAGE_COUNT = 10;

const initialState: PayloadViewsState = { pages: [], lastChosenView: 'text' };

function findPage(state: PayloadViewsState, pageKey: string): PageState | undefined {
  return state.pages.find(page => page.pageKey === pageKey);
}

export const payloadViewsSlice = createSlice({
  name: 'payloadViews',
  initialState,
  reducers: {
    setPayloadPage(state, { payload: page }: PayloadAction<PageState>) {
      const previousView = findPage(state, page.pageKey)?.view ?? page.view;
      if (page.view !== previousView) {
        state.lastChosenView = page.view;
      }
      const otherPages = state.pages.filter(({ pageKey }) => pageKey !== page.pageKey);
      state.pages = [...otherPages, page].slice(-MAX_PAGE_COUNT);
    },
  },
  extraReducers: builder => builder.addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectPayloadPage: findPage,
    selectLastChosenView: state => state.lastChosenView,
  },
});

export const { setPayloadPage } = payloadViewsSlice.actions;
export const { selectPayloadPage, selectLastChosenView } = payloadViewsSlice.selectors;
