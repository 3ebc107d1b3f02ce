import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { Note } from '../../../../Components/layout/Note';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import { PendingCard } from '../../../shared/pickers/PendingCard';
import { StepFieldRow } from '../controls/StepFieldRow';
import { ValueSummaryRow } from '../controls/ValueSummaryRow';
import type { StepFormProps } from '../types';
import { useFieldValues } from '../useStepInput';

export function RemoveForm(props: StepFormProps<'remove'>): ReactElement {
  const { step, context } = props;
  const values = useFieldValues(context.hasField ? context.input : null, step);
  return (
    <>
      <Card>
        <StepFieldRow {...props} filter={{ role: 'source' }} />
      </Card>
      {context.hasField && (
        <>
          <SectionHeading title="Values that are discarded" />
          {values.status === 'ready' ? (
            <Card>
              <ValueSummaryRow field={step.field} list={values.value} />
            </Card>
          ) : (
            <PendingCard query={values} label="Reading the values" />
          )}
          <Note color="stillFailing" text="After a run, only its inverse can bring them back." />
        </>
      )}
    </>
  );
}
