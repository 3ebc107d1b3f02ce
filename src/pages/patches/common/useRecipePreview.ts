import { useMemo } from 'react';
import type { RecipeStep } from '../../../engine/recipe/types';
import type { RecipePreview } from '../../../models/recipePreview';
import { inputRevisionQuery, recipePreviewQuery } from '../../../store/recipes/recipePreviewQuery';
import type { TargetSelection } from '../../../store/state/patchTypes';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';

/** It is `loading` while `steps` is null, and again after a change of any input. */
export function useRecipePreview(
  steps: RecipeStep[] | null,
  selection: TargetSelection,
): Query<RecipePreview> {
  const projectId = useProjectId();
  const revision = useQuery(inputRevisionQuery, projectId);
  const inputRevision = revision.status === 'ready' ? revision.value : null;
  const request = useMemo(
    () =>
      steps === null || inputRevision === null
        ? null
        : { projectId, inputRevision, steps, selection },
    [projectId, inputRevision, steps, selection],
  );
  const preview = useQuery(recipePreviewQuery, request);
  return revision.status === 'error' ? revision : preview;
}
