import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../../../Components/controls/Button';
import { Chip, ChipGroup } from '../../../../Components/controls/Chip';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { useCloseThenRun } from '../../../../Components/dialogs/useCloseThenRun';
import { showToast } from '../../../../Components/feedback/Toast';
import { quoteName } from '../../../../Components/formatters/quoteName';
import { truncateMiddle } from '../../../../Components/formatters/truncateMiddle';
import type { EntryDetails } from '../../../../engine/outline/editing/types';
import type { SchemaSide } from '../../../../engine/schema/types';
import { useAppDispatch } from '../../../../store/hooks';
import { showSchema } from '../../../../store/state/navigationSlice';
import { revealOutlineRow } from '../../../../store/state/schemaOutlineSlice';
import { useCopyText } from '../../../shared/actions/useCopyText';
import { EditFooter } from './EditFooter';
import { EntrySummary } from './EntrySummary';
import { SettingsFields } from './SettingsFields';
import { SharingBanner } from './SharingBanner';
import type { ApplyOutlineEdit } from './useOutlineEdit';
import { useSettingsForm } from './useSettingsForm';
import { useSubmitEdit } from './useSubmitEdit';

type EntryDialogProps = {
  side: SchemaSide;
  entryKey: string;
  details: EntryDetails;
  isEditable: boolean;
  isSearchResult: boolean;
  isBusy: boolean;
  renderChanges(closeThenRun: (action: () => void) => void): ReactNode;
  onEdit: ApplyOutlineEdit;
  onAddField(): void;
  onClose(): void;
};

const MAX_TITLE_LENGTH = 80;

/** What one entry is, and the form that changes it. */
export function EntryDialog(props: EntryDialogProps): ReactElement {
  const { side, entryKey: key, details, isBusy, onEdit, onClose } = props;
  const { name, pointer } = details;
  const dispatch = useAppDispatch();
  const copyPointer = useCopyText('Pointer');
  const closeThenRun = useCloseThenRun(onClose);
  const { refusal, clearRefusal, submitEdit } = useSubmitEdit(onEdit, onClose);
  const form = useSettingsForm(details.settings, clearRefusal);
  const actions = props.isEditable ? details.actions : [];
  const hasForm = actions.includes('isRequired') || actions.includes('typeNames');

  function submitChanges(): void {
    const changes = form.submit();
    if (changes !== null && Object.keys(changes).length > 0) {
      submitEdit({ kind: 'change', key, changes });
    } else if (changes !== null) {
      onClose();
    }
  }

  async function removeField(): Promise<void> {
    if (await submitEdit({ kind: 'remove', key })) {
      showToast(`Removed ${quoteName(name)}`);
    }
  }

  // These leave the form, so they wait until it is submitted or has its first values again.
  const isDisabled = form.isTouched;
  return (
    <Dialog
      title={truncateMiddle(name, MAX_TITLE_LENGTH)}
      onClose={onClose}
      isDismissible={!form.isTouched}
      footer={
        hasForm || refusal !== null ? (
          <EditFooter
            submitLabel="Done"
            refusal={refusal}
            isBusy={isBusy}
            onSubmit={submitChanges}
            onCancel={onClose}
          />
        ) : (
          <Button variant="secondary" label="Close" onPress={onClose} />
        )
      }
    >
      <EntrySummary details={details} listsValues={!hasForm} />
      {details.sharedDefinitions.map((definition, index) => (
        <SharingBanner key={index} definition={definition} actions={actions} />
      ))}
      {hasForm && <SettingsFields details={details} form={form} />}
      <ChipGroup role="group" label="Actions">
        {props.isSearchResult && (
          <Chip
            label="Show in outline"
            isDisabled={isDisabled}
            onPress={() => closeThenRun(() => dispatch(revealOutlineRow(details.reveal)))}
          />
        )}
        <Chip
          label="Show in text"
          isDisabled={isDisabled}
          onPress={() => closeThenRun(() => dispatch(showSchema({ side, pointer })))}
        />
        {pointer !== '' && <Chip label="Copy pointer" onPress={() => copyPointer(pointer)} />}
        {actions.includes('add') && (
          <Chip label="Add a field" isDisabled={isDisabled} onPress={props.onAddField} />
        )}
        {actions.includes('remove') && (
          <Chip
            label="Remove"
            color="regression"
            isDisabled={isDisabled || isBusy}
            onPress={removeField}
          />
        )}
      </ChipGroup>
      {props.renderChanges(closeThenRun)}
    </Dialog>
  );
}
