import type { JsonObject } from '../json/types';
import { parsePatch } from './parsePatch';
import { readOperation } from './readOperation';
import type { Operation, PatchParseResult } from './types';

/** The content of a string that has no escapes. */
const CHARACTERS = '[^"\\\\\\x00-\\x1f]*';
const SCALAR = `"${CHARACTERS}"|-?(?:0|[1-9]\\d*)(?:\\.\\d+)?|true|false|null`;

/** A line of `formatPatch` whose value is a scalar, and the punctuation that follows it. */
const SIMPLE_OPERATION = new RegExp(
  `\\n  \\{"op": "(\\w+)"(?:, "from": "(${CHARACTERS})")?, "path": "(${CHARACTERS})"` +
    `(?:, "value": (${SCALAR}))?(?:, "sourceFormatting": (\\{[^{}]*\\}))?\\}(?:,(?=\\n)|\\n\\]\\n$)`,
  'y',
);

/** Returns null unless `patchText` consists of simple operations that are valid. */
function readSimpleOperations(patchText: string): Operation[] | null {
  const operations: Operation[] = [];
  SIMPLE_OPERATION.lastIndex = 1;
  do {
    const match = SIMPLE_OPERATION.exec(patchText);
    if (match === null) {
      return null;
    }
    const object: JsonObject = { op: match[1], from: match[2], path: match[3] };
    if (match[5] !== undefined) {
      try {
        object.sourceFormatting = JSON.parse(match[5]);
      } catch {
        return null;
      }
    }
    const operation = readOperation(object, match[4]);
    if ('message' in operation) {
      return null;
    }
    operations.push(operation);
  } while (SIMPLE_OPERATION.lastIndex < patchText.length);
  return operations;
}

/** `parsePatch`, with a fast path for the layout in which most inverses are written. */
export function parseInversePatch(patchText: string): PatchParseResult {
  const operations =
    patchText[0] === '[' && patchText.isWellFormed() ? readSimpleOperations(patchText) : null;
  return operations ? { ok: true, patch: { text: patchText, operations } } : parsePatch(patchText);
}
