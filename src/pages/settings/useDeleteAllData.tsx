import { useState } from 'react';
import { ConfirmDialog } from '../../Components/dialogs/ConfirmDialog';
import { showToast } from '../../Components/feedback/Toast';
import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/settings/deleteAllData';
import { showProjectList } from '../../store/state/navigationSlice';
import type { PageAction } from '../shared/actions/PageAction';
import { useRunAction } from '../shared/actions/useRunAction';

export function useDeleteAllData(): PageAction {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndReport(): Promise<void> {
    if ((await runAction(deleteAllData())).ok) {
      showToast('All data deleted');
      dispatch(showProjectList());
    }
  }

  return {
    start: () => setIsConfirming(true),
    dialog: isConfirming && (
      <ConfirmDialog
        isDestructive
        title="Delete all data?"
        message="Every project, with its payloads, schemas, snapshots and patch history, is deleted from this device. Packages and reports that you saved elsewhere stay. This cannot be undone."
        confirmLabel="Delete all"
        onConfirm={deleteAndReport}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
