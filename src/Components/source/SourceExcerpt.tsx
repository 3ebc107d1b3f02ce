import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ExcerptLine } from '../../engine/json/display/clipLines';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { trimSharedIndentation } from '../formatters/trimSharedIndentation';
import { Text } from '../primitives/Text';
import { JsonText } from './JsonText';

const DIGIT_WIDTH = 8;

const MARKS: Record<ExcerptLine['mark'], { sign: string | null; description: string }> = {
  none: { sign: null, description: '' },
  error: { sign: null, description: ', error' },
  removed: { sign: '-', description: ', removed' },
  added: { sign: '+', description: ', added' },
};

type SourceExcerptProps = {
  lines: ExcerptLine[];
  /** False for lines that were laid out again, whose numbers refer to no document. */
  hasLineNumbers?: boolean;
  /** How many rows an unmarked line may wrap to. */
  contextRowCount?: number;
};

/** Marked lines wrap in full, so that the value in question is visible. */
export function SourceExcerpt({
  lines,
  hasLineNumbers = true,
  contextRowCount = 2,
}: SourceExcerptProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const digitCount = lines.reduce((count, line) => Math.max(count, `${line.lineNumber}`.length), 2);
  const gutterStyle = { minWidth: (hasLineNumbers ? digitCount : 1) * DIGIT_WIDTH * fontScale };
  const visibleTexts = trimSharedIndentation(lines.map(line => line.text));
  return (
    <View style={styles.excerpt}>
      {lines.map(({ lineNumber, text, mark }, index) => (
        <View
          key={index}
          accessible
          aria-label={`Line${hasLineNumbers ? ` ${lineNumber}` : ''}${MARKS[mark].description}: ${text.trim()}`}
          style={[styles.line, styles[mark]]}
        >
          <Text variant="code" color="textSecondary" style={[styles.gutter, gutterStyle]}>
            {MARKS[mark].sign ?? (hasLineNumbers ? lineNumber : null)}
          </Text>
          <JsonText
            text={visibleTexts[index]}
            numberOfLines={mark === 'none' ? contextRowCount : undefined}
            style={styles.text}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const removed = { backgroundColor: colors.regressionSurface, borderColor: colors.regression };
  return {
    excerpt: { paddingVertical: spacing.sm },
    line: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingLeft: spacing.sm,
      paddingRight: spacing.md,
      borderLeftWidth: 3,
    },
    none: { borderColor: 'transparent' },
    error: removed,
    removed,
    added: { backgroundColor: colors.stableSurface, borderColor: colors.stable },
    gutter: { flexShrink: 0, textAlign: 'right' },
    text: { flex: 1 },
  };
});
