import { useState, type ReactElement } from 'react';
import { Button } from '../../../../Components/controls/Button';
import { Chip, ChipGroup } from '../../../../Components/controls/Chip';
import { TextField } from '../../../../Components/controls/TextField';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { DialogButtons } from '../../../../Components/dialogs/DialogButtons';
import { useCloseThenRun } from '../../../../Components/dialogs/useCloseThenRun';
import { Banner } from '../../../../Components/feedback/Banner';
import { Card } from '../../../../Components/layout/Card';
import { Text } from '../../../../Components/primitives/Text';
import { JsonText } from '../../../../Components/source/JsonText';
import { useValueForm } from '../../../../Components/valueForm/useValueForm';
import { ValueField } from '../../../../Components/valueForm/ValueField';
import type { EditOperation } from '../../../../engine/patch/applyEdit';
import { appendToken } from '../../../../engine/pointer/formatPointer';
import { getLastToken, getParentPointer } from '../../../../engine/pointer/splitPointer';
import { capitalize } from '../../../../engine/text/capitalize';
import { formatQuantity } from '../../../../models/formatCount';
import { describeFailure } from '../../actions/describeFailure';
import { listRowActions, type RowAction, type RowActionName } from '../rows/listRowActions';
import { formatRowTitle } from '../rows/rowTexts';
import { AllowedValueChips } from './AllowedValueChips';
import { describeScalar } from './describeScalar';
import { createReplaceOperation, describeDiscardedValue } from './replacement';
import { useExpectation } from './useExpectation';
import { type SheetProps, useSheetSubmit } from './useSheetSubmit';

type ValueSheetProps = SheetProps & {
  errorMessages: string[];
  onAction(name: RowActionName): void;
};

/** A native input becomes slow with more text. A longer value can be replaced, or edited in Text. */
const MAX_EDITED_LENGTH = 10_000;

const MAX_SHOWN_LENGTH = 320;
const MAX_MESSAGE_COUNT = 5;

function formatMessages(messages: string[]): string {
  const lines = messages.slice(0, MAX_MESSAGE_COUNT).map(capitalize);
  const omittedCount = messages.length - lines.length;
  if (omittedCount > 0) {
    lines.push(`And ${formatQuantity(omittedCount, 'more error')}`);
  }
  return lines.join('\n');
}

/** Shows one value with what the candidate says about it, and edits its name, type and value. */
export function ValueSheet({ errorMessages, onAction, ...props }: ValueSheetProps): ReactElement {
  const { row, subject, onClose } = props;
  const { pointer, sourceRange } = row;
  const valueText = subject.source.text.slice(sourceRange.startOffset, sourceRange.endOffset);
  const isReadOnly = subject.draft === undefined;
  const isTooLong = valueText.length > MAX_EDITED_LENGTH;
  const shownText = isTooLong ? null : valueText;
  const isScalar = row.type !== 'object' && row.type !== 'array';
  const initialName = getLastToken(pointer);

  const { wording, summary } = useExpectation(subject, pointer);
  const form = useValueForm(shownText, [row.type]);
  const [isEditingValue, setIsEditingValue] = useState(!isReadOnly && isScalar && !isTooLong);
  const [typedName, setTypedName] = useState<string | null>(null);
  const { isSubmitting, nameError, failure, clearNameError, submit } = useSheetSubmit(props);
  const closeThenRun = useCloseThenRun(onClose);

  const isRenamed = typedName !== null && typedName !== initialName;
  const isReplaced = isEditingValue && (form.isChanged || isTooLong);
  const isChanged = isRenamed || isReplaced;
  const isDiscarded =
    isReplaced && (isTooLong || (row.childCount > 0 && form.entry.type !== row.type));
  const note = isChanged || isTooLong ? null : describeScalar(valueText);

  function submitChanges(): void {
    const newValueText = isReplaced ? form.submit() : valueText;
    if (newValueText === null) {
      return;
    }
    if (!isChanged) {
      onClose();
      return;
    }
    const newPointer = isRenamed ? appendToken(getParentPointer(pointer), typedName) : pointer;
    const operations: EditOperation[] = [];
    if (isReplaced) {
      operations.push(createReplaceOperation(pointer, shownText, newValueText));
    }
    if (isRenamed) {
      operations.push({ op: 'move', from: pointer, path: newPointer });
    }
    submit({ operations, pointer: newPointer, isNewMember: isRenamed });
  }

  function renderAction({ name, label }: RowAction): ReactElement {
    const closesSheet = name !== 'copyPointer' && name !== 'copyValue';
    return (
      <Chip
        key={name}
        label={label}
        color={name === 'remove' ? 'regression' : 'text'}
        // Leaving the sheet would drop what has been typed.
        isDisabled={closesSheet && isChanged}
        onPress={() => (closesSheet ? closeThenRun(() => onAction(name)) : onAction(name))}
      />
    );
  }

  function changeName(name: string): void {
    setTypedName(name);
    clearNameError();
  }

  return (
    <Dialog
      title={formatRowTitle(row)}
      message={summary}
      isDismissible={!isChanged}
      onClose={onClose}
      footer={
        isEditingValue || typedName !== null ? (
          <DialogButtons
            onCancel={onClose}
            confirm={{
              label: isDiscarded ? 'Replace' : 'Done',
              isDisabled: isSubmitting,
              onPress: submitChanges,
            }}
          />
        ) : (
          <Button variant="secondary" label="Close" onPress={onClose} />
        )
      }
    >
      {wording?.description && (
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {wording.description}
        </Text>
      )}
      {errorMessages.length > 0 && !isReplaced && (
        <Banner tone="danger" icon="alert-circle" title={formatMessages(errorMessages)} />
      )}
      {typedName !== null && (
        <TextField
          autoFocus
          isMonospace
          label="Name"
          enterKeyHint="done"
          submitBehavior="submit"
          value={typedName}
          error={nameError}
          onChangeText={changeName}
          onSubmitEditing={submitChanges}
        />
      )}
      {isEditingValue && (
        <ValueField
          label={isTooLong ? 'New value' : 'Value'}
          form={form}
          onSubmit={submitChanges}
        />
      )}
      {isDiscarded && (
        <Banner tone="warning" icon="alert-circle" title={describeDiscardedValue(row)} />
      )}
      {!isEditingValue && isScalar && (
        <Card isPadded>
          <JsonText selectable text={valueText} maxLength={MAX_SHOWN_LENGTH} />
        </Card>
      )}
      {note !== null && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      {isEditingValue && wording?.allowedValues && form.entry.type !== 'boolean' && (
        <AllowedValueChips valueTexts={wording.allowedValues} form={form} />
      )}
      {failure && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Not changed."
          message={describeFailure(failure)}
        />
      )}
      <ChipGroup role="group" label="Actions">
        {!isReadOnly && !isEditingValue && (
          <Chip
            label={isTooLong ? 'Replace value' : 'Edit value'}
            onPress={() => setIsEditingValue(true)}
          />
        )}
        {!isReadOnly && typeof row.name === 'string' && typedName === null && (
          <Chip label="Rename" onPress={() => setTypedName(initialName)} />
        )}
        {listRowActions(row, { isReadOnly, hasFields: subject.payloadId !== undefined }).map(
          renderAction,
        )}
      </ChipGroup>
    </Dialog>
  );
}
