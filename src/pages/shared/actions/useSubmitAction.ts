import { useAppDispatch } from '../../../store/hooks';
import { describeFailure } from './describeFailure';
import { settleAction, type AsyncAction } from './settleAction';

type SubmitAction = <Value>(
  action: AsyncAction<Value>,
  onSuccess?: (value: Value) => void,
) => Promise<string | null>;

/** For a dialog's `onSubmit`: a failure is shown beside the field, which keeps its text. */
export function useSubmitAction(): SubmitAction {
  const dispatch = useAppDispatch();
  return async (action, onSuccess) => {
    const result = await settleAction(dispatch, action);
    if (!result.ok) {
      return describeFailure(result.failure);
    }
    onSuccess?.(result.value);
    return null;
  };
}
