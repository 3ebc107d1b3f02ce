import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

type LinkButtonProps = {
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: 'regular' | 'small';
  icon?: IconName;
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function LinkButton({
  label,
  onPress,
  color = 'accent',
  size = 'small',
  icon,
  hasChevron,
  isDisabled,
  accessibilityLabel = label,
  style,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={size === 'small' ? 'captionStrong' : 'bodyStrong'} color={color}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-right" size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
  },
});
