import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { MenuButton } from '../../../Components/dialogs/MenuButton';
import { Banner } from '../../../Components/feedback/Banner';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { spacing } from '../../../theme/metrics';
import { SkipGroupList } from '../../shared/capture/SkipGroupList';
import { formatFileLabel } from '../../shared/fileJobs/formatFileLabel';
import { PartialResultBanner } from '../../shared/fileJobs/PartialResultBanner';
import { usePickFile } from '../../shared/fileJobs/usePickFile';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { compareBodies } from '../../shared/replay/compareBodies';
import { type FinishedScan, SCAN_ICON } from '../scanAppearance';
import { AffectedReadersBanner } from './AffectedReadersBanner';
import { CauseSection } from './CauseSection';
import { ExampleBanner } from './ExampleBanner';
import { ExampleButton } from './ExampleButton';
import { OperationList } from './OperationList';
import { ScanSummaryCard } from './ScanSummaryCard';
import { useDiscardScan } from './useDiscardScan';
import { useScanExamples } from './useScanExamples';
import { VerdictList } from './VerdictList';

export function ScanResult(scan: FinishedScan): ReactElement {
  const { summary, isOutdated } = scan;
  const pickFile = usePickFile('scanSetup');
  const discard = useDiscardScan(summary);
  const examples = useScanExamples(summary);

  const menu = (
    <MenuButton
      label="Scan actions"
      title={summary.fileName}
      items={[
        { label: 'Scan another file', icon: SCAN_ICON, onPress: pickFile },
        {
          label: 'Discard this scan',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: discard.start,
        },
      ]}
    />
  );
  // The bar of an outdated scan has no room for this action.
  const addLink = isOutdated && examples.status === 'available' && examples.addableCount > 0 && (
    <LinkButton icon="plus" label="Add examples" onPress={examples.addExamples} />
  );
  return (
    <DetailFrame
      title="Scan"
      subtitle={formatFileLabel({ name: summary.fileName, sizeBytes: summary.sizeBytes })}
      iconButtons={menu}
    >
      <PageScrollView>
        {isOutdated && (
          <Banner
            tone="warning"
            icon="clock-alert-outline"
            title="This scan is outdated."
            message="The schemas or their options have changed, so its counts no longer apply."
            style={styles.banner}
          />
        )}
        <PartialResultBanner result={summary} consequence="The rest was not checked." />
        <ScanSummaryCard {...scan} />
        <AffectedReadersBanner />
        {!(isOutdated && examples.status === 'expired') && <ExampleBanner examples={examples} />}
        <CauseSection summary={summary} action={addLink} />
        <VerdictList summary={summary} />
        <OperationList operations={[...summary.operations].sort(compareBodies)} />
        {summary.skipGroups.length > 0 && (
          <>
            <SectionHeading title="Skipped" />
            <SkipGroupList groups={summary.skipGroups} purpose="read" />
          </>
        )}
      </PageScrollView>
      {isOutdated ? (
        <BottomActionBar>
          <Button variant="secondary" label="Discard" onPress={discard.start} />
          <Button label="Scan again" onPress={pickFile} />
        </BottomActionBar>
      ) : (
        <BottomActionBar>
          <ExampleButton examples={examples} onPickFile={pickFile} />
        </BottomActionBar>
      )}
      {discard.dialog}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
