import { useState, type ReactElement } from 'react';
import { Button } from '../../Components/controls/Button';
import { ErrorState } from '../../Components/feedback/ErrorState';
import { LoadingState } from '../../Components/feedback/LoadingState';
import { BottomActionBar } from '../../Components/layout/BottomActionBar';
import { PageScrollView } from '../../Components/layout/PageScrollView';
import { parsePointer } from '../../engine/pointer/parsePointer';
import type { CaptureOptions } from '../../formats/capture/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { CaptureOutcome } from '../../store/imports/selectCapturePayloads';
import { selectComparison, setComparedCaptureOptions } from '../../store/state/comparisonSlice';
import { CaptureDetails } from '../corpus/import/CaptureDetails';
import { CaptureOptionsForm } from '../corpus/import/CaptureOptionsForm';
import { CaptureSummaryCard } from '../corpus/import/CaptureSummaryCard';
import { describeFailure } from '../shared/actions/describeFailure';
import { ScreenFrame } from '../shared/frames/ScreenFrame';
import { useGoBack } from '../shared/frames/useGoBack';
import { usePayloadPreview } from './usePayloadPreview';

function isPointer(text: string): boolean {
  return parsePointer(text) !== null;
}

function PayloadOptions(): ReactElement {
  const dispatch = useAppDispatch();
  const { captureOptions: options } = useAppSelector(selectComparison);
  const preview = usePayloadPreview();
  const [pointerText, setPointerText] = useState(options.envelopePointer);
  // The latest outcome stays on the screen while the next one is computed.
  const [outcome, setOutcome] = useState<CaptureOutcome | null>(null);
  if (preview.status === 'ready' && preview.value !== outcome) {
    setOutcome(preview.value);
  }

  /** The store keeps the last valid pointer while the user types. */
  function changeOptions({ envelopePointer: text, ...otherOptions }: CaptureOptions): void {
    setPointerText(text);
    const envelopePointer = isPointer(text) ? text : options.envelopePointer;
    dispatch(setComparedCaptureOptions({ ...otherOptions, envelopePointer }));
  }

  if (preview.status === 'error') {
    const message = describeFailure(preview.failure);
    return (
      <ErrorState
        title="The payloads could not be read"
        message={message}
        onRetry={preview.retry}
      />
    );
  }
  if (outcome === null) {
    return <LoadingState label="Reading the payloads" />;
  }
  return (
    <PageScrollView>
      <CaptureSummaryCard outcome={outcome} skipsDuplicates={options.skipsDuplicates} />
      <CaptureOptionsForm
        outcome={outcome}
        options={{ ...options, envelopePointer: pointerText }}
        pointerError={isPointer(pointerText) ? null : 'Start with a slash, as in /body.'}
        onChange={changeOptions}
      />
      <CaptureDetails outcome={outcome} />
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
