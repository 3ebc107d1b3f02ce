import type { OperationName } from '../../api/types';
import type { Sides } from '../../schema/comparison/sides';
import type { Role, SchemaSide } from '../../schema/types';
import type { DiffCategory, DiffDirection, SchemaDiff, Severity } from '../types';

export type RowCategory = 'operations' | 'parameters' | DiffCategory;

/** One change in words, as plain data. The members that are not pointers are text for users. */
export type DiffRow = {
  category: RowCategory;
  /** Before any payload is considered. */
  severity: Severity;
  /** Null when validation is not concerned. */
  direction: DiffDirection | null;
  /** Of all the uses that the change concerns. */
  role: Role;
  /** Such as `Customer.email`, `items[].sku` or `GET /orders`. */
  field: string;
  /** Such as "Removed from responses". */
  message: string;
  /** What it means for a sender or a reader, in one or two sentences. */
  consequence: string;
  pointer: string;
  keyword: string;
  key: string | null;
  /** The location of each value in its own document, or of the nearest object that lacks it. */
  sourcePointers: Sides<string>;
  /** A short value or a summary such as "string, up to 200", never a JSON object. Null is absent. */
  beforeText: string | null;
  afterText: string | null;
  /** Indexes into `FormattedDiff.operations`. */
  operationIndexes: number[];
  /** The side that fails closed because of this keyword, if exactly one side fails closed. */
  failClosedSide: SchemaSide | null;
  /** Set while a row is to be reviewed only because nothing has shown the break. */
  isUnproven?: true;
  /** Set for a keyword that its draft ignores beside `$ref`, so that no payload can show it. */
  isIgnored?: true;
  /** Set when it is listed because a part fails closed. Such a row cannot be accepted. */
  isUnchecked?: true;
  /** Set when all or some of the bodies that it changes are not JSON, and so are never replayed. */
  nonJsonBodies?: 'all' | 'some';
};

/** Both are hashes. They depend on neither the formatting nor the other changes of the schemas. */
export type ChangeIdentity = {
  /** Which change it is: its location and what it concerns there. No two rows share one. */
  identity: string;
  /** What it does: its whole values and its role. */
  fingerprint: string;
};

/** How far a change reaches. Edits elsewhere can widen or narrow that. */
export type ChangeScope = {
  operationCount: number;
  /** A hash of each newly declared name that is exempt from a rule for undeclared members or items. */
  exemptions: string[];
};

export type ScopedIdentity = ChangeIdentity & { scope: ChangeScope };

export type IdentifiedRow = DiffRow & ScopedIdentity;

/** An operation of either version. */
export type ComparedOperation = OperationName & {
  presence: 'both' | 'added' | 'removed';
  /** The first reason why it fails closed, or null. */
  fault: { side: SchemaSide; pointer: string; reason: string } | null;
};

/** The index of a row is the `entryIndex` that impacts and counterexamples refer to. */
export type FormattedDiff = Omit<SchemaDiff, 'entries'> & {
  rows: IdentifiedRow[];
  isCandidateEmpty: boolean;
  /** Null unless both sides are API descriptions. */
  operations: ComparedOperation[] | null;
};

/** One way in which an operation reaches a change. */
export type ChangeUse = {
  operationIndex: number;
  /** Text for users, such as "200 response" or "query parameter". */
  location: string;
  /** From the root of that body or parameter, such as `data[].customer.email`. It can be empty. */
  field: string;
};

/** The rows that concern one payload. */
export type PayloadImpact = {
  /** The rows that break or recover it. */
  entryIndexes: number[];
  /** The rows whose field, parameter or operation it has, whatever its verdict. */
  carriedIndexes: number[];
};
