import { useAppSelector } from '../../store/hooks';
import type { ReportRequest } from '../../store/reports/readReport';
import { selectReplayFilter } from '../../store/state/replaySlice';
import { selectReportFormat, selectReportScopeOverride } from '../../store/state/reportsSlice';
import { useWorkspace } from '../shared/queries/useWorkspace';

/** The report that the current choices describe. */
export function useReportRequest(): ReportRequest {
  return {
    projectId: useWorkspace().project.id,
    format: useAppSelector(selectReportFormat),
    filter: useAppSelector(state => selectReportScopeOverride(state) ?? selectReplayFilter(state)),
  };
}
