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
  /** The most recently opened pages. A rotation can mount a page again. */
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
    /** Does nothing for a page that has been mounted before. */
    addPayloadPage(state, { payload: page }: PayloadAction<PageState>) {
      if (findPage(state, page.pageKey) === undefined) {
        state.pages = [...state.pages, page].slice(-MAX_PAGE_COUNT);
      }
    },
    setPayloadView(state, { payload }: PayloadAction<Pick<PageState, 'pageKey' | 'view'>>) {
      const page = findPage(state, payload.pageKey);
      if (page !== undefined) {
        page.view = payload.view;
      }
      state.lastChosenView = payload.view;
    },
    setTreeState(state, { payload }: PayloadAction<Pick<PageState, 'pageKey' | 'tree'>>) {
      const page = findPage(state, payload.pageKey);
      if (page !== undefined) {
        page.tree = payload.tree;
      }
    },
  },
  extraReducers: builder => builder.addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectPayloadPage: findPage,
    selectLastChosenView: state => state.lastChosenView,
  },
});

export const { addPayloadPage, setPayloadView, setTreeState } = payloadViewsSlice.actions;
export const { selectPayloadPage, selectLastChosenView } = payloadViewsSlice.selectors;
