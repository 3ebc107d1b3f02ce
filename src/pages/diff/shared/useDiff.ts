import type { FormattedDiff } from '../../../engine/diff/rows/types';
import type { SchemaPairReference } from '../../../models/schema';
import { diffQuery } from '../../../store/diff/diffQuery';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';

export type DiffQuery = Query<FormattedDiff> & { reference: SchemaPairReference };

/** The diff of the saved schemas. Every caller shares one computation. */
export function useDiff(): DiffQuery {
  const reference = useSchemaPairReference();
  return { ...useQuery(diffQuery, reference), reference };
}
