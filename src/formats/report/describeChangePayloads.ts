import { concernsOnlySenders } from '../../models/diffImpact';
import { formatQuantity } from '../../models/formatCount';
import type { ChangeSummary } from '../../models/replay';

/** An outgoing change also counts the payloads that carry its field, and those can still pass. */
export function describeChangePayloads(change: ChangeSummary): string {
  const countsBroken = change.role === 'incoming' || concernsOnlySenders(change);
  const verb = countsBroken ? 'breaks' : 'affects';
  return change.payloadCount === 0
    ? `${verb} no replayed payload`
    : `${verb} ${formatQuantity(change.payloadCount, 'payload')}`;
}
