import type { SchemaPairReference } from '../../../models/schema';
import { diffQuery } from '../../../store/diff/diffQuery';
import type { FormattedDiff } from '../../../store/diff/types';
import { type Query, useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';

/** The diff of the saved schemas. Every caller shares one computation. */
export function useDiff(): Query<FormattedDiff> & { reference: SchemaPairReference } {
  const reference = useSchemaPairReference();
  return { ...useQuery(diffQuery, reference), reference };
}
