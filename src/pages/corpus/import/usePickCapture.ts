import { useAppDispatch } from '../../../store/hooks';
import { pickImportFiles } from '../../../store/imports/pickImportFiles';
import { showDetail } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';

/** Returns a function that opens the file picker, then the preview of the picked capture. */
export function usePickCapture(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  return async () => {
    const result = await runAction(pickImportFiles());
    if (result.ok) {
      dispatch(showDetail({ kind: 'captureImport', files: result.value }));
    }
  };
}
