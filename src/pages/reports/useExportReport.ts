import { showToast } from '../../Components/feedback/Toast';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { exportReport } from '../../store/reports/exportReport';
import { shareSummary } from '../../store/reports/reviewSummary';
import { selectSection, showLinkedSection } from '../../store/state/navigationSlice';
import { selectReportFormat, selectReportTab, setReportTab } from '../../store/state/reportsSlice';
import type { PageAction } from '../shared/actions/PageAction';
import { useRunAction } from '../shared/actions/useRunAction';
import { useProjectId } from '../shared/queries/workspaceHooks';
import { selectReportScope } from './useReportRequest';

/** Exports the report that Reports shows. From any other section, it opens the full report first. */
export function useExportReport(): PageAction {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();
  const format = useAppSelector(selectReportFormat);
  const isReportVisible = useAppSelector(selectSection) === 'reports';
  const showsSummary = useAppSelector(selectReportTab) === 'summary';

  async function exportAndReport(): Promise<void> {
    // A subscription to the scope would render the whole workspace for each filter and search.
    const request = { projectId, format, filter: selectReportScope(store.getState()) };
    const result = await runAction(showsSummary ? shareSummary(request) : exportReport(request));
    if (result.ok && result.value.outcome === 'shared') {
      showToast(`Exported “${result.value.fileName}”`);
    }
  }

  function showFullReport(): void {
    dispatch(setReportTab(format));
    dispatch(showLinkedSection('reports'));
  }

  return { start: isReportVisible ? exportAndReport : showFullReport, dialog: null };
}
