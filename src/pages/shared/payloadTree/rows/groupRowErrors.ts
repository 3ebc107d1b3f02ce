import { getOrInsert } from '../../../../engine/collections';
import type { RowError } from '../../../../engine/payloadTree/checkPayloadTree';

/** `messages` are about the row's own value, and `innerCount` counts the errors below it. */
export type RowErrors = { messages: string[]; innerCount: number };

export const NO_ROW_ERRORS: RowErrors = { messages: [], innerCount: 0 };

/** By the key of the row. The root's key is the empty pointer. */
export function groupRowErrors(errors: RowError[]): Map<string, RowErrors> {
  const groups = new Map<string, RowErrors>();
  const getGroup = (key: string): RowErrors =>
    getOrInsert(groups, key, () => ({ messages: [], innerCount: 0 }));
  for (const { instancePointer, message, rowKeys } of errors) {
    getGroup(instancePointer).messages.push(message);
    for (const key of rowKeys.filter(rowKey => rowKey !== instancePointer)) {
      getGroup(key).innerCount++;
    }
  }
  return groups;
}
