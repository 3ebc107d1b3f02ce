import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../Components/accessibility/useAnnouncement';
import { Button } from '../../Components/controls/Button';
import { Banner } from '../../Components/feedback/Banner';
import { showToast } from '../../Components/feedback/Toast';
import { BottomActionBar } from '../../Components/layout/BottomActionBar';
import { PageScrollView } from '../../Components/layout/PageScrollView';
import { SectionHeading } from '../../Components/layout/SectionHeading';
import { Text } from '../../Components/primitives/Text';
import { SCHEMA_SIDES } from '../../models/schema';
import { compareVersions } from '../../store/comparison/compareVersions';
import {
  isSideReady,
  selectComparedCaptureOptions,
  selectComparesApi,
  selectSideMismatch,
} from '../../store/comparison/comparisonSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectComparison } from '../../store/state/comparisonSlice';
import { spacing } from '../../theme/metrics';
import { getScanSetup } from '../scans/scanOffers';
import { useRunAction } from '../shared/actions/useRunAction';
import { ScreenFrame } from '../shared/frames/ScreenFrame';
import { describeOmissions } from './describePayloads';
import { PayloadsCard } from './PayloadsCard';
import { SchemaOptionsCard } from './SchemaOptionsCard';
import { SideCard } from './SideCard';
import { usePayloadPreview } from './usePayloadPreview';

export function ComparisonPage(): ReactElement {
  const runAction = useRunAction();
  const { sides, payloadFiles } = useAppSelector(selectComparison);
  const comparesApi = useAppSelector(selectComparesApi);
  const mismatch = useAppSelector(selectSideMismatch);
  useAnnouncement(mismatch);
  const preview = usePayloadPreview();
  const { currentOutcome: outcome, scanOffer, isScanned } = preview;
  const options = useAppSelector(selectComparedCaptureOptions);
  const areSidesReady = SCHEMA_SIDES.every(side => isSideReady(sides[side]));
  const arePayloadsReady =
    payloadFiles.length === 0 || (outcome !== null && (isScanned || outcome.payloadCount > 0));

  async function compareAndReport(): Promise<void> {
    if (scanOffer !== null && isScanned) {
      await runAction(compareVersions(getScanSetup(scanOffer, options)));
      return;
    }
    const result = await runAction(compareVersions());
    const omissions = outcome && describeOmissions(outcome);
    if (result.ok && omissions !== null) {
      showToast(omissions, 'warning');
    }
  }

  return (
    <ScreenFrame title="Compare two versions" subtitle="New project">
      <PageScrollView>
        <SectionHeading isFirst title="Baseline · in use today" />
        <SideCard side="baseline" />
        <SectionHeading title="Candidate · to be released" />
        <SideCard side="candidate" />
        {mismatch !== null && (
          <Banner
            tone="warning"
            icon="alert"
            title="These cannot be compared."
            message={mismatch}
            style={styles.banner}
          />
        )}
        <SectionHeading title={`${comparesApi ? 'Traffic' : 'Payloads'} · optional`} />
        <PayloadsCard preview={preview} />
        <SectionHeading title="How it is read" />
        <SchemaOptionsCard />
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Schemas, OpenAPI or Swagger descriptions, or zips of either, in JSON or YAML. Nothing
          leaves this device.
        </Text>
      </PageScrollView>
      <BottomActionBar>
        <Button
          label={isScanned ? 'Compare and scan' : 'Compare'}
          isDisabled={!areSidesReady || mismatch !== null || !arePayloadsReady}
          onPress={compareAndReport}
        />
      </BottomActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
