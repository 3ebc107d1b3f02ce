import type { SchemaSide, UnsupportedKeyword } from '../../../../engine/schema/types';
import { schemaStatusQuery } from '../../../../store/schemas/schemaStatusQuery';
import { useIsApiProject } from '../../../shared/queries/useIsApiProject';
import { useQuery } from '../../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../../shared/queries/workspaceHooks';

const SIDES_BY_RELEVANCE: SchemaSide[] = ['candidate', 'baseline'];

/** A side that can check no payload, and its first problem. An API fails closed per operation. */
export function useFailClosedSide(): { side: SchemaSide; problem: UnsupportedKeyword } | null {
  const reference = useSchemaPairReference();
  const query = useQuery(schemaStatusQuery, useIsApiProject() === false ? reference : null);
  if (query.status !== 'ready') {
    return null;
  }
  const side = SIDES_BY_RELEVANCE.find(name => query.value[name].unsupported.length > 0);
  return side === undefined ? null : { side, problem: query.value[side].unsupported[0] };
}
