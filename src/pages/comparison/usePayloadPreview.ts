import {
  selectComparedApiReferences,
  selectComparedCaptureOptions,
} from '../../store/comparison/comparisonSelectors';
import { trafficMatchQuery } from '../../store/comparison/trafficMatchQuery';
import { useAppSelector } from '../../store/hooks';
import { selectComparison } from '../../store/state/comparisonSlice';
import type { TrafficMatch } from '../../store/state/schemaImportTypes';
import { type CapturePreview, useCapturePreview } from '../corpus/import/useCapturePreview';
import { findSoleScanOffer, type ScanOffer } from '../scans/scanOffers';
import { type Query, useQuery } from '../shared/queries/useQuery';

/** No stored project has this ID, so the preview starts from an empty corpus. */
const EMPTY_CORPUS = { projectId: 'comparison', revision: '' };

export type PayloadPreview = CapturePreview & {
  /** It stays loading unless a side is a whole API. */
  match: Query<TrafficMatch>;
  /** Set when the one payload file does not fit a project. */
  scanOffer: ScanOffer | null;
  /** True when Compare scans that file, instead of storing its first payloads. */
  isScanned: boolean;
};

/** What the payload files would add, and which of it an API describes. */
export function usePayloadPreview(): PayloadPreview {
  const { payloadFiles: files, scansLongFile } = useAppSelector(selectComparison);
  const options = useAppSelector(selectComparedCaptureOptions);
  const references = useAppSelector(selectComparedApiReferences);
  const selection = { ...EMPTY_CORPUS, files, options };
  const preview = useCapturePreview(selection, files.length === 0);
  const canMatch = references.length > 0 && preview.currentOutcome !== null;
  const match = useQuery(trafficMatchQuery, canMatch ? { references, selection } : null);
  const scanOffer = findSoleScanOffer(files, preview.outcome);
  const isScanned = scanOffer !== null && (scansLongFile || scanOffer.reason !== 'tooManyPayloads');
  return { ...preview, match, scanOffer, isScanned };
}
