import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName; width?: number };

/** Hidden from screen readers: the text or the control beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textSecondary',
  width,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={width !== undefined && { width }}
    />
  );
});
