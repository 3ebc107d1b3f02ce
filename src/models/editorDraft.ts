import type { SchemaSide } from '../engine/schema/types';

/** Names one editor of a project. */
export type DraftKey = `schema:${SchemaSide}` | `payload:${string}` | 'newPayload' | 'patch';

/** `payloadId` is null for a payload that is not stored yet. */
export function getPayloadDraftKey(payloadId: string | null): DraftKey {
  return payloadId === null ? 'newPayload' : `payload:${payloadId}`;
}

export type DraftAddress = { projectId: string; draftKey: DraftKey };

/** Editor text that has not been saved. */
export type EditorDraft = DraftAddress & { text: string };

export function findByAddress<Entry extends DraftAddress>(
  entries: Entry[],
  { projectId, draftKey }: DraftAddress,
): Entry | undefined {
  return entries.find(entry => entry.projectId === projectId && entry.draftKey === draftKey);
}
