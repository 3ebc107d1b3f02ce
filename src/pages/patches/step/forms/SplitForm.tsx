import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import { FieldListCard } from '../controls/FieldListCard';
import { SeparatorRow } from '../controls/SeparatorRow';
import { StepFieldRow } from '../controls/StepFieldRow';
import type { StepFormProps } from '../types';

export function SplitForm(props: StepFormProps<'split'>): ReactElement {
  const { step, context, onChange } = props;
  return (
    <>
      <Card>
        <StepFieldRow {...props} filter={{ role: 'source', types: ['string'], needsName: true }} />
        {context.hasField && <SeparatorRow {...props} />}
      </Card>
      {context.hasField && (
        <>
          <SectionHeading title="Into these fields, in order" />
          <FieldListCard
            fields={step.into}
            filter={{ role: 'destination', anchor: step.field }}
            error={context.getError('into')}
            context={context}
            onChange={into => onChange({ ...step, into })}
          />
        </>
      )}
    </>
  );
}
