import { getLastToken } from '../../../pointer/splitPointer';
import { findStepProblem } from '../../findStepProblem';
import type { RecipeStep } from '../../types';
import { isUndecided } from '../isUndecided';
import { getScope } from '../stepFields';
import type { DraftCorpus, Finding, StepQuestion } from '../types';
import { quoteFieldName } from './formatChoiceText';
import { listDateChoices } from './listDateChoices';
import { createRemovalChoice, listSourceChoices, listTargetChoices } from './memberChoices';
import { surveyStep } from './surveyStep';

function buildStepQuestion(
  step: RecipeStep,
  steps: RecipeStep[],
  findings: Finding[],
): StepQuestion {
  if (step.kind === 'date') {
    const groups = findings.flatMap(finding =>
      finding.kind === 'value' ? finding.dateGroups : [],
    );
    return { prompt: 'How are these dates written?', choices: listDateChoices(step, groups) };
  }
  const finding = findings.find(other => other.kind === 'object');
  const hasName = ({ name }: { name: string }): boolean => name === getLastToken(step.field);
  if (step.kind === 'set') {
    const target = finding?.targets.find(hasName);
    return {
      prompt: `Where does ${quoteFieldName(step.field)} get its value?`,
      choices: finding && target ? listTargetChoices(finding, steps, target) : [],
    };
  }
  const source = finding?.sources.find(hasName);
  return {
    prompt: `What becomes of ${quoteFieldName(step.field)}?`,
    choices:
      finding && source
        ? listSourceChoices(finding, steps, source)
        : [createRemovalChoice(step.field)],
  };
}

/** Returns null unless the step at `stepIndex` is undecided. A map is decided in its form. */
export async function createQuestion(
  corpus: DraftCorpus,
  steps: RecipeStep[],
  stepIndex: number,
): Promise<StepQuestion | null> {
  const step: RecipeStep | undefined = steps[stepIndex];
  if (step === undefined || step.kind === 'map' || !isUndecided(step)) {
    return null;
  }
  const { prompt, choices } = buildStepQuestion(
    step,
    steps,
    await surveyStep(corpus, steps, stepIndex),
  );
  return {
    prompt,
    choices: choices
      .map(choice => ({ ...choice, step: { ...choice.step, ...getScope(step) } }))
      .filter(choice => findStepProblem(choice.step) === null),
  };
}
