import { useState, type ReactElement } from 'react';
import { Dialog } from '../../Components/dialogs/Dialog';
import { DialogButtons } from '../../Components/dialogs/DialogButtons';
import type { WaitReason } from '../../store/openedFiles/selectWaitReason';
import type { LocalFile } from '../../store/openedFiles/types';
import { quoteName } from '../text/quoteName';

type WaitingFileDialogProps = { file: LocalFile; reason: WaitReason; onDismiss(): void };

/** Says once why the file has not opened yet. A job has its own dialog. */
export function WaitingFileDialog({
  file,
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
      title={`${quoteName(file.name)} is waiting`}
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
