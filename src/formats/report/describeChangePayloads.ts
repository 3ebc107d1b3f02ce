import { concernsOnlySenders } from '../../models/diffImpact';
import { formatCount, formatQuantity } from '../../models/formatCount';
import { countExercisingPayloads } from '../../models/storedScan';
import type { ReportedChange } from './types';

/** For example "31 scanned payloads (2 in the corpus)". The corpus can repeat scanned payloads. */
export function formatPayloadCounts(
  corpusCount: number,
  scannedCount = 0,
  noun = 'payload',
): string {
  if (scannedCount === 0) {
    return formatQuantity(corpusCount, noun);
  }
  const scanned = formatQuantity(scannedCount, `scanned ${noun}`);
  return corpusCount === 0 ? scanned : `${scanned} (${formatCount(corpusCount)} in the corpus)`;
}

/** An outgoing change also counts the payloads that carry its field, and those can still pass. */
export function describeChangePayloads(change: ReportedChange): string {
  if (countExercisingPayloads(change) === 0) {
    // Payloads cannot show every change: parameter values, for example, are not replayed.
    return 'no evidence from payloads';
  }
  const countsBroken = change.role === 'incoming' || concernsOnlySenders(change);
  const payloads = formatPayloadCounts(change.payloadCount, change.scanned?.payloadCount);
  return `${countsBroken ? 'breaks' : 'affects'} ${payloads}`;
}
