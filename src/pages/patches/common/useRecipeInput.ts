import { useMemo } from 'react';
import type { Payload } from '../../../models/payload';
import { useAppSelector } from '../../../store/hooks';
import { listTargets } from '../../../store/patches/listTargets';
import { recipeListQuery } from '../../../store/recipes/recipeListQuery';
import { selectRecipeSelection } from '../../../store/state/patchesSlice';
import type { PatchRequest } from '../../../store/state/patchTypes';
import { useQuery } from '../../shared/queries/useQuery';
import { usePayloads, useProjectId } from '../../shared/queries/workspaceHooks';

/** The current recipe and its targets. `request` is null while there is no recipe. */
export function useRecipeInput(): { targets: Payload[]; request: PatchRequest | null } {
  const projectId = useProjectId();
  const payloads = usePayloads();
  const selection = useAppSelector(selectRecipeSelection);
  const query = useQuery(recipeListQuery, projectId);
  const recipe = query.status === 'ready' ? query.value.current : null;
  return useMemo(() => {
    const targets = listTargets(payloads, selection);
    const payloadIds = targets.map(target => target.id);
    return { targets, request: recipe && { projectId, recipe, payloadIds } };
  }, [projectId, payloads, selection, recipe]);
}
