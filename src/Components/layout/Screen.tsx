import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/createStylesHook';
import { useLayout } from '../../theme/useLayout';
import { useBottomInset } from '../hooks/useBottomInset';

type ScreenProps = {
  children: ReactNode;
  /** Reaches the window's left edge and handles the insets there. */
  sidebar?: ReactNode;
  /** Reaches the window's bottom edge and handles the insets there. */
  tabBar?: ReactNode;
  /** Centers the content in a column of at most this width. */
  maxWidth?: number;
};

/** The root of a route: it keeps its children clear of the system bars and the keyboard. */
export function Screen({ children, sidebar, tabBar, maxWidth }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { frameMargin, isShort } = useLayout();
  const verticalMargin = isShort ? 0 : frameMargin;
  const padding = {
    paddingTop: insets.top + verticalMargin,
    paddingRight: insets.right + frameMargin,
    paddingBottom: tabBar ? 0 : Math.max(bottomInset, verticalMargin),
    paddingLeft: (sidebar ? 0 : insets.left) + frameMargin,
  };
  // Android draws edge to edge, so the window is not resized for the keyboard on either platform.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.columns}>
        {sidebar}
        <View style={[styles.body, padding]}>
          <View style={[styles.content, { maxWidth }]}>{children}</View>
        </View>
      </View>
      {tabBar}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  columns: { flex: 1, flexDirection: 'row' },
  body: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
}));
