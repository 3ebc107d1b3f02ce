import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { reformatDate } from '../../../../engine/recipe/dates/reformatDate';
import type { SeenValue } from '../../../../engine/recipe/fields/types';
import { FormNote } from '../controls/FormNote';
import { PickerRow } from '../controls/PickerRow';
import { StepFieldRow } from '../controls/StepFieldRow';
import { DateFormatPicker, formatDateExample } from '../pickers/DateFormatPicker';
import type { StepFormProps, StepOfKind } from '../types';
import { useFieldValues } from '../useStepInput';

/** The check runs during a render. The dry run counts the discarded values of every payload. */
const MAX_CHECKED_VALUE_COUNT = 20;

function describeLoss(values: SeenValue[], { from, to }: StepOfKind<'date'>): string | null {
  const lossyValue = values.slice(0, MAX_CHECKED_VALUE_COUNT).find(({ valueText }) => {
    const change = reformatDate(valueText, from, to);
    return change.kind === 'changed' && change.isLossy;
  });
  return lossyValue
    ? `The new format discards part of the time or the offset, as in ${lossyValue.valueText}.`
    : null;
}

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
    <>
      <Card>
        <StepFieldRow {...props} filter={{ role: 'source', types: ['string', 'number'] }} />
        {context.hasField && renderFormatRow('from', 'From')}
        {context.hasField && renderFormatRow('to', 'To')}
      </Card>
      {values.status === 'ready' && (
        <FormNote text={describeLoss(values.value.values, step)} color="stillFailing" />
      )}
    </>
  );
}
