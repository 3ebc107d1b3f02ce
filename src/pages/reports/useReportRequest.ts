import { useAppSelector } from '../../store/hooks';
import type { ReportRequest } from '../../store/reports/readReport';
import { selectReplayFilter } from '../../store/state/replaySlice';
import { selectReportFormat, selectReportScopeOverride } from '../../store/state/reportsSlice';
import { useProjectId } from '../shared/queries/workspaceHooks';

/** The report that the current choices describe. */
export function useReportRequest(): ReportRequest {
  return {
    projectId: useProjectId(),
    format: useAppSelector(selectReportFormat),
    filter: useAppSelector(state => selectReportScopeOverride(state) ?? selectReplayFilter(state)),
  };
}
