import type { ViewState } from '../../editor/messages';

/** What outlives an editor's page, so that the next page continues where it stopped. */
export type EditorSession = {
  /** `viewState` is valid only for this `text`. */
  snapshot: { text: string; viewState: ViewState } | null;
  /** The last reveal message that a page received. Sending it again would move the cursor. */
  revealJson: string | null;
};

export function createEditorSession(): EditorSession {
  return { snapshot: null, revealJson: null };
}
