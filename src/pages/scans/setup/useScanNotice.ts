import type { SchemaSide } from '../../../engine/schema/types';
import { diffQuery } from '../../../store/diff/diffQuery';
import { useAppSelector } from '../../../store/hooks';
import { selectStoredScan } from '../../../store/scanResults/scanSelectors';
import { selectRunningScan } from '../../../store/state/scanSlice';
import { useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import { describeLostBreaks } from '../describeScan';

/** What the user must know before a scan. It can start with `none` and with `replacesScan`. */
export type ScanNotice =
  | { kind: 'loading' }
  | { kind: 'none' }
  | { kind: 'otherScan'; fileName: string }
  | { kind: 'failsClosed'; side: SchemaSide }
  | { kind: 'emptyCandidate' }
  | { kind: 'replacesScan'; lossText: string };

export function useScanNotice(): ScanNotice {
  const fileName = useAppSelector(state => selectRunningScan(state)?.file.name);
  const storedScan = useAppSelector(selectStoredScan);
  const diff = useQuery(diffQuery, useSchemaPairReference());

  if (fileName !== undefined) {
    return { kind: 'otherScan', fileName };
  }
  if (diff.status === 'loading') {
    return { kind: 'loading' };
  }
  // After a failed or cancelled comparison, the scan compares again and refuses by itself.
  if (diff.status === 'ready' && diff.value.failClosedSides.length > 0) {
    return { kind: 'failsClosed', side: diff.value.failClosedSides[0] };
  }
  if (diff.status === 'ready' && diff.value.isCandidateEmpty) {
    return { kind: 'emptyCandidate' };
  }
  const lossText = storedScan && describeLostBreaks(storedScan.summary);
  return lossText === null ? { kind: 'none' } : { kind: 'replacesScan', lossText };
}
