import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { SwitchMark } from '../controls/SwitchMark';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type ChoiceRowProps = {
  role: 'checkbox' | 'radio' | 'switch';
  title: string;
  titleVariant?: TextVariant;
  truncate?: 'middle' | 'tail';
  subtitle?: string;
  trailing?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

const MARKS: Record<'checkbox' | 'radio', { checked: IconName; unchecked: IconName }> = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

/** A checkbox, a radio button or a switch whose target is the whole row. */
export function ChoiceRow({
  role,
  title,
  titleVariant = 'bodyMedium',
  truncate,
  subtitle,
  trailing,
  isChecked,
  isDisabled,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {role !== 'switch' && (
        <Icon
          name={MARKS[role][isChecked ? 'checked' : 'unchecked']}
          size={22}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
      )}
      <View style={styles.texts}>
        <Text variant={titleVariant} truncate={truncate}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {role === 'switch' && <SwitchMark isChecked={isChecked} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
