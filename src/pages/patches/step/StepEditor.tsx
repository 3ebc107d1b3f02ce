import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { Note } from '../../../Components/layout/Note';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { isUndecided } from '../../../engine/recipe/draft/isUndecided';
import type { RecipeStep } from '../../../engine/recipe/types';
import { stepFieldsQuery } from '../../../store/recipes/fieldQueries';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useGoBack } from '../../shared/frames/useGoBack';
import { useQuery } from '../../shared/queries/useQuery';
import { formatStepTitle, STEP_APPEARANCE } from '../recipe/describeStep';
import { DeleteStepButton } from './DeleteStepButton';
import { StepForm } from './forms/StepForm';
import { StepChoices } from './StepChoices';
import { StepEffect } from './StepEffect';
import { StepScope } from './StepScope';
import type { FormContext } from './types';
import { UnsavedStepBanner } from './UnsavedStepBanner';
import { useStepEditing } from './useStepEditing';
import { useStepInput } from './useStepInput';

/** `stepIndex` is null for a new step, whose `baseStep` is blank. */
type StepEditorProps = { steps: RecipeStep[]; stepIndex: number | null; baseStep: RecipeStep };

export function StepEditor({ steps, stepIndex, baseStep }: StepEditorProps): ReactElement {
  const closePage = useGoBack();
  const editing = useStepEditing(stepIndex, baseStep);
  const { step, hasField, problem, status, changeStep } = editing;
  const isNew = stepIndex === null;
  // A new step starts out incomplete, which is no error yet.
  const [showsProblem, setShowsProblem] = useState(!isNew);
  const earlierSteps = useMemo(() => steps.slice(0, stepIndex ?? undefined), [steps, stepIndex]);
  const input = useStepInput(earlierSteps, step.route ?? null);
  const context: FormContext = {
    input,
    fields: useQuery(stepFieldsQuery, input),
    hasField,
    getError: member => (showsProblem && problem?.member === member ? problem.message : null),
  };
  // The form of a map has a chooser for each undecided value.
  const hasChoices = !isNew && status === 'unchanged' && step.kind !== 'map' && isUndecided(step);

  async function finishEditing(): Promise<void> {
    setShowsProblem(true);
    if (problem === null && (status === 'unchanged' || (await editing.saveStep()))) {
      closePage();
    }
  }

  return (
    <DetailFrame
      title={hasField && !problem ? formatStepTitle(step) : STEP_APPEARANCE[step.kind].label}
      subtitle={isNew ? 'New step' : `Step ${stepIndex + 1} of ${steps.length}`}
      iconButtons={<DeleteStepButton stepIndex={stepIndex} editing={editing} />}
    >
      {/* An edit during a write would start from a step that is about to be replaced. */}
      <View style={[styles.body, status === 'saving' && styles.blocked]}>
        <PageScrollView>
          {hasChoices && input && <StepChoices steps={steps} stepIndex={stepIndex} input={input} />}
          <StepForm step={step} context={context} onChange={changeStep} />
          {hasField ? (
            <>
              <StepEffect earlierSteps={earlierSteps} step={problem ? null : step} />
              <StepScope step={step} context={context} onChange={changeStep} />
            </>
          ) : (
            <Note text={`${STEP_APPEARANCE[step.kind].description}.`} />
          )}
        </PageScrollView>
        {!isNew && status === 'unsaved' && (
          <UnsavedStepBanner editing={editing} onRetry={editing.saveStep} />
        )}
        <BottomActionBar>
          <Button label="Done" onPress={finishEditing} />
        </BottomActionBar>
      </View>
    </DetailFrame>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 }, blocked: { pointerEvents: 'none' } });
