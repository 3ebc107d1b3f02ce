import type { FieldPointer, RecipeStep } from '../../types';
import { draftSteps } from '../draftSteps';
import { isUndecided } from '../isUndecided';
import { proposeMemberSteps } from '../propose/proposeMemberSteps';
import { includesScope, listDestinationFields, listStepFields } from '../stepFields';
import type { DraftCorpus } from '../types';
import { surveyStep } from './surveyStep';

/** The fields of all the members that the question at `stepIndex` stands for. */
async function listQuestionFields(
  corpus: DraftCorpus,
  steps: RecipeStep[],
  stepIndex: number,
): Promise<FieldPointer[]> {
  const findings = await surveyStep(corpus, steps, stepIndex);
  return findings
    .flatMap(finding => (finding.kind === 'object' ? proposeMemberSteps(finding, steps) : []))
    .filter(({ step }) => step.field === steps[stepIndex].field)
    .flatMap(({ fields }) => fields);
}

/** Also drops the other questions that `step` answers, and puts it ahead of its fields' defaults. */
function replaceMemberStep(steps: RecipeStep[], stepIndex: number, step: RecipeStep): RecipeStep[] {
  const isSetStep = (other: RecipeStep, fields: FieldPointer[]): boolean =>
    other.kind === 'set' && fields.includes(other.field) && includesScope(step, other);
  const isAnswered = (other: RecipeStep): boolean =>
    isUndecided(other) &&
    (other.kind === 'move' || other.kind === 'set') &&
    includesScope(step, other) &&
    listStepFields(step).includes(other.field);
  const otherSteps = steps.filter((other, index) => index === stepIndex || !isAnswered(other));
  const question = steps[stepIndex];
  const isRepeated =
    step.kind === 'set' &&
    otherSteps.some(other => other !== question && isSetStep(other, [step.field]));
  const successor = otherSteps.find(
    other => other === question || isSetStep(other, listDestinationFields(step)),
  );
  return otherSteps
    .flatMap(other => (other === successor && !isRepeated ? [step, other] : [other]))
    .filter(other => other !== question);
}

/** Replaces the undecided step at `stepIndex` with `step`, and drafts the steps that follow from it. */
export async function applyChoice(
  corpus: DraftCorpus,
  steps: RecipeStep[],
  stepIndex: number,
  step: RecipeStep,
): Promise<RecipeStep[]> {
  if (step.kind === 'date') {
    return steps.map((other, index) => (index === stepIndex ? step : other));
  }
  const fields = listStepFields(step).concat(await listQuestionFields(corpus, steps, stepIndex));
  const newSteps = replaceMemberStep(steps, stepIndex, step);
  return (await draftSteps(corpus, newSteps, { fields, route: step.route })).steps;
}
