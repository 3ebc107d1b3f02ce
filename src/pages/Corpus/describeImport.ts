import { formatQuantity } from '../../models/formatCount';
import type { ImportSummary } from '../../store/imports/types';

/** For example "Imported 12 payloads, 1 with a parse error". */
export function describeImport({ payloadCount, parseErrorCount }: ImportSummary): string {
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
