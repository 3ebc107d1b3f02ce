import { useMemo, type ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import type { RecipeStep } from '../../../engine/recipe/types';
import { chooseStep, stepChoicesQuery } from '../../../store/recipes/draftChoices';
import type { StepInput } from '../../../store/recipes/fieldQueries';
import { useRunAction } from '../../shared/actions/useRunAction';
import { PendingCard } from '../../shared/pickers/PendingCard';
import { useQuery } from '../../shared/queries/useQuery';
import { STEP_APPEARANCE } from '../recipe/describeStep';

type StepChoicesProps = { steps: RecipeStep[]; stepIndex: number; input: StepInput };

/** The choices that decide a stored step in one tap, above its form. */
export function StepChoices({ steps, stepIndex, input }: StepChoicesProps): ReactElement | null {
  const runAction = useRunAction();
  const { projectId, inputRevision } = input;
  const request = useMemo(
    () => ({ projectId, inputRevision, steps, stepIndex }),
    [projectId, inputRevision, steps, stepIndex],
  );
  const query = useQuery(stepChoicesQuery, request);
  const question = query.status === 'ready' ? query.value : null;
  if (query.status === 'ready' && !question?.choices.length) {
    return null;
  }

  return (
    <>
      <SectionHeading isFirst title={question?.prompt ?? 'Suggestions'} />
      {question ? (
        <Card>
          {question.choices.map(({ label, detail, step }) => (
            <ListRow
              key={label}
              icon={STEP_APPEARANCE[step.kind].icon}
              iconColor={step.kind === 'remove' ? 'regression' : 'accent'}
              title={label}
              subtitle={detail ?? undefined}
              accessibilityLabel={label}
              onPress={() => runAction(chooseStep({ projectId, stepIndex, step }))}
            />
          ))}
        </Card>
      ) : (
        <PendingCard query={query} label="Looking for choices" />
      )}
      <SectionHeading title="Or choose yourself" />
    </>
  );
}
