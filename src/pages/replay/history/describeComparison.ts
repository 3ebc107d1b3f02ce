import { joinWithAnd } from '../../../engine/text/joinWithAnd';
import type { RunComparison } from '../../../models/compareRuns';
import { formatCount, formatQuantity } from '../../../models/formatCount';

/** A phrase, and whether it applies. */
type Phrase = [isMet: boolean, text: string];

function filterPhrases(phrases: Phrase[]): string[] {
  return phrases.filter(([isMet]) => isMet).map(([, text]) => text);
}

/** For example "2 payloads added and 1 edited". Empty when the corpus is the same. */
function describeCorpus({ corpus }: RunComparison): string {
  const parts = Object.entries(corpus)
    .filter(([, count]) => count > 0)
    .map(
      ([verb, count], index) =>
        `${index === 0 ? formatQuantity(count, 'payload') : formatCount(count)} ${verb}`,
    );
  return parts.length === 0 ? '' : joinWithAnd(parts);
}

const BASELINE_PHRASES = {
  promoted: 'the candidate became the baseline',
  changed: 'the baseline changed',
};

/** For example "2 new breaking changes, 1 gone". Empty when both counts are 0. */
function describeBreakingChanges(addedCount: number, removedCount: number): string {
  if (addedCount === 0) {
    return removedCount === 0 ? '' : `${formatQuantity(removedCount, 'breaking change')} gone`;
  }
  const suffix = removedCount === 0 ? '' : `, ${formatCount(removedCount)} gone`;
  return formatQuantity(addedCount, 'new breaking change') + suffix;
}

/** What a reader of the fixed and new counts must know too, the most important first. */
export function listComparisonNotes(comparison: RunComparison): string[] {
  const { baseline, breakingChanges, unfixedRegressions } = comparison;
  // Every finding ends with a promotion, so the ones that are gone are no news.
  const isPromoted = baseline === 'promoted';
  const unfixedCount = isPromoted ? 0 : unfixedRegressions.length;
  const changeText = describeBreakingChanges(
    breakingChanges?.added.length ?? 0,
    isPromoted ? 0 : (breakingChanges?.removed.length ?? 0),
  );
  return filterPhrases([
    [isPromoted, BASELINE_PHRASES.promoted],
    [baseline === 'changed', BASELINE_PHRASES.changed],
    [changeText !== '', changeText],
    [unfixedCount > 0, `${formatQuantity(unfixedCount, 'regression')} gone without a fix`],
    [breakingChanges === null && comparison.isCandidateChanged, 'breaking changes not compared'],
  ]);
}

/** What differs in the inputs. */
export function describeInputs(comparison: RunComparison): string[] {
  const corpusText = describeCorpus(comparison);
  return filterPhrases([
    [comparison.baseline === 'promoted', BASELINE_PHRASES.promoted],
    [comparison.baseline === 'changed', BASELINE_PHRASES.changed],
    [comparison.isCandidateChanged, 'the candidate changed'],
    [comparison.areSettingsChanged, 'the keyword settings changed'],
    [comparison.isRoleChanged, 'the role changed'],
    [corpusText !== '', corpusText],
  ]);
}
