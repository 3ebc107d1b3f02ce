import { freeze, type SerializedError } from '@reduxjs/toolkit';
import type {
  ApiEndpointQuery,
  BaseQueryFn,
  EndpointDefinitions,
  QueryDefinition,
  TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import { convertToFailure, type Failure } from '../../models/failure';
import { queryApi, type QueryTag } from '../state/queryApi';
import { rethrowFailure } from './createAppThunk';
import type { AppDispatch, ThunkApi } from './types';

export type AppQuery<Value, Argument> = ApiEndpointQuery<
  QueryDefinition<Argument, BaseQueryFn, QueryTag, Value, typeof queryApi.reducerPath>,
  EndpointDefinitions
> & { useQuery: TypedUseQuery<Value, Argument, BaseQueryFn> };

export type QueryOptions = {
  /** The tables that the result depends on, unless it follows from the argument alone. */
  tags?: QueryTag[];
  /** In seconds. By default a result leaves the cache with its last subscriber. */
  keepUnusedDataFor?: number;
};

export type LoadState<Value> =
  { status: 'loading' } | { status: 'error'; failure: Failure } | { status: 'ready'; value: Value };

/** Adds an endpoint to `queryApi`. `signal` is aborted when the result is no longer awaited. */
export function defineQuery<Value, Argument = void>(
  name: string,
  readValue: (argument: Argument, api: ThunkApi & { signal: AbortSignal }) => Promise<Value>,
  { tags = ['Immutable'], keepUnusedDataFor = 0 }: QueryOptions = {},
): AppQuery<Value, Argument> {
  const { endpoints } = queryApi.injectEndpoints({
    // Fast Refresh evaluates a module again.
    overrideExisting: true,
    endpoints: build => ({
      [name]: build.query<Value, Argument>({
        // A result can have thousands of rows. Immer does not descend into a frozen value.
        structuralSharing: false,
        queryFn: (argument, api) =>
          readValue(argument, api as ThunkApi & typeof api).then(
            value => ({ data: freeze(value) }),
            error => ({ error: convertToFailure(error) }),
          ),
        providesTags: tags,
        keepUnusedDataFor,
      }),
    }),
  });
  return endpoints[name] as AppQuery<Value, Argument>;
}

/** Resolves to the cached result, or reads it, without subscribing. Rejects with a FailureError. */
export function fetchQuery<Value, Argument>(
  dispatch: AppDispatch,
  query: AppQuery<Value, Argument>,
  argument: NoInfer<Argument>,
): Promise<Value> {
  return dispatch(query.initiate(argument, { subscribe: false }))
    .unwrap()
    .catch(rethrowFailure);
}

/** Caches a result that was computed elsewhere, for as long as the query keeps an unused one. */
export function cacheQueryResult<Value, Argument>(
  dispatch: AppDispatch,
  query: AppQuery<Value, Argument>,
  argument: NoInfer<Argument>,
  value: NoInfer<Value>,
): void {
  // The type of `queryApi` does not have the injected endpoints.
  const entry = { endpointName: query.name, arg: argument, value: freeze(value) } as never;
  dispatch(queryApi.util.upsertQueryEntries([entry]));
}

/** A refetch keeps the previous value `ready`. After a failure that value is outdated, and is never shown. */
export function getLoadState<Value>(entry: {
  data?: Value;
  error?: unknown;
  isError: boolean;
}): LoadState<Value> {
  if (entry.isError) {
    const isAborted = (entry.error as SerializedError).name === 'AbortError';
    return {
      status: 'error',
      failure: isAborted ? { code: 'cancelled' } : (entry.error as Failure),
    };
  }
  return entry.data === undefined || entry.error !== undefined
    ? { status: 'loading' }
    : { status: 'ready', value: entry.data };
}
