import { useAppDispatch } from '../../store/hooks';
import { pickScanFile } from '../../store/scans/pickScanFile';
import { showDetail } from '../../store/state/navigationSlice';
import { useRunAction } from '../shared/actions/useRunAction';

/** Returns a function that opens the file picker, then the page that starts a scan of the file. */
export function usePickScanFile(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  return async () => {
    const result = await runAction(pickScanFile());
    if (result.ok) {
      dispatch(showDetail({ kind: 'scanSetup', file: result.value }));
    }
  };
}
