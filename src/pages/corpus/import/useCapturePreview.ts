import { useEffect, useEffectEvent, useState } from 'react';
import { type Failure, FailureError } from '../../../models/failure';
import { NO_PROGRESS, type Progress } from '../../../models/progress';
import { useAppDispatch } from '../../../store/hooks';
import { previewCapture } from '../../../store/imports/previewCapture';
import type { CaptureOutcome } from '../../../store/imports/selectCapturePayloads';
import type { CaptureSelection, ProgressMonitor } from '../../../store/imports/types';
import { settleAction, type ActionResult } from '../../shared/actions/settleAction';

const DEBOUNCE_MILLISECONDS = 200;

type CapturePreview = {
  /** The latest outcome, which stays on the screen while the next one is computed. */
  outcome: CaptureOutcome | null;
  isCurrent: boolean;
  failure: Failure | null;
  progress: Progress;
  retry(): void;
};

/**
 * Reads the capture again whenever the options or `revision` change, and abandons the earlier read.
 * It reads nothing while `selection` is null.
 */
export function useCapturePreview(
  selection: CaptureSelection | null,
  revision: string,
): CapturePreview {
  const dispatch = useAppDispatch();
  const [attemptCount, setAttemptCount] = useState(0);
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [settled, setSettled] = useState<{ key: string; result: ActionResult<CaptureOutcome> }>();
  const key = JSON.stringify([selection?.options, revision, attemptCount]);

  const getDelay = useEffectEvent(() => (settled === undefined ? 0 : DEBOUNCE_MILLISECONDS));
  const startPreview = useEffectEvent((monitor: ProgressMonitor) =>
    selection === null ? null : settleAction(dispatch, previewCapture({ ...selection, monitor })),
  );

  useEffect(() => {
    let isAbandoned = false;
    const monitor: ProgressMonitor = {
      throwIfCancelled() {
        if (isAbandoned) {
          throw new FailureError({ code: 'cancelled' });
        }
      },
      reportProgress(completedCount, totalCount) {
        monitor.throwIfCancelled();
        setProgress({ completedCount, totalCount });
      },
    };
    const timer = setTimeout(async () => {
      const result = await startPreview(monitor);
      if (result !== null && !isAbandoned) {
        setSettled({ key, result });
      }
    }, getDelay());
    setProgress(NO_PROGRESS);
    return () => {
      isAbandoned = true;
      clearTimeout(timer);
    };
  }, [key]);

  const isCurrent = settled?.key === key;
  return {
    outcome: settled?.result.ok ? settled.result.value : null,
    failure: isCurrent && !settled.result.ok ? settled.result.failure : null,
    isCurrent,
    progress,
    retry: () => setAttemptCount(count => count + 1),
  };
}
