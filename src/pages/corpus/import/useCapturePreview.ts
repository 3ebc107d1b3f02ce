import { useState } from 'react';
import { useDebouncedValue } from '../../../Components/hooks/useDebouncedValue';
import type { Failure } from '../../../models/failure';
import { NO_PROGRESS, type Progress } from '../../../models/progress';
import { useAppSelector } from '../../../store/hooks';
import { capturePreviewQuery } from '../../../store/imports/capturePreviewQuery';
import type { CaptureOutcome } from '../../../store/imports/selectCapturePayloads';
import type { CaptureSelection } from '../../../store/imports/types';
import { selectCapturePreviewProgress } from '../../../store/state/capturePreviewSlice';
import { findPointerError } from '../../shared/capture/findPointerError';
import { useQuery } from '../../shared/queries/useQuery';

export type CapturePreview = {
  /** The latest outcome, which stays on the screen while the next one is computed. */
  outcome: CaptureOutcome | null;
  /** Null until the current files have been read with the current options. */
  currentOutcome: CaptureOutcome | null;
  isReading: boolean;
  failure: Failure | null;
  progress: Progress;
  retry(): void;
};

/**
 * Reads the capture again whenever the options or the corpus's `revision` change, and abandons the
 * earlier read. It reads nothing while the envelope pointer is invalid.
 */
export function useCapturePreview(
  selection: CaptureSelection & { revision: string },
  isPaused: boolean,
): CapturePreview {
  const canRead = !isPaused && findPointerError(selection.options) === null;
  const isDebouncing = useDebouncedValue(selection.options) !== selection.options;
  const query = useQuery(capturePreviewQuery, canRead && !isDebouncing ? selection : null);
  const progress = useAppSelector(selectCapturePreviewProgress);
  const [outcome, setOutcome] = useState<CaptureOutcome | null>(null);
  if (query.status === 'ready' && query.value !== outcome) {
    setOutcome(query.value);
  }
  return {
    outcome,
    failure: query.status === 'error' ? query.failure : null,
    currentOutcome: query.status === 'ready' ? query.value : null,
    isReading: canRead && query.status === 'loading',
    progress: isDebouncing ? NO_PROGRESS : progress,
    retry: query.retry,
  };
}
