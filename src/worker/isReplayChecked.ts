import type { Replayer } from '../engine/replay/createReplayer';
import type { PayloadReplay } from '../engine/replay/types';

/** False when a side or the payload's operation fails closed, and when it matches no operation. */
export function isReplayChecked({ unsupported }: Replayer, { route }: PayloadReplay): boolean {
  const failsClosed = unsupported.baseline.length + unsupported.candidate.length > 0;
  return !failsClosed && route !== null && !route?.failsClosed;
}
