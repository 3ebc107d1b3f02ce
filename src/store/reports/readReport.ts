import { readProject } from '../../database/projectRepository';
import { listCauses } from '../../database/replayCauseRepository';
import { listReplayResults } from '../../database/replayResultRepository';
import { readLatestReplayRun, type RunAddress } from '../../database/replayRunRepository';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { REPORT_FORMATTERS } from '../../formats/report/reportFormatters';
import type { ReportFormat, ReportSummary } from '../../formats/report/types';
import { FailureError } from '../../models/failure';
import {
  countVerdicts,
  filterResults,
  type ReplayFilter,
  type ReplayResult,
} from '../../models/replay';
import type { ThunkContext } from '../createThunkContext';

const MAX_CAUSE_COUNTS: Record<ReportFormat, number> = { markdown: 50, json: 1000 };

export type ReportRequest = { projectId: string; format: ReportFormat; filter: ReplayFilter };

/** A report without its evidence, which is read in chunks while the text is generated. */
export type Report = {
  format: ReportFormat;
  runAddress: RunAddress;
  summary: ReportSummary;
  results: ReplayResult[];
};

export function getReportFileName(projectName: string, format: ReportFormat): string {
  return `${createSafeFileName(projectName)}-report.${REPORT_FORMATTERS[format].fileExtension}`;
}

/** Call it while holding the cleanup lock, which keeps the run when a new one replaces it. */
export async function readReport(
  { clock, database }: ThunkContext,
  { projectId, format, filter }: ReportRequest,
): Promise<Report> {
  // Both queries are queued together, so no replay can be published between them.
  const [project, run] = await Promise.all([
    readProject(database, projectId),
    readLatestReplayRun(database, projectId),
  ]);
  if (run === null) {
    throw new FailureError({ code: 'invalidInput', reason: 'Run Replay to create a report.' });
  }
  const runAddress = { projectId, runId: run.id };
  const results = filterResults(await listReplayResults(database, runAddress), filter);
  const payloadIds = results.map(result => result.payloadId);
  const summary: ReportSummary = {
    projectName: project.name,
    generatedAt: clock.getIsoTimestamp(),
    run,
    isStale: project.replayStale,
    scope: filter.kind === 'payloads' ? { kind: 'payloads', label: filter.label } : filter,
    scopeCounts: countVerdicts(results.map(result => result.verdict)),
    ...(await listCauses(database, runAddress, { payloadIds, maxCount: MAX_CAUSE_COUNTS[format] })),
  };
  return { format, runAddress, summary, results };
}
