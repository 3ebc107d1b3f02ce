import type { DiscardedValues, LocatedValue, PatchFailure, PatchSuccess } from '../patch/types';

/** A JSON Pointer in which `*` stands for every item of an array. */
export type FieldPointer = string;

/** One JSON value as compact text, which keeps numbers exact and can leave the worker. */
export type ValueText = string;

/** `single` takes the only item out of an array. */
export type ConversionTarget = 'string' | 'number' | 'integer' | 'boolean' | 'array' | 'single';

export type ValueMapping = { from: ValueText; to: ValueText | null };

/** What a step does. A null member is undecided, and a payload that needs it stays unchanged. */
export type StepAction =
  | { kind: 'move'; field: FieldPointer; to: FieldPointer | null }
  | { kind: 'convert'; field: FieldPointer; to: ConversionTarget }
  | { kind: 'map'; field: FieldPointer; mappings: ValueMapping[] }
  | { kind: 'split'; field: FieldPointer; separator: string; into: FieldPointer[] }
  /** `field` is the destination. */
  | { kind: 'join'; field: FieldPointer; separator: string; from: FieldPointer[] }
  /** `from` and `to` are date formats: see `COMMON_DATE_FORMATS`. */
  | { kind: 'date'; field: FieldPointer; from: string | null; to: string }
  | { kind: 'set'; field: FieldPointer; value: ValueText | null }
  | { kind: 'remove'; field: FieldPointer };

/** The wildcards of `field` take the indices of the step's own field, in order. */
export type StepCondition = { field: FieldPointer; equals: ValueText };

export type RecipeStep = StepAction & {
  /** Limits the step to the items or objects that meet it. */
  where?: StepCondition;
  /** Limits the step to the payloads of one body of an API, such as `POST /orders request`. */
  route?: string;
};

export type Recipe = { name: string; steps: RecipeStep[] };

/** A value that a step cannot change without a guess or a loss. `reason` is text for users. */
export type UndecidedValue = {
  stepIndex: number;
  pointer: string;
  /** Clipped for display. Null where the value is missing. */
  valueText: string | null;
  reason: string;
};

/** `before` is empty for a member that was set, and `after` for a value that was removed. */
export type StepExample = { before: LocatedValue[]; after: LocatedValue[] };

/** What one step does to one payload, or would do if no value of the payload were undecided. */
export type StepOutcome = {
  changedCount: number;
  undecidedCount: number;
  /** The first change. */
  example: StepExample | null;
  /** The first value that counts as discarded in this payload alone. */
  discardedExample: LocatedValue | null;
};

/**
 * How one payload uses the `to` of a mapping. One payload cannot tell whether `mapped` is lost:
 * it is when `isPresent` is true in any payload.
 */
export type MappingTarget = {
  /** Identifies the step and the value across payloads. */
  key: string;
  /** True when the payload has the value before the step, and keeps it. */
  isPresent: boolean;
  /** The values that become it, unless they already count as discarded. */
  mapped: DiscardedValues;
};

/** The `index` of an operation record is that of its step. */
export type RecipeSuccess = PatchSuccess & {
  /** By step index. */
  steps: StepOutcome[];
  /** The first few of each step. Unless it is empty, the patch is empty. */
  undecided: UndecidedValue[];
  mappingTargets: MappingTarget[];
};

export type RecipeResult = RecipeSuccess | PatchFailure;

export type RecipePreviewResult =
  Omit<RecipeSuccess, 'plainPatchText' | 'inversePatchText' | 'operations'> | PatchFailure;

/** What a step makes of one value. `reason` is text for users. */
export type ValueChange =
  | { kind: 'unchanged' }
  | { kind: 'changed'; valueText: ValueText; isLossy: boolean }
  | { kind: 'undecided'; reason: string };
