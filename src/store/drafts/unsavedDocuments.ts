import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { SchemaSide } from '../../engine/schema/types';
import { type DraftKey, getPayloadDraftKey } from '../../models/editorDraft';
import { SIDE_LABELS } from '../../models/labels';
import { SCHEMA_SIDES } from '../../models/schema';
import type { RootState } from '../core/types';
import { selectDrafts } from '../state/draftsSlice';
import { selectOpenProjectId } from '../state/openProjectSlice';
import { selectWorkspace } from '../workspace/workspaceQuery';

/** A schema or a payload with a draft. `payloadId` is null for a payload that is not stored yet. */
export type UnsavedDocument = { draftKey: DraftKey; name: string } & (
  { kind: 'schema'; side: SchemaSide } | { kind: 'payload'; payloadId: string | null }
);

/** The same array until a draft is added or dropped, so that a keystroke renders no consumer. */
const selectDraftKeys = createSelector(
  [selectDrafts, selectOpenProjectId],
  (drafts, projectId) =>
    drafts.filter(draft => draft.projectId === projectId).map(draft => draft.draftKey),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Of the open project. The patch editor's text has no saved version, so it is not listed. */
export const selectUnsavedDocuments = createSelector(
  [selectDraftKeys, (state: RootState) => selectWorkspace(state)?.payloads],
  (draftKeys, payloads = []): UnsavedDocument[] => {
    const documents: UnsavedDocument[] = [
      ...SCHEMA_SIDES.map(
        side =>
          ({ kind: 'schema', side, draftKey: `schema:${side}`, name: SIDE_LABELS[side] }) as const,
      ),
      ...payloads.map(
        ({ id, fileName }) =>
          ({
            kind: 'payload',
            payloadId: id,
            draftKey: getPayloadDraftKey(id),
            name: fileName,
          }) as const,
      ),
      { kind: 'payload', payloadId: null, draftKey: 'newPayload', name: 'New payload' },
    ];
    return documents.filter(({ draftKey }) => draftKeys.includes(draftKey));
  },
);
