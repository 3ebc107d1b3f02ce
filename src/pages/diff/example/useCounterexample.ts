import { counterexampleQuery } from '../../../store/diff/counterexampleQuery';
import type { ExplainedCounterexample } from '../../../store/diff/types';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import type { Change } from '../shared/listChanges';

/** The value is null when the search finds no example. */
export function useCounterexample({ rowIndex }: Change): Query<ExplainedCounterexample | null> {
  return useQuery(counterexampleQuery, { reference: useSchemaPairReference(), rowIndex });
}
