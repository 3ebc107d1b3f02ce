import type { AppThunk } from '../core/types';
import { showLinkedSection } from '../state/navigationSlice';
import {
  selectPatchTab,
  setPatchTab,
  setRecipeSelection,
  updatePatchSetup,
} from '../state/patchesSlice';

/** Opens Patch Lab with these payloads as the targets of both the recipe and the JSON Patch. */
export function showPatchTargets(payloadIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const selection = { kind: 'payloads', payloadIds, label: null } as const;
    dispatch(setRecipeSelection(selection));
    dispatch(updatePatchSetup({ selection }));
    if (selectPatchTab(getState()) === 'history') {
      dispatch(setPatchTab('steps'));
    }
    dispatch(showLinkedSection('patch'));
  };
}
