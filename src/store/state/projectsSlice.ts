import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadState } from '../../models/loadState';
import type { Project } from '../../models/project';

const initialState = { status: 'loading' } as LoadState<Project[]>;

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    setProjectList: (_state, { payload }: PayloadAction<LoadState<Project[]>>) => payload,
  },
  selectors: {
    selectProjectListState: state => state,
    selectProjectOutcome: (state, projectId: string) =>
      state.status === 'ready' ? state.value.find(({ id }) => id === projectId)?.outcome : null,
  },
});

export const { setProjectList } = projectsSlice.actions;
export const { selectProjectListState, selectProjectOutcome } = projectsSlice.selectors;
