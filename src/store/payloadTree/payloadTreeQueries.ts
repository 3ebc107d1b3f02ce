import type { PayloadAddress } from '../../engine/api/types';
import type { Expansion } from '../../engine/payloadTree/types';
import type { SchemaPairReference } from '../../models/schema';
import { defineTrackedQuery } from '../core/defineTrackedQuery';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { runSlicedTask } from '../core/runSlicedTask';
import { type KeyedText, runTextTask } from '../core/runTextTask';
import { runInPool } from '../jobs/runInPool';

export type { Expectation } from '../../worker/payloadTreeTasks';

/** The candidate of `schemas`, and for an API, what selects the payload's schema in it. */
export type TreeSchema = { schemas: SchemaPairReference; address: PayloadAddress };

type Source = { source: KeyedText };

type Location = Source & TreeSchema & { pointer: string };

/** The result repeats `source` and `revealId`, since it stays shown while the next loads. */
export const treeRowsQuery = defineTrackedQuery(
  'treeRows',
  async (
    { source, revealId, ...expansion }: Source & Expansion & { revealId: number },
    { extra },
  ) => ({
    source,
    revealId,
    ...(await runTextTask(source, reference =>
      extra.engineWorker.runTask('listTreeRows', { ...reference, ...expansion }),
    )),
  }),
);

// The source of each of the following parses.

export const treeMatchesQuery = defineTrackedQuery(
  'treeMatches',
  ({ source, searchText }: Source & { searchText: string }, { extra }, reportProgress) =>
    runSlicedTask(
      extra,
      { searchText },
      input =>
        runTextTask(source, reference =>
          extra.engineWorker.runTask('searchTree', { ...reference, ...input }),
        ),
      fraction => reportProgress(fraction, 1),
    ),
);

export const treeCheckQuery = defineQuery(
  'treeCheck',
  ({ source, schemas, address }: Source & TreeSchema, { extra, signal }) =>
    runInPool(
      extra,
      workerContext =>
        runTextTask(source, reference =>
          runSchemaTask(workerContext, schemas, 'checkTree', { ...reference, address }),
        ),
      { signal, schemaPair: schemas, documentBytes: source.text.length },
    ),
);

export const expectationQuery = defineQuery(
  'treeExpectation',
  ({ source, schemas, ...location }: Location, { extra }) =>
    runTextTask(source, reference =>
      runSchemaTask(extra, schemas, 'describeTreeLocation', { ...reference, ...location }),
    ),
);

export const absentMembersQuery = defineQuery(
  'absentMembers',
  ({ source, schemas, ...location }: Location, { extra }) =>
    runTextTask(source, reference =>
      runSchemaTask(extra, schemas, 'listAbsentTreeMembers', { ...reference, ...location }),
    ),
);
