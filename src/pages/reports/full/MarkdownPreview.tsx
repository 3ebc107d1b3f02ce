import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { LIST_RENDERING_PROPS } from '../../../Components/layout/listRendering';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { Text } from '../../../Components/primitives/Text';
import type { MarkdownBlock } from '../../../formats/report/parseMarkdownBlocks';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { MarkdownBlockView } from './MarkdownBlockView';

/** `blocks` is null while the preview is being prepared. */
type MarkdownPreviewProps = { blocks: MarkdownBlock[] | null; status: string };

export function MarkdownPreview({ blocks, status }: MarkdownPreviewProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useLayout();
  if (blocks === null) {
    return <LoadingState label="Preparing the preview" />;
  }
  return (
    <View style={[styles.frame, !isCompact && styles.card]}>
      {/* Without a height of its own, the list does not lengthen a scroll view around it. */}
      <View style={styles.listArea}>
        <View style={styles.list}>
          <FlashList
            {...LIST_RENDERING_PROPS}
            nestedScrollEnabled
            aria-label="Report preview"
            data={blocks}
            getItemType={block => block.kind}
            renderItem={({ item }) => <MarkdownBlockView block={item} />}
            contentContainerStyle={PAGE_CONTENT_STYLE}
          />
        </View>
      </View>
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
  listArea: { flex: 1 },
  list: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  status: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    textAlign: 'right',
  },
}));
