import { useState } from 'react';
import { NoticeDialog } from '../../Components/dialogs/NoticeDialog';
import { showToast } from '../../Components/feedback/Toast';
import type { LocalFile } from '../../store/state/openedFilesSlice';
import { useAppDispatch } from '../../store/hooks';
import { openPackage } from '../../store/packages/openPackage';
import { showProject } from '../../store/state/navigationSlice';
import type { PageAction } from '../shared/actions/PageAction';
import { settleAction } from '../shared/actions/settleAction';
import { showFailureToast } from '../shared/actions/showFailureToast';

type OpenPackageAction = PageAction & {
  /** Opens a file that the app has received, without the picker, and deletes the copy. */
  openFile(file: LocalFile): Promise<void>;
};

export function useOpenPackage(): OpenPackageAction {
  const dispatch = useAppDispatch();
  const [invalidReason, setInvalidReason] = useState<string | null>(null);
  const closeDialog = (): void => setInvalidReason(null);

  async function openAndShowProject(file?: LocalFile): Promise<void> {
    const result = await settleAction(dispatch, openPackage({ file }));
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
    start: () => openAndShowProject(),
    openFile: openAndShowProject,
    dialog: invalidReason !== null && (
      <NoticeDialog
        title="Not a valid project package"
        message={`${invalidReason} Nothing was imported. Choose another file, or save the package again.`}
        onClose={closeDialog}
      />
    ),
  };
}
