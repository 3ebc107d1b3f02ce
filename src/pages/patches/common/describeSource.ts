import { formatLongPointer } from '../../../Components/formatters/formatLongPointer';
import { removeLineBreaks } from '../../../Components/formatters/removeLineBreaks';
import { clipText } from '../../../engine/text/clipText';
import { formatCount } from '../../../models/formatCount';
import type { PatchRun, UndecidedSummary } from '../../../models/patchRun';
import type { PatchSource } from '../../../store/state/patchTypes';

const MAX_VALUE_LENGTH = 40;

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

/** For example `/id is "007" · It cannot become a whole number and convert back.` */
export function describeUndecidedValue(summary: UndecidedSummary): string {
  const { pointer, valueText, reason, valueCount } = summary;
  const value =
    valueText === null ? '' : ` is ${clipText(removeLineBreaks(valueText), MAX_VALUE_LENGTH)}`;
  const others = valueCount > 1 ? `, and ${formatCount(valueCount - 1)} more` : '';
  return `${formatLongPointer(pointer)}${value}${others} · ${reason}`;
}
