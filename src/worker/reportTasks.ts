import { REPORT_FORMATTERS } from '../formats/report/reportFormatters';
import type { ReportFormat, ResultChunk } from '../formats/report/types';

export function formatReportResults(input: { format: ReportFormat; chunk: ResultChunk }): string {
  return REPORT_FORMATTERS[input.format].formatResults(input.chunk);
}
