import { getOrInsert } from '../../../engine/collections';
import { getPathTemplate } from '../../../formats/capture/getPathTemplate';
import { formatAddress } from '../../../models/formatAddress';
import type { Payload } from '../../../models/payload';
import type { UnmatchedReason } from '../../../models/replay';

/** Payloads that the user would assign to the same body. `title` and `reason` are text for users. */
export type UnmatchedGroup = { title: string; reason: string; items: Payload[] };

function formatCall({ exchange }: Payload): string {
  if (exchange === undefined) {
    return 'Not from a HAR file';
  }
  return formatAddress({ exchange: { ...exchange, path: getPathTemplate(exchange.path) } });
}

/** The largest group comes first. A payload that was deleted since the run is left out. */
export function groupUnmatchedPayloads(
  reasons: UnmatchedReason[],
  payloads: Payload[],
): UnmatchedGroup[] {
  const reasonsById = new Map(reasons.map(({ payloadId, reason }) => [payloadId, reason]));
  const groups = new Map<string, UnmatchedGroup>();
  for (const payload of payloads) {
    const reason = reasonsById.get(payload.id);
    if (reason !== undefined) {
      const title = formatCall(payload);
      const group = getOrInsert(groups, `${title}\n${reason}`, () => ({
        title,
        reason,
        items: [],
      }));
      group.items.push(payload);
    }
  }
  return Array.from(groups.values()).sort((left, right) => right.items.length - left.items.length);
}
