import type { ReactElement } from 'react';
import { Card } from '../../../../Components/layout/Card';
import { ChoiceRow } from '../../../../Components/layout/ChoiceRow';
import { SectionHeading } from '../../../../Components/layout/SectionHeading';
import { Tag } from '../../../../Components/primitives/Tag';
import type { ConversionTarget } from '../../../../engine/recipe/types';
import { StepFieldRow } from '../controls/StepFieldRow';
import type { StepFormProps } from '../types';
import { useFieldValues } from '../useStepInput';

const TARGETS: { target: ConversionTarget; label: string }[] = [
  { target: 'string', label: 'String' },
  { target: 'integer', label: 'Integer' },
  { target: 'number', label: 'Number' },
  { target: 'boolean', label: 'Boolean' },
  { target: 'array', label: 'A list of one item' },
  { target: 'single', label: 'The only item of a list' },
];

export function ConvertForm(props: StepFormProps<'convert'>): ReactElement {
  const { step, context, onChange } = props;
  const values = useFieldValues(context.hasField ? context.input : null, step);
  const typeNames = values.status === 'ready' ? values.value.typeNames : [];
  return (
    <>
      <Card>
        <StepFieldRow {...props} filter={{ role: 'source' }} />
      </Card>
      {context.hasField && (
        <>
          <SectionHeading title="Convert to" />
          <Card>
            {TARGETS.map(({ target, label }) => (
              <ChoiceRow
                key={target}
                role="radio"
                title={label}
                trailing={
                  typeNames.includes(target) && <Tag tone="accent" label="In the candidate" />
                }
                isChecked={target === step.to}
                onPress={() => onChange({ ...step, to: target })}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
