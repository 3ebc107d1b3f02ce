import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One item of a virtualized list that looks like one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
