import {
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { EDITOR_PAGE_HTML } from '../../editor/generated/editorPageHtml';
import type { EditorSyntax } from '../../editor/messages';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';
import { MAX_FONT_SCALE, typography } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { registerFocusedEditor } from './dismissKeyboard';
import { EditorActions } from './EditorActions';
import { EditorErrorBar } from './EditorErrorBar';
import { EditorFailureBanner } from './EditorFailureBanner';
import { EditorHostContext } from './EditorHostContext';
import { EditorKeyRow } from './EditorKeyRow';
import { EditorPointerBar, type PointerBarActions } from './EditorPointerBar';
import { createEditorSession, type EditorSession } from './EditorSession';
import { EditorStatusBar } from './EditorStatusBar';
import type { UndoHistory } from './UndoHistory';
import { useEditorConnection, type RevealRequest } from './useEditorConnection';

export type { RevealRequest };

type JsonEditorProps = {
  /** A new value that the editor did not report replaces the text. */
  text: string;
  /** Without it, the editor is read-only. `continuesStep` is true within a run of keystrokes. */
  onChangeText?: (text: string, continuesStep: boolean) => void;
  /** Stops further input. Edits that are in transit from the page still reach `onChangeText`. */
  isInputDisabled?: boolean;
  history?: UndoHistory;
  accessibilityLabel: string;
  /** Shown while the text is empty, which is then not an error. */
  placeholder?: string;
  /** For an editor that can be mounted again, and should then keep its cursor and marks. */
  session?: EditorSession;
  /** Before the system's font scale. */
  fontSize?: number;
  syntax?: EditorSyntax;
  wrapsLines?: boolean;
  /** With them, a JSON text has a bar with the pointer at the cursor. */
  pointerBarActions?: PointerBarActions;
  /** The pointer of the text's root, when it is a part of a larger document. */
  rootPointer?: string;
  revealRequest?: RevealRequest | null;
  warningPointers?: string[];
  /** The trailing end of the status bar. A string gets the status bar's text style. */
  statusContent?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Fills its parent. Give each document its own `key`, so that it has its own cursor. */
export function JsonEditor({
  text,
  onChangeText,
  isInputDisabled = false,
  history,
  accessibilityLabel,
  placeholder,
  session,
  fontSize = typography.code.fontSize,
  syntax = 'json',
  wrapsLines = false,
  pointerBarActions,
  rootPointer = '',
  revealRequest = null,
  warningPointers = [],
  statusContent,
  style,
}: JsonEditorProps): ReactElement {
  const EditorHost = useContext(EditorHostContext);
  if (EditorHost === null) {
    throw new Error('JsonEditor must be rendered inside an EditorHostContext provider.');
  }
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { isCompact, isShort, isTall } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isReadOnly = onChangeText === undefined || isInputDisabled;
  const [ownSession] = useState(createEditorSession);
  const { status, cursorPointer, syntaxError, failure, runCommand, ...connection } =
    useEditorConnection({
      text,
      onChangeText,
      history,
      warningPointers,
      revealRequest,
      session: session ?? ownSession,
      settings: {
        syntax,
        isReadOnly,
        wrapsLines,
        accessibilityLabel,
        placeholder: placeholder ?? null,
        fontSize: fontSize * Math.min(fontScale, MAX_FONT_SCALE),
        isDark,
        colors,
      },
    });

  const isTyping = status.isFocused && !isReadOnly;
  const blurEditor = useEffectEvent(() => runCommand('blur'));
  useEffect(() => (isTyping ? registerFocusedEditor(() => blurEditor()) : undefined), [isTyping]);

  // Above a phone's keyboard there is room for one bar, so the key row also takes the actions.
  const isStatusBarHidden = isTyping && (isCompact || isShort);
  // The keyboard, the find panel and the pointer bar together would leave no text in view.
  const isFindingInLowWindow = isKeyboardVisible && !status.isFocused && !isTall;
  const actionProps = {
    history: connection.history,
    isReadOnly,
    canFormat: failure === null,
    runCommand,
  };
  const pointerBar = pointerBarActions && syntax === 'json' && (
    <EditorPointerBar
      {...pointerBarActions}
      pointer={cursorPointer === null ? null : rootPointer + cursorPointer}
      wrapsLines={wrapsLines}
      placement={isShort ? 'inline' : 'top'}
    />
  );

  return (
    <View style={[styles.editor, isCompact ? styles.edgeToEdge : styles.card, style]}>
      {!isShort && !isFindingInLowWindow && pointerBar}
      <View style={styles.host}>
        <EditorHost
          key={connection.hostKey}
          ref={connection.hostRef}
          html={EDITOR_PAGE_HTML}
          accessibilityLabel={accessibilityLabel}
          backgroundColor={colors.surface}
          onMessage={connection.handleMessage}
          onTerminated={connection.restartPage}
        />
      </View>
      {failure !== null && (
        <EditorFailureBanner failure={failure} onRestart={connection.restartPage} />
      )}
      {syntaxError !== null && (
        <EditorErrorBar error={syntaxError} isReadOnly={isReadOnly} runCommand={runCommand} />
      )}
      {isTyping && (
        <EditorKeyRow
          onInsertText={connection.insertText}
          onMoveCursor={connection.moveCursor}
          onDismiss={() => runCommand('blur')}
        >
          {isStatusBarHidden && <EditorActions {...actionProps} appearance="key" />}
        </EditorKeyRow>
      )}
      {!isStatusBarHidden && (
        <EditorStatusBar
          position={syntax === 'plain' ? null : status}
          statusContent={statusContent}
        >
          {isShort && pointerBar}
          <EditorActions {...actionProps} appearance="icon" />
        </EditorStatusBar>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  editor: {
    flex: 1,
    overflow: 'hidden',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  edgeToEdge: { borderTopWidth: 1 },
  card: { borderWidth: 1, borderRadius: radii.card },
  host: { flex: 1 },
}));
