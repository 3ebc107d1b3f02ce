import { useAppSelector } from '../../store/hooks';
import { capturePreviewQuery } from '../../store/imports/capturePreviewQuery';
import type { CaptureOutcome } from '../../store/imports/selectCapturePayloads';
import { selectComparison } from '../../store/state/comparisonSlice';
import { type Query, useQuery } from '../shared/queries/useQuery';

export type PayloadPreview = Query<CaptureOutcome>;

/** No stored project has this ID, so the preview starts from an empty corpus. */
const EMPTY_CORPUS = { projectId: 'comparison', revision: '' };

/** What the payload files would add. Without files, the status stays `loading`. */
export function usePayloadPreview(): PayloadPreview {
  const { payloadFiles: files, captureOptions: options } = useAppSelector(selectComparison);
  return useQuery(
    capturePreviewQuery,
    files.length > 0 ? { ...EMPTY_CORPUS, files, options } : null,
  );
}
