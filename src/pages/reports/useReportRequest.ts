import type { ReplayFilter } from '../../models/replay';
import type { RootState } from '../../store/core/types';
import { useAppSelector } from '../../store/hooks';
import type { ReportRequest } from '../../store/reports/readReport';
import { selectReportFormat, selectReportScopeOverride } from '../../store/state/reportsSlice';
import { useProjectId } from '../shared/queries/workspaceHooks';
import { selectReplayScope } from '../shared/replay/selectListedResults';

export function selectReportScope(state: RootState): ReplayFilter {
  return selectReportScopeOverride(state) ?? selectReplayScope(state);
}

/** The report that the current choices describe. */
export function useReportRequest(): ReportRequest {
  return {
    projectId: useProjectId(),
    format: useAppSelector(selectReportFormat),
    filter: useAppSelector(selectReportScope),
  };
}
