import { getOrInsert } from '../../engine/collections';
import type { StepOutcome, UndecidedValue } from '../../engine/recipe/types';
import type { RecipePreview, StepPreview } from '../../models/recipePreview';
import type { PayloadPreview } from '../../worker/recipeTasks';
import { DiscardCollector } from '../patches/DiscardCollector';

const MAX_LISTED_CAUSE_COUNT = 100;
const MAX_UNDECIDED_EXAMPLE_COUNT = 5;

function createStepPreview(): StepPreview {
  const undecided = { valueCount: 0, payloadIds: [], examples: [] };
  return {
    changedPayloadCount: 0,
    changedValueCount: 0,
    example: null,
    discardedExample: null,
    undecided,
  };
}

function addStepOutcome(step: StepPreview, payloadId: string, outcome: StepOutcome): void {
  step.changedPayloadCount += Number(outcome.changedCount > 0);
  step.changedValueCount += outcome.changedCount;
  step.example ??= outcome.example && { ...outcome.example, payloadId };
  step.discardedExample ??= outcome.discardedExample;
  if (outcome.undecidedCount > 0) {
    step.undecided.valueCount += outcome.undecidedCount;
    step.undecided.payloadIds.push(payloadId);
  }
}

function addUndecidedExample(step: StepPreview, payloadId: string, value: UndecidedValue): void {
  const { examples } = step.undecided;
  const isListed = examples.some(example => example.valueText === value.valueText);
  if (!isListed && examples.length < MAX_UNDECIDED_EXAMPLE_COUNT) {
    examples.push({ ...value, payloadId });
  }
}

/** Sums the previews of single payloads. */
export class PreviewCollector {
  private readonly totals: Omit<
    RecipePreview,
    'isCandidateEmpty' | 'causes' | 'causeCount' | 'discarded'
  >;
  private readonly discardCollector = new DiscardCollector();
  private readonly payloadIdsByCause = new Map<string, string[]>();

  constructor(stepCount: number) {
    this.totals = {
      targetCount: 0,
      changedCount: 0,
      passingBeforeCount: 0,
      passingAfterCount: 0,
      failingPayloadIds: [],
      newlyFailingPayloadIds: [],
      uncheckedPayloadIds: [],
      undecidedPayloadIds: [],
      failures: [],
      steps: Array.from({ length: stepCount }, createStepPreview),
    };
  }

  addPayload(payloadId: string, { validity, encodedCauses, result }: PayloadPreview): void {
    this.totals.targetCount += 1;
    this.addValidity(payloadId, validity);
    this.addResult(payloadId, result);
    if (result.ok && result.undecided.length > 0) {
      this.totals.undecidedPayloadIds.push(payloadId);
      return;
    }
    for (const cause of encodedCauses) {
      getOrInsert(this.payloadIdsByCause, cause, () => []).push(payloadId);
    }
  }

  getPreview(): Omit<RecipePreview, 'isCandidateEmpty'> {
    const causes = Array.from(this.payloadIdsByCause)
      .sort(([, leftIds], [, rightIds]) => rightIds.length - leftIds.length)
      .slice(0, MAX_LISTED_CAUSE_COUNT)
      .map(([cause, payloadIds]) => ({ ...JSON.parse(cause), payloadIds }));
    const discarded = this.discardCollector.getSummary();
    return { ...this.totals, discarded, causes, causeCount: this.payloadIdsByCause.size };
  }

  private addValidity(payloadId: string, validity: PayloadPreview['validity']): void {
    const { totals } = this;
    if (validity === null) {
      totals.uncheckedPayloadIds.push(payloadId);
      return;
    }
    totals.passingBeforeCount += Number(validity.before);
    totals.passingAfterCount += Number(validity.after);
    if (!validity.after) {
      totals.failingPayloadIds.push(payloadId);
    }
    if (validity.before && !validity.after) {
      totals.newlyFailingPayloadIds.push(payloadId);
    }
  }

  private addResult(payloadId: string, result: PayloadPreview['result']): void {
    const { totals } = this;
    if (!result.ok) {
      totals.failures.push({ payloadId, stepIndex: result.failedIndex, message: result.message });
      return;
    }
    totals.changedCount += Number(result.isChanged);
    result.steps.forEach((outcome, index) =>
      addStepOutcome(totals.steps[index], payloadId, outcome),
    );
    for (const value of result.undecided) {
      addUndecidedExample(totals.steps[value.stepIndex], payloadId, value);
    }
    this.discardCollector.addPayload(payloadId, result);
  }
}
