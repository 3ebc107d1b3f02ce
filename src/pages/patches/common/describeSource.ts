import { formatLongPointer } from '../../../Components/formatters/formatLongPointer';
import { formatQuantity } from '../../../models/formatCount';
import type { PatchRun, UndecidedSummary } from '../../../models/patchRun';
import type { PatchSource } from '../../../store/state/patchTypes';

/** What a dry run or a run applies, as the screens call it. */
export type SourceKind = 'patch' | 'recipe';

export function getSourceKind(source: PatchSource): SourceKind {
  return 'recipe' in source ? 'recipe' : 'patch';
}

export function getRunKind(run: PatchRun): SourceKind {
  return run.recipeName === null ? 'patch' : 'recipe';
}

/** "index 0" or "step 1": operations are counted as RFC 6902 tools count them, and steps from 1. */
export function formatPosition(kind: SourceKind, index: number): string {
  return kind === 'patch' ? `index ${index}` : `step ${index + 1}`;
}

/** For example "Failed at index 0". */
export function describeFailedIndex(
  verb: 'Fails' | 'Failed',
  kind: SourceKind,
  failedIndex: number | null,
): string {
  return failedIndex === null ? verb : `${verb} at ${formatPosition(kind, failedIndex)}`;
}

export function describeUndecidedValue({ pointer, reason, valueCount }: UndecidedSummary): string {
  const description = `${formatLongPointer(pointer)} · ${reason}`;
  return valueCount > 1
    ? `${description} (and ${formatQuantity(valueCount - 1, 'more value')})`
    : description;
}
