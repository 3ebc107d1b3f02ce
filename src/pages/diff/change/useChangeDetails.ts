import { changeDetailsQuery } from '../../../store/diff/changeDetailsQuery';
import type { ChangeDetails } from '../../../store/diff/types';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import type { Change } from '../shared/listChanges';

export function useChangeDetails({ rowIndex }: Change): Query<ChangeDetails> {
  return useQuery(changeDetailsQuery, { reference: useSchemaPairReference(), rowIndex });
}
