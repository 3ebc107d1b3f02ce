import type { JsonType } from '../../json/types';
import type { FieldPointer, ValueText } from '../types';

export type FieldSummary = {
  pointer: FieldPointer;
  types: JsonType[];
  payloadCount: number;
  /** It exceeds `payloadCount` only inside an array. */
  valueCount: number;
  /** The first scalar other than null, clipped for display. */
  sampleText: string | null;
};

/** The root comes first, and each field is followed by its descendants. */
export type FieldList = { fields: FieldSummary[]; isTruncated: boolean };

/** A member that a schema declares, and that some or all of its objects lack. */
export type MissingField = {
  pointer: FieldPointer;
  /** Empty when the schema does not restrict the type. */
  typeNames: string[];
  isRequired: boolean;
  isNeverSeen: boolean;
};

export type MissingFieldList = { missingFields: MissingField[]; isTruncated: boolean };

/** What a schema says about one field, in any branch. */
export type FieldDeclaration = {
  typeNames: string[];
  /** From `enum` and `const`, and the values of the types `boolean` and `null`. */
  allowedValues: ValueText[];
  defaultValues: ValueText[];
};

/** `count` is the number of occurrences that are dates in `format`. */
export type ReadableDates = { format: string; count: number };
