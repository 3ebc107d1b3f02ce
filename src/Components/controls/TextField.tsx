import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Text } from '../primitives/Text';
import { Input, type InputProps } from './Input';

type TextFieldProps = InputProps & { label: string; hint?: string; error?: string | null };

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Input
        aria-label={label}
        accessibilityHint={note}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      {note ? (
        <Text variant="caption" color={error ? 'regression' : 'textSecondary'} style={styles.text}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, text: { paddingHorizontal: spacing.xs } });
