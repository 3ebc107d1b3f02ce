import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ExcerptLine } from '../../engine/json/display/clipLines';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { trimSharedIndentation } from '../formatters/trimSharedIndentation';
import { Text } from '../primitives/Text';
import { JsonText } from './JsonText';

const CHARACTER_WIDTH = 8;
const MAX_CONTEXT_ROW_COUNT = 2;

const MARKS: Record<ExcerptLine['mark'], { sign: string | null; description: string }> = {
  none: { sign: null, description: '' },
  error: { sign: null, description: ', error' },
  removed: { sign: '-', description: ', removed' },
  added: { sign: '+', description: ', added' },
  original: { sign: '!', description: ', original data' },
  schemaValue: { sign: '=', description: ', same as the original' },
};

type SourceExcerptProps = {
  lines: ExcerptLine[];
  /** For lines that were laid out again: they have no numbers, and context takes one row. */
  isReformatted?: boolean;
};

/** Marked lines wrap in full, so that the value in question is visible. */
export function SourceExcerpt({ lines, isReformatted = false }: SourceExcerptProps): ReactElement {
  const styles = useStyles();
  const characterWidth = CHARACTER_WIDTH * useWindowDimensions().fontScale;
  const digitCount = lines.reduce((count, line) => Math.max(count, `${line.lineNumber}`.length), 2);
  const gutterStyle = { minWidth: (isReformatted ? 1 : digitCount) * characterWidth };
  const contextRowCount = isReformatted ? 1 : MAX_CONTEXT_ROW_COUNT;
  const visibleTexts = trimSharedIndentation(lines.map(line => line.text));

  function renderLine(line: ExcerptLine, index: number): ReactElement {
    const { lineNumber, text, mark, faultRange } = line;
    const { sign, description } = MARKS[mark];
    const number = isReformatted ? '' : `${lineNumber}`;
    // As a view, the indentation also applies to the rows that a line wraps to.
    const indentLength = isReformatted ? visibleTexts[index].search(/\S/) : 0;
    const shownText = visibleTexts[index].slice(indentLength);
    const trimmedLength = text.length - shownText.length;
    const shownFaultRange = faultRange && {
      startOffset: Math.max(faultRange.startOffset - trimmedLength, 0),
      endOffset: Math.max(faultRange.endOffset - trimmedLength, 0),
    };
    return (
      <View
        key={index}
        accessible
        aria-label={`${`Line ${number}`.trim()}${description}: ${text.trim()}`}
        accessibilityHint={
          faultRange && `At ${text.slice(faultRange.startOffset, faultRange.endOffset)}`
        }
        style={[styles.line, styles[mark], faultRange && styles.partlyMarked]}
      >
        <Text variant="code" color="textSecondary" style={[styles.gutter, gutterStyle]}>
          {sign ?? number}
        </Text>
        {indentLength > 0 && (
          <View style={[styles.indent, { width: indentLength * characterWidth }]} />
        )}
        <JsonText
          text={shownText}
          faultRange={shownFaultRange}
          numberOfLines={mark === 'none' ? contextRowCount : undefined}
          style={styles.text}
        />
      </View>
    );
  }

  return <View style={styles.excerpt}>{lines.map(renderLine)}</View>;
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
    partlyMarked: { backgroundColor: 'transparent' },
    removed,
    added: { backgroundColor: colors.stableSurface, borderColor: colors.stable },
    original: { backgroundColor: colors.stillFailingSurface, borderColor: colors.stillFailing },
    schemaValue: { backgroundColor: colors.parseErrorSurface, borderColor: colors.parseError },
    gutter: { flexShrink: 0, textAlign: 'right' },
    indent: { maxWidth: '30%', marginRight: -spacing.md },
    text: { flex: 1 },
  };
});
