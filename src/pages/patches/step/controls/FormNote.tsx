import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../Components/primitives/Text';
import { spacing } from '../../../../theme/metrics';

type FormNoteProps = {
  text: string | null;
  color?: 'textSecondary' | 'stillFailing' | 'regression';
};

/** A hint, a warning or an error below a card. */
export function FormNote({ text, color = 'textSecondary' }: FormNoteProps): ReactElement | null {
  return text === null ? null : (
    <Text variant="caption" color={color} style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
