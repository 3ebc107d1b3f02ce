import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { Note } from '../../../../Components/layout/Note';
import { formatFieldLabel } from '../../recipe/formatFieldLabel';
import { PickerRow } from '../controls/PickerRow';
import { StepFieldRow } from '../controls/StepFieldRow';
import { ValuePicker } from '../pickers/ValuePicker';
import type { StepFormProps } from '../types';
import { useFieldValues } from '../useStepInput';

export function SetForm(props: StepFormProps<'set'>): ReactElement {
  const { step, context, onChange } = props;
  const values = useFieldValues(context.hasField ? context.input : null, step);
  return (
    <>
      <Card>
        <StepFieldRow {...props} filter={{ role: 'destination' }} />
        {context.hasField && (
          <PickerRow
            label="Value"
            value={step.value}
            valueStyle="json"
            placeholder="Choose a value"
            error={context.getError('value')}
            renderPicker={onClose => (
              <ValuePicker
                title={`Set ${formatFieldLabel(step.field)} to`}
                field={step.field}
                values={values}
                purpose="new"
                selectedValue={step.value}
                onSelect={value => onChange({ ...step, value })}
                onClose={onClose}
              />
            )}
          />
        )}
      </Card>
      {context.hasField && <Note text="A value that is already there, even null, is kept." />}
    </>
  );
}
