import { capitalize } from '../../../engine/text/capitalize';
import { formatFingerprintPrefix } from '../../../models/formatFingerprint';
import type { ClassifiedTarget } from '../../../models/patchRun';
import { describeUndecidedValue, formatPosition, type SourceKind } from '../common/describeSource';

export function describeTarget(
  kind: SourceKind,
  { state, target, currentSha }: ClassifiedTarget,
): string {
  if (state === 'failed') {
    const { failedIndex, message } = target;
    return failedIndex === null
      ? message
      : `${capitalize(formatPosition(kind, failedIndex))} · ${message}`;
  }
  if (target.undecided) {
    return `Step ${target.undecided.stepIndex + 1} · ${describeUndecidedValue(target.undecided)}`;
  }
  if (state === 'conflict') {
    return currentSha === null ? 'Deleted since this run' : 'Changed since this run';
  }
  const [before, after] = [target.beforeSha, target.afterSha].map(formatFingerprintPrefix);
  if (state === 'unchanged') {
    return before;
  }
  return state === 'applied' ? `${before} → ${after}` : `${after} → ${before}`;
}
