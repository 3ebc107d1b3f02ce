import type { Cause } from '../engine/causes/types';
import type { LocatedValue } from '../engine/patch/types';
import type { StepExample, UndecidedValue } from '../engine/recipe/types';

/** `examples` are the first few of `count` values, which belong to `payloadCount` payloads. */
export type DiscardSummary = {
  count: number;
  payloadCount: number;
  examples: (LocatedValue & { payloadId: string })[];
};

export type StepPreview = {
  /** Includes the payloads that stay unchanged because they have an undecided value. */
  changedPayloadCount: number;
  changedValueCount: number;
  example: (StepExample & { payloadId: string }) | null;
  discardedExample: LocatedValue | null;
  undecided: {
    valueCount: number;
    payloadIds: string[];
    /** The first few distinct values. */
    examples: (UndecidedValue & { payloadId: string })[];
  };
};

/** What a recipe would do to its targets. Each list of IDs is in corpus order. */
export type RecipePreview = {
  /** True when the candidate accepts any JSON. Every target is then unchecked. */
  isCandidateEmpty: boolean;
  /** The sum of `passingAfterCount`, `failingPayloadIds` and `uncheckedPayloadIds`. */
  targetCount: number;
  changedCount: number;
  /** These two count the payloads that pass the candidate. */
  passingBeforeCount: number;
  passingAfterCount: number;
  failingPayloadIds: string[];
  /** Those of `failingPayloadIds` that pass the candidate today. */
  newlyFailingPayloadIds: string[];
  /** Each has no operation, an empty candidate, or a side or an operation that fails closed. */
  uncheckedPayloadIds: string[];
  /** They stay unchanged. */
  undecidedPayloadIds: string[];
  /** The payloads that the recipe cannot run on, as when the result would break a limit. */
  failures: { payloadId: string; stepIndex: number | null; message: string }[];
  /**
   * The most frequent of the `causeCount` causes that the recipe leaves. Those of a payload with
   * an undecided value are left out, since it is listed under that value's step.
   */
  causes: (Cause & { payloadIds: string[] })[];
  causeCount: number;
  /** By step index. */
  steps: StepPreview[];
  discarded: DiscardSummary;
};
