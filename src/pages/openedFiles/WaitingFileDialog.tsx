import { type ReactElement, useState } from 'react';
import { Dialog } from '../../Components/dialogs/Dialog';
import { DialogButtons } from '../../Components/dialogs/DialogButtons';
import type { LocalFile } from '../../store/state/openedFilesSlice';
import type { WaitReason } from '../../store/openedFiles/selectWaitReason';
import { describeFiles } from './describeFiles';

type WaitingFileDialogProps = { files: LocalFile[]; reason: WaitReason; onDismiss(): void };

/** Says once why the file has not opened yet. A job has its own dialog. */
export function WaitingFileDialog({
  files,
  reason,
  onDismiss,
}: WaitingFileDialogProps): ReactElement | null {
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const acknowledgeMessage = (): void => setIsAcknowledged(true);
  if (isAcknowledged || reason === 'job') {
    return null;
  }
  return (
    <Dialog
      title={`${files.length === 1 ? '' : 'An import of '}${describeFiles(files)} is waiting`}
      message="It opens as soon as you finish or leave the current import."
      onClose={acknowledgeMessage}
      footer={
        <DialogButtons
          cancelLabel="Don’t open it"
          onCancel={onDismiss}
          confirm={{ label: 'OK', onPress: acknowledgeMessage }}
        />
      }
    />
  );
}
