import { listRecipes } from '../../database/recipeRepository';
import { defineQuery } from '../core/queries';

export const recipeListQuery = defineQuery(
  'recipeList',
  (projectId: string, { extra }) => listRecipes(extra.database, projectId),
  { tags: ['Recipe'], keepUnusedDataFor: Infinity },
);
