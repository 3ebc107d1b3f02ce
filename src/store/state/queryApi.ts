import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { TABLES } from '../../database/tables';
import type { Failure } from '../../models/failure';

/**
 * A table's tag is invalidated by a write to it, and `Workspace` after every write. An `Immutable`
 * result follows from its argument alone, and is invalidated only to remove it from the cache.
 */
export const QUERY_TAGS = [...TABLES, 'Workspace', 'Immutable'] as const;

export type QueryTag = (typeof QUERY_TAGS)[number];

/** The cache of everything that pages read. Each feature adds to it with `defineQuery`. */
export const queryApi = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: QUERY_TAGS,
  // The default would delay a write's refetch until every running query, such as a diff, has ended.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
