import { DOCUMENT_LIMIT_LABEL } from '../json/documentLimitLabel';
import { getUtf8Length } from '../json/getUtf8Length';
import { measureDepth } from '../json/measureDepth';
import { MAX_DOCUMENT_BYTES, MAX_NESTING_DEPTH } from '../limits';
import { OperationError } from './OperationError';

const MAX_BYTES_PER_CODE_UNIT = 3;

export function checkDocumentSize(text: string): void {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_DOCUMENT_BYTES) {
    return;
  }
  const byteCount = getUtf8Length(text);
  if (byteCount > MAX_DOCUMENT_BYTES) {
    const size = String(byteCount).replace(/\B(?=(?:\d{3})+$)/g, ',');
    throw new OperationError(
      `The result would be ${size} bytes; the limit is ${DOCUMENT_LIMIT_LABEL}`,
    );
  }
}

/** Checks a value that is about to be placed inside `parentCount` containers. */
export function checkNestingDepth(valueText: string, parentCount: number): void {
  // Each level takes two brackets, so a short text needs no scan.
  if (parentCount + valueText.length / 2 <= MAX_NESTING_DEPTH) {
    return;
  }
  const depth = parentCount + measureDepth(valueText);
  if (depth > MAX_NESTING_DEPTH) {
    throw new OperationError(
      `The result would be nested ${depth} levels deep; the limit is ${MAX_NESTING_DEPTH}`,
    );
  }
}
