import type { ReactElement, ReactNode } from 'react';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { recipeListQuery } from '../../../store/recipes/recipeListQuery';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useProjectId } from '../../shared/queries/workspaceHooks';
import { RecipeView } from './RecipeView';

type StepsTabProps = { targetsRow: ReactNode; actionBar: ReactNode };

export function StepsTab({ targetsRow, actionBar }: StepsTabProps): ReactElement {
  const query = useQuery(recipeListQuery, useProjectId());
  switch (query.status) {
    case 'loading':
      return <LoadingState label="Loading the recipe" />;
    case 'error':
      return <QueryErrorState title="The recipe could not be loaded" query={query} />;
    case 'ready':
      return (
        <>
          {/* Another recipe starts at the top, without the result of the one before. */}
          <RecipeView key={query.value.current?.id} list={query.value} targetsRow={targetsRow} />
          {actionBar}
        </>
      );
  }
}
