import { encodeCause } from '../../../engine/causes/findCauses';
import type { Cause } from '../../../engine/causes/types';
import { getOrInsert } from '../../../engine/collections';
import type { ListedCause } from '../../../models/replay';

/** The causes that differ only in their route, which `cause` lacks. */
export type CauseGroup = {
  cause: Cause;
  members: ListedCause[];
  payloadCount: number;
  acceptedCount: number;
};

export type CauseCounts = Pick<ListedCause, 'payloadCount' | 'acceptedCount'>;

export function isCauseAccepted({ payloadCount, acceptedCount }: CauseCounts): boolean {
  return acceptedCount === payloadCount;
}

/**
 * The most frequent first, and the accepted ones last. A payload has one route, so the counts of
 * the members add up.
 */
export function groupCauses(causes: ListedCause[]): CauseGroup[] {
  const groups = new Map<string, CauseGroup>();
  for (const member of causes) {
    const { instancePattern, keyword, message } = member;
    const cause = { instancePattern, keyword, message };
    const group = getOrInsert(groups, encodeCause(cause), () => ({
      cause,
      members: [],
      payloadCount: 0,
      acceptedCount: 0,
    }));
    group.members.push(member);
    group.payloadCount += member.payloadCount;
    group.acceptedCount += member.acceptedCount;
  }
  return Array.from(groups.values()).sort(
    (left, right) =>
      Number(isCauseAccepted(left)) - Number(isCauseAccepted(right)) ||
      right.payloadCount - left.payloadCount,
  );
}
