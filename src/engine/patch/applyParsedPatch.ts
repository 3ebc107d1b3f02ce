import { BYTES_PER_MEGABYTE } from '../limits';
import { applyOperation } from './applyOperation';
import { addDiscardedValue, discardsPreState } from './discardedValues';
import { formatOperation, formatPatch } from './formatPatch';
import { OperationError } from './OperationError';
import { runOperations } from './runOperations';
import type { SourceDocument } from './sourceTree';
import type {
  DiscardedValues,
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

/** Runs an operation of a patch or a step of a recipe. It may throw an OperationError. */
type InstructionRunner<Instruction> = (
  document: SourceDocument,
  instruction: Instruction,
  index: number,
  apply: (operation: Operation) => void,
) => void;

/** A short patch that copies and removes a large value again and again would exhaust memory. */
const MAX_LOG_MEGABYTES = 64;

type PatchLog = {
  records: OperationRecord[];
  /** Null unless operations are expanded. */
  plainTexts: string[] | null;
  /** In the reverse of the order in which they must run. */
  inverseTexts: string[];
  discarded: DiscardedValues;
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
  if (preState.kind === 'value') {
    log.length += preState.text.length;
    if (discardsPreState(operation, preState.text)) {
      addDiscardedValue(log.discarded, path, preState.text);
    }
  }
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

/**
 * Calls `runInstruction` for each of `instructions`, and records the plain operations that it
 * passes to `apply`. `plainPatchText` is null unless those operations are written down already.
 */
export function recordOperations<Instruction>(
  documentText: string,
  instructions: Instruction[],
  plainPatchText: string | null,
  runInstruction: InstructionRunner<Instruction>,
): PatchResult {
  const log: PatchLog = {
    records: [],
    plainTexts: plainPatchText === null ? [] : null,
    inverseTexts: [],
    discarded: { count: 0, examples: [] },
    length: 0,
  };
  const result = runOperations(documentText, instructions, (document, instruction, index) =>
    runInstruction(document, instruction, index, operation =>
      logOperation(log, index, operation, applyOperation(document, operation)),
    ),
  );
  if (!result.ok) {
    return result;
  }
  return {
    ok: true,
    resultText: result.resultText,
    plainPatchText: plainPatchText ?? formatPatch(log.plainTexts ?? []),
    inversePatchText: formatPatch(log.inverseTexts.reverse()),
    operations: log.records,
    discarded: log.discarded,
  };
}

/** Applies `patch` and records its inverse. `documentText` has passed the strict parser. */
export function applyParsedPatch(
  documentText: string,
  { operations, text }: ParsedPatch,
  expandOperation?: OperationExpander,
): PatchResult {
  const plainPatchText = expandOperation ? null : text;
  return recordOperations(
    documentText,
    operations,
    plainPatchText,
    (document, operation, index, apply) =>
      expandOperation
        ? expandOperation(document, operation, index).forEach(apply)
        : apply(operation),
  );
}
