import { useAppSelector } from '../../store/hooks';
import type { ReportRequest } from '../../store/reports/readReport';
import { selectReportFormat, selectReportScopeOverride } from '../../store/state/reportsSlice';
import { useProjectId } from '../shared/queries/workspaceHooks';
import { selectReplayScope } from '../shared/replay/selectListedResults';

/** The report that the current choices describe. */
export function useReportRequest(): ReportRequest {
  return {
    projectId: useProjectId(),
    format: useAppSelector(selectReportFormat),
    filter: useAppSelector(state => selectReportScopeOverride(state) ?? selectReplayScope(state)),
  };
}
