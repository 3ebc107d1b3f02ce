import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import { FieldListCard } from '../controls/FieldListCard';
import { SeparatorRow } from '../controls/SeparatorRow';
import { StepFieldRow } from '../controls/StepFieldRow';
import type { StepFormProps } from '../types';

export function JoinForm(props: StepFormProps<'join'>): ReactElement {
  const { step, context, onChange } = props;
  const anchor = step.from.at(0);
  return (
    <>
      <SectionHeading isFirst title="Join these fields, in order" />
      <FieldListCard
        fields={step.from}
        filter={{ role: 'source', types: ['string'], needsName: true, anchor }}
        error={context.getError('from')}
        context={context}
        onChange={from => onChange({ ...step, from })}
      />
      <SectionHeading title="Into one text" />
      <Card>
        <StepFieldRow {...props} label="Destination" filter={{ role: 'destination', anchor }} />
        <SeparatorRow {...props} />
      </Card>
    </>
  );
}
