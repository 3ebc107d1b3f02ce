import { useEffect, useEffectEvent, useState } from 'react';
import type { LoadState } from '../../../models/loadState';
import { useAppDispatch } from '../../../store/hooks';
import { settleAction, type AsyncAction } from '../actions/settleAction';

export type Query<Value> = LoadState<Value> & { retry(): void };

/**
 * Dispatches a query thunk, and again whenever the JSON of `argument` or `revision` changes.
 * `revision` names what else the result depends on, such as a fingerprint. The result for an
 * earlier argument is never returned. With a null `argument` the state stays `loading`.
 */
export function useQuery<Argument, Value>(
  createAction: (argument: Argument) => AsyncAction<Value>,
  argument: NoInfer<Argument> | null,
  revision?: string,
): Query<Value> {
  const dispatch = useAppDispatch();
  const [attemptCount, setAttemptCount] = useState(0);
  const [settled, setSettled] = useState<{ key: string; state: LoadState<Value> } | null>(null);
  const key = JSON.stringify([argument, revision, attemptCount]);

  const startQuery = useEffectEvent(() =>
    argument === null ? null : settleAction(dispatch, createAction(argument)),
  );

  useEffect(() => {
    let isCurrent = true;
    startQuery()?.then(result => {
      if (isCurrent) {
        const state: LoadState<Value> = result.ok
          ? { status: 'ready', value: result.value }
          : { status: 'error', failure: result.failure };
        setSettled({ key, state });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [key]);

  const state: LoadState<Value> = settled?.key === key ? settled.state : { status: 'loading' };
  return { ...state, retry: () => setAttemptCount(count => count + 1) };
}
