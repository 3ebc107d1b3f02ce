import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { patchRunQuery } from '../../../store/patches/patchQueries';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { PatchRunDetail } from './PatchRunDetail';

export function PatchRunPage({ patchRunId }: DetailParams['patchRun']): ReactElement {
  const query = useQuery(patchRunQuery, { projectId: useProjectId(), runId: patchRunId });

  if (query.status === 'ready' && query.value !== null) {
    return <PatchRunDetail {...query.value} />;
  }
  if (query.status === 'ready') {
    return (
      <DetailFrame title="Patch run">
        <EmptyState icon="history" tone="neutral" title="This run was deleted" />
      </DetailFrame>
    );
  }

  return (
    <DetailFrame title="Patch run">
      {query.status === 'loading' ? (
        <LoadingState label="Loading the run" />
      ) : (
        <QueryErrorState title="This run could not be loaded" query={query} />
      )}
    </DetailFrame>
  );
}
