import { useMemo } from 'react';
import { apiOutlineQuery } from '../../../store/api/apiQueries';
import { type Query, useQuery } from '../queries/useQuery';
import { useSchemaPairReference } from '../queries/workspaceHooks';
import { type AssignmentTarget, listAssignmentTargets } from './listAssignmentTargets';

export function useAssignmentTargets(): Query<AssignmentTarget[]> {
  const reference = useSchemaPairReference();
  const baselineQuery = useQuery(apiOutlineQuery, { reference, side: 'baseline' });
  const candidateQuery = useQuery(apiOutlineQuery, { reference, side: 'candidate' });
  const baseline = baselineQuery.status === 'ready' ? baselineQuery.value : null;
  const candidate = candidateQuery.status === 'ready' ? candidateQuery.value : null;
  const value = useMemo(
    () => listAssignmentTargets({ baseline, candidate }),
    [baseline, candidate],
  );

  function retry(): void {
    baselineQuery.retry();
    candidateQuery.retry();
  }

  if (baselineQuery.status !== 'ready') {
    return { ...baselineQuery, retry };
  }
  return candidateQuery.status === 'ready'
    ? { status: 'ready', value, retry }
    : { ...candidateQuery, retry };
}
