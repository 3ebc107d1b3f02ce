import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/metrics';

type ButtonRowProps = { children: ReactNode; minButtonWidth?: number };

/** Buttons of equal width, which stack when the row is too narrow for the current text size. */
export function ButtonRow({ children, minButtonWidth = 156 }: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minButtonWidth * Math.max(1, fontScale);
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={[styles.cell, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
