import type { ReactElement } from 'react';
import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/dialogs/Dialog';
import type { Failure } from '../../models/failure';
import { describeFailure } from '../text/describeFailure';

type UnusableFileDialogProps = { failure: Failure; onClose(): void };

export function UnusableFileDialog({ failure, onClose }: UnusableFileDialogProps): ReactElement {
  return (
    <Dialog
      title="This file cannot be opened"
      message={describeFailure(failure)}
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    />
  );
}
