import { concernsOnlySenders } from '../../models/diffImpact';
import { formatQuantity } from '../../models/formatCount';
import type { ChangeSummary } from '../../models/replay';

/** An outgoing change also counts the payloads that carry its field, and those can still pass. */
export function describeChangePayloads(change: ChangeSummary): string {
  if (change.payloadCount === 0) {
    // Payloads cannot show every change: parameter values, for example, are not replayed.
    return 'no evidence from payloads';
  }
  const countsBroken = change.role === 'incoming' || concernsOnlySenders(change);
  return `${countsBroken ? 'breaks' : 'affects'} ${formatQuantity(change.payloadCount, 'payload')}`;
}
