import { useMemo, type ReactElement } from 'react';
import type { FieldPointer } from '../../../../engine/recipe/types';
import type { FormContext } from '../types';
import { type FieldFilter, listFieldSections, listNameOptions } from './listFieldSections';
import { PickerDialog, type PickerSection } from './PickerDialog';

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
  const sections = useMemo(
    () => (fields ? listFieldSections(fields, filter) : []),
    [fields, filter],
  );

  function getTypedSection(searchText: string): PickerSection {
    const listed = new Set(
      sections.flatMap(section => section.options.map(option => option.value)),
    );
    const name = searchText.trim();
    const options = fields ? listNameOptions(fields, filter, name) : [];
    return { title: 'As typed', options: options.filter(option => !listed.has(option.value)) };
  }

  return (
    <PickerDialog
      title={title ?? (isSource ? 'Choose a field' : 'Choose a destination')}
      message={fields?.isTruncated ? TRUNCATION_MESSAGE : undefined}
      source={context.fields}
      sections={sections}
      selectedValue={selectedField}
      searchLabel={isSource ? 'Search fields' : 'Search, or type a new name'}
      getTypedSection={getTypedSection}
      staysOpen={props.staysOpen}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
