import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../../../Components/controls/SegmentedControl';
import { TextField } from '../../../../Components/controls/TextField';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { DialogButtons } from '../../../../Components/dialogs/DialogButtons';
import { useCloseThenRun } from '../../../../Components/dialogs/useCloseThenRun';
import { Card } from '../../../../Components/layout/Card';
import { ChoiceRow } from '../../../../Components/layout/ChoiceRow';
import { getWordKind } from '../../../../engine/json/parsing/scanner';
import type { ValueText } from '../../../../engine/recipe/types';
import { readString } from '../../../../engine/recipe/valueTexts';

type ValueEntryDialogProps = {
  title: string;
  initialValue: ValueText | null;
  /** The types that the candidate declares. */
  typeNames: string[];
  onSubmit(valueText: ValueText): void;
  onClose(): void;
};

type EntryType = 'text' | 'number' | 'constant';

type Entry = { type: EntryType; text: string; constant: ValueText };

const SEGMENTS: { value: EntryType; label: string }[] = [
  { value: 'text', label: 'Text' },
  { value: 'number', label: 'Number' },
  { value: 'constant', label: 'Other' },
];

const CONSTANTS = [
  { valueText: 'true', label: 'True' },
  { valueText: 'false', label: 'False' },
  { valueText: 'null', label: 'Null' },
  { valueText: '[]', label: 'An empty list' },
  { valueText: '{}', label: 'An empty object' },
];

function getInitialEntry(initialValue: ValueText | null, typeNames: string[]): Entry {
  const blank: Entry = { type: 'text', text: '', constant: 'true' };
  if (initialValue === null) {
    const isNumber = typeNames.includes('number') || typeNames.includes('integer');
    return isNumber ? { ...blank, type: 'number' } : blank;
  }
  if (CONSTANTS.some(({ valueText }) => valueText === initialValue)) {
    return { ...blank, type: 'constant', constant: initialValue };
  }
  return getWordKind(initialValue) === 'number'
    ? { ...blank, type: 'number', text: initialValue }
    : { ...blank, text: readString(initialValue) ?? '' };
}

/** Returns null for a malformed number. A number stays text, so it keeps every digit. */
function getValueText({ type, text, constant }: Entry): ValueText | null {
  switch (type) {
    case 'text':
      return JSON.stringify(text);
    case 'number':
      return getWordKind(text.trim()) === 'number' ? text.trim() : null;
    case 'constant':
      return constant;
  }
}

export function ValueEntryDialog(props: ValueEntryDialogProps): ReactElement {
  const { title, initialValue, typeNames, onSubmit, onClose } = props;
  const [entry, setEntry] = useState(() => getInitialEntry(initialValue, typeNames));
  const [error, setError] = useState<string | null>(null);
  const closeThenRun = useCloseThenRun(onClose);

  function changeEntry(changes: Partial<Entry>): void {
    setEntry({ ...entry, ...changes });
    setError(null);
  }

  function submitValue(): void {
    const valueText = getValueText(entry);
    if (valueText === null) {
      setError('Enter a number such as 12, -0.5 or 1e6, with a point and no leading zeros.');
    } else {
      closeThenRun(() => onSubmit(valueText));
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<DialogButtons onCancel={onClose} confirm={{ label: 'Use', onPress: submitValue }} />}
    >
      <SegmentedControl
        label="Type of the value"
        segments={SEGMENTS}
        selectedValue={entry.type}
        onSelect={type => changeEntry({ type })}
      />
      {entry.type === 'constant' ? (
        <Card>
          {CONSTANTS.map(({ valueText, label }) => (
            <ChoiceRow
              key={valueText}
              role="radio"
              title={label}
              isChecked={valueText === entry.constant}
              onPress={() => changeEntry({ constant: valueText })}
            />
          ))}
        </Card>
      ) : (
        <TextField
          autoFocus
          autoCapitalize="none"
          // A numeric keypad lacks the minus sign or the exponent. Android shows its default one.
          keyboardType={entry.type === 'number' ? 'numbers-and-punctuation' : 'default'}
          enterKeyHint="done"
          submitBehavior="submit"
          label="Value"
          hint={
            entry.type === 'number' ? 'Every digit is kept.' : 'Without quotes. It may be empty.'
          }
          value={entry.text}
          error={error}
          onChangeText={text => changeEntry({ text })}
          onSubmitEditing={submitValue}
        />
      )}
    </Dialog>
  );
}
