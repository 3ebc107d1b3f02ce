import type { ChangeUse, ComparedOperation, DiffRow, PayloadImpact } from '../../diff/rows/types';
import type { Sides } from '../../schema/comparison/sides';
import type { Operation, PayloadAddress, RouteResult } from '../types';
import type { OperationChange } from './changes';
import type { SchemaSite } from './types';

/** All that differs between two descriptions outside their schemas. */
export type OperationComparison = {
  /** The candidate's operations in order, then the removed ones. Operation indexes refer to it. */
  operations: ComparedOperation[];
  /** The definitions of each of `operations`. A side that lacks the operation has null. */
  operationPairs: Sides<Operation | null>[];
  sites: SchemaSite[];
  rows: DiffRow[];
  /** For each of `rows`, the changes that it stands for. */
  rowChanges: OperationChange[][];
  /** For each of `rows`, the ways in which operations reach it. */
  rowUses: ChangeUse[][];
  /** Returns indexes into `rows`. `isUnexplained` is as in `RoutedPayload`. */
  findImpact: (
    address: PayloadAddress,
    routes: Sides<RouteResult>,
    isUnexplained?: boolean,
  ) => PayloadImpact;
};
