import { getParentPointer, isWithin } from '../../pointer/splitPointer';
import { findStepProblem } from '../findStepProblem';
import type { RecipeStep } from '../types';
import { isUndecided } from './isUndecided';
import { mergeStep, omitExistingParts } from './mergeSteps';
import { proposeMemberSteps } from './propose/proposeMemberSteps';
import { proposeValueStep } from './propose/proposeValueStep';
import { listDestinationFields, listStepFields } from './stepFields';
import { EMPTY_SURVEY } from './survey/surveyPayloads';
import type { DraftCorpus, DraftFocus, Finding, Proposal, Trial } from './types';
import { planTrials, verifyTrials } from './verifyTrials';

/** Each round can uncover the failures below a renamed or converted value. */
const MAX_ROUND_COUNT = 6;

const MAX_DECIDED_COUNT = 80;
const MAX_UNDECIDED_COUNT = 20;

/** Within one depth: a set comes last, because a move could supply its member. */
const KIND_ORDER: RecipeStep['kind'][] = ['convert', 'date', 'map', 'move', 'set'];

/** `proposedSteps` are all that the focus called for, including those that `steps` already had. */
export type Draft = { steps: RecipeStep[]; proposedSteps: RecipeStep[] };

function listProposals(findings: Finding[], steps: RecipeStep[]): Proposal[] {
  return findings
    .flatMap(finding =>
      finding.kind === 'value' ? proposeValueStep(finding) : proposeMemberSteps(finding, steps),
    )
    .filter(({ step }) => findStepProblem(step) === null)
    .sort((left, right) => right.count - left.count);
}

function canChangeValues(step: RecipeStep): boolean {
  return step.kind === 'map' ? step.mappings.some(({ to }) => to !== null) : !isUndecided(step);
}

/** Deeper fields come first, because a step on their parent can change their pointers. */
function compareTrials({ step: left }: Trial, { step: right }: Trial): number {
  const getDepth = ({ field }: RecipeStep): number => field.split('/').length;
  return (
    getDepth(right) - getDepth(left) ||
    KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind)
  );
}

/**
 * Keeps the first of `trials` that the limits leave room for after `addedSteps`. A default waits for
 * a move that is left out, since that could supply its member.
 */
function limitTrials<Item extends Trial>(trials: Item[], addedSteps: RecipeStep[]): Item[] {
  const undecidedCount = addedSteps.filter(isUndecided).length;
  const decidedCount = addedSteps.length - undecidedCount;
  const kept = [
    ...trials
      .filter(({ step }) => !isUndecided(step))
      .slice(0, Math.max(MAX_DECIDED_COUNT - decidedCount, 0)),
    ...trials
      .filter(({ step }) => isUndecided(step))
      .slice(0, Math.max(MAX_UNDECIDED_COUNT - undecidedCount, 0)),
  ];
  const omittedMoves = trials.filter(trial => trial.step.kind === 'move' && !kept.includes(trial));
  return kept.filter(
    ({ step }) =>
      step.kind !== 'set' ||
      !omittedMoves.some(
        move => getParentPointer(move.step.field) === getParentPointer(step.field),
      ),
  );
}

/** Adds steps to `existingSteps` for what still fails after them: everything, or else `focus`. */
export async function draftSteps(
  corpus: DraftCorpus,
  existingSteps: RecipeStep[],
  initialFocus: DraftFocus | null,
): Promise<Draft> {
  let steps = existingSteps;
  let focus = initialFocus;
  let survey = EMPTY_SURVEY;
  const addedSteps: RecipeStep[] = [];
  const proposedSteps: RecipeStep[] = [];
  const isInFocus = ({ fields }: Proposal): boolean =>
    focus?.fields.some(focused => fields.some(field => isWithin(field, focused))) ?? true;

  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    survey = await corpus.runSurvey({ steps, focus, survey: { ...survey, findings: [] } });
    const proposals = listProposals(survey.findings, steps).filter(isInFocus);
    proposedSteps.push(...proposals.map(({ step }) => step));
    const newSteps = proposals.flatMap(({ step }) => omitExistingParts(steps, step) ?? []);
    const trials = limitTrials(planTrials(newSteps), addedSteps).sort(compareTrials);
    const verifiedSteps = await verifyTrials(corpus, steps, trials);
    steps = verifiedSteps.reduce(mergeStep, steps);
    addedSteps.push(...verifiedSteps);
    if (!verifiedSteps.some(canChangeValues)) {
      break;
    }
    focus &&= {
      ...focus,
      fields: focus.fields.concat(verifiedSteps.flatMap(listDestinationFields)),
    };
  }
  return { steps, proposedSteps };
}

/** Returns the index of the step that addresses `focus`, or -1. */
export function findFocusedStepIndex({ steps, proposedSteps }: Draft, focus: DraftFocus): number {
  const isOnRoute = ({ route }: RecipeStep): boolean =>
    route === undefined || route === focus.route;
  const proposedIndex = steps.findIndex(
    step =>
      isOnRoute(step) &&
      proposedSteps.some(({ kind, field }) => kind === step.kind && field === step.field),
  );
  // Nothing is proposed for a failure that the existing steps have fixed.
  return proposedIndex !== -1
    ? proposedIndex
    : steps.findIndex(
        step => isOnRoute(step) && listStepFields(step).some(field => focus.fields.includes(field)),
      );
}
