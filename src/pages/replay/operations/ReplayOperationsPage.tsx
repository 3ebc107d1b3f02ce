import { type ReactElement, useMemo } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { describeTrafficCoverage } from '../../../models/labels';
import { addScanToOperations } from '../../../models/storedScan';
import { useAppSelector } from '../../../store/hooks';
import { runOperationsQuery } from '../../../store/replay/runQueries';
import { selectRunScan } from '../../../store/scanResults/scanSelectors';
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
  const runOperations = query.status === 'ready' ? query.value : null;
  const scan = useAppSelector(selectRunScan);
  const operations = useMemo(
    () => runOperations && addScanToOperations(runOperations, scan),
    [runOperations, scan],
  );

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
    <DetailFrame title="Operations" subtitle={describeTrafficCoverage(counts, replay.run.findings)}>
      {query.status === 'loading' && <LoadingState label="Loading operations" />}
      {query.status === 'error' && (
        <QueryErrorState title="The operations could not be loaded" query={query} />
      )}
      {operations !== null && (
        <OperationBrowser replay={replay} operations={operations} counts={counts} group={group} />
      )}
    </DetailFrame>
  );
}
