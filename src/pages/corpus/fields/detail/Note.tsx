import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../Components/primitives/Text';
import { spacing } from '../../../../theme/metrics';

/** A remark below a card. */
export function Note({ text }: { text: string | null }): ReactElement | null {
  return text === null ? null : (
    <Text variant="caption" color="textSecondary" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
