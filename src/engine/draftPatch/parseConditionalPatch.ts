import { describeParseError } from '../patch/applyPatch';
import { parsePatch } from '../patch/parsePatch';
import type { ParsedPatch } from '../patch/types';

/**
 * A patch whose operations may have the member `onlyIfFails`. It is the name of a keyword, or the
 * pointer of one in the candidate schema, and limits the operation to the locations that fail it.
 */
export type ConditionalPatch = ParsedPatch & {
  /** The condition of each conditional operation, by operation index. */
  conditions: Map<number, string>;
};

type ConditionalPatchResult = { ok: true; patch: ConditionalPatch } | { ok: false; reason: string };

export function parseConditionalPatch(patchText: string): ConditionalPatchResult {
  const result = parsePatch(patchText);
  if (!result.ok) {
    return { ok: false, reason: `${describeParseError('patch', result.error)}.` };
  }
  const operations: { onlyIfFails?: unknown }[] = JSON.parse(patchText);
  const conditions = new Map<number, string>();
  for (let index = 0; index < operations.length; index++) {
    const condition = operations[index].onlyIfFails;
    if (typeof condition === 'string') {
      conditions.set(index, condition);
    } else if (condition !== undefined) {
      const reason = `"onlyIfFails" of operation ${index} must name a keyword, such as "required".`;
      return { ok: false, reason };
    }
  }
  return { ok: true, patch: { ...result.patch, conditions } };
}
