import { useMemo } from 'react';
import { compareRuns, type RunComparison } from '../../../models/compareRuns';
import type { RunRecord } from '../../../models/runHistory';
import { runContentsQuery } from '../../../store/replay/runHistory';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';

/** Without both runs, the state stays `loading`. */
export function useRunComparison(
  earlierRun: RunRecord | undefined,
  laterRun: RunRecord | undefined,
): Query<RunComparison> {
  const projectId = useProjectId();
  const earlier = useQuery(
    runContentsQuery,
    earlierRun ? { projectId, runId: earlierRun.id } : null,
  );
  const later = useQuery(
    runContentsQuery,
    earlierRun && laterRun ? { projectId, runId: laterRun.id } : null,
  );
  const earlierContents = earlier.status === 'ready' && earlier.value;
  const laterContents = later.status === 'ready' && later.value;
  const comparison = useMemo(
    () =>
      earlierRun &&
      laterRun &&
      earlierContents &&
      laterContents &&
      compareRuns({ ...earlierRun, ...earlierContents }, { ...laterRun, ...laterContents }),
    [earlierRun, laterRun, earlierContents, laterContents],
  );

  if (earlier.status === 'error') {
    return earlier;
  }
  if (later.status === 'error') {
    return later;
  }
  const { retry } = later;
  return comparison ? { status: 'ready', value: comparison, retry } : { status: 'loading', retry };
}
