import { measureDepth } from '../json/parsing/scanner';
import { DOCUMENT_LIMIT_LABEL, MAX_DOCUMENT_BYTES, MAX_NESTING_DEPTH } from '../limits';
import { getUtf8Length, MAX_BYTES_PER_CODE_UNIT } from '../text/textLength';
import { findNode } from './findTarget';
import { OperationError } from './OperationError';
import { getNodeText, type SourceDocument } from './sourceTree';
import type { Operation } from './types';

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

/** Returns the value that `operation` is about to insert, unless it cannot deepen the document. */
export function findDeepeningValue(document: SourceDocument, operation: Operation): string | null {
  if (operation.from === null) {
    return operation.op === 'test' ? null : operation.valueText;
  }
  return operation.pathTokens.length > operation.fromTokens.length
    ? getNodeText(findNode(document, operation.fromTokens))
    : null;
}

/** Checks the depth that `valueText` reaches at `pathTokens`. */
export function checkNestingDepth(pathTokens: string[], valueText: string): void {
  // Each level takes two brackets, so a short value needs no scan.
  if (pathTokens.length + valueText.length / 2 <= MAX_NESTING_DEPTH) {
    return;
  }
  const depth = pathTokens.length + measureDepth(valueText);
  if (depth > MAX_NESTING_DEPTH) {
    throw new OperationError(
      `The result would be nested ${depth} levels deep; the limit is ${MAX_NESTING_DEPTH}`,
    );
  }
}
