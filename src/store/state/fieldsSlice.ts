import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isProjectStateReset } from './openProjectSlice';

export type FieldFilter = 'all' | 'neverSeen' | 'undeclared' | 'mixed' | 'changed';

type FieldsState = {
  /** Null selects the body with the most payloads. */
  bodyKey: string | null;
  filter: FieldFilter;
  searchText: string;
};

const initialState: FieldsState = { bodyKey: null, filter: 'all', searchText: '' };

export const fieldsSlice = createSlice({
  name: 'fields',
  initialState,
  reducers: {
    setFieldBody: (_state, { payload: bodyKey }: PayloadAction<string>) => ({
      ...initialState,
      bodyKey,
    }),
    setFieldFilter(state, { payload: filter }: PayloadAction<FieldFilter>) {
      state.filter = filter;
    },
    setFieldSearchText(state, { payload: searchText }: PayloadAction<string>) {
      state.searchText = searchText;
    },
    clearFieldFilters: ({ bodyKey }) => ({ ...initialState, bodyKey }),
  },
  extraReducers: builder => builder.addMatcher(isProjectStateReset, () => initialState),
  selectors: {
    selectFieldBodyKey: state => state.bodyKey,
    selectFieldFilter: state => state.filter,
    selectFieldSearchText: state => state.searchText,
  },
});

export const { clearFieldFilters, setFieldBody, setFieldFilter, setFieldSearchText } =
  fieldsSlice.actions;
export const { selectFieldBodyKey, selectFieldFilter, selectFieldSearchText } =
  fieldsSlice.selectors;
