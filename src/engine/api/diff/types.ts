import type { ChangeUse, ComparedOperation, DiffRow, PayloadImpact } from '../../diff/rows/types';
import type { Sides } from '../../schema/comparison/sides';
import type { MessageKind, MessageRole } from '../../schema/types';
import type { Operation, PayloadAddress, RouteResult } from '../types';

/** Two schemas that describe the same body, parameter or response header of an operation. */
export type SchemaSite = {
  operationIndex: number;
  messageKind: MessageKind;
  role: MessageRole;
  /** Text for users, such as "200 response", "request body" or "query parameter". */
  location: string;
  /** The name of the parameter or of the response header. Null for a body. */
  parameterName: string | null;
  /** The key of `responses` on each side. Null for a request. */
  statuses: Sides<string> | null;
  /** Null for a parameter or a response header. */
  mediaTypes: Sides<string> | null;
  /** True when the values travel as text, as in a query, a header, a form or XML. */
  isText: boolean;
  schemaPointers: Sides<string>;
};

/** All that differs between two descriptions outside their schemas. */
export type OperationComparison = {
  /** The candidate's operations in order, then the removed ones. Operation indexes refer to it. */
  operations: ComparedOperation[];
  /** The definitions of each of `operations`. A side that lacks the operation has null. */
  operationPairs: Sides<Operation | null>[];
  sites: SchemaSite[];
  rows: DiffRow[];
  /** For each of `rows`, the ways in which operations reach it. */
  rowUses: ChangeUse[][];
  /** Returns indexes into `rows`. */
  findImpact: (address: PayloadAddress, routes: Sides<RouteResult>) => PayloadImpact;
};
