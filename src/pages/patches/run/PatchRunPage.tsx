import type { ReactElement } from 'react';
import { EmptyState } from '../../../Components/feedback/EmptyState';
import { ErrorState } from '../../../Components/feedback/ErrorState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { readPatchTargets } from '../../../store/patches/readPatchTargets';
import type { DetailParams } from '../../../store/state/navigationTypes';
import { describeFailure } from '../../shared/actions/describeFailure';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { useQuery } from '../../shared/queries/useQuery';
import { useWorkspace } from '../../shared/queries/useWorkspace';
import { PatchRunDetail } from './PatchRunDetail';

export function PatchRunPage({ patchRunId }: DetailParams['patchRun']): ReactElement {
  const { project, patchRuns } = useWorkspace();
  const run = patchRuns.find(({ id }) => id === patchRunId);
  const query = useQuery(
    readPatchTargets,
    { projectId: project.id, runId: patchRunId },
    JSON.stringify([project.updatedAt, run?.targetCounts]),
  );

  if (run === undefined) {
    return (
      <DetailFrame title="Patch run">
        <EmptyState icon="history" tone="neutral" title="This run was deleted" />
      </DetailFrame>
    );
  }
  if (query.status === 'ready') {
    return <PatchRunDetail run={run} entries={query.value} />;
  }
  return (
    <DetailFrame title="Patch run">
      {query.status === 'loading' ? (
        <LoadingState label="Loading the run" />
      ) : (
        <ErrorState
          title="This run could not be loaded"
          message={describeFailure(query.failure)}
          onRetry={query.retry}
        />
      )}
    </DetailFrame>
  );
}
