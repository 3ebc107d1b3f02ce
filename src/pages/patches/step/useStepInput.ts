import { useMemo } from 'react';
import type { ValueSource } from '../../../engine/recipe/fields/addPayloadsToValues';
import type { RecipeStep } from '../../../engine/recipe/types';
import { useAppSelector } from '../../../store/hooks';
import {
  fieldValuesQuery,
  type FieldValues,
  type StepInput,
} from '../../../store/recipes/fieldQueries';
import { inputRevisionQuery } from '../../../store/recipes/recipePreviewQuery';
import { selectRecipeSelection } from '../../../store/state/patchesSlice';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';

/** Null until the project's revision has been read. */
export function useStepInput(earlierSteps: RecipeStep[], route: string | null): StepInput | null {
  const projectId = useProjectId();
  const selection = useAppSelector(selectRecipeSelection);
  const revision = useQuery(inputRevisionQuery, projectId);
  const inputRevision = revision.status === 'ready' ? revision.value : null;
  return useMemo(
    () =>
      inputRevision === null ? null : { projectId, inputRevision, selection, earlierSteps, route },
    [projectId, inputRevision, selection, earlierSteps, route],
  );
}

export function useFieldValues(
  input: StepInput | null,
  { field, where }: ValueSource,
): Query<FieldValues> {
  const request = useMemo(
    () => input && { ...input, source: where ? { field, where } : { field } },
    [input, field, where],
  );
  return useQuery(fieldValuesQuery, request);
}
