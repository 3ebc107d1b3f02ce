import { BYTES_PER_MEGABYTE } from '../limits';
import { expandWildcards, hasWildcard } from '../wildcards/expandWildcards';
import { applyOperation } from './applyOperation';
import { checkDocumentSize } from './checkLimits';
import { formatOperation, formatPatch } from './formatPatch';
import { convertToPatchFailure, OperationError } from './OperationError';
import { createDocument, getDocumentText } from './sourceTree';
import type {
  Operation,
  OperationEffect,
  OperationRecord,
  ParsedPatch,
  PatchOptions,
  PatchResult,
} from './types';

/** A short patch that copies and removes a large value again and again would exhaust memory. */
const MAX_LOG_MEGABYTES = 64;

type PatchLog = {
  records: OperationRecord[];
  /** Null unless the patch has a wildcard to expand. */
  plainTexts: string[] | null;
  /** In the reverse of the order in which they must run. */
  inverseTexts: string[];
  /** The total length of the texts and pre-states. */
  length: number;
};

function logOperation(
  log: PatchLog,
  index: number,
  operation: Operation,
  { preState, inverse }: OperationEffect,
): void {
  const { op, path, from } = operation;
  log.records.push({ index, op, path, from, preState });
  log.length += preState.kind === 'value' ? preState.text.length : 0;
  if (log.plainTexts) {
    const plainText = formatOperation(operation);
    log.plainTexts.push(plainText);
    log.length += plainText.length;
  }
  for (let stepIndex = inverse.length - 1; stepIndex >= 0; stepIndex--) {
    const inverseText = formatOperation(inverse[stepIndex]);
    log.inverseTexts.push(inverseText);
    log.length += inverseText.length;
  }
  if (log.length > MAX_LOG_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new OperationError(
      `The record of this patch would exceed ${MAX_LOG_MEGABYTES} MB; split it into smaller patches`,
    );
  }
}

/** `documentText` has passed the strict parser. It is not parsed again. */
export function applyParsedPatch(
  documentText: string,
  patch: ParsedPatch,
  options: PatchOptions,
): PatchResult {
  const document = createDocument(documentText);
  const isExpanding = options.expandsWildcards && patch.operations.some(hasWildcard);
  const log: PatchLog = {
    records: [],
    plainTexts: isExpanding ? [] : null,
    inverseTexts: [],
    length: 0,
  };
  let currentIndex: number | null = null;
  try {
    patch.operations.forEach((operation, index) => {
      currentIndex = index;
      const steps = isExpanding ? expandWildcards(document, operation) : [operation];
      steps.forEach(step => logOperation(log, index, step, applyOperation(document, step)));
    });
    const resultText = getDocumentText(document);
    checkDocumentSize(resultText);
    return {
      ok: true,
      resultText,
      plainPatchText: log.plainTexts ? formatPatch(log.plainTexts) : patch.text,
      inversePatchText: formatPatch(log.inverseTexts.reverse()),
      operations: log.records,
    };
  } catch (error) {
    return convertToPatchFailure(error, currentIndex);
  }
}
