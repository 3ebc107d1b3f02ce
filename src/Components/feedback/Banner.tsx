import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';
import { LinkButton } from '../controls/LinkButton';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type BannerProps = {
  tone: Tone;
  icon: IconName;
  /** A short sentence, in bold before the message. */
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
};

const MAX_INLINE_ACTION_LENGTH = 12;

export function Banner({ tone, icon, title, message, action, style }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { foreground, surface } = TONES[tone];
  const isActionBelow = hasLargeText || (action?.label.length ?? 0) > MAX_INLINE_ACTION_LENGTH;
  const link = action && <LinkButton {...action} color={foreground} />;
  return (
    <View style={[styles.banner, { backgroundColor: colors[surface] }, style]}>
      <View style={styles.row}>
        <View style={styles.content}>
          <Icon name={icon} color={foreground} />
          <Text variant="caption" color={foreground} style={styles.text}>
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
            {message ? ` ${message}` : null}
          </Text>
        </View>
        {!isActionBelow && link}
      </View>
      {isActionBelow && link && <View style={styles.actionBelow}>{link}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.button, paddingHorizontal: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1, paddingTop: 1 },
  actionBelow: { marginTop: -spacing.md, paddingLeft: 28 },
});
