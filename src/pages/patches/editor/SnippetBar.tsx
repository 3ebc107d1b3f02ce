import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import type { OperationName } from '../../../engine/patch/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { PAGE_PADDING, radii, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { useLayout } from '../../../theme/useLayout';
import { OPERATION_NAMES } from './appendSnippet';

export function SnippetBar({ onInsert }: { onInsert(op: OperationName): void }): ReactElement {
  const styles = useStyles();
  const { isCompact, isShort } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scroller, isShort && !isCompact && styles.scrollerBesideOptions]}
      contentContainerStyle={styles.content}
    >
      {OPERATION_NAMES.map(op => (
        <Touchable key={op} aria-label={`Insert ${op} operation`} onPress={() => onInsert(op)}>
          <View style={styles.chip}>
            <Icon name="plus" size={14} color="accent" />
            <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {op}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerBesideOptions: { marginRight: PAGE_PADDING },
  content: { gap: 6, paddingHorizontal: PAGE_PADDING },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 30,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.tag,
    backgroundColor: colors.accentSurface,
  },
}));
