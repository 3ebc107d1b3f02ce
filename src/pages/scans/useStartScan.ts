import { announceMessage } from '../../Components/accessibility/announceMessage';
import { showToast } from '../../Components/feedback/Toast';
import type { ScanSummary } from '../../models/scan';
import type { RootState } from '../../store/core/types';
import { useAppStore } from '../../store/hooks';
import { selectProjectOutcome } from '../../store/projects/projectListQuery';
import { startScan } from '../../store/scans/startScan';
import { replaceDetail } from '../../store/state/navigationSlice';
import { selectRunningScan } from '../../store/state/scanSlice';
import { type ActionResult, settleAction } from '../shared/actions/settleAction';
import { showFailureToast } from '../shared/actions/showFailureToast';
import { useDraftPrompt } from '../shared/drafts/useDraftPrompt';
import { isDetailOpen } from '../shared/fileJobs/isDetailOpen';
import { useProjectId } from '../shared/queries/workspaceHooks';
import { describeScanEnd, getScanFinding } from './describeScan';

type ScanRequest = Omit<Parameters<typeof startScan>[0], 'projectId'>;

function isGoodNews(summary: ScanSummary, state: RootState, projectId: string): boolean {
  return (
    summary.completeness.status === 'complete' &&
    getScanFinding(summary).tone === 'neutral' &&
    selectProjectOutcome(state, projectId)?.kind === 'compatible'
  );
}

/** The page of the scan shows its result or its failure, so a toast is for every other page. */
function reportEnd(result: ActionResult<ScanSummary>, state: RootState, projectId: string): void {
  const isPageOpen = isDetailOpen(state, projectId, 'scan');
  if (result.ok && isPageOpen) {
    announceMessage(describeScanEnd(result.value));
  } else if (result.ok) {
    const type = isGoodNews(result.value, state, projectId) ? 'success' : 'warning';
    showToast(describeScanEnd(result.value), type);
  } else if (!isPageOpen) {
    showFailureToast(result.failure);
  } else if (result.failure.code === 'cancelled' && selectRunningScan(state) === null) {
    showToast('Stopped before any payload was checked', 'warning');
  }
}

/** Starts a scan in place of the open detail, and reports its end wherever the user is by then. */
export function useStartScan(): (request: ScanRequest) => void {
  const store = useAppStore();
  const askAboutDrafts = useDraftPrompt();
  const projectId = useProjectId();

  async function scanAndReport(request: ScanRequest): Promise<void> {
    // The scan holds the file before its page lets go of it.
    const scanning = settleAction(store.dispatch, startScan({ projectId, ...request }));
    store.dispatch(replaceDetail({ kind: 'scan' }));
    const result = await scanning;
    reportEnd(result, store.getState(), projectId);
  }

  return request =>
    askAboutDrafts({ actionName: 'A scan', runAction: () => scanAndReport(request) });
}
