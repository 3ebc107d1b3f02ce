import type { ReactElement, ReactNode } from 'react';
import { Note } from '../../../Components/layout/Note';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { encodeCause } from '../../../engine/causes/findCauses';
import type { ScanCause, ScanSummary } from '../../../models/scan';
import { useAppDispatch } from '../../../store/hooks';
import { readCausePayloadIds } from '../../../store/replay/readCausePayloadIds';
import { pushDetail } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useLatestReplay, useProjectId } from '../../shared/queries/workspaceHooks';
import { CappedList } from '../CappedList';
import { formatPositions } from '../describeScan';
import { CauseRow } from './CauseRow';

type CauseSectionProps = { summary: ScanSummary; action: ReactNode };

/** New causes come first, however rare. A cause that the corpus has leads to its evidence. */
export function CauseSection({ summary, action }: CauseSectionProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const projectId = useProjectId();
  const replay = useLatestReplay();
  if (summary.causes.length === 0) {
    return null;
  }
  const causes = [...summary.causes].sort(
    (left, right) => Number(right.isNew) - Number(left.isNew),
  );
  const corpusKeys = new Set(replay?.causes.map(encodeCause));

  async function showEvidence(runId: string, cause: ScanCause): Promise<void> {
    const result = await runAction(readCausePayloadIds({ projectId, runId, cause }));
    if (result.ok) {
      dispatch(pushDetail({ kind: 'evidence', payloadId: result.value[0] }));
    }
  }

  function renderRow(cause: ScanCause): ReactElement {
    const key = encodeCause(cause);
    return (
      <CauseRow
        key={key}
        cause={cause}
        positionText={formatPositions(summary.recordUnit, cause.positions, cause.payloadCount)}
        onPress={
          replay !== null && corpusKeys.has(key)
            ? () => showEvidence(replay.run.id, cause)
            : undefined
        }
      />
    );
  }

  return (
    <>
      <SectionHeading title="Causes" action={action} />
      <CappedList items={causes} noun="cause" renderRow={renderRow} />
      {causes[0].isNew && <Note text="New: not in the corpus when the scan began." />}
      {summary.hasOmittedCauses && (
        <Note text="The file has more causes than a scan keeps. The counts shown are exact." />
      )}
    </>
  );
}
