import { joinWithAnd } from '../engine/text/joinWithAnd';
import { matchAcceptances, type Review } from './acceptance';
import { listAffectingIndexes } from './diffImpact';
import { formatQuantity } from './formatCount';
import {
  countChanges,
  isChecked,
  type RatedChange,
  type ReplayResult,
  type RunFindings,
} from './replay';

/** Whatever else could have caused one of its new errors keeps a result open. */
export function isResultAccepted(result: ReplayResult, acceptedIndexes: Set<number>): boolean {
  return result.isAttributed && result.entryIndexes.every(index => acceptedIndexes.has(index));
}

/** Returns a run's `findings` with the part that `review` accepts. */
export function applyReview(
  findings: RunFindings,
  changes: RatedChange[],
  results: ReplayResult[],
  review: Review,
): RunFindings {
  const entryIndexes = matchAcceptances(changes, review).flatMap(({ status }, index) =>
    status === 'accepted' ? [index] : [],
  );
  const acceptedIndexes = new Set(entryIndexes);
  const breakingIndexes = new Set(findings.outgoingBreakingIndexes);
  const regressions = results.filter(
    result => result.verdict === 'regression' && isResultAccepted(result, acceptedIndexes),
  );
  const affectedIndexLists = results
    .filter(result => result.role !== 'incoming' && isChecked(result))
    .map(result => listAffectingIndexes(result).filter(index => breakingIndexes.has(index)))
    .filter(indexes => indexes.length > 0 && indexes.every(index => acceptedIndexes.has(index)));
  const accepted = {
    entryIndexes,
    changeCounts: countChanges(entryIndexes.map(index => changes[index])),
    regressionCount: regressions.length,
    outgoingRegressionCount: regressions.filter(({ role }) => role === 'outgoing').length,
    affectedCount: affectedIndexLists.length,
  };
  return { ...findings, accepted };
}

/** Returns `findings` without the accepted changes. Its regressions include the accepted ones. */
export function getOpenFindings(findings: RunFindings): RunFindings {
  const { accepted, changeCounts, outgoingCounts } = findings;
  if (accepted === undefined || changeCounts === null) {
    return findings;
  }
  const acceptedIndexes = new Set(accepted.entryIndexes);
  return {
    ...findings,
    changeCounts: {
      breaking: changeCounts.breaking - accepted.changeCounts.breaking,
      unexercised: changeCounts.unexercised - accepted.changeCounts.unexercised,
      review: changeCounts.review - accepted.changeCounts.review,
      safe: changeCounts.safe,
    },
    outgoingCounts: {
      ...outgoingCounts,
      affected: outgoingCounts.affected - accepted.affectedCount,
    },
    outgoingBreakingIndexes: findings.outgoingBreakingIndexes.filter(
      index => !acceptedIndexes.has(index),
    ),
  };
}

type AcceptedGroup = { count: number; text: string };

/** Lists the accepted findings that would otherwise decide the outcome, the most severe first. */
export function listAcceptedGroups({ accepted, scan }: RunFindings): AcceptedGroup[] {
  const groups: [count: number | undefined, noun: string][] = [
    [accepted?.changeCounts.breaking, 'breaking change'],
    [accepted?.changeCounts.review, 'reviewed change'],
    [accepted?.regressionCount, 'regression'],
    [scan?.status === 'counted' ? scan.accepted.regressionCount : 0, 'scanned regression'],
  ];
  return groups.flatMap(([count = 0, noun]) =>
    count > 0 ? [{ count, text: formatQuantity(count, noun) }] : [],
  );
}

/** For example "Also accepted: 1 reviewed change and 8 regressions." Empty without `groups`. */
export function describeAcceptedGroups(lead: string, groups: AcceptedGroup[]): string[] {
  return groups.length === 0 ? [] : [`${lead}: ${joinWithAnd(groups.map(({ text }) => text))}.`];
}
