import { useState } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSchemaReveal } from '../../../store/state/navigationSlice';
import type { SideState } from './useSideState';

export type SchemaView = 'outline' | 'text';

/** `setView` is null for a side that has only one view. */
type SchemaViewState = { view: SchemaView; setView: ((view: SchemaView) => void) | null };

/** A description starts as its outline. A link to a pointer and an unsaved edit show its text. */
export function useSchemaView({ isDescription, isLarge, isUnsaved }: SideState): SchemaViewState {
  const reveal = useAppSelector(selectSchemaReveal);
  const [chosenView, setChosenView] = useState<SchemaView | null>(null);
  const [handledReveal, setHandledReveal] = useState<typeof reveal>(null);
  if (reveal !== handledReveal) {
    setHandledReveal(reveal);
    setChosenView(reveal === null ? chosenView : 'text');
  } else if (isUnsaved && chosenView === null) {
    setChosenView('text');
  }

  // The outline describes the saved text, and its pointers can be wrong for a draft.
  if (!isDescription || isUnsaved) {
    return { view: 'text', setView: null };
  }
  return isLarge
    ? { view: 'outline', setView: null }
    : { view: chosenView ?? 'outline', setView: setChosenView };
}
