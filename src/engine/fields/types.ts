import type { JsonType } from '../json/types';
import type { SchemaSide } from '../schema/types';

/** `number` is a number with a fraction. */
export type ValueType = JsonType | 'integer';

/** A member's name, an array index, or null for any member of a map. */
export type FieldStep = string | number | null;

/** A set of locations in payloads that are counted together. */
export type Field = {
  /** Identifies the field among those of its root. */
  path: string;
  parent: Field | null;
  /** Leads from `parent` to the field. */
  step: FieldStep;
  /** True exempts it from MAX_MEMBER_COUNT. */
  isDeclared: boolean;
  getMember(name: string): Field;
  getItem(index: number): Field;
};

export type Range<Bound> = { min: Bound; max: Bound };

type TypeCount = { type: ValueType; count: number };

/** `isRejected` is true when the candidate reports an error at any occurrence. */
export type SeenValue = { valueText: string; count: number; isRejected: boolean };

/** The distinct scalars of one field, the most frequent first. */
export type ValueList = {
  values: SeenValue[];
  /** Counts the occurrences of objects, arrays, long strings and the scalars beyond the limit. */
  unlistedCount: number;
};

export type FieldStatistics = {
  payloadCount: number;
  /** It exceeds `payloadCount` only in an array, a map or a recursive structure. */
  valueCount: number;
  /** In the order of first occurrence. */
  typeCounts: TypeCount[];
  /** As JSON texts, which keep every digit. */
  numberRange: Range<string> | null;
  /** Of the strings, in code points. */
  lengthRange: Range<number> | null;
  itemCountRange: Range<number> | null;
  /** The days as written. Null unless every string starts with an ISO 8601 date. */
  dayRange: Range<string> | null;
  /** The first scalar other than null, clipped for display. */
  sampleText: string | null;
  /** The scalars, the most frequent first. Null when they are too many or too long to count. */
  values: SeenValue[] | null;
};

export type SurveyedField = Pick<Field, 'path' | 'step' | 'isDeclared'> & {
  parentPath: string | null;
  statistics: FieldStatistics;
  /** It has more than MAX_MEMBER_COUNT undeclared members, and the rest are not counted. */
  exceedsMemberLimit: boolean;
  /** Some of its children are not counted, because of their depth or MAX_FIELD_COUNT. */
  hasOmittedChildren: boolean;
};

/** The fields that payloads have. The root comes first, and each field precedes its descendants. */
export type FieldSurvey = SurveyedField[];

/** A field that payloads have, or that a schema declares. */
export type FieldEntry = {
  /** Such as `items[].sku` or `metadata.*`. It is empty for the root. */
  path: string;
  steps: FieldStep[];
  declaredSides: SchemaSide[];
  /** It counts toward coverage: a named member, or the declared items that have no field inside. */
  isCounted: boolean;
  /** Payloads have it, but may reach only one of the branches of a union that each declare it. */
  isDeclaredByBranches: boolean;
  /** Null when no payload has the field. `values` has only the most frequent ones. */
  statistics: (FieldStatistics & { distinctCount: number | null }) | null;
  /** Counts the objects in which a member with this name could be. It is 0 for any other field. */
  parentCount: number;
  /** The path of the ancestor whose schema recurs here, and under which its children are counted. */
  repeatedPath: string | null;
};

export type FieldEntryList = {
  /** Those that payloads have in tree order, and then the others, the nearest to those first. */
  entries: FieldEntry[];
  areSeenFieldsTruncated: boolean;
  areUnseenFieldsTruncated: boolean;
};

/** Selects payloads. `absent` ones have no value at the field; `partial` ones have an object without it. */
export type OccurrenceFilter =
  | { kind: 'present' | 'absent' | 'partial' }
  | { kind: 'type'; types: ValueType[] }
  | { kind: 'value'; valueText: string };

/** The first of the `count` locations in a payload that a filter selects. */
export type Occurrence = { pointer: string; count: number; valuePreview: string | null };
