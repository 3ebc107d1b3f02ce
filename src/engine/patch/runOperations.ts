import { checkDocumentSize } from './checkLimits';
import { OperationError } from './OperationError';
import { createDocument, getDocumentText, type SourceDocument } from './sourceTree';
import type { PatchFailure } from './types';

export type RunResult = { ok: true; resultText: string } | PatchFailure;

/**
 * Calls `runOperation` for each operation, in order, on one document: all of them take effect, or
 * none. An OperationError becomes the failure of its operation. `documentText` is valid JSON.
 */
export function runOperations<Operation>(
  documentText: string,
  operations: Operation[],
  runOperation: (document: SourceDocument, operation: Operation, index: number) => void,
): RunResult {
  const document = createDocument(documentText);
  let currentIndex: number | null = null;
  try {
    for (let index = 0; index < operations.length; index++) {
      currentIndex = index;
      runOperation(document, operations[index], index);
    }
    const resultText = getDocumentText(document);
    checkDocumentSize(resultText);
    return { ok: true, resultText };
  } catch (error) {
    if (error instanceof OperationError) {
      return { ok: false, failedIndex: currentIndex, message: error.message };
    }
    throw error;
  }
}
