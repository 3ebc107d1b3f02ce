import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { VirtualList } from '../../../Components/list/VirtualList';
import { Text } from '../../../Components/primitives/Text';
import type { MarkdownBlock } from '../../../formats/report/parseMarkdownBlocks';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { MarkdownBlockView } from './MarkdownBlockView';

/** `blocks` is null while the preview is being prepared. */
type MarkdownPreviewProps = { blocks: MarkdownBlock[] | null; status: string };

/** One line of text. */
const MIN_BLOCK_HEIGHT = 24;

export function MarkdownPreview({ blocks, status }: MarkdownPreviewProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useLayout();
  if (blocks === null) {
    return <LoadingState label="Preparing the preview" />;
  }
  return (
    <View style={[styles.frame, !isCompact && styles.card]}>
      <VirtualList
        aria-label="Report preview"
        data={blocks}
        minRowHeight={MIN_BLOCK_HEIGHT}
        renderItem={({ item }) => <MarkdownBlockView block={item} />}
        contentContainerStyle={PAGE_CONTENT_STYLE}
      />
      <Text variant="caption" color="textSecondary" style={styles.status}>
        {status}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  card: { borderWidth: 1, borderRadius: radii.card },
  status: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    textAlign: 'right',
  },
}));
