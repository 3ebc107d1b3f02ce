// What the outcome says about the corpus and, in the same words, about a scan. The corpus can be a
// part of the scanned file, so their counts are never added.
import { capitalize } from '../engine/text/capitalize';
import { joinWithAnd } from '../engine/text/joinWithAnd';
import { formatCount, formatQuantity } from './formatCount';
import { formatClause, type Rule } from './outcomeRule';
import { type PayloadFindings, sumVerdictCounts, type VerdictCounts } from './replay';

/** `corpusBesideScan` is the corpus while a scan counts too. */
type PayloadSource = 'corpus' | 'corpusBesideScan' | 'scan';

/** The corpus or the payloads of a scan. */
export type PayloadSet = PayloadFindings & {
  source: PayloadSource;
  counts: VerdictCounts;
  skippedCount: number;
};

function getNoun({ source }: PayloadSet, noun = 'payload'): string {
  return source === 'scan' ? `scanned ${noun}` : noun;
}

function startSentence({ source }: PayloadSet, text: string): string {
  return source === 'corpusBesideScan' ? `In the corpus, ${text}` : capitalize(text);
}

/** The regressions of incoming payloads, and of outgoing ones, that are not accepted. */
function countOpenRegressions({ checkedCounts, outgoingCounts, accepted }: PayloadSet): {
  incoming: number;
  outgoing: number;
} {
  const total = checkedCounts.regression - (accepted?.regressionCount ?? 0);
  const outgoing = outgoingCounts.regression - (accepted?.outgoingRegressionCount ?? 0);
  return { incoming: total - outgoing, outgoing };
}

/** One rule for each of `sets` that has an open incoming regression, the largest count first. */
export function listRegressionRules(sets: PayloadSet[]): Rule[] {
  return sets
    .map(set => ({ set, count: countOpenRegressions(set).incoming }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count)
    .map(({ set, count }) => [
      true,
      'payloads',
      startSentence(set, `${formatQuantity(count, getNoun(set))} would break`),
    ]);
}

/** Beside incoming regressions it adds the total, which is the count of the verdict. */
function describeOutgoingRegressions(set: PayloadSet): string {
  const { incoming, outgoing } = countOpenRegressions(set);
  const noun = set.accepted?.regressionCount ? 'open regression' : 'regression';
  const text = `${formatClause(outgoing, getNoun(set, 'outgoing payload'), 'fails', 'fail')} the candidate`;
  return incoming > 0
    ? `${text} too, which makes ${formatQuantity(incoming + outgoing, noun)}`
    : text;
}

/** Says why no payload passes the baseline, which `checkedCounts` must show. */
function describeMissingPass(set: PayloadSet): string {
  const { stillFailing, recovered, unmatched, parseError } = set.checkedCounts;
  if (stillFailing + recovered > 0) {
    return `no ${getNoun(set)} passes the baseline`;
  }
  if (unmatched > 0) {
    return `no ${getNoun(set)} could be matched`;
  }
  return parseError > 0 ? `no ${getNoun(set)} is valid JSON` : 'the scan checked no payload';
}

export function listPayloadReviewRules(set: PayloadSet): Rule[] {
  const { source, checkedCounts } = set;
  // A corpus may be empty, but a scan is run to check payloads.
  const expectsPass = source === 'scan' || sumVerdictCounts(checkedCounts) > 0;
  return [
    [
      expectsPass && checkedCounts.stable + checkedCounts.regression === 0,
      'payloads',
      startSentence(set, describeMissingPass(set)),
    ],
    [
      countOpenRegressions(set).outgoing > 0,
      'payloads',
      startSentence(set, describeOutgoingRegressions(set)),
    ],
  ];
}

/** An outgoing payload that is recovered is no finding of its own, and never good news. */
export function describeRecovered(set: PayloadSet): string[] {
  const { recovered } = set.outgoingCounts;
  const payloads = formatQuantity(recovered, getNoun(set, 'outgoing payload'));
  return recovered === 0
    ? []
    : [startSentence(set, `old readers reject ${payloads} that the candidate allows.`)];
}

/** Counts the payloads and the skipped records that could not show a regression. */
export function describeCoverage(set: PayloadSet): string[] {
  const { source, counts, checkedCounts, newlyFailingCount, skippedCount } = set;
  const payloadCount = sumVerdictCounts(counts);
  if (payloadCount === 0 && source === 'corpus') {
    return ['No payloads were replayed.'];
  }
  const noun = getNoun(set);
  const failingCount = checkedCounts.stillFailing + checkedCounts.recovered;
  const uncheckedCount = payloadCount - sumVerdictCounts(checkedCounts);
  const groups: [clause: Parameters<typeof formatClause>, object: string][] = [
    [[failingCount, noun, 'fails', 'fail'], 'the baseline'],
    [[checkedCounts.unmatched, noun, 'matches', 'match'], 'no operation'],
    [[uncheckedCount, noun, 'is', 'are'], 'in an operation that fails closed'],
    [[checkedCounts.parseError, noun, 'does', 'do'], 'not parse'],
    [[skippedCount, 'record', 'was', 'were'], 'skipped'],
  ];
  const reasons = groups
    .filter(([[count]]) => count > 0)
    .map(([clause, object]) => `${formatClause(...clause)} ${object}`);
  if (reasons.length === 0) {
    return [];
  }
  const isSingle = groups.reduce((sum, [[count]]) => sum + count, 0) === 1;
  const text = `${joinWithAnd(reasons)}, so ${isSingle ? 'it' : 'they'} could not show a regression.`;
  const sentences = [startSentence(set, text)];
  if (newlyFailingCount > 0) {
    const verb = newlyFailingCount === 1 ? 'has' : 'have';
    sentences.push(`Of those, ${formatCount(newlyFailingCount)} ${verb} new errors.`);
  }
  return [sentences.join(' ')];
}
