import { readProject } from '../../database/projectRepository';
import { REPORT_FORMATTERS } from '../../formats/report/reportFormatters';
import { encodeUtf8 } from '../../models/utf8';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import { exportFile, type ExportOutcome, type FileExport } from '../files/exportFile';
import { generateReportText } from './generateReportText';
import { getReportFileName, readReport, type ReportRequest } from './readReport';

async function exportReportFile(
  api: ThunkApi,
  request: ReportRequest,
  destination: FileExport['destination'],
): Promise<{ fileName: string; outcome: ExportOutcome }> {
  const { projectId, format } = request;
  const project = await readProject(api.extra.database, projectId);
  const fileName = getReportFileName(project.name, format);
  const outcome = await exportFile(api, {
    jobKind: 'exportReport',
    projectId,
    fileName,
    destination,
    async writeContent(appendBytes, job) {
      const report = await readReport(api.extra, request);
      for await (const { text, completedCount } of generateReportText(api.extra, report)) {
        await appendBytes(encodeUtf8(text));
        job.reportProgress(completedCount, report.results.length);
      }
    },
  });
  return { fileName, outcome };
}

/** Opens the share sheet for the report. */
export const exportReport = createActionThunk(
  'reports/exportReport',
  (request: ReportRequest, api) => {
    const { mimeType } = REPORT_FORMATTERS[request.format];
    return exportReportFile(api, request, { kind: 'share', mimeType });
  },
);

/** Opens the system file browser to store the report. */
export const saveReport = createActionThunk('reports/saveReport', (request: ReportRequest, api) =>
  exportReportFile(api, request, { kind: 'save' }),
);
