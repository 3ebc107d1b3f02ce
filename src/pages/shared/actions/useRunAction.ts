import { useCallback } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { settleAction, type ActionResult, type AsyncAction } from './settleAction';
import { showFailureToast } from './showFailureToast';

type RunAction = <Value>(action: AsyncAction<Value>) => Promise<ActionResult<Value>>;

/** Dispatches an async thunk and shows its failure in a toast. It never rejects. */
export function useRunAction(): RunAction {
  const dispatch = useAppDispatch();
  return useCallback<RunAction>(
    async action => {
      const result = await settleAction(dispatch, action);
      if (!result.ok) {
        showFailureToast(result.failure);
      }
      return result;
    },
    [dispatch],
  );
}
