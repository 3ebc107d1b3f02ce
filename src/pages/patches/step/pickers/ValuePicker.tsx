import { useMemo, type ReactElement } from 'react';
import { ValueDialog } from '../../../../Components/valueForm/ValueDialog';
import type { FieldPointer, ValueText } from '../../../../engine/recipe/types';
import { getValueKey } from '../../../../engine/recipe/valueTexts';
import type { FieldValues } from '../../../../store/recipes/fieldQueries';
import type { PickerOption } from '../../../shared/pickers/OptionRow';
import { PickerDialog, type PickerSection } from '../../../shared/pickers/PickerDialog';
import type { Query } from '../../../shared/queries/useQuery';
import { formatOccurrences } from '../formatOccurrences';

type ValuePickerProps = {
  title: string;
  field: FieldPointer;
  values: Query<FieldValues>;
  /** `existing` is for a value that a step looks for, and `new` for one that it writes. */
  purpose: 'existing' | 'new';
  selectedValue: ValueText | null;
  /** Follows the values. */
  lastSection?: PickerSection;
  onSelect(valueText: ValueText): void;
  onClose(): void;
};

const UNLISTED_MESSAGE = 'Not every value of the payloads is listed. Enter one that is missing.';

function listValueSections(
  { values, allowedValues, defaultValues }: FieldValues,
  field: FieldPointer,
  purpose: ValuePickerProps['purpose'],
): PickerSection[] {
  const counts = new Map(values.map(value => [getValueKey(value.valueText), value.count]));
  function createOption(valueText: ValueText): PickerOption {
    const count = counts.get(getValueKey(valueText));
    return {
      value: valueText,
      title: valueText,
      detail: defaultValues.includes(valueText) ? 'The default' : undefined,
      note: count === undefined ? undefined : formatOccurrences(field, count),
    };
  }

  const declaredTexts = Array.from(new Set(defaultValues.concat(allowedValues)));
  const declaredKeys = new Set(declaredTexts.map(getValueKey));
  const seenValues = values.filter(
    ({ valueText, isRejected }) =>
      purpose === 'existing' || !(isRejected || declaredKeys.has(getValueKey(valueText))),
  );
  const seen = {
    title: 'Seen in the payloads',
    options: seenValues.map(value => createOption(value.valueText)),
  };
  const allowed = {
    title: 'Allowed by the candidate',
    options: declaredTexts
      .filter(valueText => purpose === 'new' || !counts.has(getValueKey(valueText)))
      .map(createOption),
  };
  return purpose === 'new' ? [allowed, seen] : [seen, allowed];
}

export function ValuePicker(props: ValuePickerProps): ReactElement {
  const { title, field, values, purpose, selectedValue, lastSection, onSelect, onClose } = props;
  const fieldValues = values.status === 'ready' ? values.value : null;
  const sections = useMemo(
    () => (fieldValues ? listValueSections(fieldValues, field, purpose) : []),
    [fieldValues, field, purpose],
  );
  return (
    <PickerDialog
      title={title}
      message={purpose === 'existing' && fieldValues?.unlistedCount ? UNLISTED_MESSAGE : undefined}
      source={values}
      sections={sections.concat(lastSection ?? [])}
      labelStyle="json"
      selectedValue={selectedValue}
      searchLabel="Search values"
      entry={{
        label: 'Enter a value',
        dialog: (
          <ValueDialog
            title={title}
            initialValue={selectedValue}
            typeNames={fieldValues?.typeNames ?? []}
            submitLabel="Use"
            onSubmit={onSelect}
            onClose={onClose}
          />
        ),
      }}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
