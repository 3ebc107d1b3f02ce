import { parseJson } from '../json/parsing/parseJson';
import { quoteText } from '../text/clipText';
import { applyOperation } from './applyOperation';
import { OperationError } from './OperationError';
import { parsePatchJson } from './parsePatch';
import { readOperation } from './readOperation';
import { runOperations, type RunResult } from './runOperations';
import type { SourceDocument } from './sourceTree';
import type { Operation, SourceFormatting } from './types';

/** An RFC 6902 operation whose `value` is JSON source text, so that a number keeps its digits. */
export type EditOperation =
  | {
      op: 'add' | 'replace' | 'test';
      path: string;
      valueText: string;
      sourceFormatting?: SourceFormatting;
    }
  | { op: 'move' | 'copy'; path: string; from: string }
  | { op: 'remove'; path: string };

function readEditOperation(editOperation: EditOperation): Operation {
  const valueText = 'valueText' in editOperation ? editOperation.valueText : undefined;
  const value = valueText === undefined ? null : parsePatchJson(valueText);
  if (value?.ok === false) {
    throw new OperationError(`The value is not valid JSON: ${value.error.message}`);
  }
  const operation = readOperation(editOperation, valueText?.trim());
  if ('message' in operation) {
    throw new OperationError(operation.message);
  }
  return operation;
}

function applyEditOperation(document: SourceDocument, editOperation: EditOperation): void {
  const operation = readEditOperation(editOperation);
  const { preState } = applyOperation(document, operation);
  if (operation.op === 'move' && operation.from !== operation.path && preState.kind === 'value') {
    const name = operation.pathTokens[operation.pathTokens.length - 1] ?? '';
    throw new OperationError(`The name ${quoteText(name)} is already in use`);
  }
}

/**
 * Applies one edit of an editor's text: all of `operations`, or none. Unlike in a patch, a `move`
 * never overwrites, so that a rename cannot discard another member.
 */
export function applyEdit(text: string, operations: EditOperation[]): RunResult {
  const result = parseJson(text);
  if (!result.ok) {
    const { line, column } = result.error;
    const message = `Fix the error at line ${line}, column ${column} of the text first`;
    return { ok: false, failedIndex: null, message };
  }
  return runOperations(text, operations, applyEditOperation);
}
