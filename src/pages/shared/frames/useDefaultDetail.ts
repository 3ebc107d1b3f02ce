import { useContext, useLayoutEffect } from 'react';
import { IsDialogOpenContext } from '../../../Components/dialogs/DialogContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPaneEntries, setDefaultDetail } from '../../../store/state/navigationSlice';
import type { Detail } from '../../../store/state/navigationTypes';
import { useLayout } from '../../../theme/useLayout';

/**
 * Shows `detail`, which is that of a list's first row, in the second pane while no other is open.
 * Returns the detail whose row the list should mark. It is undefined unless the window is split.
 */
export function useDefaultDetail(detail: Detail | undefined): Detail | undefined {
  const dispatch = useAppDispatch();
  const { isSplit } = useLayout();
  const defaultDetail = (isSplit && detail) || null;
  // Replacing the detail would close its dialogs, and discard the text that was typed in them.
  const isDeferred = useContext(IsDialogOpenContext) && isSplit;
  useLayoutEffect(() => {
    if (!isDeferred) {
      // The reducer ignores an equal detail, so each render may pass a new object.
      dispatch(setDefaultDetail(defaultDetail));
    }
  }, [dispatch, defaultDetail, isDeferred]);
  useLayoutEffect(() => () => void dispatch(setDefaultDetail(null)), [dispatch]);
  return useAppSelector(state => (isSplit ? selectPaneEntries(state)[0]?.detail : undefined));
}
