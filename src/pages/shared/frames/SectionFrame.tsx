import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { SectionContext } from './SectionContext';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

type SectionFrameProps = SectionHeaderProps & {
  /** Fixed below the header and across both panes, with the page's padding. */
  top?: ReactNode;
  /** Fills the second pane of a split window while no detail is open. */
  aside?: ReactNode;
  /** For a list with a default detail, so that it keeps its width while it has no rows. */
  keepsSecondPane?: boolean;
  /** `wide` is for an editor in the second pane, and `narrow` for one in the first. */
  asideWidth?: 'narrow' | 'regular' | 'wide';
  children?: ReactNode;
};

/** The header and panes of a workspace section, at every width. */
export function SectionFrame({
  top,
  aside,
  keepsSecondPane = false,
  asideWidth = 'regular',
  children,
  ...headerProps
}: SectionFrameProps): ReactElement {
  const { isSplit } = useLayout();
  const chrome = useContext(SectionContext);
  if (chrome === null) {
    throw new Error('SectionFrame must be rendered inside WorkspacePage.');
  }

  const secondPane = isSplit && (chrome.detailPane ?? aside);
  return (
    <View style={styles.frame}>
      <SectionHeader {...headerProps} toolbarItems={chrome.toolbarItems} />
      <View style={styles.top}>
        {chrome.banner}
        {top}
      </View>
      <View style={styles.panes}>
        <View style={styles.firstPane}>{children}</View>
        {secondPane || (isSplit && keepsSecondPane) ? (
          <View style={[styles.secondPane, styles[asideWidth]]}>{secondPane}</View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  top: { paddingHorizontal: PAGE_PADDING },
  panes: { flex: 1, flexDirection: 'row' },
  firstPane: { flex: 4 },
  // Both panes pad their content, which together is wider than the gap between them should be.
  secondPane: { marginLeft: -spacing.sm },
  narrow: { flex: 2.6 },
  regular: { flex: 3.1 },
  wide: { flex: 5.5 },
});
