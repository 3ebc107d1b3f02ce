import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { Card } from '../../../Components/layout/Card';
import { Icon, type IconName } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { spacing } from '../../../theme/metrics';
import { TONES, type Tone } from '../../../theme/tones';

export type PatchStatusSummary = { icon: IconName; tone: Tone; title: string; message?: string };

/** The headline of a dry run or of a stored run. */
export function PatchStatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: PatchStatusSummary & { children?: ReactNode }): ReactElement {
  useAnnouncement(title);
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.headline}>
        <Icon name={icon} size={22} color={TONES[tone].foreground} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </View>
      {message ? (
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
