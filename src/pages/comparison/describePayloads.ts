import type { CaptureOptions } from '../../formats/capture/types';
import { describeConversion } from '../../formats/conversion/describeConversion';
import { formatCount, formatQuantity } from '../../models/formatCount';
import { LIMITS } from '../../models/limits';
import { countUncheckedItems } from '../../models/skippedItems';
import type { CaptureOutcome } from '../../store/imports/selectCapturePayloads';
import type { TrafficMatch } from '../../store/state/schemaImportTypes';
import { countScannedPayloads } from '../scans/scanOffers';

function describeBodies({ payloadCount, exchanges }: CaptureOutcome): string[] {
  const hostCount = new Set(exchanges.map(({ host }) => host)).size;
  const fileCount = payloadCount - exchanges.length;
  return [
    formatQuantity(exchanges.length, 'JSON body', 'JSON bodies'),
    formatQuantity(hostCount, 'host'),
    ...(fileCount > 0 ? [formatQuantity(fileCount, 'other payload')] : []),
  ];
}

/** For example "412 payloads · response bodies". It names the options that decide what a payload is. */
export function describePayloads(outcome: CaptureOutcome, options: CaptureOptions): string {
  const { payloadCount, parseErrorCount, formats, exchanges } = outcome;
  const { bodySide } = options.har;
  const isTraffic = options.isForApi && exchanges.length > 0;
  return [
    ...(isTraffic ? describeBodies(outcome) : [formatQuantity(payloadCount, 'payload')]),
    formats.includes('har') && bodySide !== 'both' && `${bodySide} bodies`,
    formats.includes('array') && !options.splitsArray && 'arrays kept whole',
    describeConversion(outcome.convertedFileNames),
    parseErrorCount > 0 && formatQuantity(parseErrorCount, 'parse error'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Empty for a file that the preview cannot read. */
export function describeScannedFile(outcome: CaptureOutcome, options: CaptureOptions): string {
  const payloadCount = countScannedPayloads(outcome, options);
  return payloadCount === 0 ? '' : formatQuantity(payloadCount, 'payload');
}

/** For example "396 match 21 operations. 16 match none." */
export function describeTrafficMatch(match: TrafficMatch): string {
  const { matchedCount, operationCount, unmatchedCount } = match;
  if (matchedCount === 0) {
    return 'Nothing matches an operation. Is this traffic of another API?';
  }
  const matched = `${formatQuantity(matchedCount, 'matches', 'match')} ${formatQuantity(operationCount, 'operation')}.`;
  return unmatchedCount === 0
    ? matched
    : `${matched} ${formatQuantity(unmatchedCount, 'matches', 'match')} none.`;
}

function countOmissions({ skipGroups, excessCount }: CaptureOutcome): number {
  return countUncheckedItems(skipGroups) + excessCount;
}

/** Null when the files have payloads, and every item becomes one. */
export function describePayloadProblem(
  outcome: CaptureOutcome,
): { title: string; message: string } | null {
  const omittedCount = countOmissions(outcome);
  if (outcome.payloadCount === 0) {
    return {
      title: 'No payloads to replay',
      message: 'See why, or remove the files to compare the schemas alone',
    };
  }
  if (omittedCount === 0) {
    return null;
  }
  return {
    title: `${formatQuantity(omittedCount, 'item')} skipped`,
    message:
      outcome.excessCount > 0
        ? `A project holds the first ${formatCount(LIMITS.payloadCount)} payloads`
        : 'See which, and why',
  };
}

/** Qualifies the result of the replay. Null when every item became a payload. */
export function describeOmissions(outcome: CaptureOutcome): string | null {
  const omittedCount = countOmissions(outcome);
  return omittedCount === 0
    ? null
    : `This result leaves out ${formatQuantity(omittedCount, 'skipped item')} of the payload files`;
}
