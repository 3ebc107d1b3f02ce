import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  createEditorSession,
  type EditorSession,
} from '../../../Components/JsonEditor/EditorSession';
import { useAppSelector } from '../../../store/hooks';
import { selectPaneEntries } from '../../../store/state/navigationSlice';
import { DetailContext } from '../frames/DetailContext';

/** By the key of the detail. */
const EditorSessionContext = createContext<Map<string, EditorSession> | null>(null);

/**
 * Holds the editor session of each open detail. A rotation can move a detail between the native
 * stack and the second pane, which mounts its editor again.
 */
export function EditorSessionProvider({ children }: { children: ReactNode }): ReactElement {
  const [sessions] = useState(() => new Map<string, EditorSession>());
  const entries = useAppSelector(selectPaneEntries);

  useEffect(() => {
    for (const pageKey of sessions.keys()) {
      if (!entries.some(entry => entry.key === pageKey)) {
        sessions.delete(pageKey);
      }
    }
  }, [sessions, entries]);

  return <EditorSessionContext value={sessions}>{children}</EditorSessionContext>;
}

/** The session of the detail in which it is called. Outside a detail it ends with the caller. */
export function useEditorSession(): EditorSession {
  const sessions = useContext(EditorSessionContext);
  const pageKey = useContext(DetailContext)?.pageKey;
  if (sessions === null) {
    throw new Error('useEditorSession must be called inside EditorSessionProvider.');
  }
  const [session] = useState(
    () => (pageKey === undefined ? null : sessions.get(pageKey)) ?? createEditorSession(),
  );
  useEffect(() => {
    if (pageKey !== undefined) {
      sessions.set(pageKey, session);
    }
  }, [sessions, pageKey, session]);
  return session;
}
