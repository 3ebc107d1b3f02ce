import { selectComparedCaptureOptions } from '../../store/comparison/comparisonSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectComparison } from '../../store/state/comparisonSlice';
import { type CapturePreview, useCapturePreview } from '../corpus/import/useCapturePreview';

/** No stored project has this ID, so the preview starts from an empty corpus. */
const EMPTY_CORPUS = { projectId: 'comparison', revision: '' };

/** What the payload files would add. */
export function usePayloadPreview(): CapturePreview {
  const { payloadFiles: files } = useAppSelector(selectComparison);
  const options = useAppSelector(selectComparedCaptureOptions);
  return useCapturePreview({ ...EMPTY_CORPUS, files, options }, files.length === 0);
}
