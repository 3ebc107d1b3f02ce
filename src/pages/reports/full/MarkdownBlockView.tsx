import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../Components/primitives/Text';
import type { MarkdownBlock, MarkdownSpan } from '../../../formats/report/parseMarkdownBlocks';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/metrics';
import type { TextVariant } from '../../../theme/typography';

const HEADING_VARIANTS: TextVariant[] = ['title', 'headline', 'bodyStrong'];

type SpansProps = { spans: MarkdownSpan[]; variant: TextVariant; strongVariant?: TextVariant };

function Spans({ spans, variant, strongVariant = variant }: SpansProps): ReactElement[] {
  const styles = useStyles();
  return spans.map(({ text, style }, index) =>
    style === 'code' ? (
      <Text key={index} variant="code" style={styles.code}>
        {text}
      </Text>
    ) : (
      <Text
        key={index}
        variant={style === 'strong' ? strongVariant : variant}
        color={style === 'emphasis' ? 'textSecondary' : 'text'}
      >
        {text}
      </Text>
    ),
  );
}

export function MarkdownBlockView({ block }: { block: MarkdownBlock }): ReactElement {
  const styles = useStyles();
  if (block.kind === 'heading') {
    const variant = HEADING_VARIANTS[block.level - 1];
    return (
      <Text role="heading" variant={variant} style={styles.heading}>
        <Spans spans={block.spans} variant={variant} />
      </Text>
    );
  }
  if (block.kind === 'tableRow') {
    return (
      <View accessible style={styles.tableRow}>
        {block.cells.map((spans, index) => (
          <Text key={index} style={[styles.cell, index > 0 && styles.countCell]}>
            <Spans spans={spans} variant={block.isHeader ? 'captionStrong' : 'body'} />
          </Text>
        ))}
      </View>
    );
  }
  const { listDepth, isQuoted, spans } = block;
  return (
    <View style={[listDepth > 0 ? styles.listItem : styles.paragraph, isQuoted && styles.quote]}>
      {listDepth > 0 && (
        <Text aria-hidden color="textSecondary" style={listDepth > 1 && styles.nestedBullet}>
          {listDepth > 1 ? '◦' : '•'}
        </Text>
      )}
      <Text style={styles.cell}>
        <Spans spans={spans} variant="body" strongVariant="bodyStrong" />
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  paragraph: { flexDirection: 'row', paddingVertical: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  nestedBullet: { marginLeft: spacing.lg },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.stillFailing },
  code: { backgroundColor: colors.surfaceMuted },
  tableRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  cell: { flex: 1 },
  countCell: { textAlign: 'right' },
}));
