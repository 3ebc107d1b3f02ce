import type { ReactElement } from 'react';
import { Dialog } from '../dialogs/Dialog';
import { DialogButtons } from '../dialogs/DialogButtons';
import { useCloseThenRun } from '../dialogs/useCloseThenRun';
import { useValueForm } from './useValueForm';
import { ValueField } from './ValueField';

type ValueDialogProps = {
  title: string;
  /** A JSON text. */
  initialValue: string | null;
  /** The types that the schema declares. */
  typeNames: string[];
  submitLabel: string;
  onSubmit(valueText: string): void;
  onClose(): void;
};

export function ValueDialog(props: ValueDialogProps): ReactElement {
  const { title, initialValue, typeNames, submitLabel, onSubmit, onClose } = props;
  const form = useValueForm(initialValue, typeNames);
  const closeThenRun = useCloseThenRun(onClose);

  function submitValue(): void {
    const valueText = form.submit();
    if (valueText !== null) {
      closeThenRun(() => onSubmit(valueText));
    }
  }

  return (
    <Dialog
      title={title}
      isDismissible={!form.isChanged}
      onClose={onClose}
      footer={
        <DialogButtons onCancel={onClose} confirm={{ label: submitLabel, onPress: submitValue }} />
      }
    >
      <ValueField autoFocus label="Value" form={form} onSubmit={submitValue} />
    </Dialog>
  );
}
