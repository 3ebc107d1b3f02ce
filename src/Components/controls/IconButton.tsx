import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
