import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { ExportBar } from './ExportBar';
import { ReportPreview } from './ReportPreview';
import { ScopeChoices } from './ScopeChoices';
import { ScopeRow } from './ScopeRow';

function SideBySideReport(): ReactElement {
  const { isSplit } = useLayout();
  return (
    <View style={styles.columns}>
      <View style={isSplit ? styles.narrowOptions : styles.wideOptions}>
        <PageScrollView>
          <StaleBanner />
          <SectionHeading isFirst title="Scope" />
          <ScopeChoices />
        </PageScrollView>
        <ExportBar />
      </View>
      <View style={styles.previewColumn}>
        <ReportPreview />
      </View>
    </View>
  );
}

/** The options scroll only when large text would otherwise leave no room for the preview. */
function StackedReport(): ReactElement {
  const { isCompact } = useLayout();
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.optionsScroller}
        contentContainerStyle={styles.options}
      >
        <StaleBanner />
        <ScopeRow />
      </ScrollView>
      <View style={[styles.stackedPreview, !isCompact && styles.padded]}>
        <ReportPreview />
      </View>
      <ExportBar />
    </>
  );
}

export function FullReportView(): ReactElement {
  const { isSplit, isShort } = useLayout();
  return isSplit || isShort ? <SideBySideReport /> : <StackedReport />;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  narrowOptions: { flex: 2 },
  wideOptions: { flex: 4 },
  previewColumn: {
    flex: 3,
    paddingTop: spacing.xs,
    paddingRight: PAGE_PADDING,
    paddingBottom: spacing.md,
  },
  optionsScroller: { flexGrow: 0 },
  options: { paddingHorizontal: PAGE_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.md },
  stackedPreview: { flex: 1, minHeight: 180 },
  padded: { paddingHorizontal: PAGE_PADDING },
});
