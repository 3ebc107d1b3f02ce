import { collapseArrayIndices } from '../causes/collapseArrayIndices';
import type { JsonValue } from '../json/types';
import { stringifyJson } from '../json/values/stringifyJson';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import { getParentPointer } from '../pointer/splitPointer';
import type { SchemaSide } from '../schema/types';
import type { DraftOperation } from './formatDraft';
import type { Fix, FixContext } from './types';

/** Tests the value that `fix` replaces, so that a payload with another value stays unchanged. */
function listValueTests(fix: Fix): DraftOperation[] {
  return fix.op === 'replace' && fix.testedText !== null
    ? [{ op: 'test', path: fix.path, valueText: fix.testedText }]
    : [];
}

/** RFC 6902 cannot test that a member is absent, so this tests the whole containing object. */
function listParentTests(fix: Fix, instance: JsonValue): DraftOperation[] {
  if (fix.op !== 'add' && fix.op !== 'move') {
    return [];
  }
  const path = getParentPointer(fix.path);
  const valueText = stringifyJson(getValueAtPointer(instance, path) ?? null);
  return [{ op: 'test', path, valueText }];
}

/** Returns operations that overwrite no value other than the one in `fix`, in any payload. */
export function listGuardedOperations(
  fix: Fix,
  side: SchemaSide,
  { instance, error, isForOnePayload }: FixContext,
): DraftOperation[] {
  const operations = listValueTests(fix).concat(fix);
  if (side === 'baseline') {
    // `onlyIfFails` refers to the candidate.
    return listParentTests(fix, instance).concat(operations);
  }
  // Payloads fail at different indices, so the operations for a cause name all items.
  const generalizePointer = (pointer: string): string =>
    isForOnePayload ? pointer : collapseArrayIndices(instance, pointer);
  return operations.map(operation => ({
    ...operation,
    from: operation.from && generalizePointer(operation.from),
    path: generalizePointer(operation.path),
    // Unlike the keyword's name, its pointer tells the branches of a union apart.
    onlyIfFails: error.schemaPointer,
  }));
}
