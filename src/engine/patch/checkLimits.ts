import { measureDepth } from '../json/parsing/scanner';
import { DOCUMENT_LIMIT_LABEL, MAX_DOCUMENT_BYTES, MAX_NESTING_DEPTH } from '../limits';
import { getUtf8Length, MAX_BYTES_PER_CODE_UNIT } from '../text/textLength';
import { findNode } from './findTarget';
import { OperationError } from './OperationError';
import { getDocumentText, getNodeText, type SourceDocument } from './sourceTree';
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

/** Checks `document` after `operation` has placed `valueText`. It scans only when no bound decides. */
export function checkNestingDepth(
  document: SourceDocument,
  { from, fromTokens, pathTokens }: Operation,
  valueText: string,
): void {
  const { depthBound } = document;
  // Each level takes two brackets, and a value from the document already fits where it came from.
  const sourceBound =
    from === null || depthBound === null ? Infinity : depthBound - fromTokens.length;
  let depth = pathTokens.length + Math.min(Math.floor(valueText.length / 2), sourceBound);
  if (depth > MAX_NESTING_DEPTH && from !== null && depthBound === null) {
    depth = measureDepth(getDocumentText(document));
    document.depthBound = depth;
  } else if (depth > MAX_NESTING_DEPTH) {
    depth = pathTokens.length + measureDepth(valueText);
  }
  if (depth > MAX_NESTING_DEPTH) {
    throw new OperationError(
      `The result would be nested ${depth} levels deep; the limit is ${MAX_NESTING_DEPTH}`,
    );
  }
  if (depthBound !== null) {
    document.depthBound = Math.max(depthBound, depth);
  }
}
