import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { SourcePosition } from '../../engine/json/types';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from '../primitives/Text';

type EditorStatusBarProps = {
  position: SourcePosition | null;
  statusContent: ReactNode;
  /** The action buttons. */
  children: ReactNode;
};

export function EditorStatusBar({
  position,
  statusContent,
  children,
}: EditorStatusBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        {position !== null && <StatusText text={`Ln ${position.line}, Col ${position.column}`} />}
        {typeof statusContent === 'string' ? <StatusText text={statusContent} /> : statusContent}
      </View>
      {children}
    </View>
  );
}

function StatusText({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      truncate="tail"
      hasTabularFigures
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingRight: spacing.xs,
  },
}));
