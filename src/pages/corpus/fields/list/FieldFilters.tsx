import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FilterChips } from '../../../../Components/controls/FilterChips';
import { SearchField } from '../../../../Components/controls/SearchField';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import {
  type FieldFilter,
  selectFieldFilter,
  selectFieldSearchText,
  setFieldFilter,
  setFieldSearchText,
} from '../../../../store/state/fieldsSlice';
import type { FieldList } from './useFieldList';

/** In display order. A filter is offered when at least `sideCount` sides are usable. */
const FILTERS: { value: FieldFilter; label: string; sideCount: number }[] = [
  { value: 'all', label: 'All', sideCount: 0 },
  { value: 'neverSeen', label: 'Never seen', sideCount: 1 },
  { value: 'undeclared', label: 'Not in schema', sideCount: 1 },
  { value: 'mixed', label: 'Mixed types', sideCount: 0 },
  { value: 'changed', label: 'Changed', sideCount: 2 },
];

type FieldFiltersProps = { list: FieldList; usableSideCount: number };

export function FieldFilters({ list, usableSideCount }: FieldFiltersProps): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFieldFilter);
  const searchText = useAppSelector(selectFieldSearchText);
  const chips = FILTERS.filter(
    ({ value, sideCount }) => sideCount <= usableSideCount || value === filter,
  ).map(({ value, label }) => {
    const isCounted = value !== 'changed' || list.changes.status === 'ready';
    return { value, label, count: isCounted ? list.fieldsByFilter[value].length : undefined };
  });
  return (
    <View>
      <SearchField
        label="Find a field"
        value={searchText}
        onChangeText={text => dispatch(setFieldSearchText(text))}
      />
      <FilterChips
        label="Filter fields"
        chips={chips}
        selectedValue={filter}
        onSelect={value => dispatch(setFieldFilter(value))}
      />
    </View>
  );
}
