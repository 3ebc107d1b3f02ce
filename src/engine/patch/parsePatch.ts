import { getSourcePosition } from '../json/parsing/getSourcePosition';
import { visitChildren } from '../json/parsing/listChildren';
import { parseJsonToDepth } from '../json/parsing/parseJson';
import { skipValue, skipWhitespace } from '../json/parsing/scanner';
import type { ParseResult } from '../json/types';
import { hasMember } from '../json/values/hasMember';
import { isJsonObject } from '../json/values/isJsonObject';
import { MAX_NESTING_DEPTH } from '../limits';
import { locatePointers } from '../pointer/locatePointer';
import { readOperation, type OperationProblem } from './readOperation';
import type { Operation, PatchParseResult } from './types';

/** The patch array and an operation object enclose each value. */
const MAX_PATCH_DEPTH = MAX_NESTING_DEPTH + 2;

const CONDITION_PROBLEM: OperationProblem = {
  member: 'onlyIfFails',
  message: '"onlyIfFails" is not supported. Use Steps, such as "Set where missing", instead',
};

export function parsePatchJson(text: string): ParseResult {
  return parseJsonToDepth(text, MAX_PATCH_DEPTH);
}

/** Returns the source text of each operation's `value`, by operation index. */
function listValueTexts(patchText: string): (string | undefined)[] {
  const valueTexts: (string | undefined)[] = [];
  visitChildren(patchText, skipWhitespace(patchText, 0), operationOffset => {
    let valueText: string | undefined;
    const operationEnd = visitChildren(patchText, operationOffset, (startOffset, key) => {
      const endOffset = skipValue(patchText, startOffset);
      if (key === 'value') {
        valueText = patchText.slice(startOffset, endOffset);
      }
      return endOffset;
    });
    valueTexts.push(valueText);
    return operationEnd;
  });
  return valueTexts;
}

/** Marks the member at fault, or the operation when that member is missing. */
function locateProblem(
  patchText: string,
  operationIndex: number | null,
  { member, message }: OperationProblem,
): PatchParseResult {
  const operationPointer = operationIndex === null ? '' : `/${operationIndex}`;
  const memberPointer = member === null ? operationPointer : `${operationPointer}/${member}`;
  const location = locatePointers(patchText, [memberPointer, operationPointer]).find(Boolean);
  const range = location?.valueRange ?? { startOffset: 0, endOffset: 0 };
  const position = getSourcePosition(patchText, range.startOffset);
  return { ok: false, error: { ...position, ...range, message, operationIndex } };
}

/**
 * Reports every error that does not depend on a document. A patch has no size limit. Set
 * `refusesConditions` for a patch that a user is about to run: to ignore `onlyIfFails`, which stored
 * runs may have, would overwrite the values that it is meant to keep.
 */
export function parsePatch(
  patchText: string,
  { refusesConditions = false } = {},
): PatchParseResult {
  const result = parsePatchJson(patchText);
  if (!result.ok) {
    return { ok: false, error: { ...result.error, operationIndex: null } };
  }
  const items = result.value;
  if (!Array.isArray(items)) {
    const message = 'A patch must be an array of operations';
    return locateProblem(patchText, null, { member: null, message });
  }
  const hasValues = items.some(item => isJsonObject(item) && item.value !== undefined);
  const valueTexts = hasValues ? listValueTexts(patchText) : [];
  const operations: Operation[] = [];
  for (let index = 0; index < items.length; index++) {
    if (refusesConditions && hasMember(items[index], CONDITION_PROBLEM.member)) {
      return locateProblem(patchText, index, CONDITION_PROBLEM);
    }
    const operation = readOperation(items[index], valueTexts[index]);
    if ('message' in operation) {
      return locateProblem(patchText, index, operation);
    }
    operations.push(operation);
  }
  return { ok: true, patch: { text: patchText, operations } };
}
