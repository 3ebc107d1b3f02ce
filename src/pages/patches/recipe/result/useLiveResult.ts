import { useState } from 'react';
import type { RecipeStep } from '../../../../engine/recipe/types';
import type { RecipePreview } from '../../../../models/recipePreview';
import { useAppSelector } from '../../../../store/hooks';
import { selectRecipeSelection } from '../../../../store/state/patchesSlice';
import type { Query } from '../../../shared/queries/useQuery';
import { useRecipePreview } from '../../common/useRecipePreview';

/** The step indices in `preview` refer to `steps`. */
export type RecipeOutcome = { steps: RecipeStep[]; preview: RecipePreview };

/** While `query` is loading, `outcome` is the previous one, if there was any. */
export type LiveResult = { query: Query<RecipePreview>; outcome: RecipeOutcome | null };

export function useLiveResult(steps: RecipeStep[]): LiveResult {
  const query = useRecipePreview(steps, useAppSelector(selectRecipeSelection));
  const [outcome, setOutcome] = useState<RecipeOutcome | null>(null);
  if (query.status === 'ready' && query.value !== outcome?.preview) {
    setOutcome({ steps, preview: query.value });
  }
  return { query, outcome: query.status === 'error' ? null : outcome };
}
