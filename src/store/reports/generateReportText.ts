import { readEvidenceChunks } from '../../database/replayResultRepository';
import { REPORT_FORMATTERS } from '../../formats/report/reportFormatters';
import type { ThunkContext } from '../createThunkContext';
import type { Report } from './readReport';

/** Yields the report in bounded pieces, each with the number of results written so far. */
export async function* generateReportText(
  { database, engineWorker }: ThunkContext,
  { format, runAddress, summary, results }: Report,
): AsyncGenerator<{ text: string; completedCount: number }> {
  const formatter = REPORT_FORMATTERS[format];
  let completedCount = 0;
  yield { text: formatter.formatHeader(summary), completedCount };
  for await (const chunkResults of readEvidenceChunks(database, runAddress, results)) {
    const chunk = {
      results: chunkResults,
      previousVerdict: completedCount === 0 ? null : results[completedCount - 1].verdict,
      scopeCounts: summary.scopeCounts,
    };
    const text = await engineWorker.runTask('formatReportResults', { format, chunk });
    completedCount += chunkResults.length;
    yield { text, completedCount };
  }
  yield { text: formatter.formatFooter(summary), completedCount };
}
