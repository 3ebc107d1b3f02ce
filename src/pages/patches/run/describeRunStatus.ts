import { formatCount, formatQuantity } from '../../../models/formatCount';
import {
  countChangedTargets,
  getPatchRunStatus,
  type ClassifiedTarget,
  type PatchRun,
} from '../../../models/patchRun';
import { describeFailedIndex, getRunKind, type SourceKind } from '../common/describeSource';
import type { PatchStatusSummary } from '../common/PatchStatusCard';
import {
  describeTargetCounts,
  isPartlyApplied,
  PARTLY_APPLIED_APPEARANCE,
  RUN_APPEARANCE,
} from '../common/targetAppearance';

function describeFailedIndices(kind: SourceKind, entries: ClassifiedTarget[]): string {
  const indices = entries.flatMap(({ state, target }) =>
    state === 'failed' && target.failedIndex !== null ? [target.failedIndex] : [],
  );
  const distinctIndices = Array.from(new Set(indices)).sort((left, right) => left - right);
  if (distinctIndices.length <= 1) {
    return describeFailedIndex('Failed', kind, distinctIndices[0] ?? null);
  }
  return kind === 'patch'
    ? `Failed at indices ${distinctIndices.join(', ')}`
    : `Failed at steps ${distinctIndices.map(index => index + 1).join(', ')}`;
}

/** For example "3 payloads" or "2 of 3 payloads". */
function formatShare(count: number, totalCount: number): string {
  const total = formatQuantity(totalCount, 'payload');
  return count === totalCount ? total : `${formatCount(count)} of ${total}`;
}

/** Describes the targets as they are now, not as the run left them. */
export function describeRunStatus(run: PatchRun, entries: ClassifiedTarget[]): PatchStatusSummary {
  const status = getPatchRunStatus(run);
  const { icon, tone } = RUN_APPEARANCE[status];
  const kind = getRunKind(run);
  const { applied, reverted, undecided } = run.targetCounts;
  const undecidedNote = `${formatQuantity(undecided, 'payload')} with an undecided value stayed unchanged.`;
  const changedCount = countChangedTargets(run);
  const counts = `${describeTargetCounts(run)}.`;
  switch (status) {
    case 'applied': {
      const title = `Applied to ${formatShare(applied, entries.length)}`;
      const message = 'The inverse restores the exact original text.';
      return {
        icon,
        tone,
        title,
        message: undecided > 0 ? `${undecidedNote} ${message}` : message,
      };
    }
    case 'reverted': {
      const title = `Reverted ${formatQuantity(reverted, 'payload')}`;
      return { icon, tone, title, message: 'Each has its original fingerprint again.' };
    }
    case 'partlyReverted': {
      const title = `Reverted ${formatShare(reverted, changedCount)}`;
      return { icon, tone, title, message: counts };
    }
    case 'conflict':
      return { icon, tone, title: 'Changed since this run', message: counts };
    case 'unchanged':
      return { icon, tone, title: 'Nothing changed', message: `The ${kind} made no difference.` };
    case 'undecided':
      return { icon, tone, title: 'Nothing changed', message: undecidedNote };
    case 'failed': {
      const failure = describeFailedIndices(kind, entries);
      if (!isPartlyApplied(run)) {
        const message = changedCount > 0 ? counts : 'No payload was changed.';
        return { icon, tone, title: failure, message };
      }
      const { label, ...appearance } = PARTLY_APPLIED_APPEARANCE;
      return { ...appearance, title: `${label}, ${failure.toLowerCase()}`, message: counts };
    }
  }
}
