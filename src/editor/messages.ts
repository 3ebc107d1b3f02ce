import type { ParseError, SourceRange } from '../engine/json/types';
import type { Colors } from '../theme/colors';
import type { TextChange } from './applyTextChanges';

/** `patch` is JSON that must also be an RFC 6902 document. `plain` is wrapped and unchecked. */
export type EditorSyntax = 'json' | 'patch' | 'plain';

export type EditorSettings = {
  syntax: EditorSyntax;
  isReadOnly: boolean;
  accessibilityLabel: string;
  fontSize: number;
  isDark: boolean;
  colors: Colors;
};

export type RevealTarget = { pointer: string } | { range: SourceRange };

export type EditorCommand =
  'undo' | 'redo' | 'find' | 'format' | 'removeBom' | 'revealError' | 'blur';

export type EditorStatus = {
  line: number;
  column: number;
  isFocused: boolean;
  canUndo: boolean;
  canRedo: boolean;
};

/** From the app to the page, as JSON. The app sends nothing before the page's `ready`. */
export type HostMessage =
  | { type: 'configure'; settings: EditorSettings }
  | { type: 'setDocument'; documentId: number; text: string }
  | { type: 'setWarnings'; pointers: string[] }
  | { type: 'reveal'; target: RevealTarget }
  | { type: 'insertText'; text: string }
  | { type: 'runCommand'; command: EditorCommand };

/** One edit by the user. `sequenceNumber` restarts at 1 after each `setDocument`. */
export type ChangeMessage = {
  type: 'change';
  documentId: number;
  sequenceNumber: number;
  changes: TextChange[];
};

/** From the page to the app, as JSON. */
export type PageMessage =
  | { type: 'ready' }
  | ChangeMessage
  | { type: 'status'; status: EditorStatus }
  | { type: 'syntaxError'; error: ParseError | null };
