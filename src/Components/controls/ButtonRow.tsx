import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

export const MIN_TEXT_BUTTON_WIDTH = 136;
const MIN_ICON_BUTTON_WIDTH = 156;

type ButtonRowProps = { children: ReactNode; minButtonWidth?: number };

/** Buttons of equal width, which stack when the row is too narrow for the current text size. */
export function ButtonRow({ children, minButtonWidth }: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const defaultWidth = useLayout().isNarrow ? MIN_TEXT_BUTTON_WIDTH : MIN_ICON_BUTTON_WIDTH;
  const flexBasis = (minButtonWidth ?? defaultWidth) * Math.max(1, fontScale);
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
