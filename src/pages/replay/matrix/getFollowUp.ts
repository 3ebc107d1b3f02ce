import type { SchemaSide } from '../../../engine/schema/types';
import type { ReplayRun } from '../../../models/replay';

type FollowUp = { label: string; target: SchemaSide | 'diff' };

/** Where the user can act on a run's outcome. Null when the Replay page itself shows the next step. */
export function getFollowUp({ counts, findings }: ReplayRun): FollowUp | null {
  const { failClosedSides, isCandidateEmpty, changeCounts } = findings;
  if (failClosedSides.length > 0 || changeCounts === null) {
    return null;
  }
  const { breaking, review, safe } = changeCounts;
  if (isCandidateEmpty) {
    return { label: 'Edit the candidate', target: 'candidate' };
  }
  if (breaking === 0 && counts.stable === 0 && counts.stillFailing + counts.recovered > 0) {
    return { label: 'Edit the baseline', target: 'baseline' };
  }
  return breaking + review + safe === 0
    ? { label: 'Edit the candidate', target: 'candidate' }
    : { label: 'Review the changes', target: 'diff' };
}
