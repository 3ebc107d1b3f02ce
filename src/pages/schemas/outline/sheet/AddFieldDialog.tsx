import { type ReactElement, useState } from 'react';
import { TextField } from '../../../../Components/controls/TextField';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { Card } from '../../../../Components/layout/Card';
import { ChoiceRow } from '../../../../Components/layout/ChoiceRow';
import type { EntryDetails } from '../../../../engine/outline/editing/types';
import { EditFooter } from './EditFooter';
import { SharingBanner } from './SharingBanner';
import { TypeChooser } from './TypeChooser';
import type { ApplyOutlineEdit } from './useOutlineEdit';
import { useSubmitEdit } from './useSubmitEdit';

type AddFieldDialogProps = {
  /** Of the entry that gets the field. */
  entryKey: string;
  details: EntryDetails;
  isBusy: boolean;
  onEdit: ApplyOutlineEdit;
  onClose(): void;
};

export function AddFieldDialog({
  entryKey,
  details,
  isBusy,
  onEdit,
  onClose,
}: AddFieldDialogProps): ReactElement {
  const { refusal, clearRefusal, submitEdit } = useSubmitEdit(onEdit, onClose);
  const [nameText, setNameText] = useState('');
  const [nameError, setNameError] = useState<string | null>(null);
  const [typeNames, setTypeNames] = useState(['string']);
  const [isRequired, setIsRequired] = useState(false);

  function changeName(text: string): void {
    setNameText(text);
    setNameError(null);
    clearRefusal();
  }

  function submitField(): void {
    // A phone's keyboard appends a space to a suggested word.
    const name = nameText.trim();
    if (name === '') {
      setNameError('Enter the field’s name.');
    } else if (!isBusy) {
      submitEdit({ kind: 'add', key: entryKey, name, typeName: typeNames[0] ?? null, isRequired });
    }
  }

  return (
    <Dialog
      title="Add a field"
      message={details.path === '' ? undefined : `To ${details.path}`}
      onClose={onClose}
      isDismissible={nameText === ''}
      footer={
        <EditFooter
          submitLabel="Add"
          refusal={refusal}
          isBusy={isBusy}
          onSubmit={submitField}
          onCancel={onClose}
        />
      }
    >
      {details.sharedDefinitions
        .filter(({ actions }) => actions.includes('add'))
        .map((definition, index) => (
          <SharingBanner key={index} definition={definition} actions={['add']} />
        ))}
      <TextField
        autoFocus
        isMonospace
        label="Name"
        enterKeyHint="done"
        value={nameText}
        error={nameError}
        onChangeText={changeName}
      />
      <TypeChooser typeNames={typeNames} allowsSeveral={false} onChange={setTypeNames} />
      <Card>
        <ChoiceRow
          role="switch"
          title="Required"
          isChecked={isRequired}
          onPress={() => setIsRequired(!isRequired)}
        />
      </Card>
    </Dialog>
  );
}
