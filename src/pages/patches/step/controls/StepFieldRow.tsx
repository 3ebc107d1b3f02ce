import type { ReactElement } from 'react';
import type { FieldFilter } from '../pickers/listFieldSections';
import type { StepFormProps } from '../types';
import { FieldRow } from './FieldRow';

type StepFieldRowProps = StepFormProps & { label?: string; filter: FieldFilter };

/** The row of `step.field`, which every kind of step has. */
export function StepFieldRow(props: StepFieldRowProps): ReactElement {
  const { step, context, onChange, label = 'Field', filter } = props;
  return (
    <FieldRow
      label={label}
      field={context.hasField ? step.field : null}
      filter={filter}
      error={context.getError('field')}
      context={context}
      onSelect={field => onChange({ ...step, field })}
    />
  );
}
