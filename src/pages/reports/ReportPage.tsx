import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../Components/formatters/formatTime';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { SectionFrame } from '../shared/frames/SectionFrame';
import { useLatestReplay } from '../shared/queries/workspaceHooks';
import { StaleBanner } from '../shared/replay/StaleBanner';
import { ExportBar } from './ExportBar';
import { NoReportState } from './NoReportState';
import { ReportOptionsBar } from './ReportOptionsBar';
import { ReportOptionsPanel } from './ReportOptionsPanel';
import { ReportPreview } from './ReportPreview';

function SideBySideReport(): ReactElement {
  const { isSplit } = useLayout();
  return (
    <View style={styles.columns}>
      <View style={isSplit ? styles.narrowOptions : styles.wideOptions}>
        <ReportOptionsPanel />
        <ExportBar />
      </View>
      <View style={styles.previewColumn}>
        <ReportPreview />
      </View>
    </View>
  );
}

/** It scrolls only when large text would otherwise leave no room for the preview. */
function StackedReport(): ReactElement {
  const { isCompact } = useLayout();
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stack}>
        <View style={styles.padded}>
          <StaleBanner />
        </View>
        <ReportOptionsBar />
        <View style={[styles.stackedPreview, !isCompact && styles.padded]}>
          <ReportPreview />
        </View>
      </ScrollView>
      <ExportBar />
    </>
  );
}

export function ReportPage(): ReactElement {
  const replay = useLatestReplay();
  const { isSplit, isShort } = useLayout();
  if (replay === null) {
    return (
      <SectionFrame title="Reports">
        <NoReportState />
      </SectionFrame>
    );
  }
  return (
    <SectionFrame
      title="Reports"
      subtitle={`replayed ${formatRelativeTime(replay.run.finishedAt)}`}
      top={isSplit && <StaleBanner />}
    >
      {isSplit || isShort ? <SideBySideReport /> : <StackedReport />}
    </SectionFrame>
  );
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
  stack: { flexGrow: 1 },
  stackedPreview: { flexGrow: 1, minHeight: 180 },
  padded: { paddingHorizontal: PAGE_PADDING },
});
