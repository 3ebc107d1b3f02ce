import type { ReactElement } from 'react';
import type { FieldPointer } from '../../../../engine/recipe/types';
import { formatFieldLabel } from '../../recipe/formatFieldLabel';
import { FieldPicker } from '../pickers/FieldPicker';
import type { FieldFilter } from '../pickers/listFieldSections';
import type { FormContext } from '../types';
import { PickerRow } from './PickerRow';

type FieldRowProps = {
  label: string;
  field: FieldPointer | null;
  filter: FieldFilter;
  error: string | null;
  context: FormContext;
  onSelect(field: FieldPointer): void;
};

export function FieldRow({ label, field, error, ...pickerProps }: FieldRowProps): ReactElement {
  return (
    <PickerRow
      label={label}
      value={field === null ? null : formatFieldLabel(field)}
      placeholder="Choose a field"
      error={error}
      renderPicker={onClose => (
        <FieldPicker {...pickerProps} selectedField={field} onClose={onClose} />
      )}
    />
  );
}
