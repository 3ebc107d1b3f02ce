import { appendToken } from '../../../pointer/formatPointer';
import type { RecipeStep } from '../../types';
import { includesScope } from '../stepFields';
import { EMPTY_SURVEY } from '../survey/surveyPayloads';
import type { DraftCorpus, Finding, Survey } from '../types';

/** Choices are only suggestions, so they need no more failures than this. */
const SUFFICIENT_FAILURE_COUNT = 50;

function isAboutStep(finding: Finding, step: RecipeStep): boolean {
  if (finding.kind === 'value') {
    return finding.field === step.field;
  }
  const members = step.kind === 'set' ? finding.targets : finding.sources;
  return members.some(({ name }) => appendToken(finding.field, name) === step.field);
}

/** Lists what fails at the field of the step at `stepIndex`, after the steps before it. */
export async function surveyStep(
  corpus: DraftCorpus,
  steps: RecipeStep[],
  stepIndex: number,
): Promise<Finding[]> {
  const step = steps[stepIndex];
  const listFindings = ({ findings }: Survey): Finding[] =>
    findings.filter(finding => includesScope(step, finding.scope) && isAboutStep(finding, step));
  const focus = { fields: [step.field], route: step.route };
  const survey = await corpus.runSurvey(
    { steps: steps.slice(0, stepIndex), focus, survey: EMPTY_SURVEY },
    partialSurvey =>
      listFindings(partialSurvey).some(finding => finding.count >= SUFFICIENT_FAILURE_COUNT),
  );
  return listFindings(survey);
}
