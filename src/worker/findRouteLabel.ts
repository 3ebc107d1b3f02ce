import type { PayloadAddress } from '../engine/api/types';
import type { Replayer } from '../engine/replay/createReplayer';
import { formatRouteLabel } from '../models/labels';

/** What a step's `route` is compared with. Null unless the payload is a body of an API. */
export function findRouteLabel(replayer: Replayer, address: PayloadAddress): string | null {
  const route = replayer.getRoute(address);
  return route && formatRouteLabel(route);
}
