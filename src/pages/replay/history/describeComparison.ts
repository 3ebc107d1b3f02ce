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

/** What a reader of the fixed and new counts must know too, the most important first. */
export function listComparisonNotes(comparison: RunComparison): string[] {
  const { baseline, breakingChanges, unfixedRegressions } = comparison;
  const addedCount = breakingChanges?.added.length ?? 0;
  const removedCount = breakingChanges?.removed.length ?? 0;
  const unfixedCount = unfixedRegressions.length;
  // Every finding ends with a promotion.
  const isPromoted = baseline === 'promoted';
  return filterPhrases([
    [isPromoted, BASELINE_PHRASES.promoted],
    [baseline === 'changed', BASELINE_PHRASES.changed],
    [addedCount > 0, formatQuantity(addedCount, 'new breaking change')],
    [
      !isPromoted && unfixedCount > 0,
      `${formatQuantity(unfixedCount, 'regression')} gone without a fix`,
    ],
    [!isPromoted && removedCount > 0, `${formatQuantity(removedCount, 'breaking change')} gone`],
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
