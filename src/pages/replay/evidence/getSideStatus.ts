import type { SchemaSide } from '../../../engine/schema/types';
import type { Evidence, ReplayRun } from '../../../models/replay';

/** Only the errors of a `validated` side are about the payload. */
export type SideStatus = 'validated' | 'failsClosed' | 'unrouted';

export function getSideStatus(run: ReplayRun, evidence: Evidence, side: SchemaSide): SideStatus {
  const body = evidence.bodies?.[side];
  if (run.unsupported[side].length > 0 || body?.failsClosed) {
    return 'failsClosed';
  }
  return body === null ? 'unrouted' : 'validated';
}
