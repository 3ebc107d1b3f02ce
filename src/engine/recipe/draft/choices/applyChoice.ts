import type { FieldPointer, RecipeStep } from '../../types';
import { draftSteps } from '../draftSteps';
import { isUndecided } from '../isUndecided';
import { omitKnownMappings } from '../mergeSteps';
import { proposeMemberSteps } from '../propose/proposeMemberSteps';
import { includesScope, listDestinationFields, listStepFields } from '../stepFields';
import type { DraftCorpus } from '../types';
import { surveyStep } from './surveyStep';

type MapStep = Extract<RecipeStep, { kind: 'map' }>;

/**
 * Maps a newly chosen value to itself if the corpus already has it, which makes the dry run count
 * the values that are merged into it as discarded.
 */
async function markMergedValue(
  corpus: DraftCorpus,
  earlierSteps: RecipeStep[],
  undecidedStep: MapStep,
  step: MapStep,
): Promise<MapStep> {
  const index = undecidedStep.mappings.findIndex(mapping => mapping.to === null);
  const to = step.mappings[index]?.to ?? null;
  if (to === null || omitKnownMappings([{ from: to, to }], step.mappings).length === 0) {
    return step;
  }
  const probe = { ...step, mappings: [{ from: to, to: null }] };
  const trials = [{ step: probe, scopes: [] }];
  const [{ hasMatch }] = await corpus.runTrials({ steps: earlierSteps, trials });
  return hasMatch ? { ...step, mappings: [...step.mappings, { from: to, to }] } : step;
}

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
  const undecidedStep = steps[stepIndex];
  if (step.kind === 'map' || step.kind === 'date') {
    const replacement =
      step.kind === 'map' && undecidedStep.kind === 'map'
        ? await markMergedValue(corpus, steps.slice(0, stepIndex), undecidedStep, step)
        : step;
    return steps.map(other => (other === undecidedStep ? replacement : other));
  }
  const fields = listStepFields(step).concat(await listQuestionFields(corpus, steps, stepIndex));
  const newSteps = replaceMemberStep(steps, stepIndex, step);
  return (await draftSteps(corpus, newSteps, { fields, route: step.route })).steps;
}
