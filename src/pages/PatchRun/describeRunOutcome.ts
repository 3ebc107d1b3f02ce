import { formatQuantity } from '../../models/formatCount';
import { getPatchRunStatus, type PatchRun, type PatchTarget } from '../../models/patchRun';
import type { Outcome } from '../DryRun/OutcomeCard';
import {
  describeFailedIndex,
  isPartlyApplied,
  PARTLY_APPLIED_APPEARANCE,
  TARGET_APPEARANCE,
} from './targetAppearance';

function describeFailedIndices(targets: PatchTarget[]): string {
  const indices = targets.flatMap(target =>
    target.status === 'failed' && target.failedIndex !== null ? [target.failedIndex] : [],
  );
  const distinctIndices = Array.from(new Set(indices)).sort((left, right) => left - right);
  return distinctIndices.length > 1
    ? `Failed at indices ${distinctIndices.join(', ')}`
    : describeFailedIndex('Failed', distinctIndices[0] ?? null);
}

export function describeRunOutcome(run: PatchRun, targets: PatchTarget[]): Outcome {
  const status = getPatchRunStatus(run);
  const { icon, tone } = TARGET_APPEARANCE[status];
  const { applied, failed, reverted } = run.targetCounts;
  const patchedPayloads = formatQuantity(applied + reverted, 'payload');
  switch (status) {
    case 'applied':
      return {
        icon,
        tone,
        title: `Applied to ${patchedPayloads}`,
        message: 'The inverse restores the exact original text.',
      };
    case 'reverted':
      return {
        icon,
        tone,
        title: `Reverted ${patchedPayloads}`,
        message: 'The inverse restored every original fingerprint.',
      };
    case 'failed': {
      const failure = describeFailedIndices(targets);
      return isPartlyApplied(run)
        ? {
            icon: PARTLY_APPLIED_APPEARANCE.icon,
            tone: PARTLY_APPLIED_APPEARANCE.tone,
            title: `${PARTLY_APPLIED_APPEARANCE.label}, ${failure.toLowerCase()}`,
            message: `Applied to ${patchedPayloads}. Left ${formatQuantity(failed, 'payload')} unchanged.`,
          }
        : { icon, tone, title: failure, message: 'No payload was changed.' };
    }
  }
}
