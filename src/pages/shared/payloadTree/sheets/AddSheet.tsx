import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '../../../../Components/controls/Chip';
import { TextField } from '../../../../Components/controls/TextField';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { DialogButtons } from '../../../../Components/dialogs/DialogButtons';
import { Banner } from '../../../../Components/feedback/Banner';
import { useValueForm } from '../../../../Components/valueForm/useValueForm';
import { ValueField } from '../../../../Components/valueForm/ValueField';
import { appendToken } from '../../../../engine/pointer/formatPointer';
import { normalizeSearchText } from '../../../../engine/search/normalizeSearchText';
import { clipText } from '../../../../engine/text/clipText';
import { absentMembersQuery } from '../../../../store/payloadTree/payloadTreeQueries';
import { describeFailure } from '../../actions/describeFailure';
import { useQuery } from '../../queries/useQuery';
import { formatRowTitle, getAddLabel } from '../rows/rowTexts';
import { AllowedValueChips } from './AllowedValueChips';
import { useExpectation } from './useExpectation';
import { type SheetProps, useSheetSubmit } from './useSheetSubmit';

const MAX_SUGGESTION_COUNT = 6;
const MAX_LABEL_LENGTH = 40;

/** Appends a member or an item to the container of `row`. */
export function AddSheet(props: SheetProps): ReactElement {
  const { row, subject, onClose } = props;
  const { source, schema } = subject;
  const isObject = row.type === 'object';
  const [name, setName] = useState('');
  const pointer = appendToken(row.pointer, isObject ? name : row.childCount);

  const absentQuery = useQuery(
    absentMembersQuery,
    isObject ? { source, ...schema, pointer: row.pointer } : null,
  );
  const absentMembers = absentQuery.status === 'ready' ? absentQuery.value : [];
  const isDeclared = !isObject || absentMembers.some(member => member.name === name);
  const suggestions = absentMembers
    .filter(member => normalizeSearchText(member.name).includes(normalizeSearchText(name)))
    .slice(0, MAX_SUGGESTION_COUNT);

  const { wording, summary } = useExpectation(subject, isDeclared ? pointer : null);
  const form = useValueForm(null, wording?.typeNames);
  const { isSubmitting, nameError, failure, clearNameError, submit } = useSheetSubmit(props);

  function changeName(newName: string): void {
    setName(newName);
    clearNameError();
  }

  function submitValue(): void {
    const valueText = form.submit();
    if (valueText !== null) {
      const operations = [{ op: 'add' as const, path: pointer, valueText }];
      submit({ operations, pointer, isNewMember: isObject });
    }
  }

  const target = row.name === null ? '' : ` to ${formatRowTitle(row)}`;
  return (
    <Dialog
      title={`${getAddLabel(row)}${target}`}
      message={summary}
      isDismissible={name === '' && !form.isChanged}
      onClose={onClose}
      footer={
        <DialogButtons
          onCancel={onClose}
          confirm={{ label: 'Add', isDisabled: isSubmitting, onPress: submitValue }}
        />
      }
    >
      {isObject && (
        <TextField
          isMonospace
          label="Name"
          value={name}
          error={nameError}
          onChangeText={changeName}
        />
      )}
      {!isDeclared && suggestions.length > 0 && (
        <ChipGroup role="group" label="Fields that the candidate declares">
          {suggestions.map(member => (
            <Chip
              key={member.name}
              label={`${clipText(member.name, MAX_LABEL_LENGTH)}${member.isRequired ? ' · required' : ''}`}
              onPress={() => changeName(member.name)}
            />
          ))}
        </ChipGroup>
      )}
      <ValueField label="Value" form={form} onSubmit={submitValue} />
      {wording?.allowedValues && form.entry.type !== 'boolean' && (
        <AllowedValueChips valueTexts={wording.allowedValues} form={form} />
      )}
      {failure && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Not added."
          message={describeFailure(failure)}
        />
      )}
    </Dialog>
  );
}
