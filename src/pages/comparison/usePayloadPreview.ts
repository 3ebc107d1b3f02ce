import {
  selectComparedApiReferences,
  selectComparedCaptureOptions,
} from '../../store/comparison/comparisonSelectors';
import { trafficMatchQuery } from '../../store/comparison/trafficMatchQuery';
import { useAppSelector } from '../../store/hooks';
import { selectComparison } from '../../store/state/comparisonSlice';
import type { TrafficMatch } from '../../store/state/schemaImportTypes';
import { type CapturePreview, useCapturePreview } from '../corpus/import/useCapturePreview';
import { type Query, useQuery } from '../shared/queries/useQuery';

/** No stored project has this ID, so the preview starts from an empty corpus. */
const EMPTY_CORPUS = { projectId: 'comparison', revision: '' };

/** `match` stays loading unless a side is a whole API. */
export type PayloadPreview = CapturePreview & { match: Query<TrafficMatch> };

/** What the payload files would add, and which of it an API describes. */
export function usePayloadPreview(): PayloadPreview {
  const { payloadFiles: files } = useAppSelector(selectComparison);
  const options = useAppSelector(selectComparedCaptureOptions);
  const references = useAppSelector(selectComparedApiReferences);
  const selection = { ...EMPTY_CORPUS, files, options };
  const preview = useCapturePreview(selection, files.length === 0);
  const canMatch = references.length > 0 && preview.currentOutcome !== null;
  const match = useQuery(trafficMatchQuery, canMatch ? { references, selection } : null);
  return { ...preview, match };
}
