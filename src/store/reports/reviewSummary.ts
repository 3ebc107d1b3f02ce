import { listReplayResults } from '../../database/replayResultRepository';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { REPORT_FORMATTERS } from '../../formats/report/reportFormatters';
import {
  createReviewSummary,
  type ReviewSummary,
} from '../../formats/report/summary/createReviewSummary';
import { formatMarkdownSummary } from '../../formats/report/summary/formatMarkdownSummary';
import { encodeUtf8 } from '../../models/utf8';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { defineQuery } from '../core/queries';
import { exportFile } from '../files/exportFile';
import { readReviewedRun } from './readReviewedRun';

function readReviewSummary(
  { cleanupLock, database }: ThunkContext,
  projectId: string,
): Promise<ReviewSummary> {
  return cleanupLock.holdWhile(async () => {
    const reviewedRun = await readReviewedRun(database, projectId);
    const results = await listReplayResults(database, { projectId, runId: reviewedRun.run.id });
    return createReviewSummary(reviewedRun, results);
  });
}

export const reviewSummaryQuery = defineQuery(
  'reviewSummary',
  ({ projectId }: { projectId: string }, { extra }) => readReviewSummary(extra, projectId),
  { tags: ['Project', 'ReplayRun', 'Review', 'Schema'] },
);

/** Opens the share sheet for the summary as a Markdown file. */
export const shareSummary = createActionThunk(
  'reports/shareSummary',
  async ({ projectId }: { projectId: string }, api) => {
    const summary = await readReviewSummary(api.extra, projectId);
    const { fileExtension, mimeType } = REPORT_FORMATTERS.markdown;
    const fileName = `${createSafeFileName(summary.projectName)}-summary.${fileExtension}`;
    const outcome = await exportFile(api, {
      jobKind: 'exportReport',
      projectId,
      fileName,
      destination: { kind: 'share', mimeType },
      writeContent: appendBytes => appendBytes(encodeUtf8(formatMarkdownSummary(summary))),
    });
    return { fileName, outcome };
  },
);
