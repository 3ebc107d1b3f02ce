import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

export const openProjectSlice = createSlice({
  name: 'openProjectId',
  initialState: null as string | null,
  reducers: {
    setOpenProjectId: (_openProjectId, { payload: projectId }: PayloadAction<string>) => projectId,
    /** The project was deleted. Every slice drops what it holds of it. */
    clearProjectState: (openProjectId, { payload: projectId }: PayloadAction<string>) =>
      projectId === openProjectId ? null : openProjectId,
    clearAllProjectStates: () => null,
  },
  selectors: { selectOpenProjectId: openProjectId => openProjectId },
});

export const { clearAllProjectStates, clearProjectState, setOpenProjectId } =
  openProjectSlice.actions;
export const { selectOpenProjectId } = openProjectSlice.selectors;

/** Matches the actions after which a section starts from its initial state. */
export const isProjectStateReset = isAnyOf(
  setOpenProjectId,
  clearProjectState,
  clearAllProjectStates,
);
