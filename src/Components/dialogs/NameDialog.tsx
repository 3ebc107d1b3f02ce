import { useRef, useState, type ReactElement } from 'react';
import { TextField } from '../controls/TextField';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

type NameDialogProps = {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  initialName?: string;
  autoCapitalize?: 'none' | 'sentences';
  submitLabel: string;
  /** Resolves to the error to show beside the field, or to null, which closes the dialog. */
  onSubmit(name: string): Promise<string | null>;
  onClose(): void;
};

export function NameDialog({
  title,
  message,
  label,
  placeholder,
  initialName = '',
  autoCapitalize = 'sentences',
  submitLabel,
  onSubmit,
  onClose,
}: NameDialogProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);

  async function submitName(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    const submitError = await onSubmit(name);
    if (submitError === null) {
      onClose();
      return;
    }
    isSubmittingRef.current = false;
    setError(submitError);
  }

  function changeName(text: string): void {
    setName(text);
    setError(null);
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onClose}
      footer={
        <DialogButtons onCancel={onClose} confirm={{ label: submitLabel, onPress: submitName }} />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize={autoCapitalize}
        enterKeyHint="done"
        submitBehavior="submit"
        label={label}
        placeholder={placeholder}
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
