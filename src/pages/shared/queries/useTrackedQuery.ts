import { cancelQuery, getQueryKey } from '../../../store/core/defineTrackedQuery';
import type { AppQuery } from '../../../store/core/queries';
import { useAppDispatch } from '../../../store/hooks';
import { type Query, useQuery } from './useQuery';

/** A cancelled query has the status `error`. `queryKey` is for `selectQueryProgress`. */
export type TrackedQuery<Value> = Query<Value> & {
  queryKey: string;
  isCancelled: boolean;
  cancel(): void;
};

/** `useQuery` for a query from `defineTrackedQuery`. Its progress does not render the caller. */
export function useTrackedQuery<Value, Argument>(
  query: AppQuery<Value, Argument>,
  argument: NoInfer<Argument> | null,
): TrackedQuery<Value> {
  const dispatch = useAppDispatch();
  const state = useQuery(query, argument);
  return {
    ...state,
    queryKey: getQueryKey(query.name, argument),
    isCancelled: state.status === 'error' && state.failure.code === 'cancelled',
    cancel: () => dispatch(cancelQuery(query.name, argument)),
  };
}
