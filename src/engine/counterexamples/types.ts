import type { SchemaSide } from '../schema/types';

/** A payload that is valid on exactly one side, because of the diff entry that it names. */
export type Counterexample = {
  pointer: string;
  keyword: string;
  /** The index of the entry in the diff. */
  entryIndex: number;
  payloadText: string;
  validSide: SchemaSide;
  /** The index of the corpus text that it was derived from, or null when it is wholly generated. */
  corpusIndex: number | null;
};
