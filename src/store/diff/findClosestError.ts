import type { DiffRow } from '../../engine/diff/rows/types';
import { appendToken } from '../../engine/pointer/formatPointer';
import { isWithin } from '../../engine/pointer/splitPointer';
import type { EvidenceError } from '../../engine/replay/types';

function countMatches(row: DiffRow, error: EvidenceError): number {
  const { key, keyword, sourcePointers } = row;
  return [
    error.keyword === keyword,
    isWithin(error.schemaPointer, sourcePointers[error.side]),
    key !== null && error.instancePointer.endsWith(appendToken('', key)),
    key !== null && error.message.includes(JSON.stringify(key)),
  ].filter(Boolean).length;
}

/**
 * A counterexample can also violate other changes, for example by having the members that only the
 * candidate allows and requires. Returns the error that is closest to `row`. `errors` is not empty.
 */
export function findClosestError(row: DiffRow, errors: EvidenceError[]): EvidenceError {
  return errors.reduce((closest, error) =>
    countMatches(row, error) > countMatches(row, closest) ? error : closest,
  );
}
