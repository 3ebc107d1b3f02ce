import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { StepButtons } from '../../../Components/controls/StepButtons';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { formatDateTime } from '../../../Components/formatters/formatTime';
import { MAX_RUN_COUNT } from '../../../models/runHistory';
import { useAppDispatch } from '../../../store/hooks';
import { runHistoryQuery } from '../../../store/replay/runHistory';
import { pushDetail, replaceDetail } from '../../../store/state/navigationSlice';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { RunBody } from './RunBody';

export function RunPage({ runId }: DetailParams['run']): ReactElement {
  const dispatch = useAppDispatch();
  const query = useQuery(runHistoryQuery, useProjectId());
  const records = query.status === 'ready' ? query.value : [];
  const index = records.findIndex(({ id }) => runId === null || id === runId);

  if (index === -1) {
    return (
      <DetailFrame title="Replay">
        {query.status === 'loading' && <LoadingState label="Loading the replay" />}
        {query.status === 'error' && (
          <QueryErrorState title="The replay could not be loaded" query={query} />
        )}
        {query.status === 'ready' && (
          <EmptyState
            icon="history"
            tone="neutral"
            title="This replay is no longer kept"
            message={`The history has the last ${MAX_RUN_COUNT} replays.`}
          />
        )}
      </DetailFrame>
    );
  }
  return (
    <DetailFrame
      title={index === 0 ? 'Latest replay' : 'Earlier replay'}
      subtitle={formatDateTime(records[index].finishedAt)}
      buttons={
        runId === null && (
          <Button
            size="small"
            variant="secondary"
            icon="history"
            label="History"
            onPress={() => dispatch(pushDetail({ kind: 'runHistory' }))}
          />
        )
      }
      iconButtons={
        runId !== null && (
          <StepButtons
            noun="replay"
            items={records}
            index={index}
            onStep={({ id }) => dispatch(replaceDetail({ kind: 'run', runId: id }))}
          />
        )
      }
    >
      <RunBody records={records} index={index} />
    </DetailFrame>
  );
}
