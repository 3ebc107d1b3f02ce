import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { UnsavedDocument } from '../../../store/drafts/unsavedDocuments';

/** An action that waits until the user has decided about the drafts of `documents`. */
export type DraftPrompt = {
  projectId: string;
  actionName: string;
  documents: UnsavedDocument[];
  runAction(): void;
};

type DraftPromptState = [DraftPrompt | null, (prompt: DraftPrompt | null) => void];

const DraftPromptContext = createContext<DraftPromptState | null>(null);

/** Goes above DialogProvider, because the content of a dialog can start such an action too. */
export function DraftPromptProvider({ children }: { children: ReactNode }): ReactElement {
  const state = useState<DraftPrompt | null>(null);
  return <DraftPromptContext value={state}>{children}</DraftPromptContext>;
}

export function useDraftPromptState(): DraftPromptState {
  const state = useContext(DraftPromptContext);
  if (state === null) {
    throw new Error('useDraftPromptState must be called inside DraftPromptProvider.');
  }
  return state;
}
