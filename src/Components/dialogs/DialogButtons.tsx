import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../controls/Button';
import { ButtonRow, MIN_TEXT_BUTTON_WIDTH } from '../controls/ButtonRow';

type DialogButtonsProps = { confirm: ButtonProps; cancelLabel?: string; onCancel(): void };

/** The usual footer of a dialog. */
export function DialogButtons({
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogButtonsProps): ReactElement {
  return (
    <ButtonRow minButtonWidth={MIN_TEXT_BUTTON_WIDTH}>
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
      <Button {...confirm} />
    </ButtonRow>
  );
}
