import { formatQuantity } from '../../models/formatCount';
import { getPatchRunStatus, type PatchRun, type PatchTarget } from '../../models/patchRun';
import type { Outcome } from '../DryRun/OutcomeCard';
import { describeFailedIndex, TARGET_APPEARANCE } from './targetAppearance';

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
        message: 'Apply inverse restores the original text, byte for byte.',
      };
    case 'reverted':
      return {
        icon,
        tone,
        title: `Reverted ${patchedPayloads}`,
        message: 'The inverse restored every original fingerprint.',
      };
    case 'failed':
      return {
        icon,
        tone,
        title: describeFailedIndices(targets),
        message:
          applied === 0
            ? 'No payload was changed.'
            : `Applied to ${patchedPayloads}. Left ${formatQuantity(failed, 'payload')} unchanged.`,
      };
  }
}
