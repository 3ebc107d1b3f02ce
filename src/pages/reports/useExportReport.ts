import { showToast } from '../../Components/feedback/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { exportReport } from '../../store/reports/exportReport';
import { selectSection, showLinkedSection } from '../../store/state/navigationSlice';
import type { PageAction } from '../shared/actions/PageAction';
import { useRunAction } from '../shared/actions/useRunAction';
import { useReportRequest } from './useReportRequest';

/** Exports the report that Reports shows. From any other section, it opens Reports first. */
export function useExportReport(): PageAction {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const request = useReportRequest();
  const isReportVisible = useAppSelector(selectSection) === 'reports';

  async function exportAndReport(): Promise<void> {
    const result = await runAction(exportReport(request));
    if (result.ok && result.value.outcome === 'shared') {
      showToast(`Exported “${result.value.fileName}”`);
    }
  }

  return {
    start: isReportVisible ? exportAndReport : () => dispatch(showLinkedSection('reports')),
    dialog: null,
  };
}
