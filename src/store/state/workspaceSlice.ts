import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadState } from '../../models/loadState';
import type { Workspace } from '../../models/workspace';

type WorkspaceState = { projectId: string | null; loadState: LoadState<Workspace> };

const initialState: WorkspaceState = { projectId: null, loadState: { status: 'loading' } };

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    startLoadingWorkspace: (_state, { payload: projectId }: PayloadAction<string>) => ({
      ...initialState,
      projectId,
    }),
    // Immer does not descend into a frozen value, which spares a walk over thousands of rows.
    setWorkspace: (state, { payload }: PayloadAction<WorkspaceState>) =>
      payload.projectId === state.projectId ? freeze(payload) : state,
    /** The project was deleted. Every slice drops what it holds of it. */
    forgetProject: (state, { payload: projectId }: PayloadAction<string>) =>
      projectId === state.projectId ? initialState : state,
    forgetAllProjects: () => initialState,
  },
  selectors: {
    selectOpenProjectId: state => state.projectId,
    selectWorkspaceState: state => state.loadState,
    selectWorkspace: ({ loadState }) => (loadState.status === 'ready' ? loadState.value : null),
  },
});

export const { startLoadingWorkspace, setWorkspace, forgetProject, forgetAllProjects } =
  workspaceSlice.actions;
export const { selectOpenProjectId, selectWorkspaceState, selectWorkspace } =
  workspaceSlice.selectors;
