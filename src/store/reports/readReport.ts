import { listReplayResults } from '../../database/replayResultRepository';
import { type RunAddress } from '../../database/replayRunRepository';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { maskCause } from '../../formats/report/maskPayloadText';
import { maskScanCauses } from '../../formats/report/maskScanCauses';
import { REPORT_FORMATTERS } from '../../formats/report/reportFormatters';
import type {
  ReportedOperation,
  ReportFormat,
  ReportScope,
  ReportOverview,
} from '../../formats/report/types';
import { groupResultsByOperation } from '../../models/diffImpact';
import { formatCause } from '../../models/labels';
import {
  countVerdicts,
  isChecked,
  filterResults,
  type ReplayFilter,
  type ReplayResult,
  type RunOperation,
} from '../../models/replay';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import { readReportCauses } from './readReportCauses';
import { readReviewedRun } from './readReviewedRun';

const MAX_CAUSE_COUNTS: Record<ReportFormat, number> = { markdown: 50, json: 1000 };

export type ReportRequest = { projectId: string; format: ReportFormat; filter: ReplayFilter };

/** A report without its evidence, which is read in chunks while the text is generated. */
export type Report = {
  format: ReportFormat;
  runAddress: RunAddress;
  overview: ReportOverview;
  /** The results whose evidence the report lists. */
  results: ReplayResult[];
  /** The member names that the report shows although they are not plain words. */
  declaredNames: string[];
};

export function getReportFileName(projectName: string, format: ReportFormat): string {
  return `${createSafeFileName(projectName)}-report.${REPORT_FORMATTERS[format].fileExtension}`;
}

/** The label of a cause can name a member of a payload, so it is built again from the masked one. */
function getScope(filter: ReplayFilter, declaredNames: ReadonlySet<string>): ReportScope {
  if (filter.kind !== 'payloads') {
    return filter;
  }
  const { cause, label } = filter;
  return { kind: 'payloads', label: cause ? formatCause(maskCause(cause, declaredNames)) : label };
}

function addVerdictCounts(
  operations: RunOperation[],
  results: ReplayResult[],
): ReportedOperation[] {
  const resultsByKey = groupResultsByOperation(results);
  return operations.map(operation => ({
    ...operation,
    counts: countVerdicts((resultsByKey.get(operation.key) ?? []).map(result => result.verdict)),
  }));
}

/** Call it while holding the cleanup lock, which keeps the run when a new one replaces it. */
export async function readReport(
  context: ThunkContext,
  { projectId, format, filter }: ReportRequest,
): Promise<Report> {
  const { clock, database } = context;
  const reviewedRun = await readReviewedRun(database, projectId);
  const { run, scan } = reviewedRun;
  const runAddress = { projectId, runId: run.id };
  const runResults = await listReplayResults(database, runAddress);
  const results = filterResults(runResults, filter);
  const { declaredNames, uncheckedFormats } = await runSchemaTask(
    context,
    run,
    'describeReportedSchemas',
    {},
  );
  const declaredNameSet = new Set(declaredNames);
  const causes = await readReportCauses(database, runAddress, results, declaredNameSet);
  const isApi = run.findings.operationCounts !== null;
  const overview: ReportOverview = {
    ...reviewedRun,
    generatedAt: clock.getIsoTimestamp(),
    // A description is read with the full profile, whatever the project has chosen.
    run: isApi ? { ...run, schemaOptions: { ...run.schemaOptions, profile: 'full' } } : run,
    role: isApi ? null : run.schemaOptions.role,
    operations: addVerdictCounts(reviewedRun.operations, runResults),
    uncheckedFormats,
    scope: getScope(filter, declaredNameSet),
    scopeCounts: countVerdicts(results.map(result => result.verdict)),
    scopeCheckedCounts: countVerdicts(results.filter(isChecked).map(result => result.verdict)),
    causes: causes.slice(0, MAX_CAUSE_COUNTS[format]),
    causeCount: causes.length,
    scanCauses: scan === null ? [] : maskScanCauses(scan, declaredNameSet),
  };
  const listedResults = REPORT_FORMATTERS[format].listsStablePayloads
    ? results
    : results.filter(result => result.verdict !== 'stable');
  return { format, runAddress, overview, results: listedResults, declaredNames };
}
