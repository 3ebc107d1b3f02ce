import { announceMessage } from '../../Components/accessibility/announceMessage';
import { showToast } from '../../Components/feedback/Toast';
import { useAppStore } from '../../store/hooks';
import { selectProjectOutcome } from '../../store/projects/projectListQuery';
import { startScan } from '../../store/scans/startScan';
import { replaceDetail } from '../../store/state/navigationSlice';
import { settleAction } from '../shared/actions/settleAction';
import { showFailureToast } from '../shared/actions/showFailureToast';
import { useDraftPrompt } from '../shared/drafts/useDraftPrompt';
import { isDetailOpen } from '../shared/fileJobs/isDetailOpen';
import { useProjectId } from '../shared/queries/workspaceHooks';
import { describeScanEnd, getScanFinding } from './describeScan';

type ScanRequest = Omit<Parameters<typeof startScan>[0], 'projectId'>;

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
    if (isDetailOpen(store.getState(), projectId, 'scan')) {
      if (result.ok) {
        announceMessage(describeScanEnd(result.value));
      }
    } else if (result.ok) {
      const summary = result.value;
      const isGoodNews =
        summary.completeness.status === 'complete' &&
        getScanFinding(summary).tone === 'neutral' &&
        selectProjectOutcome(store.getState(), projectId)?.kind === 'compatible';
      showToast(describeScanEnd(summary), isGoodNews ? 'success' : 'warning');
    } else {
      showFailureToast(result.failure);
    }
  }

  return request =>
    askAboutDrafts({ actionName: 'A scan', runAction: () => scanAndReport(request) });
}
