import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Text } from '../primitives/Text';

type NoteProps = {
  text: string | null;
  color?: 'textSecondary' | 'stillFailing' | 'regression';
};

/** A hint, a warning or an error below a card. */
export function Note({ text, color = 'textSecondary' }: NoteProps): ReactElement | null {
  return text === null ? null : (
    <Text variant="caption" color={color} style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
