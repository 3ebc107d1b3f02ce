import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';

type DialogButtonsProps = { confirm: ButtonProps; cancelLabel?: string; onCancel(): void };

const MIN_BUTTON_WIDTH = 136;

/** The usual footer of a dialog. */
export function DialogButtons({
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogButtonsProps): ReactElement {
  return (
    <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      <Button {...confirm} />
    </ButtonRow>
  );
}
