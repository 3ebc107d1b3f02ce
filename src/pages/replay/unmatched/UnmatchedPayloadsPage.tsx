import type { ReactElement } from 'react';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { formatQuantity } from '../../../models/formatCount';
import { unmatchedReasonsQuery } from '../../../store/replay/runQueries';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useLatestReplay, useProjectId } from '../../shared/queries/workspaceHooks';
import { UnmatchedPayloadList } from './UnmatchedPayloadList';

/** The payloads of the latest replay that neither description has a body for. */
export function UnmatchedPayloadsPage(): ReactElement {
  const projectId = useProjectId();
  const run = useLatestReplay()?.run;
  const query = useQuery(unmatchedReasonsQuery, run ? { projectId, runId: run.id } : null);
  return (
    <DetailFrame title="Unmatched" subtitle={formatQuantity(run?.counts.unmatched ?? 0, 'payload')}>
      {query.status === 'loading' && <LoadingState label="Loading payloads" />}
      {query.status === 'error' && (
        <QueryErrorState title="The payloads could not be loaded" query={query} />
      )}
      {query.status === 'ready' && <UnmatchedPayloadList reasons={query.value} />}
    </DetailFrame>
  );
}
