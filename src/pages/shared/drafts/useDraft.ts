import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import type { UndoHistory } from '../../../Components/JsonEditor/UndoHistory';
import { canRedo, canUndo } from '../../../models/editHistory';
import type { DraftKey } from '../../../models/editorDraft';
import {
  type DocumentEdit,
  editDocument,
  runHistoryCommand,
  setDocumentText,
  trackDocument,
} from '../../../store/drafts/editDocument';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDraftText } from '../../../store/state/draftsSlice';
import {
  closeDocument,
  openDocument,
  selectEditedDocument,
} from '../../../store/state/editedDocumentsSlice';
import { type ActionResult, settleAction } from '../actions/settleAction';
import { useProjectId } from '../queries/workspaceHooks';

export type Draft = {
  /** Empty until `isLoaded`. Nothing may be edited before then. */
  text: string;
  isLoaded: boolean;
  isUnsaved: boolean;
  /** True while an `applyEdit` has not finished. */
  isEditing: boolean;
  history: UndoHistory;
  /** With `continuesStep`, Undo reverts this change together with the previous one. */
  setText(text: string, continuesStep?: boolean): void;
  /** Changes only the bytes that `edit` names, as one undo step. The caller shows a failure. */
  applyEdit(edit: DocumentEdit): Promise<ActionResult<void>>;
};

/**
 * An editor's text: its draft, or else `savedText`, which is null while it is being read. Any edit
 * that restores the saved text drops the draft.
 */
export function useDraft(draftKey: DraftKey, savedText: string | null): Draft {
  const dispatch = useAppDispatch();
  const projectId = useProjectId();
  const address = useMemo(() => ({ projectId, draftKey }), [projectId, draftKey]);
  const draftText = useAppSelector(state => selectDraftText(state, address));
  const document = useAppSelector(state => selectEditedDocument(state, address));
  const history = document?.history;
  const [runningEditCount, setRunningEditCount] = useState(0);

  // An added payload has its document before its content is read, so the editor keeps its text.
  // A view without `savedText` must not join an open document: it would reset that one's.
  const isJustAdded = document?.viewCount === 0 && document.savedText !== null;
  const isTextKnown = savedText !== null || isJustAdded;
  const [loadedAddress, setLoadedAddress] = useState(isTextKnown ? address : null);
  if (isTextKnown && loadedAddress !== address) {
    setLoadedAddress(address);
  }
  const isLoaded = loadedAddress === address;
  // After a save the draft is gone before the new content is read.
  const text = isLoaded ? (draftText ?? savedText ?? history?.text ?? '') : '';

  const openWithCurrentText = useEffectEvent(() => dispatch(openDocument({ ...address, text })));
  useLayoutEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    openWithCurrentText();
    return () => void dispatch(closeDocument(address));
  }, [dispatch, address, isLoaded]);
  useLayoutEffect(() => {
    if (isLoaded) {
      dispatch(trackDocument(address, text, savedText));
    }
  }, [dispatch, address, isLoaded, text, savedText]);

  async function applyEdit(edit: DocumentEdit): Promise<ActionResult<void>> {
    setRunningEditCount(count => count + 1);
    const result = await settleAction(dispatch, editDocument({ address, edit }));
    setRunningEditCount(count => count - 1);
    return result;
  }

  return {
    text,
    isLoaded,
    isUnsaved: draftText !== undefined,
    isEditing: runningEditCount > 0,
    history: {
      canUndo: isLoaded && history !== undefined && canUndo(history),
      canRedo: isLoaded && history !== undefined && canRedo(history),
      undo: () => dispatch(runHistoryCommand({ address, command: 'undo' })),
      redo: () => dispatch(runHistoryCommand({ address, command: 'redo' })),
    },
    setText: (newText, continuesStep) => dispatch(setDocumentText(address, newText, continuesStep)),
    applyEdit,
  };
}
