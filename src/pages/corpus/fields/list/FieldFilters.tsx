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
import { isFilterAvailable } from './isFilterAvailable';
import type { FieldList } from './useFieldList';

/** In display order. */
const FILTERS: { value: FieldFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'neverSeen', label: 'Never seen' },
  { value: 'undeclared', label: 'Not in schema' },
  { value: 'mixed', label: 'Mixed types' },
  { value: 'changed', label: 'Changed' },
];

type FieldFiltersProps = { list: FieldList; usableSideCount: number };

export function FieldFilters({ list, usableSideCount }: FieldFiltersProps): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFieldFilter);
  const searchText = useAppSelector(selectFieldSearchText);
  const chips = FILTERS.filter(
    ({ value }) => isFilterAvailable(value, usableSideCount) || value === filter,
  ).map(({ value, label }) => {
    const isCounted =
      isFilterAvailable(value, usableSideCount) &&
      (value !== 'changed' || list.changes.status === 'ready');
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
