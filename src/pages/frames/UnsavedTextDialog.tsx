import type { ReactElement } from 'react';
import { Dialog } from '../../Components/dialogs/Dialog';
import { DialogButtons } from '../../Components/dialogs/DialogButtons';
import { discardDrafts } from '../../store/drafts/discardDrafts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  cancelPendingNavigation,
  selectBlockingPage,
  selectLocation,
  setUnsavedDrafts,
} from '../../store/navigation/navigationSlice';
import { useRunAction } from '../hooks/useRunAction';

/** Shown while a navigation waits for a page with unsaved text. */
export function UnsavedTextDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { projectId } = useAppSelector(selectLocation);
  const page = useAppSelector(selectBlockingPage);
  if (page === undefined || projectId === null) {
    return null;
  }

  const keepEditing = (): void => {
    dispatch(cancelPendingNavigation());
  };
  const discardChanges = (): void => {
    runAction(discardDrafts({ projectId, draftKeys: page.draftKeys }));
    dispatch(setUnsavedDrafts({ pageKey: page.pageKey, draftKeys: [] }));
  };

  return (
    <Dialog
      key={page.pageKey}
      title="Discard unsaved changes?"
      message="Your edits since the last save will be lost."
      onClose={keepEditing}
      footer={
        <DialogButtons
          cancelLabel="Keep editing"
          onCancel={keepEditing}
          confirm={{ label: 'Discard', variant: 'destructive', onPress: discardChanges }}
        />
      }
    />
  );
}
