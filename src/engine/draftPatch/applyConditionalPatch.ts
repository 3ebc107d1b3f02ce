import { inspectPayload } from '../json/inspectPayload';
import { applyOperation } from '../patch/applyOperation';
import { applyParsedPatch } from '../patch/applyParsedPatch';
import { expandWildcards } from '../patch/expandWildcards';
import { findChild, findParent } from '../patch/findTarget';
import { formatOperation, formatPatch } from '../patch/formatPatch';
import { convertToPatchFailure, OperationError } from '../patch/OperationError';
import { createDocument, getDocumentText, type SourceDocument } from '../patch/sourceTree';
import type { Operation, PatchResult } from '../patch/types';
import type { Replayer } from '../replay/createReplayer';
import { getParentPointer } from './getParentPointer';
import { MISSING_MEMBER_KEYWORDS } from './listFixes';
import type { ConditionalPatch } from './parseConditionalPatch';

/** A validation lists a bounded number of errors, so this bounds the validations per operation. */
const MAX_OMITTED_ERROR_COUNT = 5000;

function isPathAbsent(document: SourceDocument, { pathTokens }: Operation): boolean {
  if (pathTokens.length === 0) {
    return false;
  }
  const { container, token } = findParent(document, pathTokens);
  return findChild(container, token) === undefined;
}

/** No selected step overwrites a value that passes `keyword`. */
function isStepSelected(
  document: SourceDocument,
  step: Operation,
  keyword: string,
  failingPointers: Set<string>,
): boolean {
  if (MISSING_MEMBER_KEYWORDS.includes(keyword)) {
    return failingPointers.has(getParentPointer(step.path)) && isPathAbsent(document, step);
  }
  const isSourceFailing = step.from !== null && failingPointers.has(step.from);
  return failingPointers.has(step.path) || (isSourceFailing && isPathAbsent(document, step));
}

/** Validates again while errors were omitted, because each repaired item makes room for another. */
function runSelectedSteps(
  document: SourceDocument,
  operation: Operation,
  { keyword, replayer }: { keyword: string; replayer: Replayer },
  runStep: (step: Operation) => void,
): void {
  let omittedCount = MAX_OMITTED_ERROR_COUNT + 1;
  while (omittedCount > 0) {
    const text = getDocumentText(document);
    const { errors, omittedErrorCounts } = replayer.replayPayload(text, inspectPayload(text));
    if (omittedErrorCounts.candidate >= omittedCount) {
      throw new OperationError(
        'The payload has too many errors for "onlyIfFails" to find every failing item',
      );
    }
    omittedCount = omittedErrorCounts.candidate;
    const failingPointers = new Set(
      errors
        .filter(error => error.side === 'candidate' && error.keyword === keyword)
        .map(error => error.instancePointer),
    );
    expandWildcards(document, operation)
      .filter(step => isStepSelected(document, step, keyword, failingPointers))
      .forEach(runStep);
  }
}

/** Expands wildcards and conditions into the plain patch of one payload, and applies that. */
export function applyConditionalPatch(
  documentText: string,
  patch: ConditionalPatch,
  replayer: Replayer,
): PatchResult {
  const document = createDocument(documentText);
  const steps: Operation[] = [];
  const operationIndices: number[] = [];
  let currentIndex = 0;

  function runStep(step: Operation): void {
    applyOperation(document, step);
    steps.push(step);
    operationIndices.push(currentIndex);
  }

  try {
    patch.operations.forEach((operation, index) => {
      currentIndex = index;
      const keyword = patch.conditions.get(index);
      if (keyword === undefined) {
        expandWildcards(document, operation).forEach(runStep);
      } else {
        runSelectedSteps(document, operation, { keyword, replayer }, runStep);
      }
    });
  } catch (error) {
    return convertToPatchFailure(error, currentIndex);
  }

  const plainPatch = { text: formatPatch(steps.map(formatOperation)), operations: steps };
  const result = applyParsedPatch(documentText, plainPatch, { expandsWildcards: false });
  if (!result.ok) {
    const { failedIndex } = result;
    return { ...result, failedIndex: failedIndex === null ? null : operationIndices[failedIndex] };
  }
  const operations = result.operations.map(record => ({
    ...record,
    index: operationIndices[record.index],
  }));
  return { ...result, operations };
}
