import type { ReactElement } from 'react';
import { ListRow } from '../../../Components/layout/ListRow';
import type { StepChoice } from '../../../engine/recipe/draft/types';
import { STEP_APPEARANCE } from '../recipe/describeStep';

type StepChoiceRowProps = { choice: StepChoice; onPress(): void };

export function StepChoiceRow({ choice, onPress }: StepChoiceRowProps): ReactElement {
  const { label, detail, step } = choice;
  return (
    <ListRow
      icon={STEP_APPEARANCE[step.kind].icon}
      iconColor={step.kind === 'remove' ? 'regression' : 'accent'}
      title={label}
      subtitle={detail ?? undefined}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
