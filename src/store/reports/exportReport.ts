import { readProject } from '../../database/projectRepository';
import { REPORT_FORMATTERS } from '../../formats/report/reportFormatters';
import { encodeUtf8 } from '../../models/utf8';
import { createActionThunk } from '../createAppThunk';
import { exportFile } from '../files/exportFile';
import { generateReportText } from './generateReportText';
import { getReportFileName, readReport, type ReportRequest } from './readReport';

export const exportReport = createActionThunk(
  'reports/exportReport',
  async (request: ReportRequest, api) => {
    const { projectId, format } = request;
    const project = await readProject(api.extra.database, projectId);
    const fileName = getReportFileName(project.name, format);
    await exportFile(api, {
      jobKind: 'exportReport',
      projectId,
      fileName,
      destination: { kind: 'share', mimeType: REPORT_FORMATTERS[format].mimeType },
      async writeContent(appendBytes, job) {
        const report = await readReport(api.extra, request);
        for await (const { text, completedCount } of generateReportText(api.extra, report)) {
          await appendBytes(encodeUtf8(text));
          job.reportProgress(completedCount, report.results.length);
        }
      },
    });
    return { fileName };
  },
);
