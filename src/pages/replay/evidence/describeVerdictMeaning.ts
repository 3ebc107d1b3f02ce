import type { RouteSummary } from '../../../engine/api/types';
import type { Verdict } from '../../../engine/replay/types';
import type { Role } from '../../../engine/schema/types';
import type { ReplayResult } from '../../../models/replay';

const OLD_READERS_REJECT = 'The candidate allows this payload, but old readers reject it.';

const MEANINGS: Record<Role, Partial<Record<Verdict, string>>> = {
  incoming: {
    regression: 'Those who send this payload today would have it rejected.',
  },
  outgoing: {
    regression:
      'Old readers accept this payload, but its sender must change it to meet the candidate.',
    recovered: OLD_READERS_REJECT,
  },
  both: {
    regression: 'This payload would be rejected when it comes in, and its sender must change it.',
    recovered: OLD_READERS_REJECT,
  },
};

function describeRouteProblem({ failsClosed, missingSide }: RouteSummary): string | undefined {
  if (failsClosed) {
    return 'A fault in the description stops the check, so this result says nothing about the payload.';
  }
  if (missingSide === 'candidate') {
    return 'Only the baseline describes this call, so clients that rely on it would break.';
  }
  return missingSide === 'baseline'
    ? 'Only the candidate describes this call, so the candidate alone judged the payload.'
    : undefined;
}

/** What the verdict means for senders and readers, where its description does not tell. */
export function describeVerdictMeaning({ verdict, role, route }: ReplayResult): string | undefined {
  if (route === null) {
    return role === 'incoming' ? undefined : MEANINGS[role][verdict];
  }
  return describeRouteProblem(route) ?? MEANINGS[role][verdict];
}
