import { LIMITS } from '../../../models/limits';
import type { ReplayFilter } from '../../../models/replay';
import type { ScanSummary } from '../../../models/scan';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { addScanExamples } from '../../../store/scans/addScanExamples';
import { pushDetail } from '../../../store/state/navigationSlice';
import { setReplayFilter } from '../../../store/state/replaySlice';
import { selectScanExamples } from '../../../store/state/scanSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useDraftPrompt } from '../../shared/drafts/useDraftPrompt';
import { usePayloads, useProjectId } from '../../shared/queries/workspaceHooks';

export type ExampleState =
  /** The scan found no cause. */
  | { status: 'none' }
  /** A restart has deleted them. */
  | { status: 'expired' }
  /** `addableCount` is less than `exampleCount` when the corpus lacks room. */
  | { status: 'available'; exampleCount: number; addableCount: number; addExamples(): void }
  | {
      status: 'added';
      addedCount: number;
      omittedCount: number;
      identicalCount: number;
      showEvidence(): void;
    };

/** What can be done with the examples of the stored scan. */
export function useScanExamples(summary: ScanSummary): ExampleState {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const askAboutDrafts = useDraftPrompt();
  const projectId = useProjectId();
  const payloads = usePayloads();
  const examples = useAppSelector(state => selectScanExamples(state, projectId));
  if (summary.causes.length === 0) {
    return { status: 'none' };
  }
  if (examples === null) {
    return { status: 'expired' };
  }
  const freeCount = LIMITS.payloadCount - payloads.length;
  const addedIds = new Set(examples.added?.payloadIds);
  // The user may have deleted some since.
  const payloadIds = payloads.map(({ id }) => id).filter(id => addedIds.has(id));
  const omittedCount = examples.added?.omittedCount ?? 0;

  function showEvidence(): void {
    // The evidence steps through the payloads that Replay lists.
    const label = `Examples from ${summary.fileName}`;
    const filter: ReplayFilter =
      payloadIds.length > 1
        ? { kind: 'payloads', label, payloadIds, cause: null }
        : { kind: 'all' };
    dispatch(setReplayFilter(filter));
    dispatch(pushDetail({ kind: 'evidence', payloadId: payloadIds[0] }));
  }

  const canAddMore = omittedCount > 0 && freeCount > 0;
  if (payloadIds.length > 0 && !canAddMore) {
    const identicalCount = examples.items.length - addedIds.size - omittedCount;
    return {
      status: 'added',
      addedCount: payloadIds.length,
      omittedCount,
      identicalCount,
      showEvidence,
    };
  }
  const exampleCount = examples.items.length - payloadIds.length;
  return {
    status: 'available',
    exampleCount,
    addableCount: Math.min(exampleCount, freeCount),
    addExamples: () =>
      askAboutDrafts({
        actionName: 'Replay',
        runAction: () => runAction(addScanExamples({ projectId })),
      }),
  };
}
