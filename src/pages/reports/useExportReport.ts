import { showToast } from '../../Components/feedback/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { exportReport } from '../../store/reports/exportReport';
import { shareSummary } from '../../store/reports/reviewSummary';
import { selectSection, showLinkedSection } from '../../store/state/navigationSlice';
import { selectReportTab, setReportTab } from '../../store/state/reportsSlice';
import type { PageAction } from '../shared/actions/PageAction';
import { useRunAction } from '../shared/actions/useRunAction';
import { useReportRequest } from './useReportRequest';

/** Exports the report that Reports shows. From any other section, it opens the full report first. */
export function useExportReport(): PageAction {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const request = useReportRequest();
  const isReportVisible = useAppSelector(selectSection) === 'reports';
  const showsSummary = useAppSelector(selectReportTab) === 'summary';

  async function exportAndReport(): Promise<void> {
    const result = await runAction(showsSummary ? shareSummary(request) : exportReport(request));
    if (result.ok && result.value.outcome === 'shared') {
      showToast(`Exported “${result.value.fileName}”`);
    }
  }

  function showFullReport(): void {
    dispatch(setReportTab(request.format));
    dispatch(showLinkedSection('reports'));
  }

  return { start: isReportVisible ? exportAndReport : showFullReport, dialog: null };
}
