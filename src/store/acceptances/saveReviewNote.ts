import { buildTouchProject, readInputRevision } from '../../database/projectRepository';
import { buildSetReview, readReview } from '../../database/reviewRepository';
import { parseReviewText } from '../../models/acceptance';
import { LIMITS } from '../../models/limits';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';

/** An empty `note` removes it. */
export const saveReviewNote = createActionThunk(
  'acceptances/saveReviewNote',
  ({ projectId, note: typedNote }: { projectId: string; note: string }, api) =>
    runWrite(api, async () => {
      const { clock, database } = api.extra;
      const note = parseReviewText(typedNote, LIMITS.noteLength);
      // Rejects for a deleted project.
      await readInputRevision(database, projectId);
      const review = await readReview(database, projectId);
      await database.runBatch([
        buildSetReview(projectId, { ...review, note }),
        buildTouchProject(projectId, clock.getIsoTimestamp()),
      ]);
    }),
);
