import type { IconName } from '../../Components/Icon';
import { formatCount } from '../../models/formatCount';
import type { PatchRun } from '../../models/patchRun';
import type { TargetState } from '../../store/patches/classifyTargets';
import type { Tone } from '../../theme/tones';

/** In display order: the states that need attention come first. */
export const TARGET_STATES: readonly TargetState[] = ['conflict', 'failed', 'applied', 'reverted'];

export const TARGET_APPEARANCE: Record<TargetState, { label: string; tone: Tone; icon: IconName }> =
  {
    applied: { label: 'Applied', tone: 'success', icon: 'check-circle' },
    failed: { label: 'Failed', tone: 'danger', icon: 'close-circle' },
    conflict: { label: 'Conflict', tone: 'warning', icon: 'alert' },
    reverted: { label: 'Reverted', tone: 'neutral', icon: 'undo-variant' },
  };

export const PARTLY_APPLIED_APPEARANCE = {
  label: 'Partly applied',
  tone: 'warning',
  icon: 'circle-half-full',
} as const;

/** Such a run has the status `failed`, although some payloads have its result. */
export function isPartlyApplied({ targetCounts }: PatchRun): boolean {
  return targetCounts.applied > 0 && targetCounts.failed > 0;
}

/** For example "Failed at index 0". The index is that of the operation in the patch. */
export function describeFailedIndex(verb: 'Fails' | 'Failed', failedIndex: number | null): string {
  return failedIndex === null ? verb : `${verb} at index ${failedIndex}`;
}

/** For example "235 applied, 38 failed". */
export function describeTargetCounts(
  counts: Record<'applied' | 'reverted' | 'failed', number>,
): string {
  return (['applied', 'reverted', 'failed'] as const)
    .filter(status => counts[status] > 0)
    .map(status => `${formatCount(counts[status])} ${status}`)
    .join(', ');
}
