import type { Repair } from '../engine/json/repair/repairs';
import type { ParseError, SourceRange } from '../engine/json/types';
import type { Colors } from '../theme/colors';
import type { TextChange } from '../engine/text/applyTextChanges';

/** `patch` is JSON that must also be an RFC 6902 document. `plain` is wrapped and unchecked. */
export type EditorSyntax = 'json' | 'patch' | 'plain';

export type EditorSettings = {
  syntax: EditorSyntax;
  isReadOnly: boolean;
  wrapsLines: boolean;
  accessibilityLabel: string;
  /** Shown while the text is empty, which is then not an error. */
  placeholder: string | null;
  fontSize: number;
  isDark: boolean;
  colors: Colors;
};

export type RevealTarget = { pointer: string } | { range: SourceRange };

export type EditorCommand = 'find' | 'format' | Repair | 'revealError' | 'blur';

export type CursorDirection = 'left' | 'right' | 'up' | 'down';

export type HistoryCommand = 'undo' | 'redo';

export type EditorStatus = { line: number; column: number; isFocused: boolean };

/** The selection and the marks, as JSON that only the page reads. */
export type ViewState = Record<string, unknown>;

/** `sequenceNumber` counts the user's edits since the `setDocument` with this `documentId`. */
export type DocumentVersion = { documentId: number; sequenceNumber: number };

export type DocumentMessage = {
  type: 'setDocument';
  documentId: number;
  text: string;
  /** The last edit of the previous document that the app applied. The page repeats later ones. */
  appliedSequenceNumber: number;
  viewState?: ViewState;
};

/** From the app to the page, as JSON. The app sends nothing before the page's `ready`. */
export type HostMessage =
  | { type: 'configure'; settings: EditorSettings }
  | DocumentMessage
  | { type: 'setWarnings'; pointers: string[] }
  | { type: 'reveal'; target: RevealTarget }
  | { type: 'insertText'; text: string }
  | { type: 'moveCursor'; direction: CursorDirection }
  | { type: 'runCommand'; command: EditorCommand };

/** One edit by the user, and its version. With `continuesStep` it joins the previous undo step. */
export type ChangeMessage = DocumentVersion & {
  type: 'change';
  changes: TextChange[];
  continuesStep: boolean;
};

/** From the page to the app, as JSON. */
export type PageMessage =
  | { type: 'ready' }
  | ChangeMessage
  | { type: 'status'; status: EditorStatus }
  | { type: 'cursorPointer'; pointer: string | null }
  | { type: 'historyCommand'; command: HistoryCommand }
  | { type: 'syntaxError'; error: ParseError | null }
  | (DocumentVersion & { type: 'viewState'; viewState: ViewState })
  | { type: 'analysisError' }
  /** An uncaught exception. The script in scripts/buildEditorPage.mjs sends it. */
  | { type: 'scriptError' };
