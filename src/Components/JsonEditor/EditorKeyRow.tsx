import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { CursorDirection } from '../../editor/messages';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { IconButton } from '../controls/IconButton';
import { useStableCallback } from '../hooks/useStableCallback';
import { Text } from '../primitives/Text';
import { ArrowKey } from './ArrowKey';
import { EditorKey } from './EditorKey';

const SYMBOL_KEYS = [
  { symbol: '{', label: 'Left brace' },
  { symbol: '}', label: 'Right brace' },
  { symbol: '[', label: 'Left bracket' },
  { symbol: ']', label: 'Right bracket' },
  { symbol: '"', label: 'Quotation mark' },
  { symbol: ':', label: 'Colon' },
  { symbol: ',', label: 'Comma' },
];

type EditorKeyRowProps = {
  onInsertText(text: string): void;
  onMoveCursor(direction: CursorDirection): void;
  onDismiss(): void;
  /** Further keys, after the symbols. */
  children: ReactNode;
};

const SymbolKeys = memo(function SymbolKeys({
  onInsertText,
}: Pick<EditorKeyRowProps, 'onInsertText'>): ReactElement[] {
  return SYMBOL_KEYS.map(({ symbol, label }) => (
    <EditorKey key={symbol} label={label} onPress={() => onInsertText(symbol)}>
      <Text variant="codeLarge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {symbol}
      </Text>
    </EditorKey>
  ));
});

export function EditorKeyRow({
  onInsertText,
  onMoveCursor,
  onDismiss,
  children,
}: EditorKeyRowProps): ReactElement {
  const styles = useStyles();
  // Each keystroke renders the row again, which then skips its memoized keys.
  const insertText = useStableCallback(onInsertText);
  const moveCursor = useStableCallback(onMoveCursor);
  return (
    <View role="toolbar" aria-label="Editor keys" style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {/* A finger finds a row more easily than a column, so these two never need a scroll. */}
        <ArrowKey direction="left" onMove={moveCursor} />
        <ArrowKey direction="right" onMove={moveCursor} />
        <SymbolKeys onInsertText={insertText} />
        {children}
        <ArrowKey direction="up" onMove={moveCursor} />
        <ArrowKey direction="down" onMove={moveCursor} />
      </ScrollView>
      <IconButton
        icon="keyboard-close-outline"
        label="Hide keyboard"
        onPress={onDismiss}
        style={styles.dismissButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surfaceMuted },
  keys: { paddingHorizontal: spacing.xxs },
  dismissButton: { borderLeftWidth: 1, borderColor: colors.border },
}));
