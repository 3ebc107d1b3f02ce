import type { ReactElement } from 'react';
import { Button } from '../../Components/controls/Button';
import { ErrorState } from '../../Components/feedback/ErrorState';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { BottomActionBar } from '../../Components/layout/BottomActionBar';
import { Note } from '../../Components/layout/Note';
import { PageScrollView } from '../../Components/layout/PageScrollView';
import { selectComparedCaptureOptions } from '../../store/comparison/comparisonSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setComparedCaptureOptions } from '../../store/state/comparisonSlice';
import { CaptureSummaryCard } from '../corpus/import/CaptureSummaryCard';
import { describeScanReason } from '../scans/scanOffers';
import { describeFailure } from '../shared/actions/describeFailure';
import { CaptureDetails } from '../shared/capture/CaptureDetails';
import { CaptureOptionsForm } from '../shared/capture/CaptureOptionsForm';
import { ScreenFrame } from '../shared/frames/ScreenFrame';
import { useGoBack } from '../shared/frames/useGoBack';
import { usePayloadPreview } from './usePayloadPreview';

function PayloadOptions(): ReactElement {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectComparedCaptureOptions);
  const { outcome, failure, retry, scanOffer, isScanned } = usePayloadPreview();
  if (failure !== null) {
    const message = describeFailure(failure);
    return <ErrorState title="The payloads could not be read" message={message} onRetry={retry} />;
  }
  if (outcome === null) {
    return <LoadingState label="Reading the payloads" />;
  }
  const purpose = isScanned ? 'read' : 'import';
  return (
    <PageScrollView>
      {isScanned ? (
        <Note text={describeScanReason(scanOffer?.reason)} />
      ) : (
        <CaptureSummaryCard
          outcome={outcome}
          skipsDuplicates={options.skipsDuplicates}
          canScan={scanOffer !== null}
        />
      )}
      <CaptureOptionsForm
        purpose={purpose}
        outcome={outcome}
        options={options}
        onChange={changedOptions => dispatch(setComparedCaptureOptions(changedOptions))}
      />
      <CaptureDetails purpose={purpose} outcome={outcome} />
    </PageScrollView>
  );
}

/** The capture import's preview, for the payloads of a comparison. */
export function PayloadOptionsPage(): ReactElement {
  const closePage = useGoBack();
  return (
    <ScreenFrame title="Payloads" subtitle="Compare two versions">
      <PayloadOptions />
      <BottomActionBar>
        <Button label="Done" onPress={closePage} />
      </BottomActionBar>
    </ScreenFrame>
  );
}
