import { useAppSelector } from '../../store/hooks';
import { selectStoredScan } from '../../store/scanResults/scanSelectors';
import { selectProjectScan, selectScanFailure } from '../../store/state/scanSlice';
import { useProjectId } from '../shared/queries/workspaceHooks';
import { getScanTag } from './scanAppearance';

/** Whether `ScanRow` states the coverage, which it does for a complete scan of the saved schemas. */
export function useHasScanCoverageRow(): boolean {
  const projectId = useProjectId();
  return useAppSelector(state => {
    const storedScan = selectStoredScan(state);
    return (
      selectProjectScan(state, projectId) === null &&
      selectScanFailure(state, projectId) === null &&
      storedScan !== null &&
      getScanTag(storedScan) === null
    );
  });
}
