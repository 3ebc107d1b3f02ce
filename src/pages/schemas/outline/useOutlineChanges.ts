import { useMemo } from 'react';
import { SCHEMA_SIDES } from '../../../models/schema';
import { diffQuery } from '../../../store/diff/diffQuery';
import { useAppSelector } from '../../../store/hooks';
import { selectHasSchemaDraft, selectIsSchemaEmpty } from '../../../store/schemas/schemaSelectors';
import { type Change, sortChanges } from '../../diff/shared/listChanges';
import { type ObservedDiff, selectObservedDiff } from '../../diff/shared/useObservedDiff';
import { useQuery } from '../../shared/queries/useQuery';
import { useSchemaPairReference } from '../../shared/queries/workspaceHooks';

export type OutlineChanges = {
  /** Only `ready` has marks. The diff is that of the saved texts, so a draft on either side has none. */
  status: 'ready' | 'nothingToCompare' | 'unsaved' | 'comparing' | 'failed';
  diff: ObservedDiff;
  /** Returns the changes at these rows of the diff, in the order of the Diff's list. */
  listChanges(rowIndexes: number[]): Change[];
};

const NO_DIFF: ObservedDiff = {
  changes: [],
  operations: null,
  impact: { status: 'needsReplay' },
  checksFormats: false,
  scanStatus: 'none',
};

/** The comparison waits for `isEnabled`, so that it does not delay the first rows. */
export function useOutlineChanges(isEnabled: boolean): OutlineChanges {
  const reference = useSchemaPairReference();
  const hasDraft = useAppSelector(state =>
    SCHEMA_SIDES.some(side => selectHasSchemaDraft(state, side)),
  );
  const hasEmptySide = useAppSelector(state =>
    SCHEMA_SIDES.some(side => selectIsSchemaEmpty(state, side)),
  );
  const isComparable = !hasEmptySide && reference.baselineSha !== reference.candidateSha;
  const query = useQuery(diffQuery, isEnabled && isComparable && !hasDraft ? reference : null);
  const diff = useAppSelector(state =>
    query.status === 'ready' ? selectObservedDiff(state, query.value) : NO_DIFF,
  );
  const listChanges = useMemo(() => {
    const changesByIndex = new Map(diff.changes.map(change => [change.rowIndex, change]));
    return (rowIndexes: number[]): Change[] =>
      sortChanges(rowIndexes.flatMap(rowIndex => changesByIndex.get(rowIndex) ?? []));
  }, [diff]);

  function getStatus(): OutlineChanges['status'] {
    if (hasDraft) {
      return 'unsaved';
    }
    if (!isComparable) {
      return 'nothingToCompare';
    }
    if (query.status !== 'ready') {
      return query.status === 'loading' ? 'comparing' : 'failed';
    }
    return query.value.outcome.kind === 'cannotCompare' ? 'failed' : 'ready';
  }

  return { status: getStatus(), diff, listChanges };
}
