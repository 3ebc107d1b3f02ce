import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';

type CardProps = {
  children: ReactNode;
  /** A padded card holds text. Any other card holds rows, and draws a divider between them. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, isPadded = false, style }: CardProps): ReactElement {
  const styles = useStyles();
  if (isPadded) {
    return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  }
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: 14, gap: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
