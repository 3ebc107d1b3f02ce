import { useState } from 'react';
import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/dialogs/Dialog';
import { showToast } from '../../Components/Toast';
import { useAppDispatch } from '../../store/hooks';
import { showProject } from '../../store/navigation/navigationSlice';
import { openPackage } from '../../store/packages/openPackage';
import type { PageAction } from '../hooks/PageAction';
import { settleAction } from '../hooks/settleAction';
import { showFailureToast } from '../text/showFailureToast';

export function useOpenPackage(): PageAction {
  const dispatch = useAppDispatch();
  const [invalidReason, setInvalidReason] = useState<string | null>(null);
  const closeDialog = (): void => setInvalidReason(null);

  async function openAndShowProject(): Promise<void> {
    const result = await settleAction(dispatch, openPackage({}));
    if (result.ok) {
      showToast(`Opened “${result.value.projectName}”`);
      dispatch(showProject({ projectId: result.value.projectId }));
    } else if (result.failure.code === 'invalidPackage') {
      setInvalidReason(result.failure.reason);
    } else {
      showFailureToast(result.failure);
    }
  }

  return {
    start: openAndShowProject,
    dialog: invalidReason !== null && (
      <Dialog
        title="Not a valid project package"
        message={`${invalidReason} Nothing was imported.`}
        onClose={closeDialog}
        footer={<Button label="OK" onPress={closeDialog} />}
      />
    ),
  };
}
