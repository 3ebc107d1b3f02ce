import type { SchemaSide } from '../../../engine/schema/types';
import type { ReplayRun } from '../../../models/replay';

type FollowUp = { label: string; target: SchemaSide | 'diff' };

const EDIT_CANDIDATE: FollowUp = { label: 'Edit the candidate', target: 'candidate' };
const REVIEW_CHANGES: FollowUp = { label: 'Review the changes', target: 'diff' };

/** Where the user can act on a run's outcome. Null when the Replay page itself shows the next step. */
export function getFollowUp({ findings }: ReplayRun): FollowUp | null {
  const { failClosedSides, isCandidateEmpty, changeCounts, checkedCounts: counts } = findings;
  if (failClosedSides.length > 0 || changeCounts === null) {
    return null;
  }
  const { breaking, review, safe } = changeCounts;
  if (isCandidateEmpty) {
    return EDIT_CANDIDATE;
  }
  const hasChanges = breaking + review + safe > 0;
  if (findings.operationCounts !== null) {
    return hasChanges ? REVIEW_CHANGES : null;
  }
  if (breaking === 0 && counts.stable === 0 && counts.stillFailing + counts.recovered > 0) {
    return { label: 'Edit the baseline', target: 'baseline' };
  }
  return hasChanges ? REVIEW_CHANGES : EDIT_CANDIDATE;
}
