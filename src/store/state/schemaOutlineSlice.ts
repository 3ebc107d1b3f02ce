import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutlineReveal } from '../../engine/outline/rows/createReveal';
import {
  CHILD_PAGE_SIZE,
  type Expansion,
  type OutlineGroupName,
  type OutlineRequest,
} from '../../engine/outline/rows/types';
import type { SchemaView } from './navigationTypes';
import { isProjectStateReset } from './openProjectSlice';

/** Both sides share it, so that switching between them keeps the same fields in view. */
type SchemaOutlineState = {
  /** Null until the user has chosen a view, or edited in one. */
  view: SchemaView | null;
  request: OutlineRequest;
  /** The row to scroll to and to mark. A new object scrolls to it again. */
  revealedRow: { key: string } | null;
};

const initialState: SchemaOutlineState = {
  view: null,
  request: { expansions: [], searchText: '', groupName: null },
  revealedRow: null,
};

/** Lists at least the children that `expansion` asks for. */
function addExpansion({ expansions }: OutlineRequest, expansion: Expansion): void {
  const existing = expansions.find(({ key }) => key === expansion.key);
  if (existing === undefined) {
    expansions.push(expansion);
  } else {
    existing.childCount = Math.max(existing.childCount, expansion.childCount);
  }
}

export const schemaOutlineSlice = createSlice({
  name: 'schemaOutline',
  initialState,
  reducers: {
    setSchemaView(state, { payload: view }: PayloadAction<SchemaView>) {
      state.view = view;
    },
    setOutlineSearchText(state, { payload: searchText }: PayloadAction<string>) {
      state.request.searchText = searchText;
      state.revealedRow = null;
      if (searchText === '' && state.request.groupName === 'fields') {
        state.request.groupName = null;
      }
    },
    setOutlineGroup(state, { payload: groupName }: PayloadAction<OutlineGroupName>) {
      state.request.groupName = groupName;
      state.revealedRow = null;
    },
    expandOutlineRow({ request }, { payload: key }: PayloadAction<string>) {
      addExpansion(request, { key, childCount: CHILD_PAGE_SIZE });
    },
    collapseOutlineRow({ request }, { payload: key }: PayloadAction<string>) {
      request.expansions = request.expansions.filter(expansion => expansion.key !== key);
    },
    /** `childCount` is the number of children that are listed now. */
    showMoreOutlineRows({ request }, { payload }: PayloadAction<Expansion>) {
      addExpansion(request, { ...payload, childCount: payload.childCount + CHILD_PAGE_SIZE });
    },
    revealOutlineRow(state, { payload }: PayloadAction<OutlineReveal>) {
      payload.expansions.forEach(expansion => addExpansion(state.request, { ...expansion }));
      state.request.searchText = '';
      state.request.groupName = payload.groupName;
      state.revealedRow = { key: payload.key };
    },
  },
  extraReducers: builder => builder.addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectChosenSchemaView: state => state.view,
    selectOutlineRequest: state => state.request,
    selectRevealedOutlineRow: state => state.revealedRow,
  },
});

export const {
  collapseOutlineRow,
  expandOutlineRow,
  revealOutlineRow,
  setOutlineGroup,
  setOutlineSearchText,
  setSchemaView,
  showMoreOutlineRows,
} = schemaOutlineSlice.actions;

export const { selectChosenSchemaView, selectOutlineRequest, selectRevealedOutlineRow } =
  schemaOutlineSlice.selectors;
