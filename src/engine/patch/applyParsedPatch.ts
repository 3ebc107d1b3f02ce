import { BYTES_PER_MEGABYTE } from '../limits';
import { applyOperation } from './applyOperation';
import { formatOperation, formatPatch } from './formatPatch';
import { OperationError } from './OperationError';
import { runOperations } from './runOperations';
import type { SourceDocument } from './sourceTree';
import type {
  Operation,
  OperationEffect,
  OperationRecord,
  ParsedPatch,
  PatchResult,
} from './types';

/**
 * Gives the plain RFC 6902 operations for which an operation stands in the document as it is now.
 * It may throw an OperationError.
 */
type OperationExpander = (
  document: SourceDocument,
  operation: Operation,
  index: number,
) => Operation[];

/** A short patch that copies and removes a large value again and again would exhaust memory. */
const MAX_LOG_MEGABYTES = 64;

type PatchLog = {
  records: OperationRecord[];
  /** Null unless operations are expanded. */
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

/** Applies `patch` and records its inverse. `documentText` has passed the strict parser. */
export function applyParsedPatch(
  documentText: string,
  patch: ParsedPatch,
  expandOperation?: OperationExpander,
): PatchResult {
  const plainTexts = expandOperation ? [] : null;
  const log: PatchLog = { records: [], plainTexts, inverseTexts: [], length: 0 };
  const result = runOperations(documentText, patch.operations, (document, operation, index) => {
    const steps = expandOperation?.(document, operation, index) ?? [operation];
    steps.forEach(step => logOperation(log, index, step, applyOperation(document, step)));
  });
  if (!result.ok) {
    return result;
  }
  return {
    ok: true,
    resultText: result.resultText,
    plainPatchText: plainTexts ? formatPatch(plainTexts) : patch.text,
    inversePatchText: formatPatch(log.inverseTexts.reverse()),
    operations: log.records,
  };
}
