import { nanoid } from '@reduxjs/toolkit';
import { queryApi } from '../state/queryApi';
import { removeQueryProgress, setQueryProgress } from '../state/queryProgressSlice';
import { type AppQuery, defineQuery, type QueryOptions } from './queries';
import { throwIfAborted } from './throwIfAborted';
import type { AppThunk, ThunkApi } from './types';

/** Throws once the query has been cancelled or is no longer awaited, which ends the work. */
export type ProgressReporter = (completedCount: number, totalCount: number) => void;

export function getQueryKey(name: string, argument: unknown): string {
  return `${name} ${JSON.stringify(argument)}`;
}

/** A query with progress and Cancel, for `useTrackedQuery`. No content is deleted while it runs. */
export function defineTrackedQuery<Value, Argument>(
  name: string,
  readValue: (
    argument: Argument,
    api: ThunkApi & { signal: AbortSignal },
    report: ProgressReporter,
  ) => Promise<Value>,
  options?: QueryOptions,
): AppQuery<Value, Argument> {
  return defineQuery(
    name,
    (argument: Argument, api) => {
      const request = { queryKey: getQueryKey(name, argument), requestId: nanoid() };
      const reportProgress: ProgressReporter = (completedCount, totalCount) => {
        throwIfAborted(api.signal);
        api.dispatch(setQueryProgress({ ...request, progress: { completedCount, totalCount } }));
      };
      return api.extra.cleanupLock
        .holdWhile(() => readValue(argument, api, reportProgress))
        .finally(() => api.dispatch(removeQueryProgress(request.requestId)));
    },
    options,
  );
}

/** The query fails at once with an `AbortError`, without waiting for the chunk in flight. */
export function cancelQuery(name: string, argument: unknown): AppThunk {
  // The type of `queryApi` does not have the injected endpoints.
  const findRequest = queryApi.util.getRunningQueryThunk(name as never, argument as never);
  return dispatch => (dispatch(findRequest) as { abort(): void } | undefined)?.abort();
}
