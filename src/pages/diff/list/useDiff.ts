import { useEffect, useMemo } from 'react';
import type { LoadState } from '../../../models/loadState';
import {
  getSchemaPairKey,
  getSchemaPairReference,
  type SchemaPairReference,
} from '../../../models/schema';
import { loadDiff } from '../../../store/diff/loadDiff';
import type { FormattedDiff } from '../../../store/diff/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDiffState } from '../../../store/state/diffSlice';
import { useWorkspace } from '../../shared/queries/useWorkspace';

type DiffQuery = LoadState<FormattedDiff> & { reference: SchemaPairReference; retry(): void };

/** The diff of the saved schemas. Every caller shares one computation. */
export function useDiff(): DiffQuery {
  const dispatch = useAppDispatch();
  const { schemas, project } = useWorkspace();
  const reference = useMemo(
    () => getSchemaPairReference(schemas, project.schemaOptions),
    [schemas, project.schemaOptions],
  );
  const loadState = useAppSelector(state => selectDiffState(state, getSchemaPairKey(reference)));

  useEffect(() => {
    if (loadState === undefined) {
      dispatch(loadDiff(reference));
    }
  }, [dispatch, loadState, reference]);

  return {
    ...(loadState ?? { status: 'loading' }),
    reference,
    retry: () => dispatch(loadDiff(reference)),
  };
}
