import { applyOperation } from '../patch/applyOperation';
import { applyParsedPatch } from '../patch/applyParsedPatch';
import { formatOperation, formatPatch } from '../patch/formatPatch';
import { convertToPatchFailure } from '../patch/OperationError';
import { createDocument } from '../patch/sourceTree';
import type { Operation, PatchResult } from '../patch/types';
import type { Validator } from '../schema/evaluation/createValidator';
import { expandWildcards } from '../wildcards/expandWildcards';
import type { ConditionalPatch } from './parseConditionalPatch';
import { selectFailingSteps } from './selectFailingSteps';

/** Expands wildcards and conditions into the plain patch of one payload, and applies that. */
export function applyConditionalPatch(
  documentText: string,
  patch: ConditionalPatch,
  validator: Validator,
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
      const condition = patch.conditions.get(index);
      if (condition === undefined) {
        expandWildcards(document, operation).forEach(runStep);
      } else {
        selectFailingSteps(document, operation, { condition, validator }).forEach(runStep);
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
