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

function createCountPhrase(items: unknown[], singular: string, plural?: string): Phrase {
  return [items.length > 0, formatQuantity(items.length, singular, plural)];
}

/** What a reader of the fixed and new counts must know too, the most important first. */
export function listComparisonNotes(comparison: RunComparison): string[] {
  const { baseline, breakingChanges, unfixedRegressions, otherVerdictChanges } = comparison;
  const { added = [], modified = [], removed = [] } = breakingChanges ?? {};
  // A promotion ends every finding of the earlier run, so only the later run's are listed.
  const isPromoted = baseline === 'promoted';
  const earlierFindings = [
    createCountPhrase(
      unfixedRegressions,
      'regression gone without a fix',
      'regressions gone without a fix',
    ),
    createCountPhrase(otherVerdictChanges, 'other verdict changed', 'other verdicts changed'),
    // A change also leaves the list when its evidence is deleted or its operation fails closed.
    createCountPhrase(
      removed,
      'breaking change no longer listed',
      'breaking changes no longer listed',
    ),
  ];
  return filterPhrases([
    [isPromoted, BASELINE_PHRASES.promoted],
    [baseline === 'changed', BASELINE_PHRASES.changed],
    createCountPhrase(added, 'new breaking change'),
    createCountPhrase(modified, 'breaking change differs', 'breaking changes differ'),
    ...(isPromoted ? [] : earlierFindings),
    [
      breakingChanges === null && describeInputs(comparison).length > 0,
      'breaking changes not compared',
    ],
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
