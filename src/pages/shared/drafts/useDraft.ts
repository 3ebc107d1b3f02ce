import type { DraftKey } from '../../../models/editorDraft';
import { discardDrafts } from '../../../store/drafts/discardDrafts';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDraftText, setDraftText } from '../../../store/state/draftsSlice';
import { useProjectId } from '../queries/workspaceHooks';

type DraftEditor = { text: string; isUnsaved: boolean; setText(text: string): void };

/** An editor's text: its draft, or else `savedText`. Typing the saved text drops the draft. */
export function useDraft(draftKey: DraftKey, savedText: string): DraftEditor {
  const dispatch = useAppDispatch();
  const projectId = useProjectId();
  const draftText = useAppSelector(state => selectDraftText(state, { projectId, draftKey }));

  function setText(text: string): void {
    if (text === savedText) {
      dispatch(discardDrafts({ projectId, draftKeys: [draftKey] }));
    } else {
      dispatch(setDraftText({ projectId, draftKey, text }));
    }
  }

  return { text: draftText ?? savedText, isUnsaved: draftText !== undefined, setText };
}
