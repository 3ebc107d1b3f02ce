import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type TagProps = { label: string; tone?: Tone; icon?: IconName };

export const Tag = memo(function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, surface } = TONES[tone];
  // The outer row keeps the tag at its content's width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[surface] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="tag" color={foreground} truncate="tail">
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});
