import type { DraftKey } from '../../models/editorDraft';
import type { RootState } from '../core/types';
import { selectDrafts } from '../state/draftsSlice';

/** The drafts of the schemas and the stored payloads, which are the texts that a restore replaces. */
export function selectReplacedDraftKeys(state: RootState, projectId: string): DraftKey[] {
  return selectDrafts(state)
    .filter(draft => draft.projectId === projectId)
    .map(draft => draft.draftKey)
    .filter(draftKey => draftKey.startsWith('schema:') || draftKey.startsWith('payload:'));
}
