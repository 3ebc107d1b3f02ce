import { useAppSelector } from '../../store/hooks';
import { selectStoredScan } from '../../store/scanResults/scanSelectors';
import { selectProjectScan, selectScanFailure } from '../../store/state/scanSlice';
import { useProjectId } from '../shared/queries/workspaceHooks';

/** Whether the open project has a running, failed or stored scan to show. */
export function useHasScan(): boolean {
  const projectId = useProjectId();
  return useAppSelector(
    state =>
      selectProjectScan(state, projectId) !== null ||
      selectScanFailure(state, projectId) !== null ||
      selectStoredScan(state) !== null,
  );
}
