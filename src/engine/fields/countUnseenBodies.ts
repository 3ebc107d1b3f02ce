import { findRoutes } from '../api/findRoutes';
import type { LoadedDescription } from '../api/loadDescription';
import type { Operation, PayloadAddress } from '../api/types';
import { SIDES, type Sides } from '../schema/comparison/sides';

/** `status` is null for the request. */
function getBodyKey(operation: Operation, status: string | null): string {
  return JSON.stringify([operation.name.key, status]);
}

function listBodyKeys(operation: Operation): string[] {
  const request = { status: null, contents: operation.requestBody?.contents ?? [] };
  return [request, ...operation.responses]
    .filter(({ contents }) => contents.some(({ schemaPointer }) => schemaPointer !== null))
    .map(({ status }) => getBodyKey(operation, status));
}

/** Counts the requests and responses that have a schema on a side, and none of `addresses`. */
export function countUnseenBodies(
  descriptions: Sides<LoadedDescription>,
  addresses: PayloadAddress[],
): number {
  const unseenKeys = new Set(
    SIDES.flatMap(side => descriptions[side].description.operations.flatMap(listBodyKeys)),
  );
  for (const address of addresses) {
    for (const result of Object.values(findRoutes(descriptions, address))) {
      if (result.ok && result.route.operation !== null) {
        unseenKeys.delete(getBodyKey(result.route.operation, result.route.status));
      }
    }
  }
  return unseenKeys.size;
}
