import { useMemo, type ReactElement } from 'react';
import type { FieldPointer } from '../../../../engine/recipe/types';
import type { PickerOption } from '../../../shared/pickers/OptionRow';
import { PickerDialog } from '../../../shared/pickers/PickerDialog';
import type { FormContext } from '../types';
import { type FieldFilter, listFieldSections, listNameOptions } from './listFieldSections';

type FieldPickerProps = {
  title?: string;
  filter: FieldFilter;
  context: FormContext;
  selectedField: FieldPointer | null;
  staysOpen?: boolean;
  onSelect(field: FieldPointer): void;
  onClose(): void;
};

const TRUNCATION_MESSAGE =
  'There are too many fields to list them all. Type a name that is missing.';

export function FieldPicker(props: FieldPickerProps): ReactElement {
  const { title, filter, context, selectedField, onSelect, onClose } = props;
  const fields = context.fields.status === 'ready' ? context.fields.value : null;
  const isSource = filter.role === 'source';
  const isTruncated = fields?.isTruncated || (!isSource && fields?.areMissingFieldsTruncated);
  const sections = useMemo(
    () => (fields ? listFieldSections(fields, filter) : []),
    [fields, filter],
  );

  function listTypedOptions(searchText: string, matches: PickerOption[]): PickerOption[] {
    // A source is one of the listed fields, unless the list lacks it.
    if (fields === null || (isSource && matches.length > 0 && !isTruncated)) {
      return [];
    }
    return listNameOptions(fields, filter, searchText.trim()).filter(
      option => !matches.some(match => match.value === option.value),
    );
  }

  return (
    <PickerDialog
      title={title ?? (isSource ? 'Choose a field' : 'Choose a destination')}
      message={isTruncated ? TRUNCATION_MESSAGE : undefined}
      source={context.fields}
      sections={sections}
      selectedValue={selectedField}
      searchLabel={isSource ? 'Search fields' : 'Search, or type a new name'}
      listTypedOptions={listTypedOptions}
      staysOpen={props.staysOpen}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
