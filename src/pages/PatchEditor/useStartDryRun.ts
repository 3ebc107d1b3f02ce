import { dismissKeyboard } from '../../Components/JsonEditor/dismissKeyboard';
import { useAppDispatch } from '../../store/hooks';
import { showDetail } from '../../store/navigation/navigationSlice';
import { runDryRun } from '../../store/patches/runDryRun';
import type { PatchRequest } from '../../store/patches/types';
import { useRunAction } from '../hooks/useRunAction';

export function useStartDryRun(): (request: PatchRequest) => Promise<void> {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  return async request => {
    dismissKeyboard();
    if ((await runAction(runDryRun(request))).ok) {
      dispatch(showDetail({ kind: 'dryRun' }));
    }
  };
}
