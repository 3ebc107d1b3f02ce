import {
  selectUnsavedDocuments,
  type UnsavedDocument,
} from '../../../store/drafts/unsavedDocuments';
import { useAppStore } from '../../../store/hooks';
import { selectOpenProjectId } from '../../../store/state/openProjectSlice';
import { useDraftPromptState } from './DraftPromptProvider';

type SavedTextAction = {
  /** The subject of "… uses only saved text", such as "A snapshot". */
  actionName: string;
  /** Without it, the action reads both schemas and the whole corpus. */
  readsDocument?(document: UnsavedDocument): boolean;
  runAction(): void;
};

/**
 * Starts an action that reads saved text of the open project. If any of that text has a draft, the
 * user is first asked whether to save it.
 */
export function useDraftPrompt(): (action: SavedTextAction) => void {
  const store = useAppStore();
  const [, setPrompt] = useDraftPromptState();

  return ({ actionName, readsDocument = () => true, runAction }) => {
    const projectId = selectOpenProjectId(store.getState());
    const documents = selectUnsavedDocuments(store.getState()).filter(readsDocument);
    if (projectId === null || documents.length === 0) {
      runAction();
    } else {
      setPrompt({ projectId, actionName, documents, runAction });
    }
  };
}
