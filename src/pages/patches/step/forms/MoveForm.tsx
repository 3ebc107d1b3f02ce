import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { FieldRow } from '../controls/FieldRow';
import { StepFieldRow } from '../controls/StepFieldRow';
import type { StepFormProps } from '../types';

export function MoveForm(props: StepFormProps<'move'>): ReactElement {
  const { step, context, onChange } = props;
  return (
    <Card>
      <StepFieldRow {...props} filter={{ role: 'source', needsName: true }} />
      {context.hasField && (
        <FieldRow
          label="Becomes"
          field={step.to}
          filter={{ role: 'destination', anchor: step.field, excluded: [step.field] }}
          error={context.getError('to')}
          context={context}
          onSelect={to => onChange({ ...step, to })}
        />
      )}
    </Card>
  );
}
