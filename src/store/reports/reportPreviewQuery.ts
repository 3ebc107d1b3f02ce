import type { MarkdownBlock } from '../../formats/report/parseMarkdownBlocks';
import type { ThunkContext } from '../core/createThunkContext';
import { defineQuery } from '../core/queries';
import { generateReportText } from './generateReportText';
import { readReport, type Report, type ReportRequest } from './readReport';

export const MAX_PREVIEW_LENGTH = 24_000;

export type PreviewedReport = {
  /** The report, or its first lines when `isTruncated`. */
  text: string;
  isTruncated: boolean;
  /** `text` as it is rendered. Null for JSON. */
  blocks: MarkdownBlock[] | null;
  /** The number of payloads that the exported report lists. */
  resultCount: number;
};

/** `revision` identifies the run, its staleness and the scan, so that an earlier preview is never shown. */
export const reportPreviewQuery = defineQuery(
  'reportPreview',
  (request: ReportRequest & { revision: string }, { extra }): Promise<PreviewedReport> =>
    extra.cleanupLock.holdWhile(async () => {
      const report = await readReport(extra, request);
      const { text, isTruncated } = await generatePreviewText(extra, report);
      const blocks =
        request.format === 'markdown'
          ? await extra.engineWorker.runTask('parseReportPreview', { text })
          : null;
      return { text, isTruncated, blocks, resultCount: report.results.length };
    }),
);

async function generatePreviewText(
  context: ThunkContext,
  report: Report,
): Promise<Pick<PreviewedReport, 'text' | 'isTruncated'>> {
  let text = '';
  for await (const piece of generateReportText(context, report)) {
    text += piece.text;
    if (text.length > MAX_PREVIEW_LENGTH) {
      return { text: text.slice(0, text.lastIndexOf('\n', MAX_PREVIEW_LENGTH)), isTruncated: true };
    }
  }
  return { text, isTruncated: false };
}
