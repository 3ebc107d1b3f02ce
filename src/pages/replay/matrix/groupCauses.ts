import { encodeCause } from '../../../engine/causes/findCauses';
import type { Cause } from '../../../engine/causes/types';
import { getOrInsert } from '../../../engine/collections';
import type { CauseSummary } from '../../../models/replay';

/** The causes that differ only in their route, which `cause` lacks. */
export type CauseGroup = { cause: Cause; members: CauseSummary[]; payloadCount: number };

/** The most frequent first. A payload has one route, so the counts of the members add up. */
export function groupCauses(causes: CauseSummary[]): CauseGroup[] {
  const groups = new Map<string, CauseGroup>();
  for (const member of causes) {
    const { instancePattern, keyword, message } = member;
    const cause = { instancePattern, keyword, message };
    const group = getOrInsert(groups, encodeCause(cause), () => ({
      cause,
      members: [],
      payloadCount: 0,
    }));
    group.members.push(member);
    group.payloadCount += member.payloadCount;
  }
  return Array.from(groups.values()).sort((left, right) => right.payloadCount - left.payloadCount);
}
