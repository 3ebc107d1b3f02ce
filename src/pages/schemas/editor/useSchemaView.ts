import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { redirectSchemaReveal, selectSchemaReveal } from '../../../store/state/navigationSlice';
import type { SchemaView } from '../../../store/state/navigationTypes';
import { selectChosenSchemaView, setSchemaView } from '../../../store/state/schemaOutlineSlice';
import { useLayout } from '../../../theme/useLayout';
import type { SideState } from '../sides/useSideState';

/** `setView` is null for a side that has only one view. */
export type SchemaViewState = { view: SchemaView; setView: ((view: SchemaView) => void) | null };

/**
 * A link decides the view, and otherwise the user's last choice. Before either, a saved description
 * starts as its outline, and on a phone so does a saved schema that has something to list.
 */
export function useSchemaView(sideState: SideState): SchemaViewState {
  const { isDescription, hasOutline, isLarge, isUnsaved } = sideState;
  const dispatch = useAppDispatch();
  const { isCompact } = useLayout();
  const link = useAppSelector(selectSchemaReveal);
  const chosenView = useAppSelector(selectChosenSchemaView);
  const defaultView =
    !isUnsaved && (isDescription || (isCompact && hasOutline)) ? 'outline' : 'text';
  const view = link?.view ?? chosenView ?? defaultView;

  // Typing chooses the text, so that saving a first schema does not replace the editor.
  const isTyping = view === 'text' && isUnsaved;
  useEffect(() => {
    if (isTyping) {
      dispatch(setSchemaView('text'));
    }
  }, [dispatch, isTyping]);

  function setView(nextView: SchemaView): void {
    dispatch(setSchemaView(nextView));
    dispatch(redirectSchemaReveal(nextView));
  }

  return isLarge ? { view: isUnsaved ? 'text' : 'outline', setView: null } : { view, setView };
}
