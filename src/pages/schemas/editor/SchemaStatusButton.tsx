import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { PAGE_PADDING, radii, spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { SideState } from '../sides/useSideState';
import { describeCompilation } from './describeCompilation';
import { FullProfileLink } from './FullProfileLink';
import { SchemaStatusDialog } from './SchemaStatusDialog';

type SchemaStatusButtonProps = {
  sideState: SideState;
  placement: 'edge' | 'card' | 'inline';
  /** Offers the full profile below the status. The details always offer it. */
  hasOffer?: boolean;
};

/** The compile status in one line, for windows without a side panel. It opens the details. */
export function SchemaStatusButton({
  sideState,
  placement,
  hasOffer,
}: SchemaStatusButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { tone, icon, title, summary } = describeCompilation(sideState);
  const { foreground, surface } = TONES[tone];
  const isProblem = tone === 'warning' || tone === 'danger';
  // A parse error already has the editor's red bar, just above this one.
  const backgroundColor = colors[tone === 'warning' ? surface : 'surface'];
  const textProps = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

  return (
    <View style={[styles[placement], placement !== 'inline' && { backgroundColor }]}>
      <Touchable
        aria-label={`Schema status: ${title}${summary ? `, ${summary}` : ''}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name={icon} color={foreground} />
        <Text
          {...textProps}
          variant="caption"
          color={isProblem ? foreground : 'textSecondary'}
          numberOfLines={2}
          style={styles.label}
        >
          <Text {...textProps} variant="captionStrong" color={isProblem ? foreground : 'text'}>
            {title}
          </Text>
          {summary && ` · ${summary}`}
        </Text>
        <Icon name="chevron-right" color={isProblem ? foreground : 'textSecondary'} />
      </Touchable>
      {hasOffer && <FullProfileLink sideState={sideState} color={foreground} style={styles.link} />}
      {isOpen && <SchemaStatusDialog sideState={sideState} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  edge: { borderTopWidth: 1, borderColor: colors.border },
  card: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  inline: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: PAGE_PADDING,
    paddingRight: spacing.md,
  },
  label: { flex: 1 },
  link: { paddingLeft: PAGE_PADDING + 28, borderTopWidth: 1, borderColor: colors.border },
}));
