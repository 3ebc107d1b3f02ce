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
import { registerFocusedEditor } from './dismissKeyboard';
import { EditorActions } from './EditorActions';
import { EditorErrorBar } from './EditorErrorBar';
import { EditorFailureBanner } from './EditorFailureBanner';
import { EditorHostContext } from './EditorHostContext';
import { EditorKeyRow } from './EditorKeyRow';
import { createEditorSession, type EditorSession } from './EditorSession';
import { EditorStatusBar } from './EditorStatusBar';
import { useEditorConnection, type RevealRequest } from './useEditorConnection';

export type { RevealRequest };

type JsonEditorProps = {
  /** A new value that the editor did not report replaces the text, as an edit that can be undone. */
  text: string;
  /** Without it, the editor is read-only. */
  onChangeText?: (text: string) => void;
  accessibilityLabel: string;
  /** Shown while the text is empty, which is then not an error. */
  placeholder?: string;
  /** For an editor that can be mounted again, and should then keep its cursor and undo history. */
  session?: EditorSession;
  /** Before the system's font scale. */
  fontSize?: number;
  syntax?: EditorSyntax;
  revealRequest?: RevealRequest | null;
  warningPointers?: string[];
  /** The trailing end of the status bar. A string gets the status bar's text style. */
  statusContent?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Fills its parent. Give each document its own `key`, so that it has its own undo history. */
export function JsonEditor({
  text,
  onChangeText,
  accessibilityLabel,
  placeholder,
  session,
  fontSize = typography.code.fontSize,
  syntax = 'json',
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
  const { isCompact, isShort } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isReadOnly = onChangeText === undefined;
  const [ownSession] = useState(createEditorSession);
  const { status, syntaxError, failure, runCommand, ...connection } = useEditorConnection({
    text,
    onChangeText,
    warningPointers,
    revealRequest,
    session: session ?? ownSession,
    settings: {
      syntax,
      isReadOnly,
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
  const actionProps = { status, isReadOnly, canFormat: failure === null, runCommand };

  return (
    <View style={[styles.editor, isCompact ? styles.edgeToEdge : styles.card, style]}>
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
        <EditorKeyRow onInsertText={connection.insertText} onDismiss={() => runCommand('blur')}>
          {isStatusBarHidden && <EditorActions {...actionProps} appearance="key" />}
        </EditorKeyRow>
      )}
      {!isStatusBarHidden && (
        <EditorStatusBar
          position={syntax === 'plain' ? null : status}
          statusContent={statusContent}
        >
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
