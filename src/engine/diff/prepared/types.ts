import type { Assignment, PayloadAddress } from '../../api/types';
import type { Counterexample } from '../../counterexamples/types';
import type { JsonValue } from '../../json/types';
import type { ChangeUse, FormattedDiff, PayloadImpact } from '../rows/types';

export type AddressedText = PayloadAddress & { text: string };

/** `assignment` names the body that the example is for. It is null for a plain schema. */
export type RowExample = Pick<Counterexample, 'payloadText' | 'validSide' | 'corpusIndex'> & {
  assignment: Assignment | null;
};

/** The diff of a plain pair or of an API. Every index is one of `formatted.rows`. */
export type PreparedDiff = {
  formatted: FormattedDiff;
  /**
   * `isAffected` can be false for a payload that is not recovered and has no new error, which
   * saves validating it again.
   */
  analyzeImpact(instance: JsonValue, address: PayloadAddress, isAffected?: boolean): PayloadImpact;
  /** Has the shortest field path of each operation and location. It is empty for a plain schema. */
  listChangeUses(rowIndex: number): ChangeUse[];
  /** `corpus` has starting points. Null means that none was found, not that none exists. */
  findExample(rowIndex: number, corpus: AddressedText[]): RowExample | null;
};
