import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Row, type RowProps } from './Row';

type ListRowProps = Omit<RowProps, 'children'> & {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** Without it, the title wraps. */
  truncate?: 'middle' | 'tail';
  subtitle?: string;
  subtitleVariant?: TextVariant;
  icon?: IconName;
  iconColor?: ColorName;
  /** A tag or a value, before the chevron. */
  trailing?: ReactNode;
};

export function ListRow({
  title,
  titleVariant = 'bodyMedium',
  titleColor,
  truncate,
  subtitle,
  subtitleVariant = 'caption',
  icon,
  iconColor,
  trailing,
  ...rowProps
}: ListRowProps): ReactElement {
  // A label replaces the text that screen readers read, so the subtitle becomes the hint.
  const hint = rowProps.accessibilityLabel === title ? subtitle : undefined;

  return (
    <Row accessibilityHint={hint} {...rowProps}>
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={titleColor} truncate={truncate}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={subtitleVariant} color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xxs } });
