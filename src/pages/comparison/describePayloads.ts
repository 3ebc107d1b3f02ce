import { countSkippedItems } from '../../formats/capture/skippedItems';
import type { CaptureOptions } from '../../formats/capture/types';
import { describeConversion } from '../../formats/conversion/describeConversion';
import { formatCount, formatQuantity } from '../../models/formatCount';
import { LIMITS } from '../../models/limits';
import type { CaptureOutcome } from '../../store/imports/selectCapturePayloads';

/** For example "412 payloads · response bodies". It names the options that decide what a payload is. */
export function describePayloads(outcome: CaptureOutcome, options: CaptureOptions): string {
  const { payloadCount, parseErrorCount, formats } = outcome;
  return [
    formatQuantity(payloadCount, 'payload'),
    formats.includes('har') && `${options.har.bodySide} bodies`,
    formats.includes('array') && !options.splitsArray && 'arrays kept whole',
    describeConversion(outcome.convertedFileNames),
    parseErrorCount > 0 && formatQuantity(parseErrorCount, 'parse error'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Null when every item of the files becomes a payload. */
export function describeOmissions({
  skipGroups,
  excessCount,
}: CaptureOutcome): { title: string; message: string } | null {
  const skippedCount = countSkippedItems(skipGroups);
  if (skippedCount + excessCount === 0) {
    return null;
  }
  return {
    title: `${formatQuantity(skippedCount + excessCount, 'item')} skipped`,
    message:
      excessCount > 0
        ? `A project holds the first ${formatCount(LIMITS.payloadCount)} payloads`
        : 'See which, and why',
  };
}
