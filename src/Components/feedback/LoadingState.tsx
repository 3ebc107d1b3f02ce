import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../primitives/Text';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
