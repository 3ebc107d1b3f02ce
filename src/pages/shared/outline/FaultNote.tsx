import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';

/** Says why an operation or a field fails closed. */
export function FaultNote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="shield-alert-outline" size={16} color={TONES.warning.foreground} />
      <Text variant="caption" color={TONES.warning.foreground} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
