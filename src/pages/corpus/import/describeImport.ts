import { describeConversion } from '../../../formats/conversion/describeConversion';
import { formatQuantity } from '../../../models/formatCount';
import type { ImportSummary } from '../../../store/imports/types';

/** For example "Imported 12 payloads, 1 with a parse error". */
export function describeAddedPayloads({ payloadCount, parseErrorCount }: ImportSummary): string {
  if (payloadCount === 0) {
    return 'Nothing was imported';
  }
  if (payloadCount === 1 && parseErrorCount === 1) {
    return 'Imported 1 payload with a parse error';
  }
  const total = `Imported ${formatQuantity(payloadCount, 'payload')}`;
  return parseErrorCount === 0
    ? total
    : `${total}, ${formatQuantity(parseErrorCount, 'with a parse error', 'with parse errors')}`;
}

export function describeDuplicates({ payloadCount, duplicateCount }: ImportSummary): string {
  return payloadCount === 1
    ? 'It is a duplicate.'
    : `${formatQuantity(duplicateCount, 'is a duplicate', 'are duplicates')}.`;
}

/** For example "Imported 12 payloads. 2 are duplicates. 1 YAML file converted to JSON." */
export function describeImport(summary: ImportSummary): string {
  const conversion = describeConversion(summary.convertedFileNames ?? []);
  const details = [
    summary.duplicateCount > 0 && describeDuplicates(summary),
    conversion !== null && `${conversion}.`,
  ].filter(Boolean);
  return details.length === 0
    ? describeAddedPayloads(summary)
    : `${describeAddedPayloads(summary)}. ${details.join(' ')}`;
}
