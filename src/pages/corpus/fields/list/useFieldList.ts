import { useMemo } from 'react';
import type { FieldEntry } from '../../../../engine/fields/types';
import { fieldChangesQuery } from '../../../../store/fields/fieldListQuery';
import { useAppSelector } from '../../../../store/hooks';
import {
  type FieldFilter,
  selectFieldBodyKey,
  selectFieldFilter,
  selectFieldSearchText,
} from '../../../../store/state/fieldsSlice';
import { type Query, useQuery } from '../../../shared/queries/useQuery';
import { createWordMatcher } from '../../../shared/search/createWordMatcher';
import { hasOwnRow, isOneSided, isUndeclared, listUsableSides } from '../classifyEntries';
import { type BodyFieldsState, useBodyFields } from '../useBodyFields';
import { hasMixedTypes } from '../words/typeShares';

export type ListedField = { entry: FieldEntry; isChanged: boolean };

export type FieldList = BodyFieldsState & {
  changes: Query<number[][]>;
  /** Those that match the search. */
  fieldsByFilter: Record<FieldFilter, ListedField[]>;
  listedFields: ListedField[];
};

/** The selected body's fields after the search and the filter. */
export function useFieldList(): FieldList {
  const bodyKey = useAppSelector(selectFieldBodyKey);
  const filter = useAppSelector(selectFieldFilter);
  const searchText = useAppSelector(selectFieldSearchText);
  const state = useBodyFields(bodies => bodies.find(({ key }) => key === bodyKey) ?? bodies[0]);
  const { body, surveyed } = state;
  const changes = useQuery(fieldChangesQuery, surveyed?.version ?? null);
  const entries = surveyed?.fields.entries;
  const rowIndexes = changes.status === 'ready' ? changes.value : null;

  const fieldsByFilter = useMemo(() => {
    const usableSides = body ? listUsableSides(body) : [];
    const isMatch = createWordMatcher(searchText);
    const all = (entries ?? [])
      .map((entry, index) => ({ entry, isChanged: Boolean(rowIndexes?.[index].length) }))
      .filter(({ entry, isChanged }) => (hasOwnRow(entry) || isChanged) && isMatch(entry.path));
    return {
      all,
      neverSeen: all.filter(({ entry }) => entry.statistics === null),
      undeclared: all.filter(({ entry }) => isUndeclared(entry, usableSides)),
      mixed: all.filter(({ entry }) => hasMixedTypes(entry.statistics)),
      changed: all.filter(({ entry, isChanged }) => isChanged || isOneSided(entry, usableSides)),
    };
  }, [body, entries, rowIndexes, searchText]);

  return { ...state, changes, fieldsByFilter, listedFields: fieldsByFilter[filter] };
}
