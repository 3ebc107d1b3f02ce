import { useAppDispatch } from '../../../store/hooks';
import { pickScanFile } from '../../../store/scans/pickScanFile';
import { showDetail } from '../../../store/state/navigationSlice';
import { useRunAction } from '../actions/useRunAction';

/** Returns a function that opens the file picker, then the page of `kind` for the picked file. */
export function usePickFile(kind: 'scanSetup' | 'migrationSetup'): () => Promise<void> {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  return async () => {
    const result = await runAction(pickScanFile());
    if (result.ok) {
      dispatch(showDetail({ kind, file: result.value }));
    }
  };
}
