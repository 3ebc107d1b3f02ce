import type { JsonObject } from '../json/types';
import { MAX_NESTING_DEPTH } from '../limits';
import { formatOperation, formatPatch } from './formatPatch';
import { readOperation } from './readOperation';
import type { Operation } from './types';

/** Each level takes two brackets, so a value of this length is within the nesting limit. */
const MAX_VALUE_LENGTH = 2 * MAX_NESTING_DEPTH;

function readOperations(patchText: string): Operation[] | null {
  const items: JsonObject[] = JSON.parse(patchText);
  const operations: Operation[] = [];
  for (let index = 0; index < items.length; index++) {
    const valueText: string | undefined = JSON.stringify(items[index].value);
    const operation = readOperation(items[index], valueText);
    if ('message' in operation || (valueText?.length ?? 0) > MAX_VALUE_LENGTH) {
      return null;
    }
    operations.push(operation);
  }
  return operations;
}

/**
 * A fast path of `parsePatch` for the inverses that the engine writes, one for each payload. When
 * writing the operations again gives `patchText`, it has no duplicate key and no rounded number,
 * and each value has its source text. Returns null otherwise, even if the patch is valid.
 */
export function readFormattedPatch(patchText: string): Operation[] | null {
  if (!patchText.isWellFormed() || patchText.includes('\\ud')) {
    return null;
  }
  try {
    const operations = readOperations(patchText);
    return operations && formatPatch(operations.map(formatOperation)) === patchText
      ? operations
      : null;
  } catch {
    return null;
  }
}
