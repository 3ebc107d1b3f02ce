import { applyOperation } from './applyOperation';
import { PatchLog } from './PatchLog';
import { runOperations } from './runOperations';
import type { SourceDocument } from './sourceTree';
import type { Operation, ParsedPatch, PatchResult } from './types';

/**
 * Gives the plain RFC 6902 operations for which an operation stands in the document as it is now.
 * It may throw an OperationError.
 */
type OperationExpander = (document: SourceDocument, operation: Operation) => Operation[];

/** Runs an operation of a patch or a step of a recipe. It may throw an OperationError. */
type InstructionRunner<Instruction> = (
  document: SourceDocument,
  instruction: Instruction,
  apply: (operation: Operation) => void,
) => void;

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
  const log = new PatchLog(plainPatchText);
  const result = runOperations(documentText, instructions, (document, instruction, index) =>
    runInstruction(document, instruction, operation =>
      log.addOperation(index, operation, applyOperation(document, operation)),
    ),
  );
  return result.ok ? log.createResult(documentText, result.resultText) : result;
}

/** Applies `patch` and records its inverse. `documentText` has passed the strict parser. */
export function applyParsedPatch(
  documentText: string,
  { operations, text }: ParsedPatch,
  expandOperation?: OperationExpander,
): PatchResult {
  const plainPatchText = expandOperation ? null : text;
  return recordOperations(documentText, operations, plainPatchText, (document, operation, apply) =>
    expandOperation ? expandOperation(document, operation).forEach(apply) : apply(operation),
  );
}
