import { useState, type ReactElement } from 'react';
import { TextField } from '../../../Components/controls/TextField';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { DialogButtons } from '../../../Components/dialogs/DialogButtons';

type ReviewTextDialogProps = {
  title: string;
  message: string;
  label: string;
  placeholder: string;
  initialText: string;
  submitLabel: string;
  /** Resolves to the error to show beside the field, or to null, which closes the dialog. */
  onSubmit(text: string): Promise<string | null>;
  onClose(): void;
};

/** Asks for a reason or a note, which can be empty. */
export function ReviewTextDialog({
  title,
  message,
  label,
  placeholder,
  initialText,
  submitLabel,
  onSubmit,
  onClose,
}: ReviewTextDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function submitText(): Promise<void> {
    const submitError = await onSubmit(text);
    setError(submitError);
    if (submitError === null) {
      onClose();
    }
  }

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title="Discard what you typed?"
        message="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Dialog
      title={title}
      message={message}
      onClose={text === initialText ? onClose : () => setIsConfirmingDiscard(true)}
      footer={
        <DialogButtons onCancel={onClose} confirm={{ label: submitLabel, onPress: submitText }} />
      }
    >
      <TextField
        autoFocus
        multiline
        autoCapitalize="sentences"
        autoCorrect
        label={label}
        placeholder={placeholder}
        value={text}
        error={error}
        onChangeText={changeText}
      />
    </Dialog>
  );
}
