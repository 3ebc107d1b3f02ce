import type { FormattedDiff } from '../../engine/diff/rows/types';
import { splitIntoChunks } from '../../models/chunks';
import { isValidJson, type Payload } from '../../models/payload';
import type { Workspace } from '../../models/workspace';

/**
 * One chunk of small payloads from which to build an example of a row. Those that need the fewest
 * edits are preferred: stable payloads of the row's operations, and first those that carry it.
 */
export function listStartingPayloads(
  { payloads, replay }: Workspace,
  { rows, operations }: FormattedDiff,
  rowIndex: number,
): Payload[] {
  const { operationIndexes } = rows[rowIndex];
  const operationKeys = new Set(operationIndexes.map(index => operations?.[index].key));
  const stableResults = (replay?.results ?? []).filter(
    ({ verdict, route }) =>
      verdict === 'stable' && (!route?.operation || operationKeys.has(route.operation.key)),
  );
  const ranksById = new Map(
    stableResults.map(result => [
      result.payloadId,
      result.carriedIndexes.includes(rowIndex) ? 0 : 1,
    ]),
  );
  const getRank = (payload: Payload): number => ranksById.get(payload.id) ?? 0;

  const parsedPayloads = payloads.filter(isValidJson);
  const stablePayloads = parsedPayloads.filter(payload => ranksById.has(payload.id));
  const sortedPayloads = (stablePayloads.length > 0 ? stablePayloads : parsedPayloads).sort(
    (left, right) => getRank(left) - getRank(right) || left.sizeBytes - right.sizeBytes,
  );
  return splitIntoChunks(sortedPayloads, payload => payload.sizeBytes)[0] ?? [];
}
