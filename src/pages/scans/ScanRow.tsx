import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../Components/feedback/ProgressBar';
import { ListRow } from '../../Components/layout/ListRow';
import { Row } from '../../Components/layout/Row';
import { Icon } from '../../Components/primitives/Icon';
import { Tag } from '../../Components/primitives/Tag';
import { Text } from '../../Components/primitives/Text';
import { NO_PROGRESS } from '../../models/progress';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStoredScan } from '../../store/scanResults/scanSelectors';
import { showDetail } from '../../store/state/navigationSlice';
import {
  type RunningScan,
  selectProjectScan,
  selectScanFailure,
} from '../../store/state/scanSlice';
import { spacing } from '../../theme/metrics';
import { usePickFile } from '../shared/fileJobs/usePickFile';
import { useProjectId } from '../shared/queries/workspaceHooks';
import { describeScanCoverage, formatScanHeadline, getScanProgress } from './describeScan';
import { getScanTag, SCAN_ICON } from './scanAppearance';

type RunningRowProps = { scan: RunningScan; onPress(): void };

/** Its label leaves out the counts, which a screen reader would repeat at each update. */
function RunningRow({ scan: { file, summary }, onPress }: RunningRowProps): ReactElement {
  const title = `Scanning ${file.name}`;
  return (
    <Row accessibilityLabel={title} hasChevron onPress={onPress}>
      <Icon name={SCAN_ICON} size={22} color="accent" />
      <View style={styles.texts}>
        <Text variant="captionMedium" truncate="middle">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" truncate="tail" hasTabularFigures>
          {summary === null ? 'Preparing…' : formatScanHeadline(summary)}
        </Text>
        <View style={styles.bar}>
          <ProgressBar
            label="Scan progress"
            progress={summary === null ? NO_PROGRESS : getScanProgress(summary)}
          />
        </View>
      </View>
    </Row>
  );
}

/** Opens the project's running or latest scan, or else offers one. */
export function ScanRow(): ReactElement {
  const dispatch = useAppDispatch();
  const pickFile = usePickFile('scanSetup');
  const projectId = useProjectId();
  const runningScan = useAppSelector(state => selectProjectScan(state, projectId));
  const hasFailed = useAppSelector(state => selectScanFailure(state, projectId) !== null);
  const storedScan = useAppSelector(selectStoredScan);
  const showScan = (): void => void dispatch(showDetail({ kind: 'scan' }));

  if (runningScan !== null) {
    return <RunningRow scan={runningScan} onPress={showScan} />;
  }
  if (hasFailed) {
    return (
      <ListRow
        icon="alert-circle-outline"
        iconColor="regression"
        title="The latest scan failed"
        titleVariant="captionMedium"
        hasChevron
        onPress={showScan}
      />
    );
  }
  if (storedScan === null) {
    return (
      <ListRow
        icon={SCAN_ICON}
        iconColor="accent"
        title="Scan a large capture"
        titleVariant="captionStrong"
        titleColor="accent"
        hasChevron
        onPress={pickFile}
      />
    );
  }
  const { summary } = storedScan;
  const tag = getScanTag(storedScan);
  const title = `Scan of ${summary.fileName}`;
  const headline = formatScanHeadline(summary);
  const subtitle = tag === null ? `${headline}. ${describeScanCoverage(summary)}` : headline;
  return (
    <ListRow
      icon={SCAN_ICON}
      title={title}
      titleVariant="captionMedium"
      truncate="middle"
      subtitle={subtitle}
      trailing={tag && <Tag label={tag.label} tone={tag.tone} />}
      accessibilityLabel={[title, tag?.label, subtitle].filter(Boolean).join('. ')}
      hasChevron
      onPress={showScan}
    />
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  bar: { marginVertical: spacing.xs },
});
