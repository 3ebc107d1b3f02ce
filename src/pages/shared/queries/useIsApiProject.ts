import { isApiQuery } from '../../../store/content/isApiQuery';
import { useQuery } from './useQuery';
import { useSchemaPairReference } from './workspaceHooks';

/** Whether both saved sides are descriptions. It is null until they have been read. */
export function useIsApiProject(): boolean | null {
  const { baselineSha, candidateSha } = useSchemaPairReference();
  const query = useQuery(isApiQuery, { baselineSha, candidateSha });
  return query.status === 'loading' ? null : query.status === 'ready' && query.value;
}
