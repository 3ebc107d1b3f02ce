import { readProject } from '../../database/projectRepository';
import { listReplayResults } from '../../database/replayResultRepository';
import {
  listRunChanges,
  listRunOperations,
  readLatestReplayRun,
  type RunAddress,
} from '../../database/replayRunRepository';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { maskCause } from '../../formats/report/maskPayloadText';
import { REPORT_FORMATTERS } from '../../formats/report/reportFormatters';
import type {
  ReportedOperation,
  ReportFormat,
  ReportScope,
  ReportSummary,
} from '../../formats/report/types';
import { groupResultsByOperation } from '../../models/diffImpact';
import { FailureError } from '../../models/failure';
import { formatCause } from '../../models/labels';
import { getOutcome } from '../../models/outcome';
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

const MAX_CAUSE_COUNTS: Record<ReportFormat, number> = { markdown: 50, json: 1000 };

export type ReportRequest = { projectId: string; format: ReportFormat; filter: ReplayFilter };

/** A report without its evidence, which is read in chunks while the text is generated. */
export type Report = {
  format: ReportFormat;
  runAddress: RunAddress;
  summary: ReportSummary;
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
  // Both queries are queued together, so no replay can be published between them.
  const [project, run] = await Promise.all([
    readProject(database, projectId),
    readLatestReplayRun(database, projectId),
  ]);
  if (run === null) {
    throw new FailureError({ code: 'invalidInput', reason: 'Run Replay to create a report.' });
  }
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
  const summary: ReportSummary = {
    projectName: project.name,
    generatedAt: clock.getIsoTimestamp(),
    // A description is read with the full profile, whatever the project has chosen.
    run: isApi ? { ...run, schemaOptions: { ...run.schemaOptions, profile: 'full' } } : run,
    outcome: getOutcome(run),
    role: isApi ? null : run.schemaOptions.role,
    changes: await listRunChanges(database, runAddress),
    operations: addVerdictCounts(await listRunOperations(database, runAddress), runResults),
    isStale: project.replayStale,
    uncheckedFormats,
    scope: getScope(filter, declaredNameSet),
    scopeCounts: countVerdicts(results.map(result => result.verdict)),
    scopeCheckedCounts: countVerdicts(results.filter(isChecked).map(result => result.verdict)),
    causes: causes.slice(0, MAX_CAUSE_COUNTS[format]),
    causeCount: causes.length,
  };
  return { format, runAddress, summary, results, declaredNames };
}
