import type { IconName } from '../../../Components/primitives/Icon';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { PatchRun, PatchRunStatus, TargetState } from '../../../models/patchRun';
import type { Tone } from '../../../theme/tones';

/** In display order: the states that need attention come first. */
export const TARGET_STATES: readonly TargetState[] = [
  'conflict',
  'failed',
  'undecided',
  'applied',
  'reverted',
  'unchanged',
];

type Appearance = { label: string; tone: Tone; icon: IconName };

export const TARGET_APPEARANCE: Record<TargetState, Appearance> = {
  applied: { label: 'Applied', tone: 'success', icon: 'check-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close-circle' },
  conflict: { label: 'Conflict', tone: 'warning', icon: 'alert' },
  undecided: { label: 'Undecided', tone: 'warning', icon: 'help-circle' },
  reverted: { label: 'Reverted', tone: 'neutral', icon: 'undo-variant' },
  unchanged: { label: 'No change', tone: 'neutral', icon: 'equal' },
};

export const RUN_APPEARANCE: Record<PatchRunStatus, Appearance> = {
  ...TARGET_APPEARANCE,
  partlyReverted: { label: 'Partly reverted', tone: 'warning', icon: 'undo-variant' },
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

/** For example "235 applied, 2 conflicts, 38 failed". */
export function describeTargetCounts({ targetCounts }: PatchRun): string {
  return (['applied', 'reverted', 'conflict', 'unchanged', 'undecided', 'failed'] as const)
    .filter(state => targetCounts[state] > 0)
    .map(state =>
      state === 'conflict'
        ? formatQuantity(targetCounts[state], 'conflict')
        : `${formatCount(targetCounts[state])} ${state}`,
    )
    .join(', ');
}
