import { useAppDispatch } from '../../../../store/hooks';
import { showDetail } from '../../../../store/state/navigationSlice';
import { createChangeTarget } from '../../../diff/shared/changeTargets';
import type { Change } from '../../../diff/shared/listChanges';

export function useOpenChange(): (change: Change) => void {
  const dispatch = useAppDispatch();
  return change => dispatch(showDetail({ kind: 'change', target: createChangeTarget(change) }));
}
