import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { UndoButtons } from '../../../Components/JsonEditor/UndoButtons';
import type { UndoHistory } from '../../../Components/JsonEditor/UndoHistory';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/metrics';

type TreeStatusBarProps = { history: UndoHistory | undefined; children?: ReactNode };

export function TreeStatusBar({ history, children }: TreeStatusBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.status}>{children}</View>
      {history && <UndoButtons history={history} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center' },
}));
