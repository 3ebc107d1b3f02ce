import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import type { RowArguments } from './types';

/** The changed lines of a row, and the ways in which operations reach it. */
export const changeDetailsQuery = defineQuery(
  'changeDetails',
  ({ reference, rowIndex }: RowArguments, { extra }) =>
    runSchemaTask(extra, reference, 'describeChange', { rowIndex }),
);
