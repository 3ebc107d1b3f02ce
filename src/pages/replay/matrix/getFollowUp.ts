import type { IconName } from '../../../Components/primitives/Icon';
import type { SchemaSide } from '../../../engine/schema/types';
import type { Outcome } from '../../../models/outcome';
import type { ReplayRun } from '../../../models/replay';

type FollowUp = { label: string; icon: IconName; target: SchemaSide | 'diff' | 'reports' };

const EDIT_CANDIDATE: FollowUp = {
  label: 'Edit the candidate',
  icon: 'pencil-outline',
  target: 'candidate',
};
const REVIEW_CHANGES: FollowUp = {
  label: 'Review the changes',
  icon: 'compare-horizontal',
  target: 'diff',
};
const OPEN_SUMMARY: FollowUp = {
  label: 'Open the summary',
  icon: 'file-document-outline',
  target: 'reports',
};

/** Where the user can act on a run's outcome. Null when the Replay page itself shows the next step. */
export function getFollowUp({ findings }: ReplayRun, outcome: Outcome): FollowUp | null {
  const { failClosedSides, isCandidateEmpty, changeCounts, checkedCounts: counts } = findings;
  if (failClosedSides.length > 0 || changeCounts === null) {
    return null;
  }
  if (outcome.kind === 'compatible' && outcome.hasAcceptances) {
    return OPEN_SUMMARY;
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
    return { label: 'Edit the baseline', icon: 'pencil-outline', target: 'baseline' };
  }
  return hasChanges ? REVIEW_CHANGES : EDIT_CANDIDATE;
}
