import { useDeferredValue, useMemo } from 'react';
import type { FilterChip } from '../../../Components/controls/FilterChips';
import {
  ACCEPTED_APPEARANCE,
  SEVERITY_APPEARANCE,
} from '../../../Components/verdicts/outcomeAppearance';
import type { Severity } from '../../../engine/diff/types';
import { useAppSelector } from '../../../store/hooks';
import {
  type DiffFilter,
  selectDiffFilter,
  selectDiffSearchText,
} from '../../../store/state/diffSlice';
import { type Change, countAffectedPayloads } from './listChanges';
import { searchChanges } from './searchChanges';
import type { ObservedDiff } from './useObservedDiff';

type FilteredChanges = {
  changes: Change[];
  /** Their counts are of the changes that match the search. */
  chips: FilterChip<DiffFilter>[];
  filter: DiffFilter;
  /** The text that `changes` match. It lags while the user types. */
  searchText: string;
};

function createSeverityChip(value: Severity): FilterChip<DiffFilter> {
  const { label, tone } = SEVERITY_APPEARANCE[value];
  return { value, label, tone };
}

const CHIPS: FilterChip<DiffFilter>[] = [
  { value: 'all', label: 'All' },
  createSeverityChip('breaking'),
  createSeverityChip('review'),
  { value: 'lapsed', label: 'Lapsed' },
  { value: 'accepted', label: ACCEPTED_APPEARANCE.label },
  createSeverityChip('safe'),
  { value: 'affecting', label: 'With impact' },
];

/** A severity's filter leaves out the accepted changes, so that its count is the outcome's. */
function matchesFilter(change: Change, filter: DiffFilter): boolean {
  if (filter === 'affecting') {
    return countAffectedPayloads(change) > 0 || Boolean(change.impact?.recoveredPayloadIds.length);
  }
  const { status } = change.state;
  return (
    filter === 'all' || filter === status || (filter === change.severity && status !== 'accepted')
  );
}

/** Offers only the filters that match a change. A chosen one that is not offered falls back to `all`. */
export function useFilteredChanges({ changes, operations }: ObservedDiff): FilteredChanges {
  const chosenFilter = useAppSelector(selectDiffFilter);
  const searchText = useDeferredValue(useAppSelector(selectDiffSearchText));
  const matches = useMemo(
    () => searchChanges(changes, operations ?? [], searchText),
    [changes, operations, searchText],
  );
  return useMemo(() => {
    const filterMatches = (filter: DiffFilter): Change[] =>
      matches.filter(change => matchesFilter(change, filter));
    const chips = CHIPS.filter(chip =>
      changes.some(change => matchesFilter(change, chip.value)),
    ).map(chip => ({ ...chip, count: filterMatches(chip.value).length }));
    const filter = chips.some(chip => chip.value === chosenFilter) ? chosenFilter : 'all';
    return { changes: filterMatches(filter), chips, filter, searchText };
  }, [changes, matches, chosenFilter, searchText]);
}
