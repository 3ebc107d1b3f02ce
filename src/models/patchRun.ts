import type { UndecidedValue } from '../engine/recipe/types';

/**
 * Follows from the payload's current fingerprint: `applied` equals the run's result, `reverted`
 * the original, and `conflict` neither. The run did not change a target with another state.
 */
export type TargetState =
  'applied' | 'reverted' | 'conflict' | 'unchanged' | 'undecided' | 'failed';

export type PatchRunStatus = TargetState | 'partlyReverted';

/** Both fingerprints of a target from a package that records none. No payload has it. */
export const UNKNOWN_SHA = '0'.repeat(64);

export type PatchRun = {
  id: string;
  /** The content that holds the patch as the user wrote it, or the file of the recipe. */
  patchSha: string;
  expandsWildcards: boolean;
  /** Null for a JSON Patch. */
  recipeName: string | null;
  appliedAt: string;
  targetCounts: Record<TargetState, number>;
};

/** The first of a payload's `valueCount` undecided values. */
export type UndecidedSummary = UndecidedValue & { valueCount: number };

type PatchTargetIdentity = { payloadId: string; fileName: string; beforeSha: string };

export type ChangedPatchTarget = PatchTargetIdentity & {
  /** What a package carries. Only a target with UNKNOWN_SHA takes its state from it. */
  status: 'applied' | 'reverted';
  afterSha: string;
  /** The content that holds the plain RFC 6902 patch of this payload, with wildcards expanded. */
  patchSha: string;
  /** The content that holds the inverse patch. */
  inverseSha: string;
  /** The content that holds the JSON array of operation records, with their pre-states. */
  operationsSha: string;
  /** Present where a recipe left the payload unchanged for that reason. The patch is then empty. */
  undecided?: UndecidedSummary;
};

export type FailedPatchTarget = PatchTargetIdentity & {
  status: 'failed';
  failedIndex: number | null;
  message: string;
};

export type PatchTarget = ChangedPatchTarget | FailedPatchTarget;

/** `currentSha` is the payload's fingerprint, or null once the payload has been deleted. */
export type ClassifiedTarget = { currentSha: string | null } & (
  | { state: Exclude<TargetState, 'failed'>; target: ChangedPatchTarget }
  | { state: 'failed'; target: FailedPatchTarget }
);

/** Unlike the state `applied`, this includes a target that the patch made no difference to. */
export function hasRunResult({ state, currentSha, target }: ClassifiedTarget): boolean {
  return state !== 'failed' && state !== 'undecided' && currentSha === target.afterSha;
}

/** Counts the targets that the run changed, whatever their state is now. */
export function countChangedTargets({ targetCounts }: PatchRun): number {
  return targetCounts.applied + targetCounts.reverted + targetCounts.conflict;
}

/** A run is reverted once every target that it changed is, even if other targets failed. */
export function getPatchRunStatus(run: PatchRun): PatchRunStatus {
  const { applied, reverted, conflict, undecided, failed } = run.targetCounts;
  if (reverted > 0 && reverted === countChangedTargets(run)) {
    return 'reverted';
  }
  if (failed > 0) {
    return 'failed';
  }
  if (reverted > 0) {
    return 'partlyReverted';
  }
  if (applied > 0) {
    return 'applied';
  }
  if (conflict > 0) {
    return 'conflict';
  }
  return undecided > 0 ? 'undecided' : 'unchanged';
}
