import { readContents } from '../../database/contentRepository';
import { readEvidenceChunks } from '../../database/replayResultRepository';
import { hasNumericToken } from '../../engine/causes/findCauses';
import { REPORT_FORMATTERS } from '../../formats/report/reportFormatters';
import type { ThunkContext } from '../core/createThunkContext';
import type { Report } from './readReport';

/** Yields the report in bounded pieces, each with the number of results written so far. */
export async function* generateReportText(
  { database, engineWorker }: ThunkContext,
  { format, runAddress, overview, results, declaredNames }: Report,
): AsyncGenerator<{ text: string; completedCount: number }> {
  const formatter = REPORT_FORMATTERS[format];
  let completedCount = 0;
  yield { text: formatter.formatHeader(overview), completedCount };
  for await (const chunkResults of readEvidenceChunks(database, runAddress, results)) {
    const chunk = {
      results: chunkResults,
      previousVerdict: completedCount === 0 ? null : results[completedCount - 1].verdict,
      scopeCounts: overview.outcome.kind === 'not_checked' ? null : overview.scopeCounts,
    };
    const shas = chunkResults
      .filter(({ errors }) => hasNumericToken(errors))
      .map(result => result.payloadSha);
    const contents = await readContents(database, shas);
    const payloads = shas.map((sha256, index) => ({ sha256, bytes: contents[index] }));
    const text = await engineWorker.runTask('formatReportResults', {
      format,
      chunk,
      payloads,
      declaredNames,
    });
    completedCount += chunkResults.length;
    yield { text, completedCount };
  }
  yield { text: formatter.formatFooter(overview), completedCount };
}
