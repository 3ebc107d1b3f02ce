import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { describeTrafficCoverage } from '../../../models/labels';
import { runOperationsQuery } from '../../../store/replay/runQueries';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useLatestReplay, useProjectId } from '../../shared/queries/workspaceHooks';
import { OperationBrowser } from './OperationBrowser';

/** Which operations the latest replay covered, and which it could not check. */
export function ReplayOperationsPage({ group }: DetailParams['replayOperations']): ReactElement {
  const projectId = useProjectId();
  const replay = useLatestReplay();
  const counts = replay?.run.findings.operationCounts;
  const query = useQuery(runOperationsQuery, replay && { projectId, runId: replay.run.id });

  if (!replay || !counts) {
    return (
      <DetailFrame title="Operations">
        <EmptyState
          icon="api-off"
          tone="neutral"
          title="No operations"
          message="The latest replay did not compare two API descriptions."
        />
      </DetailFrame>
    );
  }
  return (
    <DetailFrame title="Operations" subtitle={describeTrafficCoverage(counts)}>
      {query.status === 'loading' && <LoadingState label="Loading operations" />}
      {query.status === 'error' && (
        <QueryErrorState title="The operations could not be loaded" query={query} />
      )}
      {query.status === 'ready' && (
        <OperationBrowser replay={replay} operations={query.value} counts={counts} group={group} />
      )}
    </DetailFrame>
  );
}
