import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../Components/feedback/ProgressBar';
import { ListRow } from '../../Components/layout/ListRow';
import { formatQuantity } from '../../models/formatCount';
import { selectComparedCaptureOptions } from '../../store/comparison/comparisonSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { CaptureOutcome } from '../../store/imports/selectCapturePayloads';
import { selectComparison } from '../../store/state/comparisonSlice';
import { showComparisonStep } from '../../store/state/navigationSlice';
import { spacing } from '../../theme/metrics';
import { SCAN_ICON } from '../scans/scanAppearance';
import { listScanOffers } from '../scans/scanOffers';
import { describeFailure } from '../shared/actions/describeFailure';
import { findPointerError } from '../shared/capture/findPointerError';
import { OptionsRow, ProblemRow } from './CardRows';
import { describePayloadProblem } from './describePayloads';
import { ScanChoiceRow } from './ScanChoiceRow';
import { TrafficMatchRow } from './TrafficMatchRow';
import type { PayloadPreview } from './usePayloadPreview';

function createProgressRow({ progress }: PayloadPreview): ReactElement {
  return (
    <View key="progress" style={styles.progress}>
      <ProgressBar label="Reading the payloads" progress={progress} />
    </View>
  );
}

/** How much of the traffic matches, and the payloads that no call identifies. */
function listMatchRows(
  preview: PayloadPreview,
  outcome: CaptureOutcome,
  onPress: () => void,
): ReactElement[] {
  const { match } = preview;
  const rows: ReactElement[] = [];
  if (match.status === 'error') {
    const message = describeFailure(match.failure);
    rows.push(
      <ProblemRow
        key="match"
        title="Could not be matched"
        message={message}
        onPress={match.retry}
      />,
    );
  } else if (outcome.exchanges.length > 0) {
    rows.push(
      match.status === 'ready' ? (
        <TrafficMatchRow key="match" match={match.value} onPress={onPress} />
      ) : (
        createProgressRow(preview)
      ),
    );
  }
  const unassignedCount = outcome.payloadCount - outcome.exchanges.length;
  if (unassignedCount > 0) {
    rows.push(
      <ListRow
        key="unassigned"
        icon="help-circle-outline"
        title={`${formatQuantity(unassignedCount, 'payload needs', 'payloads need')} assigning`}
        subtitle="Only a HAR names its calls. After Compare, assign the others to an operation or a component."
      />,
    );
  }
  return rows;
}

/** Progress, problems, and the way to the options. They are a list, so that Card divides them. */
export function usePreviewRows(preview: PayloadPreview): ReactElement[] {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectComparedCaptureOptions);
  const { payloadFiles: files } = useAppSelector(selectComparison);
  const pointerError = findPointerError(options);
  const { currentOutcome: outcome, failure } = preview;
  const showOptions = (): void => void dispatch(showComparisonStep('payloads'));
  const showTraffic = (): void => void dispatch(showComparisonStep('traffic'));
  if (pointerError !== null) {
    const title = 'The envelope pointer is not valid';
    return [
      <ProblemRow key="problem" title={title} message={pointerError} onPress={showOptions} />,
    ];
  }
  if (failure !== null) {
    return [
      <ProblemRow key="problem" title="Could not be read" message={describeFailure(failure)} />,
    ];
  }
  if (outcome === null) {
    return [createProgressRow(preview)];
  }
  const { scanOffer, isScanned } = preview;
  const scanRows =
    scanOffer === null ? [] : [<ScanChoiceRow key="scan" reason={scanOffer.reason} />];
  if (isScanned) {
    // The page of the scan has the options of a file that this preview cannot read.
    return outcome.payloadCount === 0
      ? scanRows
      : [...scanRows, <OptionsRow key="options" onPress={showOptions} />];
  }
  const rows = [
    ...scanRows,
    ...(options.isForApi ? listMatchRows(preview, outcome, showTraffic) : []),
  ];
  const problem = describePayloadProblem(outcome);
  if (problem !== null) {
    rows.push(<ProblemRow key="problem" {...problem} onPress={showOptions} />);
  } else if (!options.isForApi || outcome.exchanges.length === 0) {
    rows.push(<OptionsRow key="options" onPress={showOptions} />);
  }
  if (files.length > 1 && listScanOffers(files, outcome).length > 0) {
    rows.push(
      <ListRow
        key="scanHint"
        icon={SCAN_ICON}
        title="A scan can check a long file whole"
        subtitle="Add that file alone, or scan it from Replay after Compare"
      />,
    );
  }
  return rows;
}

const styles = StyleSheet.create({ progress: { padding: spacing.lg } });
