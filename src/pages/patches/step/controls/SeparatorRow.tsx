import type { ReactElement } from 'react';
import { NameDialog } from '../../../../Components/dialogs/NameDialog';
import type { PickerOption } from '../../../shared/pickers/OptionRow';
import { PickerDialog } from '../../../shared/pickers/PickerDialog';
import type { StepFormProps } from '../types';
import { PickerRow } from './PickerRow';

const SEPARATOR_NAMES = new Map([
  [' ', 'Space'],
  [', ', 'Comma and space'],
  [',', 'Comma'],
  ['-', 'Hyphen'],
  ['/', 'Slash'],
  [':', 'Colon'],
  ['\n', 'Line break'],
  ['', 'None'],
]);

export function SeparatorRow({
  step,
  context,
  onChange,
}: StepFormProps<'split' | 'join'>): ReactElement {
  const name = SEPARATOR_NAMES.get(step.separator);
  const options = Array.from(SEPARATOR_NAMES)
    .filter(([separator]) => separator !== '' || step.kind === 'join')
    .map(([value, title]): PickerOption => ({ value, title, note: JSON.stringify(value) }));

  return (
    <PickerRow
      label="Separator"
      value={name ?? JSON.stringify(step.separator)}
      valueStyle={name ? 'text' : 'json'}
      error={context.getError('separator')}
      renderPicker={onClose => (
        <PickerDialog
          title="Choose a separator"
          labelStyle="text"
          sections={[{ title: 'Common separators', options }]}
          selectedValue={step.separator}
          entry={{
            label: 'Type another',
            dialog: (
              <NameDialog
                title="Type a separator"
                message="Spaces count."
                label="Separator"
                initialName={step.separator}
                autoCapitalize="none"
                submitLabel="Use"
                onSubmit={async separator => {
                  onChange({ ...step, separator });
                  return null;
                }}
                onClose={onClose}
              />
            ),
          }}
          onSelect={separator => onChange({ ...step, separator })}
          onClose={onClose}
        />
      )}
    />
  );
}
