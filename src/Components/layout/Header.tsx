import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useLayout } from '../../theme/useLayout';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';

type HeaderProps = {
  title: string;
  subtitle?: string;
  isLarge?: boolean;
  onBack?(): void;
  /** Small Buttons. They end at the page's margin. */
  buttons?: ReactNode;
  /** IconButtons, after the buttons. Their targets extend into the page's margin. */
  iconButtons?: ReactNode;
};

export function Header({
  title,
  subtitle,
  isLarge,
  onBack,
  buttons,
  iconButtons,
}: HeaderProps): ReactElement {
  const { isShort } = useLayout();
  const largeVariant = isShort ? 'title' : 'largeTitle';
  return (
    <View
      style={[
        styles.header,
        isShort && styles.shortHeader,
        onBack && styles.withBackButton,
        Boolean(iconButtons) && styles.withIconButtons,
      ]}
    >
      {onBack && (
        <IconButton icon="chevron-left" size={30} color="accent" label="Back" onPress={onBack} />
      )}
      <View style={[styles.titles, isLarge && styles.largeTitles]}>
        <Text
          role="heading"
          variant={isLarge ? largeVariant : 'headline'}
          truncate="middle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            style={isLarge && styles.inlineSubtitle}
            truncate="middle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.buttons}>{buttons}</View>
      {iconButtons}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: spacing.xxs,
  },
  shortHeader: { minHeight: 48 },
  withBackButton: { paddingLeft: spacing.xs },
  withIconButtons: { paddingRight: spacing.xs },
  titles: { flex: 1, paddingRight: spacing.sm },
  largeTitles: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  inlineSubtitle: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
