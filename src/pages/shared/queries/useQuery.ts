import { skipToken } from '@reduxjs/toolkit/query/react';
import { type AppQuery, getLoadState, type LoadState } from '../../../store/core/queries';

export type Query<Value> = LoadState<Value> & { retry(): void };

/**
 * Subscribes to a query while the component is mounted. The result for an earlier argument is never
 * returned. With a null `argument` the state stays `loading`.
 */
export function useQuery<Value, Argument>(
  query: AppQuery<Value, Argument>,
  argument: NoInfer<Argument> | null,
): Query<Value> {
  const { refetch, ...entry } = query.useQuery(argument === null ? skipToken : argument, {
    // Without the other flags, the start of a refetch renders nothing.
    selectFromResult: ({ currentData, error, isError }) => ({ data: currentData, error, isError }),
  });
  return { ...getLoadState(entry), retry: () => void refetch() };
}
