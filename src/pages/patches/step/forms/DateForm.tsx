import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { PickerRow } from '../controls/PickerRow';
import { StepFieldRow } from '../controls/StepFieldRow';
import { DateFormatPicker, formatDateExample } from '../pickers/DateFormatPicker';
import type { StepFormProps } from '../types';
import { useFieldValues } from '../useStepInput';

export function DateForm(props: StepFormProps<'date'>): ReactElement {
  const { step, context, onChange } = props;
  const values = useFieldValues(context.hasField ? context.input : null, step);

  function renderFormatRow(member: 'from' | 'to', label: string): ReactElement {
    const format = step[member];
    return (
      <PickerRow
        label={label}
        value={format === null ? null : formatDateExample(format)}
        valueStyle="text"
        placeholder="Choose a format"
        error={context.getError(member)}
        renderPicker={onClose => (
          <DateFormatPicker
            step={step}
            member={member}
            values={values}
            onSelect={selected => onChange({ ...step, [member]: selected })}
            onClose={onClose}
          />
        )}
      />
    );
  }

  return (
    <Card>
      <StepFieldRow {...props} filter={{ role: 'source', types: ['string', 'number'] }} />
      {context.hasField && renderFormatRow('from', 'From')}
      {context.hasField && renderFormatRow('to', 'To')}
    </Card>
  );
}
