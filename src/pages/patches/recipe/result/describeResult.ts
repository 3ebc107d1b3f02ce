import { formatCount, formatQuantity } from '../../../../models/formatCount';
import type { RecipePreview } from '../../../../models/recipePreview';
import type { RecipeOutcome } from './useLiveResult';

type ResultDescription = { headline: string; detail: string | null };

export function countCheckedPayloads(preview: RecipePreview): number {
  return preview.targetCount - preview.uncheckedPayloadIds.length;
}

function describePassingToday(count: number): string {
  if (count === 0) {
    return 'None passes today.';
  }
  return `${formatCount(count)} ${count === 1 ? 'passes' : 'pass'} today.`;
}

function describeChanges(count: number): string {
  return count === 0
    ? 'The steps change no payload.'
    : `${formatQuantity(count, 'payload')} would change.`;
}

/** Null unless the result covers only a part of the corpus. */
export function describeOtherPayloads(
  { targetCount }: RecipePreview,
  payloadCount: number,
): string | null {
  const count = payloadCount - targetCount;
  if (targetCount === 0 || count <= 0) {
    return null;
  }
  return `${formatQuantity(count, 'other payload')} ${count === 1 ? 'is' : 'are'} not among the targets.`;
}

/** A pass count covers only the payloads that the candidate could check. */
export function describeResult({ steps, preview }: RecipeOutcome): ResultDescription {
  const { targetCount, changedCount, passingBeforeCount, passingAfterCount, discarded } = preview;
  if (targetCount === 0) {
    return { headline: 'No targets chosen', detail: 'Choose payloads to see the result.' };
  }
  const checkedCount = countCheckedPayloads(preview);
  const changes = steps.length === 0 ? null : describeChanges(changedCount);
  if (checkedCount === 0) {
    return { headline: 'Not checked against the candidate', detail: changes };
  }
  const scope = checkedCount < targetCount ? ' checked' : '';
  const share = `${formatCount(passingAfterCount)} of ${formatCount(checkedCount)}${scope}`;
  if (changedCount === 0) {
    const verb = passingAfterCount === 1 ? 'passes' : 'pass';
    const hasUndecided = preview.undecidedPayloadIds.length > 0;
    return {
      headline: `${share} ${verb} the candidate`,
      detail: hasUndecided ? 'No payload changes until you decide.' : changes,
    };
  }
  const discardNote = discarded.count === 0 ? ' No value is discarded.' : '';
  return {
    headline: `${share} would pass the candidate`,
    detail: describePassingToday(passingBeforeCount) + discardNote,
  };
}
