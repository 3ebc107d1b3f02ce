import { counterexampleQuery } from '../../../store/diff/counterexampleQuery';
import type { ExplainedCounterexample } from '../../../store/diff/types';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';
import type { Change } from '../shared/listChanges';

/** The value is null when the search finds no example. A null `change` ends the search. */
export function useCounterexample(change: Change | null): Query<ExplainedCounterexample | null> {
  const reference = useSchemaPairReference();
  return useQuery(counterexampleQuery, change && { reference, rowIndex: change.rowIndex });
}
